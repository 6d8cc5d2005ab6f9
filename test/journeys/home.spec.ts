import { addConsultation } from '../support/consultations';
import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';
import { INSETS, type Phone } from '../support/phone';
import { sendQuote, sendRequest } from '../support/prescriptions';
import { addVisit } from '../support/wellness';

const trayActs = (phone: Phone): Promise<string[]> =>
  phone.evaluate('trayLog.map(({ act, kind }) => kind ? `${act} ${kind}` : act).sort()');

test('check 1: with a session, the app opens on Home without Sign-in', async ({ openPhone }) => {
  const phone = await openPhone('free');
  await phone.sees('Awa');
  await phone.reload();
  await phone.sees('Urgence vitale ? Appelez le 15');
  await expect(phone.button('Ordonnance')).toBeVisible();
  await expect(phone.getByText('Connexion')).toHaveCount(0);
  await phone.sees('Badalabougou');
  await phone.capture('patient-home-idle');

  await phone.touch('Notifications');
  await phone.sees('Rien de nouveau');
  await phone.capture('patient-notifications-empty');
  await phone.touch('Retour');
  await phone.openTab('Suivi');
  await phone.sees('Rien en cours');
  await phone.capture('patient-tracking-empty');

  await phone.openTab('Compte');
  await phone.getByRole('switch', { name: 'Images et voix' }).click();
  await phone.openTab('Accueil');
  await phone.touch('Écouter : Médecin');
  await expect(phone.button('Ordonnance')).toBeVisible();
  await phone.capture('patient-home-pictures');
  await phone.touch('Urgence');
  await phone.touch('Écouter : Ambulance · 15');
  await phone.capture('patient-emergency-pictures');
});

test('Home, Tracking, the inbox and the tray follow what happens, live', async ({ openPhone, server }) => {
  const patient = await server.login('free');
  const phone = await openPhone(patient);
  await phone.sees('Une ordonnance ?');
  const request = await sendRequest(patient);
  await sendQuote(await server.login('pharmacy'), request.id);
  await phone.sees('1 devis reçu');
  await phone.sees(/dès [\d\s]+F/);
  await expect
    .poll(() => trayActs(phone))
    .toEqual([...Array(3).fill('schedule quote_reminder'), 'show quote_received']);
  await phone.capture('patient-home');

  await phone.openTab('Suivi');
  await addVisit(server, patient);
  await addConsultation(server, patient, { status: 'waiting' });
  await addOrder(server, { patient, status: 'preparing' });
  await addOrder(server, { patient, status: 'out_for_delivery' });
  for (const badge of [
    'À vous d’agir',
    'Soignant attendu',
    'Médecin attendu',
    'Pharmacie attendue',
    'Livreur attendu',
  ]) {
    await expect(phone.text(badge)).toHaveCount(1);
  }
  await phone.capture('patient-tracking');

  await patient.call('POST /prescriptions/:id/cancel', { params: request });
  await expect.poll(async () => (await trayActs(phone)).filter((act) => act === 'withdraw')).toHaveLength(3);

  await phone.openTab('Accueil');
  await phone.touch('Notifications');
  await phone.sees('Un devis est arrivé');
  await phone.capture('patient-notifications');
  await phone.touch(/^Le livreur est en route/);
  await phone.sees(/code de remise/i);
});

test('spoken and typed sentences lead to a medicine, a doctor, or the earliest slot', async ({
  openPhone,
}) => {
  const phone = await openPhone('freemium');
  async function say(sentence: string) {
    phone.once('dialog', (microphone) => microphone.accept(sentence));
    await phone.touch('Chercher à la voix');
  }

  await say('bonjour, je voudrais vite du Doliprane pour mon fils');
  await phone.sees(/Doliprane 500/);
  await phone.touch('Retour');

  await phone.write('Médicament, médecin…', 'dr sangare');
  await phone.keyboard.press('Enter');
  await phone.sees('Cabinet du Fleuve');
  await phone.touch('Retour');

  await say('n bɛ se ka dɔgɔtɔrɔ Cissé sɔrɔ tuma jumɛn');
  await expect(phone.getByRole('dialog').filter({ hasText: 'Djénéba Cissé' })).toContainText('09:30');
});

test('with the microphone denied, there is no voice button', async ({ openPhone }) => {
  const phone = await openPhone('free', { permissions: ['geolocation'] });
  await phone.sees('Une ordonnance ?');
  expect(
    await phone.evaluate(async () => (await navigator.permissions.query({ name: 'microphone' })).state),
  ).toBe('denied');
  await expect(phone.button('Chercher à la voix')).toHaveCount(0);
});

test('a refusal or an unreachable store changes nothing; a purchase returns to what was locked', async ({
  openPhone,
}) => {
  const phone = await openPhone('free');
  const buy = /^Prendre Premium · 2\s500\sF$/;
  await phone.touch(/^Urgence vitale/);
  await phone.sees('Avec l’abonnement Premium');
  await phone.capture('patient-emergency');
  await phone.touch('Lui écrire maintenant');
  await expect(phone.button(buy)).toBeVisible();
  await phone.capture('patient-upgrade');

  for (const [mood, message] of [
    ['refusing', 'L’achat n’a pas abouti'],
    ['unreachable', 'La boutique ne répond pas'],
  ] as const) {
    await phone.evaluate(`fakeStore.mood = '${mood}'`);
    await phone.touch(buy);
    const toast = phone.getByRole('alert').filter({ hasText: message });
    await expect
      .poll(async () => (await toast.boundingBox())!.y, 'the toast clears the notch')
      .toBeGreaterThanOrEqual(INSETS.top);
  }
  await phone.evaluate(`fakeStore.mood = 'selling'`);
  await phone.touch(buy);
  await phone.sees('Dr Kadiatou Sangaré');

  await phone.reload();
  await phone.openTab('Compte');
  await phone.touch(/^Abonnement/);
  await phone.sees('Jusqu’au 14 juillet 2027');
  await phone.capture('patient-subscription');
  await phone.touch('Retrouver mes achats');
  await phone.sees('Aucun autre achat à retrouver');
});
