import { isMinorAt } from '@furasira/contract/rules/time';
import { useMemo } from 'react';
import { usePatients, type Patient } from '../context/active-patient';
import { useNow } from './useNow';

/** Whose records this account may read now. The phone works it out too, so that an 18th birthday counts offline. */
export function useOpenRecords(): Patient[] {
  const patients = usePatients();
  const now = useNow();
  return useMemo(
    () => patients.filter(({ isSelf, birthDate }) => isSelf || isMinorAt(birthDate, now)),
    [patients, now],
  );
}
