import type { EventEmitter } from 'node:events';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { setItemAsync } from 'expo-secure-store';
import { speak } from 'expo-speech';
import { io } from 'socket.io-client';
import { signOut, useSession } from '../src/context/session';
import { i18n } from '../src/i18n';
import { screens } from '../src/navigation/screens';
import { ROLE_TABS } from '../src/navigation/tabs';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('socket.io-client', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return { io: jest.fn(() => Object.assign(new EventEmitter(), { off: () => ({ close() {} }) })) };
});

process.env.EXPO_PUBLIC_API_URL = 'https://api.furasira.example';
jest.requireActual('../index');
const Root = jest.mocked(registerRootComponent).mock.calls[0][0];

let answers: Record<string, object> = {};
// Routes without an answer stay loading.
axios.defaults.adapter = (config) =>
  new Promise((resolve) => {
    const data = answers[config.url];
    if (data)
      resolve({ data, config, status: 200, statusText: 'OK', headers: { 'x-server-time': Date.now() } });
  });

const SLOWLY = { timeout: 20_000 };

async function launchAs(role: string) {
  const account = {
    id: 'u',
    role,
    tier: 'none',
    name: 'Awa Traoré',
    phone: '+22370000001',
    language: 'fr',
    profileId: 'p',
    birthDate: '1990-01-01',
  };
  answers = { '/me': account };
  await setItemAsync('token', `token of a ${role}`);
  render(<Root />);
  return account;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(async () => {
  await act(signOut);
  useSession.setState({ status: 'starting' });
});

test('the first launch shows sign-in, and offers picture mode aloud', async () => {
  render(<Root />);
  expect(await screen.findByText('Connexion', {}, SLOWLY)).toBeOnTheScreen();
  expect(speak).toHaveBeenCalledWith(
    expect.stringContaining('grandes images'),
    expect.objectContaining({ language: 'fr-FR' }),
  );
});

test.each([
  ['patient', 'Accueil'],
  ['pharmacy', 'Devis'],
  ['courier', 'Courses'],
  ['doctor', 'Agenda'],
  ['provider', 'Rendez-vous'],
  ['reviewer', 'Fiches'],
  ['support', 'Réclamations'],
])('a %s opens on the %s tab, and can open the others', async (role, name) => {
  await launchAs(role);
  expect(await screen.findByRole('link', { name, selected: true }, SLOWLY)).toBeOnTheScreen();

  for (const { label } of ROLE_TABS[role].tabs.slice(1)) {
    const tab = screen.getByRole('link', { name: i18n.t(`tabs.${label}`) });
    await act(async () => fireEvent.press(tab));
    expect(tab).toBeSelected();
  }
});

test.each(Object.entries(screens))('the code of %s loads without a browser', (_, { load }) => {
  expect(load()).toEqual(expect.any(Function));
});

test('an event reloads what it names', async () => {
  const account = await launchAs('patient');
  await screen.findByText('Awa', {}, SLOWLY);
  answers['/me'] = { ...account, name: 'Fanta Koné' };
  act(() => void (jest.mocked(io).mock.results.at(-1).value as EventEmitter).emit('changed', ['me']));
  expect(await screen.findByText('Fanta', {}, SLOWLY)).toBeOnTheScreen();
});

test('with no store, the release says that subscriptions cannot be bought', async () => {
  await launchAs('patient');
  fireEvent.press(await screen.findByLabelText(/^Urgence vitale/, {}, SLOWLY));
  fireEvent.press(await screen.findByLabelText('Lui écrire maintenant', {}, SLOWLY));
  expect(await screen.findByText(/ne s’achètent pas encore/, {}, SLOWLY)).toBeOnTheScreen();
});
