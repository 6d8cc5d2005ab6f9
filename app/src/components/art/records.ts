import type { RecordType } from '@furasira/contract/rules/records';
import { SHADOW, type Drawing } from './drawing';
import { serviceDrawings } from './services';

export const recordDrawings: Record<RecordType, Drawing> = {
  prescription: serviceDrawings.medicines,
  report: {
    ground: 'lilac',
    shapes: `${SHADOW}<rect x="9" y="9" width="37" height="46" rx="6" fill="#0077B6"/><rect x="13" y="14" width="29" height="37" rx="3" fill="#fff"/>
      <rect x="20" y="6" width="15" height="9" rx="3.5" fill="#03045E"/><path d="M18 39h16M18 45h10" stroke="#90E0EF" stroke-width="3" stroke-linecap="round"/>
      <path d="M17 28h5l2.5-6 4 11 2.5-5h7" fill="none" stroke="#F97360" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="M46 27h11v23a5.5 5.5 0 0 1-11 0z" fill="#fff" stroke="#DDD6FE"/><path d="M46 39h11v11a5.5 5.5 0 0 1-11 0z" fill="#F97360"/><rect x="44.5" y="22" width="14" height="7" rx="2.5" fill="#FFB21A"/>`,
  },
  vaccine: {
    ground: 'mint',
    shapes: `${SHADOW}<g transform="rotate(35 24 30)"><path d="M24 45v12M24 5v9M19 5h10M15.5 15h17" stroke="#03045E" stroke-width="3" stroke-linecap="round"/>
      <rect x="18" y="16" width="12" height="29" rx="3" fill="#fff" stroke="#90E0EF"/><path d="M18 28h12v14a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3z" fill="#00B4D8"/>
      <path d="M18 33h5M18 39h5" stroke="#fff" stroke-width="1.6"/></g>
      <path d="M45 27l13 4.5v9c0 7-5.5 12-13 15-7.5-3-13-8-13-15v-9z" fill="#059669"/>
      <path d="M39.5 41l4 4 7.5-8" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`,
  },
};
