import { createHmac } from 'node:crypto';
import type { IceServer } from '@furasira/contract/rules/calls';
import type { Settings } from '../../platform/settings';

const LIFETIME_SECONDS = 2 * 3600;

/** Credentials for coturn's `use-auth-secret` mode. It checks their expiry by the real time, not by our clock. */
export function iceServersFor({ TURN_URLS, TURN_SECRET }: Settings, callId: string): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) return [];
  const username = `${Math.floor(Date.now() / 1000) + LIFETIME_SECONDS}:${callId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS.split(/[\s,]+/).filter(Boolean), username, credential }];
}
