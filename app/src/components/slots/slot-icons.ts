import type { SlotMode, Specialty } from '@furasira/contract/rules/slots';
import type { IconName } from '../Icon';

export const MODE_ICONS: Record<SlotMode, IconName> = {
  video: 'videocam',
  in_person: 'business',
  wellness: 'leaf',
};

export const SPECIALTY_ICONS: Record<Specialty, IconName> = {
  general: 'medkit',
  paediatrics: 'happy',
  gynaecology: 'woman',
  cardiology: 'heart',
  dermatology: 'hand-left',
  diabetology: 'water',
  ophthalmology: 'eye',
  dentistry: 'sparkles',
  physiotherapy: 'walk',
  massage: 'hand-right',
  nutrition: 'nutrition',
  home_nursing: 'bandage',
  midwifery: 'woman',
};

export const DAY_PART_ICONS = {
  night: 'moon',
  morning: 'partly-sunny',
  afternoon: 'sunny',
  evening: 'cloudy-night',
} as const satisfies Record<string, IconName>;
export type DayPart = keyof typeof DAY_PART_ICONS;

export function dayPartOf({ startsAt }: { startsAt: string }): DayPart {
  const hour = new Date(startsAt).getUTCHours();
  if (hour < 6) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
