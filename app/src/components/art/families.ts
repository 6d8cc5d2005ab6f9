import type { Family } from '@furasira/contract/rules/medicines';
import { SHADOW, type Drawing } from './drawing';
import { kit, tube } from './forms';
import { serviceDrawings } from './services';

export const familyDrawings: Record<Family, Drawing> = {
  pain: {
    ground: 'peach',
    shapes: `${SHADOW}<g transform="rotate(14 28 32)"><path d="M20 14a8 8 0 0 1 16 0v21a12 12 0 1 1-16 0z" fill="#fff" stroke="#03045E" stroke-width="2.6"/>
      <circle cx="28" cy="44" r="7" fill="#F97360"/><path d="M28 42V17" stroke="#F97360" stroke-width="6" stroke-linecap="round"/></g>
      <path d="M52 16l-9 16h6l-3 14 12-19h-7z" fill="#FFB21A"/>`,
  },
  malaria: {
    ground: 'mint',
    shapes: `${SHADOW}<path d="M30 30C26 16 30 6 36 7c6 2 3 14-6 23z" fill="#90E0EF"/><path d="M30 30c7-14 19-20 23-15 3 6-9 14-23 15z" fill="#00B4D8"/>
      <path d="M15 34L5 46M26 36l-8 8-2 11M30 37l1 9-3 9M33 35l9 12 1 8" fill="none" stroke="#03045E" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
      <g transform="rotate(22 45 37)"><ellipse cx="45" cy="37" rx="14" ry="6" fill="#F97360"/><path d="M42 31.5v11M49 31.5v11" stroke="#fff" stroke-width="2.2"/></g>
      <circle cx="28" cy="32" r="7" fill="#03045E"/><circle cx="18" cy="31" r="5.4" fill="#03045E"/><circle cx="17" cy="30" r="1.8" fill="#fff"/>`,
  },
  infections: {
    ground: 'lilac',
    shapes: `${SHADOW}<path d="M32 9v44M10 31h44M16.5 15.5l31 31M47.5 15.5l-31 31" stroke="#03045E" stroke-width="4" stroke-linecap="round"/>
      <circle cx="32" cy="31" r="17" fill="#8B7CF6"/><circle cx="26" cy="26" r="4.4" fill="#fff"/><circle cx="39" cy="29" r="2.8" fill="#C4B5FD"/><circle cx="32" cy="39" r="3.6" fill="#FFC857"/>`,
  },
  digestion: {
    ground: 'sand',
    shapes: `${SHADOW}<path d="M23 7h9c0 6 1 9 4 9 10-5 19 3 19 14 0 14-10 23-22 23-6 0-10-5-13-5s-3 3-3 7H8c0-11 4-16 12-16 7 0 10-3 10-9 0-7-7-7-7-23z" fill="#F97360"/>
      <path d="M34 35q4-3 8 0t7 0c-2 8-8 13-16 13-3 0-6-2-8-4 5-1 8-4 9-9z" fill="#FEF3C7"/><circle cx="41" cy="27" r="2" fill="#fff"/><circle cx="47" cy="29" r="1.4" fill="#fff"/>`,
  },
  breathing: {
    ground: 'sky',
    shapes: `${SHADOW}<path d="M28 21v24c0 6-9 9-17 9-3 0-4-3-4-7 0-14 8-31 16-31 3 0 5 2 5 5zM36 21v24c0 6 9 9 17 9 3 0 4-3 4-7 0-14-8-31-16-31-3 0-5 2-5 5z" fill="#00B4D8"/>
      <path d="M22 35l-7 3M22 35l-1 9M42 35l7 3M42 35l1 9" stroke="#fff" stroke-width="2.4" stroke-linecap="round"/><path d="M32 8v18L22 35M32 26l10 9" fill="none" stroke="#03045E" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>`,
  },
  allergy: {
    ground: 'rose',
    shapes: `${SHADOW}<path d="M28 34v22" stroke="#059669" stroke-width="3.4" stroke-linecap="round"/><path d="M28 54c2-9 8-12 16-11-1 8-7 12-16 11z" fill="#34D399"/>
      <g fill="#EC6AA8"><circle cx="28" cy="14" r="7.5"/><circle cx="38" cy="21" r="7.5"/><circle cx="34" cy="33" r="7.5"/><circle cx="22" cy="33" r="7.5"/><circle cx="18" cy="21" r="7.5"/></g><circle cx="28" cy="24.5" r="6.5" fill="#FEF3C7"/>
      <g fill="#FFB21A"><circle cx="50" cy="11" r="2.2"/><circle cx="55" cy="21" r="2.6"/><circle cx="51" cy="31" r="1.8"/></g>`,
  },
  vitamins: {
    ground: 'sand',
    shapes: `${SHADOW}<circle cx="26" cy="33" r="19" fill="#FFB21A"/><path d="M26 16c1-8 7-11 15-10-1 8-7 11-15 10z" fill="#059669"/>
      <circle cx="44" cy="42" r="12.5" fill="#fff" stroke="#F97360" stroke-width="3"/><circle cx="44" cy="42" r="9" fill="#FFC857"/><path d="M44 33v18M36 37.5l16 9M36 46.5l16-9" stroke="#fff" stroke-width="1.8"/>`,
  },
  skin: tube,
  eyes: {
    ground: 'aqua',
    shapes: `${SHADOW}<path d="M6 34q26-32 52 0-26 30-52 0z" fill="#fff"/><circle cx="32" cy="33" r="11.5" fill="#8D5A36"/><circle cx="32" cy="33" r="6" fill="#0F172A"/><circle cx="36" cy="29" r="2.6" fill="#fff"/>
      <path d="M6 34q26-32 52 0M32 17v-7M18 22l-4-6M46 22l4-6" fill="none" stroke="#03045E" stroke-width="3.4" stroke-linecap="round"/>`,
  },
  heart: {
    ground: 'peach',
    shapes: `${SHADOW}<path d="M32 54C16 44 7 35 7 24a13.5 13.5 0 0 1 25-7 13.5 13.5 0 0 1 25 7c0 11-9 20-25 30z" fill="#F97360"/>
      <path d="M15 32h9l4-8 7 16 4-8h10" fill="none" stroke="#fff" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>`,
  },
  diabetes: {
    ground: 'sky',
    shapes: `${SHADOW}<rect x="22" y="43" width="8" height="13" rx="2" fill="#FFC857"/><rect x="10" y="8" width="32" height="39" rx="10" fill="#0077B6"/><rect x="15" y="14" width="22" height="16" rx="4" fill="#fff"/>
      <path d="M19 25l5-5 4 4 5-5" fill="none" stroke="#059669" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/><circle cx="26" cy="38" r="3.6" fill="#90E0EF"/>
      <path d="M50 33c5 6 8 10 8 14a8 8 0 0 1-16 0c0-4 3-8 8-14z" fill="#F97360"/>`,
  },
  women: {
    ground: 'mint',
    shapes: `${SHADOW}<path d="M13 54c0-9 8-14 19-14s19 5 19 14a3 3 0 0 1-3 3H16a3 3 0 0 1-3-3z" fill="#EC6AA8"/><path d="M27 36h10v6a5 5 0 0 1-10 0z" fill="#6B3E22"/><circle cx="32" cy="28" r="12" fill="#8D5A36"/>
      <path d="M19.5 27C15 16 22 9 32 9s17 7 12.5 18c-4-1.5-8-3.5-12.5-7-4.5 3.5-8.5 5.5-12.5 7z" fill="#FFB21A"/><path d="M33 12c0-7 7-10 11-7 1 6-4 10-11 7z" fill="#F97360"/>
      <g fill="#0F172A"><circle cx="27.5" cy="28.5" r="1.3"/><circle cx="36.5" cy="28.5" r="1.3"/></g><path d="M28.5 33q3.5 4 7 0z" fill="#fff"/>`,
  },
  nerves: {
    ground: 'lilac',
    shapes: `${SHADOW}<path d="M29 9a22 22 0 1 0 23 28A18 18 0 0 1 29 9z" fill="#03045E"/>
      <path d="M45 9l2.4 6.6L54 18l-6.6 2.4L45 27l-2.4-6.6L36 18l6.6-2.4z" fill="#FFB21A"/><path d="M15 33q4 4 8 0M23 43q4 2 7-1" fill="none" stroke="#fff" stroke-width="2.2" stroke-linecap="round"/>`,
  },
  supplies: kit,
  other: serviceDrawings.medicines,
};
