import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import type { ConsultationCancellation, Consultations, DB } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { freeSlot } from '../slots/take-slot';
import { consultationsOf } from './read-consultation';
import { closeCall } from './signalling';
import { tellParties, type News } from './tell-parties';

type ConsultationRow = Selectable<Consultations>;
/** The operator's commands run without sockets. */
type Messengers = Pick<Services, 'push'> & Partial<Pick<Services, 'realtime'>>;
export type Move =
  { status: 'waiting' | 'live' | 'done' } | { status: 'cancelled'; cancellation: ConsultationCancellation };

const NEWS: Record<Exclude<Move['status'], 'cancelled'> | ConsultationCancellation, News> = {
  waiting: { doctor: 'patient_waiting' },
  live: { patient: 'consultation_started' },
  done: {},
  by_patient: { doctor: 'consultation_cancelled' },
  by_doctor: { patient: 'consultation_cancelled' },
  missed: { patient: 'consultation_cancelled' },
};

export function lockConsultation(tx: Tx, caller: Caller, id: string): Promise<ConsultationRow> {
  return consultationsOf(tx.db, caller)
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export function lockOpenConsultations(tx: Tx): SelectQueryBuilder<DB, 'consultations', ConsultationRow> {
  return tx.db
    .selectFrom('consultations')
    .selectAll()
    .where(sql<boolean>`status in ('booked', 'waiting', 'live')`)
    .forNoKeyUpdate();
}

/** Changes a locked consultation's status, with all that follows from it. */
export async function moveConsultation(
  tx: Tx,
  services: Messengers,
  consultation: ConsultationRow,
  move: Move,
): Promise<void> {
  const cancelled = move.status === 'cancelled';
  await tx.db
    .updateTable('consultations')
    .set({ ...move, statusAt: tx.now, ...(cancelled && { slotId: null }) })
    .where('id', '=', consultation.id)
    .execute();
  if (cancelled && consultation.slotId) await freeSlot(tx, consultation.slotId);
  const { realtime } = services;
  if (realtime && consultation.status === 'live')
    tx.afterCommit(() => closeCall(realtime, consultation.callId));
  await tellParties(tx, services, consultation, NEWS[cancelled ? move.cancellation : move.status]);
}

/** Ends a consultation that has begun, and cancels one that has not. */
export function closeUnfinished(
  tx: Tx,
  services: Messengers,
  consultation: ConsultationRow,
  cancellation: ConsultationCancellation,
): Promise<void> {
  const move: Move =
    consultation.status === 'live' ? { status: 'done' } : { status: 'cancelled', cancellation };
  return moveConsultation(tx, services, consultation, move);
}
