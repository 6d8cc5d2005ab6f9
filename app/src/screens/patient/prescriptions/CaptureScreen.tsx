import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../hooks/navigation';
import { PhotoStep } from './PhotoStep';
import { SendFiled } from './SendFiled';

/** A prescription that is filed in the record needs no new photo. */
export function CaptureScreen({ route: { params } }: ScreenProps<'Capture'>): ReactNode {
  return params ? <SendFiled recordItemId={params.recordItemId} /> : <PhotoStep />;
}
