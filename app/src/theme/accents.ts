import type { Role } from '@furasira/contract/rules/accounts';
import { colors } from './colors';

export interface Accent {
  header: readonly [string, string];
  /** Stands out on the header. */
  highlight: string;
  action: string;
  onAction: string;
  raised: readonly [string, string];
  /** Links, icons and whatever is selected. */
  strong: string;
  tint: string;
  tintBorder: string;
  onTint: string;
}

const brand: Accent = {
  header: [colors.night, colors.dusk],
  highlight: colors.softAqua,
  action: colors.blue,
  onAction: colors.white,
  raised: [colors.blue, colors.aqua],
  strong: colors.blue,
  tint: colors.tint,
  tintBorder: colors.softAqua,
  onTint: colors.deepBlue,
};

const indigo: Accent = {
  header: ['#120A3D', '#2B1B7A'],
  highlight: colors.amber,
  action: colors.amber,
  onAction: '#120A3D',
  raised: [colors.amber, '#FFC857'],
  strong: '#2B1B7A',
  tint: '#F3F1FE',
  tintBorder: '#DDD6FE',
  onTint: '#2B1B7A',
};

const teal: Accent = {
  header: ['#042F2E', '#115E59'],
  highlight: '#99F6E4',
  action: '#0F766E',
  onAction: colors.white,
  raised: ['#0F766E', '#14B8A6'],
  strong: '#0F766E',
  tint: '#ECFDF9',
  tintBorder: '#99E6DA',
  onTint: '#115E59',
};

export const accents: Record<Role, Accent> = {
  patient: brand,
  courier: brand,
  reviewer: brand,
  support: brand,
  pharmacy: indigo,
  doctor: teal,
  provider: teal,
};
