import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { action, endpoint } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePerk } from '../subscriptions/masks';
import { readThread, type ThreadRow } from './read-threads';

async function findOrOpen(tx: Tx, caller: Caller, doctorId: string, emergency: boolean): Promise<ThreadRow> {
  const { id } = await tx.db
    .insertInto('threads')
    .values({ patientId: caller.userId, doctorId, emergency })
    .onConflict((conflict) =>
      conflict.columns(['patientId', 'doctorId', 'emergency']).doUpdateSet({ emergency }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return readThread(tx.db, caller, id);
}

/** The doctor this patient last wrote to, if still on call; otherwise the one with the fewest emergencies waiting. */
function doctorOnCall(db: Db, { userId }: Caller): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('practitioners')
    .innerJoin('users', 'users.id', 'practitioners.userId')
    .leftJoin('threads as own', (join) =>
      join
        .onRef('own.doctorId', '=', 'users.id')
        .on('own.patientId', '=', userId)
        .on('own.emergency', '=', true),
    )
    .select('users.id')
    .where((eb) => eb.and({ onCall: true, role: 'doctor' }))
    .orderBy('own.lastSentAt', (order) => order.desc().nullsLast())
    .orderBy((eb) =>
      eb
        .selectFrom('threads')
        .select(eb.fn.countAll().as('waiting'))
        .whereRef('threads.doctorId', '=', 'users.id')
        .where('threads.emergency', '=', true)
        .where('threads.doctorUnread', '>', 0),
    )
    .limit(1)
    .executeTakeFirst();
}

export const getEmergency = endpoint('GET /emergency', async ({ db }, { caller }) => ({
  doctorOnCall: (await doctorOnCall(db, caller)) !== undefined,
}));

export const openEmergencyThread = action('POST /emergency/thread', async (tx, { caller }) => {
  requirePerk(caller, 'emergencyChat');
  const doctor = await doctorOnCall(tx.db, caller);
  if (!doctor) throw new Refusal('nobody_on_call');
  return findOrOpen(tx, caller, doctor.id, true);
});

export const openThread = action('POST /threads', async (tx, { caller, body }) => {
  requirePerk(caller, 'messages');
  const doctor = await tx.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ id: body.doctorId, role: 'doctor' }))
    .executeTakeFirstOrThrow(notFound);
  return findOrOpen(tx, caller, doctor.id, false);
});
