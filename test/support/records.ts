import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import type { Phone } from './phone';

export const PIN = '2468';

export const typePin = (phone: Phone, pin = PIN) => phone.write('Code secret', pin);

/** Opens the record for the first time on this phone. */
export async function openRecord(phone: Phone) {
  await phone.openTab('Carnet');
  await typePin(phone);
  await typePin(phone);
  await phone.button('Verrou du carnet').waitFor();
}

/** Everything in AsyncStorage, as someone who copied it would find it. */
export const rawStorage = (phone: Phone) => phone.evaluate(() => JSON.stringify(localStorage));

/** The saved queries, opened with the key from the secure store. */
export async function savedQueries(phone: Phone) {
  const [id, key] = (await phone.evaluate(() => sessionStorage.getItem('vaultKey') ?? '')).split(' ');
  const sealed = await phone.evaluate((name) => localStorage.getItem(name), `vault:${id}:queries`);
  return sealed
    ? bytesToUtf8(managedNonce(xchacha20poly1305)(hexToBytes(key!)).decrypt(hexToBytes(sealed)))
    : '';
}

/** Moves the phone's own clock, as time spent offline or asleep does. */
async function passOnPhone(phone: Phone, seconds: number) {
  await phone.evaluate((milliseconds) => {
    const before = Date.now;
    Date.now = () => before() + milliseconds;
  }, seconds * 1000);
}

export async function stayInBackground(phone: Phone, seconds: number) {
  const become = (value: DocumentVisibilityState) =>
    phone.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await become('hidden');
  await passOnPhone(phone, seconds);
  await become('visible');
}
