import { SHADOW, type Drawing } from './drawing';

export const foldedMap: Drawing = {
  ground: 'aqua',
  shapes: `${SHADOW}<path d="M6 24l17-5 18 5 17-5v30l-17 5-18-5-17 5z" fill="#fff" stroke="#B6E6F1" stroke-linejoin="round"/>
    <path d="M23 19l18 5v30l-18-5z" fill="#EAFBFF"/>
    <path d="M6.5 46q9-9 17-6t17 4 17-9" fill="none" stroke="#90E0EF" stroke-width="5"/>
    <path d="M13 23l6 26M49 22.5l2 27" stroke="#FFC857" stroke-width="2.4"/>
    <path d="M32 37c-7-8-11-13-11-19a11 11 0 0 1 22 0c0 6-4 11-11 19z" fill="#F97360"/><circle cx="32" cy="18" r="4.2" fill="#fff"/>`,
};

export const house: Drawing = {
  ground: 'peach',
  shapes: `${SHADOW}<path d="M52 55V33" stroke="#03045E" stroke-width="2.6"/><circle cx="52" cy="26" r="9.5" fill="#059669"/>
    <path d="M8 55V19a3 3 0 0 1 6 0v3h10v-3a3 3 0 0 1 6 0v3h10v-3a3 3 0 0 1 6 0v36z" fill="#FFB21A"/>
    <path d="M13 28h2M21.5 28h2M30.5 28h2M39 28h2" stroke="#03045E" stroke-width="2.4" stroke-linecap="round"/>
    <path d="M15 55V42a6.5 6.5 0 0 1 13 0v13z" fill="#0077B6"/><circle cx="25" cy="47" r="1.2" fill="#fff"/>
    <rect x="33" y="37" width="8" height="8" rx="2" fill="#fff"/>`,
};
