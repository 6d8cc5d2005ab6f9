import { SHADOW, type Drawing } from './drawing';

export const ambulance: Drawing = {
  ground: 'rose',
  shapes: `${SHADOW}<rect x="33" y="12" width="9" height="8" rx="3.5" fill="#DC2626"/>
    <path d="M37.5 4v3M29 8l2 2M46 8l-2 2" stroke="#FFB21A" stroke-width="2.4" stroke-linecap="round"/>
    <path d="M9 17h35a5 5 0 0 1 4 2l10 13a6 6 0 0 1 2 4v9a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4V22a5 5 0 0 1 5-5z" fill="#fff" stroke="#FBCFE8"/>
    <path d="M41 22h4l8 10H41z" fill="#90E0EF"/><path d="M4 38h56v4H4z" fill="#F97360"/>
    <path d="M21 22.5v10M16 27.5h10" stroke="#059669" stroke-width="4" stroke-linecap="round"/>
    <g fill="#fff" stroke="#03045E" stroke-width="4"><circle cx="17" cy="50" r="4.5"/><circle cx="47" cy="50" r="4.5"/></g>`,
};
