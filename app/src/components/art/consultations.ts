import { SHADOW, type Drawing } from './drawing';

export const videoDoctorDrawing: Drawing = {
  ground: 'aqua',
  shapes: `${SHADOW}<rect x="13" y="4" width="34" height="52" rx="7" fill="#03045E"/><rect x="16" y="8" width="28" height="42" rx="4" fill="#90E0EF"/>
    <path d="M17 47c0-8 5-12 13-12s13 4 13 12a3 3 0 0 1-3 3H20a3 3 0 0 1-3-3z" fill="#fff"/><path d="M25.5 35.5h9L30 46z" fill="#00B4D8"/>
    <path d="M27.5 31h5v5L30 39l-2.5-3z" fill="#6B3E22"/><circle cx="30" cy="23" r="8" fill="#0F172A"/><path d="M23 23q7-1 7-4 0 3 7 4v3a7 7 0 0 1-14 0z" fill="#8D5A36"/>
    <path d="M27.5 29q2.5 2 5 0" fill="none" stroke="#fff" stroke-width="1.3" stroke-linecap="round"/><path d="M27 25h.1M33 25h.1" stroke="#0F172A" stroke-width="1.8" stroke-linecap="round"/>
    <circle cx="49" cy="44" r="11" fill="#059669"/><rect x="42.5" y="40" width="9" height="8" rx="2" fill="#fff"/><path d="M52.5 43l3.5-2.5v7L52.5 45z" fill="#fff"/>`,
};

export const waitingRoomDrawing: Drawing = {
  ground: 'sand',
  shapes: `${SHADOW}<path d="M14 50v6M38 50v6" stroke="#03045E" stroke-width="3.6" stroke-linecap="round"/>
    <rect x="11" y="21" width="30" height="25" rx="8" fill="#00B4D8"/><rect x="12" y="40" width="28" height="11" rx="3" fill="#90E0EF"/>
    <rect x="6" y="34" width="9" height="17" rx="4.5" fill="#0077B6"/><rect x="37" y="34" width="9" height="17" rx="4.5" fill="#0077B6"/>
    <circle cx="48" cy="16" r="11" fill="#fff" stroke="#F97360" stroke-width="3"/><path d="M48 10v6l4 3" fill="none" stroke="#03045E" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`,
};
