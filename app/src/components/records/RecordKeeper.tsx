import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { usePatients, type Patient } from '../../context/active-patient';
import { interruptedEdit } from '../../context/record-draft';
import { watchRecordLock } from '../../context/record-lock';
import { useNavigator } from '../../hooks/navigation';
import { useOpenRecords } from '../../hooks/useOpenRecords';
import { forgetClosedRecords, useRecord } from '../../services/records';

const idsOf = (people: Patient[]): string[] => people.map(({ profileId }) => profileId);

function KeptRecord({ profileId }: { profileId: string }): ReactNode {
  useRecord(profileId);
  return null;
}

/**
 * Keeps on the phone the records that the account may read, opened or not, and no others.
 * It also minds the lock, and reopens an edit that was interrupted.
 */
export function RecordKeeper(): ReactNode {
  const cache = useQueryClient();
  const navigator = useNavigator();
  const open = useOpenRecords();
  const family = usePatients();

  useEffect(() => watchRecordLock(), []);
  useEffect(
    () => forgetClosedRecords(cache, { open: idsOf(open), family: idsOf(family) }),
    [cache, open, family],
  );
  useEffect(() => {
    const edit = interruptedEdit.get();
    if (edit) navigator.navigate('RecordEditor', edit.params);
  }, [navigator]);

  return open.map(({ profileId }) => <KeptRecord key={profileId} profileId={profileId} />);
}
