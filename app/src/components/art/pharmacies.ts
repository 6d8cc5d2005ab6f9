import { SHADOW, type Drawing } from './drawing';

export const spreadsheet: Drawing = {
  ground: 'mint',
  shapes: `${SHADOW}<rect x="9" y="7" width="40" height="47" rx="6" fill="#fff" stroke="#A7F3D0"/><path d="M9 13a6 6 0 0 1 6-6h28a6 6 0 0 1 6 6v6H9z" fill="#059669"/>
    <path d="M16 27h13M16 36h13M16 45h11M36 27h6" stroke="#6EE7B7" stroke-width="3.4" stroke-linecap="round"/>
    <circle cx="47" cy="44" r="12" fill="#03045E"/><path d="M47 50V39M42 43.5l5-5 5 5" fill="none" stroke="#FFC857" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`,
};

export const wallClock: Drawing = {
  ground: 'lilac',
  shapes: `${SHADOW}<circle cx="32" cy="30" r="23" fill="#8B7CF6"/><circle cx="32" cy="30" r="18" fill="#fff"/>
    <path d="M32 15v2M32 43v2M17 30h2M45 30h2" stroke="#C4B5FD" stroke-width="2.4" stroke-linecap="round"/>
    <path d="M32 20.5V30l-7 5" fill="none" stroke="#03045E" stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round"/><circle cx="32" cy="30" r="3" fill="#FFB21A"/>`,
};

export const takings: Drawing = {
  ground: 'sand',
  shapes: `${SHADOW}<g transform="rotate(-12 27 27)"><rect x="5" y="14" width="44" height="27" rx="5" fill="#059669"/><rect x="9" y="18" width="36" height="19" rx="3" fill="#34D399"/><circle cx="27" cy="27.5" r="6" fill="#fff"/></g>
    <rect x="12" y="49" width="22" height="6" rx="3" fill="#FFB21A"/><rect x="14" y="43" width="22" height="6" rx="3" fill="#FFC857"/>
    <circle cx="45" cy="42" r="13" fill="#FFB21A"/><circle cx="45" cy="42" r="9.5" fill="#FFC857"/><path d="M42.5 47.5v-11h6M42.5 42h4.5" fill="none" stroke="#03045E" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>`,
};
