import type { Form } from '@furasira/contract/rules/medicines';
import { SHADOW, type Drawing } from './drawing';

const tablet: Drawing = {
  ground: 'sky',
  shapes: `${SHADOW}<g transform="rotate(-8 27 31)"><rect x="11" y="8" width="31" height="46" rx="6" fill="#00B4D8"/>
    <g fill="#fff"><circle cx="20" cy="18" r="4.6"/><circle cx="33" cy="18" r="4.6"/><circle cx="20" cy="31" r="4.6"/><circle cx="33" cy="31" r="4.6"/><circle cx="20" cy="44" r="4.6"/></g><circle cx="33" cy="44" r="4.6" fill="#0077B6"/></g>
    <circle cx="47" cy="45" r="11" fill="#FFC857"/><path d="M41.5 50.5l11-11" stroke="#03045E" stroke-width="2.4" stroke-linecap="round"/>`,
};

const capsule: Drawing = {
  ground: 'peach',
  shapes: `${SHADOW}<g transform="rotate(32 23 29)"><rect x="14" y="7" width="18" height="44" rx="9" fill="#FFC857"/><path d="M14 29V16a9 9 0 0 1 18 0v13z" fill="#F97360"/><path d="M19.5 16v8" stroke="#fff" stroke-width="2.6" stroke-linecap="round" opacity=".7"/></g>
    <g transform="rotate(62 43 43)"><rect x="35.5" y="26" width="15" height="34" rx="7.5" fill="#90E0EF"/><path d="M35.5 43v-9.5a7.5 7.5 0 0 1 15 0V43z" fill="#0077B6"/></g>`,
};

const effervescent: Drawing = {
  ground: 'aqua',
  shapes: `${SHADOW}<path d="M14 12h36l-4 40a5 5 0 0 1-5 4H23a5 5 0 0 1-5-4z" fill="#fff"/>
    <path d="M15.2 24q8-4 16.8 0t16.8 0L46 52a5 5 0 0 1-5 4H23a5 5 0 0 1-5-4z" fill="#00B4D8"/>
    <rect x="23" y="44" width="18" height="7" rx="3.5" fill="#FFC857"/>
    <g fill="#fff"><circle cx="26" cy="37" r="2.2"/><circle cx="36" cy="38" r="1.6"/><circle cx="32" cy="31" r="1.8"/><circle cx="40" cy="31" r="2.2"/></g><g fill="#0077B6"><circle cx="28" cy="17" r="1.6"/><circle cx="37" cy="8" r="2"/></g>`,
};

const bottle: Drawing = {
  ground: 'sand',
  shapes: `${SHADOW}<path d="M20 15h12v4c6 2 9 5 9 10v21a6 6 0 0 1-6 6H17a6 6 0 0 1-6-6V29c0-5 3-8 9-10z" fill="#A06A42"/>
    <rect x="17" y="7" width="18" height="9" rx="3" fill="#03045E"/><path d="M11 31h30v17H11z" fill="#fff"/>
    <path d="M26 33.5c3 3.6 4.4 5.6 4.4 7.6a4.4 4.4 0 0 1-8.8 0c0-2 1.4-4 4.4-7.6z" fill="#F97360"/>
    <path d="M43 39h17l-2 15a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2z" fill="#90E0EF"/><path d="M44 46h15l-1 8a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2z" fill="#F97360"/>`,
};

const sachet: Drawing = {
  ground: 'mint',
  shapes: `${SHADOW}<rect x="23" y="10" width="30" height="42" rx="3" fill="#059669" transform="rotate(10 38 31)"/>
    <g transform="rotate(-6 28 33)"><rect x="12" y="11" width="32" height="44" rx="3" fill="#34D399"/><path d="M16 17h24M16 49h24" stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-dasharray="2 3.5"/>
    <circle cx="28" cy="33" r="10" fill="#fff"/><path d="M21 37q7-14 14 0z" fill="#FFB21A"/></g>`,
};

const dropper: Drawing = {
  ground: 'lilac',
  shapes: `${SHADOW}<path d="M23.5 9a2.5 2.5 0 0 1 5 0L31 22H21z" fill="#fff"/><rect x="17" y="20" width="18" height="8" rx="2.5" fill="#03045E"/>
    <rect x="12" y="27" width="28" height="29" rx="7" fill="#8B7CF6"/><path d="M12 36h28v12H12z" fill="#fff"/><path d="M20 42h12" stroke="#C4B5FD" stroke-width="3" stroke-linecap="round"/>
    <path d="M49 16c5 6 7.5 9.5 7.5 13a7.5 7.5 0 0 1-15 0c0-3.5 2.5-7 7.5-13z" fill="#00B4D8"/>`,
};

