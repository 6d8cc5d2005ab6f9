export const colors = {
  navy: '#03045E',
  blue: '#0077B6',
  deepBlue: '#075985',
  aqua: '#00B4D8',
  softAqua: '#90E0EF',
  paleAqua: '#CAF0F8',
  tint: '#EAFBFF',
  page: '#F8FCFD',
  white: '#FFFFFF',
  border: '#D8F3F8',
  strongBorder: '#B6E6F1',
  well: '#F1F5F9',
  night: '#0F172A',
  dusk: '#1E293B',
  quiet: '#475569',
  faint: '#64748B',
  onDark: '#CBD5E1',
  green: '#059669',
  amber: '#FFB21A',
  cream: '#FFFDF3',
  emergency: '#DC2626',
  glass: 'rgba(255, 255, 255, 0.14)',
  clear: 'transparent',
} as const;

export const tones = {
  good: { text: '#166534', fill: '#DCFCE7' },
  waiting: { text: '#92400E', fill: '#FEF3C7' },
  moving: { text: '#1D4ED8', fill: '#DBEAFE' },
  bad: { text: '#B91C1C', fill: '#FEE2E2' },
  neutral: { text: colors.quiet, fill: colors.well },
  brand: { text: colors.deepBlue, fill: colors.tint },
  violet: { text: '#6D28D9', fill: '#EDE9FE' },
  orange: { text: '#9A3412', fill: '#FFEDD5' },
} as const;
export type Tone = keyof typeof tones;

/** The grounds that artwork stands on. */
export const pastels = {
  sky: '#E3F3FE',
  lilac: '#EEEBFE',
  aqua: '#D7F3FA',
  mint: '#E0FBEA',
  peach: '#FFF0DC',
  rose: '#FCEAF5',
  sand: '#FDF5D3',
} as const;
export type Pastel = keyof typeof pastels;

export const mapColors = { land: '#EEF2F6' } as const;
