import type { PractitionerRole } from '@furasira/contract/rules/slots';
import { useAccount } from '../../../services/account';

export function usePractitionerRole(): PractitionerRole {
  return useAccount().role === 'doctor' ? 'doctor' : 'provider';
}
