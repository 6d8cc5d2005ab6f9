import { SHADOW, type Drawing } from './drawing';

export const medicineBag: Drawing = {
  ground: 'peach',
  shapes: `${SHADOW}<g transform="rotate(16 43 15)"><rect x="38" y="5" width="10" height="22" rx="5" fill="#fff"/><path d="M38 14v-4a5 5 0 0 1 10 0v4z" fill="#F97360"/></g>
    <path d="M15 20h34l3.5 30.5a4 4 0 0 1-4 4.5h-33a4 4 0 0 1-4-4.5z" fill="#FFB21A"/>
    <path d="M23 25v-9a8 8 0 0 1 16 0v9" fill="none" stroke="#03045E" stroke-width="3" stroke-linecap="round"/>
    <circle cx="32" cy="40" r="10" fill="#fff"/><path d="M32 35v10M27 40h10" stroke="#059669" stroke-width="4" stroke-linecap="round"/>`,
};

export const walletPhone: Drawing = {
  ground: 'peach',
  shapes: `${SHADOW}<rect x="13" y="6" width="30" height="50" rx="7" fill="#03045E"/><rect x="16" y="11" width="24" height="38" rx="3.5" fill="#fff"/>
    <rect x="20" y="16" width="16" height="7" rx="3" fill="#CAF0F8"/>
    <path d="M22 29h.1M28 29h.1M34 29h.1M22 35h.1M28 35h.1M22 41h.1M28 41h.1" stroke="#0077B6" stroke-width="3.6" stroke-linecap="round"/>
    <circle cx="46" cy="41" r="12" fill="#FFB21A"/><circle cx="46" cy="41" r="8.8" fill="#FFC857"/>
    <path d="M43.5 46V36H49M43.5 41H48" fill="none" stroke="#03045E" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`,
};

export const banknotes: Drawing = {
  ground: 'mint',
  shapes: `${SHADOW}<rect x="9" y="12" width="46" height="26" rx="4" fill="#6EE7B7" transform="rotate(-9 32 25)"/>
    <rect x="5" y="22" width="48" height="27" rx="4" fill="#059669"/><circle cx="29" cy="35.5" r="8" fill="#D1FAE5"/>
    <path d="M12 35.5h.1M46 35.5h.1" stroke="#D1FAE5" stroke-width="4" stroke-linecap="round"/>
    <circle cx="50" cy="46" r="10" fill="#FFB21A"/><circle cx="50" cy="46" r="6.5" fill="#FFC857"/>`,
};

export const bankCard: Drawing = {
  ground: 'lilac',
  shapes: `${SHADOW}<rect x="12" y="11" width="44" height="29" rx="6" fill="#03045E" transform="rotate(8 34 25)"/>
    <rect x="6" y="20" width="48" height="32" rx="6" fill="#8B7CF6"/><rect x="12" y="27" width="11" height="8" rx="2.5" fill="#FFC857"/>
    <path d="M13 44h9M27 44h6" stroke="#fff" stroke-width="3" stroke-linecap="round"/><circle cx="45" cy="43" r="4" fill="#fff" opacity=".7"/>`,
};

export const scannedCode: Drawing = {
  ground: 'lilac',
  shapes: `${SHADOW}<rect x="13" y="11" width="38" height="38" rx="6" fill="#fff"/>
    <path d="M8 17v-5a6 6 0 0 1 6-6h5M45 6h5a6 6 0 0 1 6 6v5M56 43v5a6 6 0 0 1-6 6h-5M19 54h-5a6 6 0 0 1-6-6v-5" fill="none" stroke="#FFB21A" stroke-width="3.5" stroke-linecap="round"/>
    <path d="M20 18h8v8h-8zM36 18h8v8h-8zM20 34h8v8h-8zM36 34h3v4h5v4" fill="none" stroke="#03045E" stroke-width="3" stroke-linejoin="round" stroke-linecap="round"/>`,
};
