import {
  WAITING_ROOM_MINUTES,
  waitingRoomOpensAt,
  type ConsultationStatus,
} from '@furasira/contract/rules/consultations';
import { action, type Call } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { lockConsultation, moveConsultation, type Move } from './move-consultation';
import { readConsultation, type ConsultationView } from './read-consultation';

const REACHED_FROM: Record<Move['status'], ConsultationStatus[]> = {
  waiting: ['booked'],
  live: ['booked', 'waiting'],
  done: ['live'],
  cancelled: ['booked', 'waiting'],
};

async function takeStep(
  tx: Tx,
  { caller, params, services }: Pick<Call<'GET /consultations/:id'>, 'caller' | 'params' | 'services'>,
  move: Move,
): Promise<ConsultationView> {
  const consultation = await lockConsultation(tx, caller, params.id);
  if (consultation.status !== move.status) {
    if (!REACHED_FROM[move.status].includes(consultation.status)) throw new Refusal('already_changed');
    if (move.status !== 'cancelled' && tx.now < waitingRoomOpensAt(consultation.startsAt))
      throw new Refusal('consultation_too_early', { minutes: WAITING_ROOM_MINUTES });
    await moveConsultation(tx, services, consultation, move);
  }
  return readConsultation(tx.db, caller, consultation.id, tx.now);
}

export const enterWaitingRoom = action('POST /consultations/:id/wait', (tx, call) =>
  takeStep(tx, call, { status: 'waiting' }),
);

export const startConsultation = action('POST /consultations/:id/start', (tx, call) =>
  takeStep(tx, call, { status: 'live' }),
);

export const finishConsultation = action('POST /consultations/:id/finish', (tx, call) =>
  takeStep(tx, call, { status: 'done' }),
);

export const cancelConsultation = action('POST /consultations/:id/cancel', (tx, call) =>
  takeStep(tx, call, {
    status: 'cancelled',
    cancellation: call.caller.role === 'doctor' ? 'by_doctor' : 'by_patient',
  }),
);
