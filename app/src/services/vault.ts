import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import type { SecureStore } from '../device/secure-store';

/** One account's encrypted corner of AsyncStorage. Its key stays in the secure store. */
export interface Vault {
  /** What cannot be read or decrypted is absent. */
  getItem: (name: string) => Promise<string | null>;
  /** A full disk is no error: the app goes on with what it has in memory. */
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
  destroy: () => Promise<void>;
}

const KEY_BYTES = 32;
const randomBytes = (length: number = KEY_BYTES): Uint8Array<ArrayBuffer> =>
  getRandomValues(new Uint8Array(length));

async function readOrMakeSecret(secureStore: SecureStore): Promise<string> {
  const stored = await secureStore.read('vaultKey').catch(() => null);
  if (stored) return stored;
  const secret = `${randomUUID()} ${bytesToHex(randomBytes())}`;
  // A key that cannot be stored still serves until the app closes.
  await secureStore.write('vaultKey', secret).catch(() => undefined);
  return secret;
}

export async function openVault(secureStore: SecureStore): Promise<Vault> {
  const [id = '', key = ''] = (await readOrMakeSecret(secureStore)).split(' ');
  const cipher = managedNonce(xchacha20poly1305, randomBytes)(hexToBytes(key));
  const prefix = `vault:${id}:`;
  // Encrypting holds up a cheap phone's screen, so the same text is not written twice.
  const written = new Map<string, string>();
  let destroyed = false;

  return {
    getItem: (name) =>
      AsyncStorage.getItem(prefix + name)
        .then((sealed) => sealed && bytesToUtf8(cipher.decrypt(hexToBytes(sealed))))
        .catch(() => null),
    async setItem(name, value) {
      if (destroyed || written.get(name) === value) return;
      written.set(name, value);
      await AsyncStorage.setItem(prefix + name, bytesToHex(cipher.encrypt(utf8ToBytes(value)))).catch(() =>
        written.delete(name),
      );
    },
    removeItem(name) {
      written.delete(name);
      return AsyncStorage.removeItem(prefix + name);
    },
    async destroy() {
      destroyed = true;
      const names = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(names.filter((name) => name.startsWith(prefix)));
    },
  };
}
