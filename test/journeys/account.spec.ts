import { logins } from '@furasira/dev/demo/logins';
import { expect, test } from '../support/journey';
import { openRecord, savedQueries } from '../support/records';

test('signing out leaves nothing for the next person on the phone', async ({ openPhone, server }) => {
  const phone = await openPhone('freemium');
  await openRecord(phone);
  await expect.poll(() => savedQueries(phone)).toContain('Acide folique');
  await phone.openTab('Compte');
  await phone.capture('patient-account');
  await phone.touch('Se déconnecter');
  await phone.getByRole('dialog').getByRole('button', { name: 'Se déconnecter' }).click();

  await phone.write('Téléphone ou e-mail', logins.free.phone);
  const kept = () => phone.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);
  await expect.poll(kept).toEqual(['preferences', 'apiUrl']);
  await phone.touch('Recevoir mon code');
  await phone.sees('Nous avons envoyé');
  await phone.write('Code à 6 chiffres', server.codes.caught[0]!.code);

  await phone.openTab('Carnet');
  await phone.sees('Choisissez un code secret');
  await expect.poll(() => savedQueries(phone)).toContain('Awa Traoré');
  expect(await savedQueries(phone)).not.toMatch(/Coulibaly|folique/);
  await phone.openTab('Accueil');
  await phone.touch('Famille');
  await phone.sees('Freemium');
  await phone.capture('patient-family-locked');
});

test('a sign-out made offline ends the session once the network is back', async ({ openPhone, server }) => {
  const awa = await server.login('free');
  const phone = await openPhone(awa);
  await phone.openTab('Compte');
  await phone.setReachable(false);
  await phone.touch('Se déconnecter');
  await phone.getByRole('dialog').getByRole('button', { name: 'Se déconnecter' }).click();
  await phone.sees('Connexion');
  expect(await phone.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(awa.token);
  expect((await awa.attempt('GET /me')).status).toBe(200);

  await phone.setReachable(true);
  await expect.poll(async () => (await awa.attempt('GET /me')).status, { timeout: 20_000 }).toBe(401);
});

test('an account is renamed, reads the notices, and is deleted after naming whose records go', async ({
  openPhone,
  server,
}) => {
  const fanta = await server.login('freemium');
  const phone = await openPhone(fanta);
  await phone.openTab('Compte');
  await phone.touch('Modifier mon nom');
  await phone.write('Prénom et nom', 'Fanta Diarra');
  await phone.touch('Enregistrer');
  await phone.sees('Fanta Diarra');
  for (const [row, words, name] of [
    ['Vie privée', 'Jamais les médicaments', 'privacy'],
    ['Remerciements', 'PaddleOCR', 'credits'],
  ] as const) {
    await phone.touch(row);
    await phone.sees(words);
    await phone.capture(`patient-${name}`);
    await phone.touch('Retour');
  }

  await phone.touch('Supprimer le compte');
  await phone.sees('Carnet : Aïcha Coulibaly');
  await phone.capture('patient-account-delete');
  await phone.touch('Supprimer le compte');
  await phone.sees('avec ces carnets : Djénéba Samaké, Aïcha Coulibaly.');
  await phone.touch('Oui, tout effacer');
  await phone.sees('Votre compte est supprimé');
  await phone.sees('Connexion');
  expect((await fanta.attempt('GET /me')).error).toBe('signed_out');
});
