import type { PharmacyOnDuty } from '@furasira/contract/routes/pharmacies';

export const DUTY_STATES = ['now', 'tonight', 'over'] as const;
export type DutyState = (typeof DUTY_STATES)[number];

/** Judged on the phone, so that a list saved by day is still right that night. */
export function dutyState({ start, end }: PharmacyOnDuty, now: Date): DutyState {
  if (now < new Date(start)) return 'tonight';
  return now < new Date(end) ? 'now' : 'over';
}
