import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { watchRecordLock } from '../../context/record-lock';
import { useOpenRecords } from '../../hooks/useOpenRecords';
import { keepOnlyRecordsOf, useRecord } from '../../services/records';

function KeptRecord({ profileId }: { profileId: string }): ReactNode {
  useRecord(profileId);
  return null;
}

/** Keeps on the phone the records that the account may read, opened or not, and no others. It also minds the lock. */
export function RecordKeeper(): ReactNode {
  const cache = useQueryClient();
  const people = useOpenRecords();

  useEffect(() => watchRecordLock(), []);
  useEffect(() => {
    keepOnlyRecordsOf(
      cache,
      people.map(({ profileId }) => profileId),
    );
  }, [cache, people]);

  return people.map(({ profileId }) => <KeptRecord key={profileId} profileId={profileId} />);
}
