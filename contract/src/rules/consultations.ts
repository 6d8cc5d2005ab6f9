import { MINUTE, shift, type Moment } from './time';

export const OPEN_CONSULTATION_STATUSES = ['booked', 'waiting', 'live'] as const;
export const CONSULTATION_STATUSES = [...OPEN_CONSULTATION_STATUSES, 'done', 'cancelled'] as const;
export type ConsultationStatus = (typeof CONSULTATION_STATUSES)[number];

export const WAITING_ROOM_MINUTES = 30;

export function waitingRoomOpensAt(startsAt: Moment): Date {
  return shift(startsAt, -WAITING_ROOM_MINUTES * MINUTE);
}

/** A prescription's code as it is stored, however it was typed. No code holds an I, an L or an O. */
export function cleanVerifyCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
