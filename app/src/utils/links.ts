import type { Point } from '@furasira/contract/rules/geo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { showToast } from './toast';

function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('common.cannotOpen'), 'bad'));
}

export function callPhone(phone: string): void {
  openLink(`tel:${phone.replace(/[^+\d]/g, '')}`);
}

/** Opens the phone's own map app. */
export function openDirections({ lat, lng }: Point): void {
  openLink(Platform.OS === 'ios' ? `maps:?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`);
}
