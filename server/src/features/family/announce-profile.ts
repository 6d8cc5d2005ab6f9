import type { Tx } from '../../platform/transaction';

/** Tells both sides of a profile that it changed, and with it what each of them may see. */
export function announceProfile(
  tx: Tx,
  { ownerUserId, linkedUserId }: { ownerUserId: string; linkedUserId: string | null },
): void {
  for (const topic of ['family', 'me', 'records', 'consultations', 'visits'] as const)
    tx.announce(topic, `user:${ownerUserId}`, `user:${linkedUserId ?? ownerUserId}`);
}
