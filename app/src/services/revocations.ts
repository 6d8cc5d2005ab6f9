import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { request } from './http';

// A sign-out that the server has yet to hear is kept as its token's digest, which can end a session but not open one.
const PREFIX = 'revoke:';

async function nameOf(token: string): Promise<string> {
  return PREFIX + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token));
}

export async function noteRevocation(token: string): Promise<void> {
  await AsyncStorage.setItem(await nameOf(token), 'unsent');
}

export async function awaitsRevocation(token: string): Promise<boolean> {
  return (await AsyncStorage.getItem(await nameOf(token))) !== null;
}

async function sendEach(): Promise<void> {
  for (const name of await AsyncStorage.getAllKeys()) {
    if (!name.startsWith(PREFIX)) continue;
    await request('POST /auth/revoke', { body: { tokenDigest: name.slice(PREFIX.length) } });
    await AsyncStorage.removeItem(name);
  }
}

/** Those that fail wait for the next call. */
export function sendRevocations(): void {
  sendEach().catch(() => undefined);
}
