import type { Tx } from '../../platform/transaction';

/** Tells both sides of a profile that it changed. */
export function announceProfile(
  tx: Tx,
  { ownerUserId, linkedUserId }: { ownerUserId: string; linkedUserId: string | null },
): void {
  for (const topic of ['family', 'me', 'records'] as const)
    tx.announce(topic, `user:${ownerUserId}`, `user:${linkedUserId ?? ownerUserId}`);
}
