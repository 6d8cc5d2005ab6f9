import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../hooks/navigation';
import { PhotoStep } from './PhotoStep';
import { SendHeld } from './SendHeld';

/** A prescription that the app already holds needs no new photo. */
export function CaptureScreen({ route: { params } }: ScreenProps<'Capture'>): ReactNode {
  if (!params) return <PhotoStep />;
  return 'recordItemId' in params ? (
    <SendHeld kind="record" id={params.recordItemId} />
  ) : (
    <SendHeld kind="doctor" id={params.doctorPrescriptionId} />
  );
}
