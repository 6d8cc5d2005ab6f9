import type { Role } from '@furasira/contract/rules/accounts';
import type { Tier } from '@furasira/contract/rules/tiers';
import { Refusal } from './refusal';

export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  tier: Tier;
  profileId: string | null;
  pharmacyId: string | null;
}

export type Authenticate = (token: string) => Promise<Caller | undefined>;

export function pharmacyOf({ pharmacyId }: Caller): string {
  if (!pharmacyId) throw new Refusal('forbidden');
  return pharmacyId;
}