export const tube: Drawing = {
  ground: 'rose',
  shapes: `${SHADOW}<g transform="rotate(24 32 31)"><path d="M18 9h28l-6 36H24z" fill="#fff"/><rect x="17" y="5" width="30" height="6" rx="2" fill="#F9A8D4"/>
    <path d="M19.7 19h24.6l-3 18H22.7z" fill="#EC6AA8"/><path d="M32 23.5v9M27.5 28h9" stroke="#fff" stroke-width="3" stroke-linecap="round"/><rect x="24" y="45" width="16" height="10" rx="3" fill="#03045E"/></g>`,
};

const lotion: Drawing = {
  ground: 'sand',
  shapes: `${SHADOW}<path d="M32 18V9h12" fill="none" stroke="#03045E" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/><rect x="25" y="15" width="14" height="8" rx="2.5" fill="#03045E"/>
    <rect x="18" y="22" width="28" height="34" rx="8" fill="#FFB21A"/><circle cx="32" cy="39" r="9" fill="#fff"/><path d="M32 34.5v9M27.5 39h9" stroke="#059669" stroke-width="3" stroke-linecap="round"/>
    <g fill="#00B4D8"><circle cx="51" cy="9" r="1.8"/><circle cx="55" cy="14" r="1.8"/><circle cx="50" cy="17" r="1.8"/></g>`,
};

const inhaler: Drawing = {
  ground: 'aqua',
  shapes: `${SHADOW}<rect x="16" y="6" width="15" height="16" rx="4" fill="#fff"/><path d="M13 17h21v21h9v18H22a9 9 0 0 1-9-9z" fill="#0091D5"/>
    <rect x="40" y="38" width="9" height="18" rx="3" fill="#03045E"/><path d="M19 24v16" stroke="#fff" stroke-width="2.6" stroke-linecap="round" opacity=".6"/>
    <path d="M53 41l5-3M54 47h6M53 52l5 2" stroke="#00B4D8" stroke-width="2.6" stroke-linecap="round"/>`,
};

const suppository: Drawing = {
  ground: 'lilac',
  shapes: `${SHADOW}<rect x="9" y="11" width="46" height="43" rx="6" fill="#8B7CF6"/><path d="M32 15v36" stroke="#DDD6FE" stroke-width="1.6" stroke-linecap="round" stroke-dasharray="2 4"/>
    <path d="M20.5 18c5 5 7 13 5 28h-10c-2-15 0-23 5-28zM43.5 18c5 5 7 13 5 28h-10c-2-15 0-23 5-28z" fill="#fff"/>`,
};

const injection: Drawing = {
  ground: 'mint',
  shapes: `${SHADOW}<g transform="rotate(42 32 30)"><path d="M32 45v16M32 3v10M26 2h12" stroke="#03045E" stroke-width="3" stroke-linecap="round"/>
    <rect x="24" y="13" width="16" height="32" rx="3" fill="#fff" stroke="#A7F3D0"/><path d="M24 25h16v17a3 3 0 0 1-3 3H27a3 3 0 0 1-3-3z" fill="#00B4D8"/><path d="M24 31h6M24 37h6" stroke="#fff" stroke-width="2"/>
    <rect x="19" y="11" width="26" height="4.5" rx="2.2" fill="#0077B6"/><rect x="28.5" y="45" width="7" height="5" rx="1.5" fill="#F97360"/></g>`,
};

export const kit: Drawing = {
  ground: 'peach',
  shapes: `${SHADOW}<rect x="23" y="11" width="18" height="14" rx="4" fill="none" stroke="#03045E" stroke-width="4"/><rect x="7" y="19" width="50" height="36" rx="8" fill="#F97360"/>
    <circle cx="32" cy="37" r="12" fill="#fff"/><path d="M32 31v12M26 37h12" stroke="#059669" stroke-width="4.4" stroke-linecap="round"/>`,
};

export const formDrawings: Partial<Record<Form, Drawing>> = {
  tablet,
  slow_release: tablet,
  capsule,
  effervescent,
  syrup: bottle,
  suspension: bottle,
  sachet,
  drops: dropper,
  eye_drops: dropper,
  cream: tube,
  ointment: tube,
  gel: tube,
  lotion,
  spray: lotion,
  inhaler,
  suppository,
  pessary: suppository,
  injection,
  device: kit,
};
