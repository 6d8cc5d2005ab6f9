import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import type { ScreenName, ScreenParams } from '../../../hooks/navigation';
import { RecordGate, useRecordAccess } from './RecordGate';

const RECORD_SCREENS = new Set<string>(['RecordItem', 'RecordEditor'] satisfies ScreenName[]);
/** These also open from elsewhere, and are part of the record only when it led to them. */
const VIEWERS = new Set<string>(['PhotoViewer', 'DoctorPrescription', 'Capture'] satisfies ScreenName[]);

// Hidden rather than unmounted, so that a relock loses nothing that was typed.
function Gated({ profileId, children }: { profileId: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Activity mode={useRecordAccess(profileId) === 'open' ? 'visible' : 'hidden'}>{children}</Activity>
      <RecordGate profileId={profileId} />
    </>
  );
}

/** Puts a screen behind the gate of the record that it was opened from, if any. */
export function FromRecord({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const profileId = useNavigationState(({ routes }) => {
    const place = routes.findIndex(({ key }) => key === routeKey);
    const origin = routes
      .slice(0, place + 1)
      .filter(({ name }) => !VIEWERS.has(name))
      .at(-1);
    return origin && origin.key !== routeKey && RECORD_SCREENS.has(origin.name)
      ? (origin.params as ScreenParams['RecordItem' | 'RecordEditor']).profileId
      : undefined;
  });
  return profileId ? <Gated profileId={profileId}>{children}</Gated> : children;
}
