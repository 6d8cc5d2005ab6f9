import { hash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { beginSession, resumeSession, signOut, useSession } from '../src/context/session';
import { storedValue } from '../src/context/stored-values';
import { useUpgrade } from '../src/context/upgrade';
import { nativeDevice } from '../src/device/native';
import { ApiError } from '../src/services/api-error';
import { request } from '../src/services/http';

jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, off: () => ({ close() {} }) }) }));
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues, hash } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text) => hash(algorithm, text);
  return { randomUUID, getRandomValues, digestStringAsync, CryptoDigestAlgorithm: { SHA256: 'sha256' } };
});

const secrets = new Map<string, string>();
const broken = () => Promise.reject(new Error('Keystore failure'));
const phone = (faults = {}) => ({
  ...nativeDevice,
  secureStore: {
    read: async (name) => secrets.get(name) ?? null,
    write: async (name, value) => void secrets.set(name, value),
    remove: async (name) => void secrets.delete(name),
    ...faults,
  },
});
const launch = (faults?: object) => resumeSession(phone(faults), 'https://api.furasira.example');
const status = () => useSession.getState().status;
const note = storedValue('note', '');

// Nothing is answered until a test says so.
let sent: { url?: string; body: unknown; answer: () => void }[] = [];
axios.defaults.adapter = (config) =>
  new Promise((resolve) => {
    const headers = { 'x-server-time': Date.now() };
    const answer = () => resolve({ data: {}, config, status: 200, statusText: 'OK', headers });
    sent.push({ url: config.url, body: config.data, answer });
  });
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(async () => {
  secrets.clear();
  await AsyncStorage.clear();
  await beginSession(phone(), 'awa');
  await note.set('Amoxicilline');
  sent = [];
});

test('a restart brings the session back, with what it stored', async () => {
  await launch();
  expect([status(), note.get()]).toEqual(['signedIn', 'Amoxicilline']);
});

test('with a secure store that throws, the app opens on sign-in and works until it closes', async () => {
  const faults = { read: broken, write: broken, remove: broken };
  await launch(faults);
  expect(status()).toBe('signedOut');
  await beginSession(phone(faults), 'fanta');
  expect([status(), note.get()]).toEqual(['signedIn', '']);
});

test('a cache that cannot be decrypted is an empty one', async () => {
  const [values] = (await AsyncStorage.getAllKeys()).filter((name) => name.endsWith(':values'));
  await AsyncStorage.setItem(values, 'ab'.repeat(60));
  await AsyncStorage.setItem(values.replace('values', 'queries'), 'cut short');
  await launch();
  expect([status(), note.get()]).toEqual(['signedIn', '']);
});

test('a full disk does not stop whatever was waiting for a draft to be saved', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await note.set('Paracétamol');
  expect(note.get()).toBe('Paracétamol');
});

test('the next person inherits nothing from a sign-out that was cut short', async () => {
  secrets.set('recordLock', 'the PIN of Awa').delete('token');
  await beginSession(phone(), 'fanta');
  expect([note.get(), secrets.get('recordLock')]).toEqual(['', undefined]);
});

test('a sign-out holds even if the secure store will not forget', async () => {
  await launch({ remove: broken });
  await signOut();
  await launch({ remove: broken });
  expect(status()).toBe('signedOut');
});

test('a sign-out that the server did not hear is sent again, without keeping the token', async () => {
  await signOut();
  await settle();
  expect(secrets.size).toBe(0);
  sent = [];

  await launch();
  await settle();
  expect(sent).toMatchObject([
    { url: '/auth/revoke', body: JSON.stringify({ tokenDigest: hash('sha256', 'awa') }) },
  ]);
  sent[0].answer();
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
});

test('neither a slow answer nor an open question reaches the next person', async () => {
  useUpgrade.setState({ open: true });
  const slow = request('GET /me', {}).then(
    () => note.set('For Awa'),
    () => undefined,
  );
  await settle();
  await signOut();
  await beginSession(phone(), 'fanta');

  sent[0].answer();
  await slow;
  expect([note.get(), useUpgrade.getState().open]).toEqual(['', false]);
});

test('an answer is forgotten once the server has closed it to this account', async () => {
  const { cache } = useSession.getState();
  const query = { queryKey: ['prescription'], staleTime: 0, gcTime: Infinity };
  await cache.prefetchQuery({ ...query, queryFn: () => 'Amoxicilline' });
  await cache.prefetchQuery({ ...query, queryFn: () => Promise.reject(new ApiError('not_found')) });
  expect(cache.getQueryState(query.queryKey)).toMatchObject({ status: 'error', data: undefined });
});
