import { SHADOW, type Drawing } from './drawing';

export const stateDrawings = {
  success: {
    ground: 'mint',
    shapes: `${SHADOW}<circle cx="32" cy="31" r="21" fill="#059669"/>
      <path d="M22.5 31.5l6.5 6.5 12.5-13.5" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="8" cy="14" r="2.5" fill="#FFB21A"/><circle cx="57" cy="46" r="2" fill="#00B4D8"/><circle cx="6" cy="42" r="1.6" fill="#F97360"/>
      <path d="M55 7v8M51 11h8" stroke="#FFB21A" stroke-width="2.4" stroke-linecap="round"/>`,
  },
  offline: {
    ground: 'sky',
    shapes: `${SHADOW}<path d="M18 46a12 12 0 0 1-1.5-23.9 16 16 0 0 1 30.5 1.9 11 11 0 0 1 0 22z" fill="#fff" stroke="#90E0EF" stroke-width="1.5"/>
      <g fill="#03045E"><circle cx="25" cy="31" r="1.8"/><circle cx="37" cy="31" r="1.8"/></g>
      <path d="M27 39q4-3.5 8 0" fill="none" stroke="#03045E" stroke-width="2" stroke-linecap="round"/>
      <circle cx="50" cy="45" r="9" fill="#F97360"/><path d="M50 40.5v5M50 49.5v.1" stroke="#fff" stroke-width="2.8" stroke-linecap="round"/>`,
  },
  inbox: {
    ground: 'aqua',
    shapes: `${SHADOW}<path d="M16 21h32l9 16H7z" fill="#03045E"/><rect x="19" y="10" width="26" height="32" rx="4" fill="#fff" stroke="#B6E6F1"/>
      <path d="M25 19h14M25 26h9" stroke="#90E0EF" stroke-width="3" stroke-linecap="round"/>
      <path d="M7 36h14l3 6h16l3-6h14v14a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5z" fill="#00B4D8"/>`,
  },
  search: {
    ground: 'sky',
    shapes: `${SHADOW}<path d="M40 39l13 13" stroke="#FFB21A" stroke-width="7" stroke-linecap="round"/>
      <circle cx="27" cy="26" r="17" fill="#fff" stroke="#03045E" stroke-width="4.5"/>
      <g transform="rotate(40 27 26)"><rect x="22.5" y="16" width="9" height="20" rx="4.5" fill="#FFC857"/><path d="M22.5 26v-5.5a4.5 4.5 0 0 1 9 0V26z" fill="#F97360"/></g>`,
  },
  lock: {
    ground: 'sand',
    shapes: `${SHADOW}<path d="M21 28v-8a11 11 0 0 1 22 0v8" fill="none" stroke="#03045E" stroke-width="5"/>
      <rect x="12" y="26" width="40" height="29" rx="8" fill="#FFB21A"/><circle cx="32" cy="38" r="4.5" fill="#03045E"/>
      <path d="M32 40v7" stroke="#03045E" stroke-width="4" stroke-linecap="round"/>`,
  },
  bell: {
    ground: 'sand',
    shapes: `${SHADOW}<circle cx="32" cy="48" r="6" fill="#03045E"/><circle cx="32" cy="9" r="3.5" fill="#03045E"/>
      <path d="M32 10c10 0 16 7 16 17 0 9 2 11 5 15a3 3 0 0 1-2.5 5h-37a3 3 0 0 1-2.5-5c3-4 5-6 5-15 0-10 6-17 16-17z" fill="#FFB21A"/>
      <path d="M22.5 26q.5-7 6-9" fill="none" stroke="#fff" stroke-width="2.5" stroke-linecap="round" opacity=".7"/>`,
  },
  chat: {
    ground: 'lilac',
    shapes: `${SHADOW}<path d="M13 8h24a8 8 0 0 1 8 8v11a8 8 0 0 1-8 8H19l-9 7v-8a8 8 0 0 1-5-7V16a8 8 0 0 1 8-8z" fill="#0077B6"/>
      <path d="M14 17h21M14 24h10" stroke="#CAF0F8" stroke-width="3" stroke-linecap="round"/>
      <path d="M34 26h18a7 7 0 0 1 7 7v8a7 7 0 0 1-4 6v7l-8-6H34a7 7 0 0 1-7-7v-8a7 7 0 0 1 7-7z" fill="#fff" stroke="#DDD6FE"/>
      <g fill="#8B7CF6"><circle cx="36" cy="37" r="2.2"/><circle cx="43" cy="37" r="2.2"/><circle cx="50" cy="37" r="2.2"/></g>`,
  },
  calendar: {
    ground: 'peach',
    shapes: `${SHADOW}<rect x="9" y="12" width="46" height="42" rx="7" fill="#fff" stroke="#FED7AA"/><path d="M9 19a7 7 0 0 1 7-7h32a7 7 0 0 1 7 7v6H9z" fill="#F97360"/>
      <path d="M21 8v8M43 8v8" stroke="#03045E" stroke-width="4" stroke-linecap="round"/>
      <path d="M18 34h3M30.5 34h3M43 34h3M18 44h3M30.5 44h3" stroke="#90E0EF" stroke-width="4.5" stroke-linecap="round"/><circle cx="44.5" cy="44" r="4.5" fill="#0077B6"/>`,
  },
  phone: {
    ground: 'aqua',
    shapes: `${SHADOW}<rect x="14" y="6" width="30" height="50" rx="7" fill="#03045E"/><rect x="17" y="11" width="24" height="38" rx="3.5" fill="#90E0EF"/>
      <path d="M31 18h23a5 5 0 0 1 5 5v8a5 5 0 0 1-5 5H37l-6 5v-5a5 5 0 0 1-5-5v-8a5 5 0 0 1 5-5z" fill="#fff"/>
      <g fill="#0077B6"><circle cx="33.5" cy="27" r="2"/><circle cx="39.5" cy="27" r="2"/><circle cx="45.5" cy="27" r="2"/><circle cx="51.5" cy="27" r="2"/></g>`,
  },
  voice: {
    ground: 'sand',
    shapes: `${SHADOW}<rect x="7" y="22" width="15" height="18" rx="4" fill="#03045E"/><path d="M18 22l15-12a2.5 2.5 0 0 1 4 2v38a2.5 2.5 0 0 1-4 2L18 40z" fill="#FFB21A"/>
      <path d="M44 23q5 8 0 16M51 16q10 15 0 30" fill="none" stroke="#0077B6" stroke-width="3.6" stroke-linecap="round"/>`,
  },
} satisfies Record<string, Drawing>;
