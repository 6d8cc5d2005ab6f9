import type { Relation } from '@furasira/contract/rules/family';
import { useMemo } from 'react';
import { useAccount } from '../services/account';
import { useFamily } from '../services/family';
import { storedValue, useStored } from './stored-values';

export interface Patient {
  profileId: string;
  name: string;
  birthDate: string;
  relation: Relation | 'self';
  isSelf: boolean;
}

const chosenProfileId = storedValue('activePatient', '');

export const choosePatient = chosenProfileId.set;

/** Everyone the account can order and book for, its own person first. */
export function usePatients(): [Patient, ...Patient[]] {
  const { profileId, name, birthDate } = useAccount();
  const relatives = useFamily().data?.relatives;
  return useMemo(() => {
    if (!profileId || !name || !birthDate) throw new Error('usePatients needs a patient’s screen');
    return [
      { profileId, name, birthDate, relation: 'self', isSelf: true },
      ...(relatives ?? []).map((relative) => ({ ...relative, isSelf: false })),
    ];
  }, [profileId, name, birthDate, relatives]);
}

/** Whom orders and bookings are for. It falls back to the account's own person when a link ends. */
export function useActivePatient(): Patient {
  const patients = usePatients();
  const chosen = useStored(chosenProfileId);
  return patients.find(({ profileId }) => profileId === chosen) ?? patients[0];
}
