import type { SlotMode } from '@furasira/contract/rules/slots';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { freeSlots } from './free-slots';

interface TakenSlot {
  id: string;
  practitionerId: string;
  mode: SlotMode;
  startsAt: Date;
  endsAt: Date;
}

/** Books a slot of one of these modes for a patient. One that is booked, past or gone is `slot_taken`. */
export async function takeSlot(
  tx: Tx,
  { slotId, profileId, modes }: { slotId: string; profileId: string; modes: readonly SlotMode[] },
): Promise<TakenSlot> {
  // Rivals queue on the practitioner's row. Left to the exclusion constraint, two of them could deadlock.
  await tx.db
    .selectFrom('practitioners')
    .select('userId')
    .where('userId', '=', tx.db.selectFrom('slots').select('practitionerId').where('id', '=', slotId))
    .forNoKeyUpdate()
    .execute();

  const slot = await tx.db
    .updateTable('slots')
    .set({ bookedBy: profileId })
    .where(
      'id',
      '=',
      freeSlots(tx.db, tx.now).select('id').where('id', '=', slotId).where('mode', 'in', modes),
    )
    .returning(['id', 'practitionerId', 'mode', 'startsAt', 'endsAt'])
    .executeTakeFirstOrThrow(() => new Refusal('slot_taken'));
  tx.announce('slots', `user:${slot.practitionerId}`);
  return slot;
}

export async function freeSlot(tx: Tx, slotId: string): Promise<void> {
  const slot = await tx.db
    .updateTable('slots')
    .set({ bookedBy: null })
    .where('id', '=', slotId)
    .returning('practitionerId')
    .executeTakeFirst();
  if (slot) tx.announce('slots', `user:${slot.practitionerId}`);
}
