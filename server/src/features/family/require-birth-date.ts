import { isPlausibleBirthDate } from '@furasira/contract/rules/time';
import { Refusal } from '../../platform/refusal';

export function requirePlausibleBirthDate(birthDate: string, now: Date): void {
  if (!isPlausibleBirthDate(birthDate, now)) throw new Refusal('birth_date_invalid');
}
