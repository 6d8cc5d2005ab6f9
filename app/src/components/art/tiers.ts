import type { PaidTier } from '@furasira/contract/rules/tiers';
import { SHADOW, type Drawing } from './drawing';

export const tierDrawings: Record<PaidTier, Drawing> = {
  freemium: {
    ground: 'aqua',
    shapes: `${SHADOW}<path d="M22 34l-5 20 9-4 6 4 6-4 9 4-5-20z" fill="#03045E"/><circle cx="32" cy="25" r="18" fill="#00B4D8"/>
      <path d="M32 15l3 6.5 7 .9-5.1 4.8 1.3 7-6.2-3.4-6.2 3.4 1.3-7-5.1-4.8 7-.9z" fill="#fff" stroke="#fff" stroke-width="1.5" stroke-linejoin="round"/>`,
  },
  premium: {
    ground: 'lilac',
    shapes: `${SHADOW}<path d="M19 13h26l12 14-25 27L7 27z" fill="#8B7CF6"/><path d="M19 13h26l12 14H7z" fill="#C4B5FD"/>
      <path d="M32 13l11 14H21z" fill="#fff"/><path d="M21 27h22L32 54z" fill="#03045E"/>
      <path d="M55 6v8M51 10h8" stroke="#FFB21A" stroke-width="2.4" stroke-linecap="round"/>`,
  },
  vip: {
    ground: 'sand',
    shapes: `${SHADOW}<path d="M9 20l13 11 10-17 10 17 13-11-5 27H14z" fill="#FFB21A" stroke="#FFB21A" stroke-width="2" stroke-linejoin="round"/>
      <rect x="12" y="45" width="40" height="9" rx="3" fill="#03045E"/><circle cx="32" cy="35" r="4" fill="#fff"/>
      <g fill="#F97360"><circle cx="9" cy="18" r="4"/><circle cx="32" cy="12" r="4"/><circle cx="55" cy="18" r="4"/></g>`,
  },
};
