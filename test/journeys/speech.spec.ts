import { expect, test } from '../support/journey';
import { sendQuote, sendRequest } from '../support/prescriptions';
import { openRecord } from '../support/records';
import { giveVoices } from '../support/voice';

test('a sheet with no translation is read by the French voice, which stops on leaving', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { hears, hearsNothing } = await giveVoices(phone, 'bm-ML', 'fr-FR');
  await phone.getByRole('radio', { name: 'Bamanankan' }).click();
  await phone.touch(/kunnafoni/i);
  await phone.touch(/^Diclofénac/);
  await phone.sees('tubabukan');
  await phone.touch('A lamɛn');
  await hears('fr-FR: Diclofénac. ');
  await phone.touch('Seginkɔli');
  await hearsNothing();
});

test('in picture mode a failed load is said aloud, and signing out silences the phone', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('freemium');
  await patient.call('PATCH /me', { body: { pictureMode: true } });
  const phone = await openPhone(patient);
  // Otherwise Sign-in would greet a first launch aloud.
  await phone.addInitScript(() =>
    localStorage.setItem('preferences', JSON.stringify({ state: { launchedBefore: true } })),
  );
  const { hears, hearsNothing } = await giveVoices(phone, 'fr-FR');

  await phone.touch('Famille');
  await phone.sees('Sékou');
  await phone.capture('patient-family-pictures');
  await phone.touch('Retour');
  await openRecord(phone);
  await hears('Ordonnances');
  await phone.capture('patient-record-pictures');
  await phone.openTab('Compte');
  await phone.capture('patient-account-pictures');

  await phone.setReachable(false);
  await phone.touch('Mes commandes');
  await hears('Pas de connexion');
  await phone.capture('patient-load-error');
  await phone.setReachable(true);
  await phone.touch('Retour');

  await phone.touch('Se déconnecter');
  await phone.getByRole('dialog').getByRole('button', { name: 'Se déconnecter', exact: true }).click();
  await phone.sees('Connexion');
  await hearsNothing();
});

test('in picture mode a first delivery needs no typing', async ({ openPhone, server }) => {
  const patient = await server.addUser();
  await patient.call('PATCH /me', { body: { pictureMode: true } });
  await sendQuote(await server.login('pharmacy'), (await sendRequest(patient)).id);
  const phone = await openPhone(patient);
  await phone.touch('Comparer');
  await phone.touch(/^Choisir/);
  await phone.touch('Indiquer l’adresse');
  await phone.sees('Badalabougou');
  await phone.capture('patient-address-pictures');
  await phone.touch('Enregistrer');

  await phone.sees('Appelez-moi en arrivant');
  await phone.touch(/^Payer/);
  await phone.capture('patient-payment-confirm-pictures');
  await phone.touch('Oui, payer');
  await phone.touch('Suivre ma commande');
  await expect(phone.button('Écouter : Code de remise')).toBeVisible();
  await phone.capture('patient-order-pictures');
});
