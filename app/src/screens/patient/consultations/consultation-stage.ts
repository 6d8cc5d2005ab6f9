import type { Consultation } from '@furasira/contract/routes/consultations';
import { waitingRoomOpensAt } from '@furasira/contract/rules/consultations';
import type { EmptyStateProps } from '../../../components';
import { videoDoctorDrawing, waitingRoomDrawing } from '../../../components/art/consultations';

/** Where a consultation stands for its patient, each stage with its picture. */
export const STAGE_ART = {
  early: 'success',
  open: 'bell',
  waitingVideo: waitingRoomDrawing,
  waitingInPerson: waitingRoomDrawing,
  calling: videoDoctorDrawing,
  beingSeen: 'doctor',
  prescribed: 'medicines',
  revoked: 'doctor',
  done: 'success',
  by_patient: 'calendar',
  by_doctor: 'calendar',
  missed: 'calendar',
} satisfies Record<string, EmptyStateProps['art']>;
type Stage = keyof typeof STAGE_ART;

export function stageOf(
  { status, mode, startsAt, prescription, cancellation }: Consultation,
  now: Date,
): Stage {
  if (cancellation) return cancellation;
  if (prescription) return prescription.status === 'revoked' ? 'revoked' : 'prescribed';
  if (status === 'booked') return now < waitingRoomOpensAt(startsAt) ? 'early' : 'open';
  if (status === 'waiting') return mode === 'video' ? 'waitingVideo' : 'waitingInPerson';
  if (status === 'live') return mode === 'video' ? 'calling' : 'beingSeen';
  return 'done';
}
