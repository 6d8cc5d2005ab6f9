import { expect, test } from '../support/journey';

test('a newcomer signs up with a code, a name and a birth date', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.write('Téléphone ou e-mail', '76 12 34 56');
  await phone.capture('sign-in');
  await phone.touch('Recevoir mon code');

  await phone.sees('Nous avons envoyé');
  const { code } = server.codes.caught[0]!;
  await phone.write('Code à 6 chiffres', code === '000000' ? '111111' : '000000');
  await phone.sees('Ce code n’est pas le bon.');
  await phone.capture('sign-in-code');
  await phone.write('Code à 6 chiffres', code);

  await phone.write('Prénom et nom', 'Salimata Koné');
  await phone.touch('Continuer');
  await phone.sees('Écrivez le jour, le mois et l’année');
  await phone.write('Date de naissance', '25032090');
  await phone.sees('Cette date de naissance n’est pas possible');
  await phone.write('Date de naissance', '25031990');
  await phone.sees('25 mars 1990');
  await phone.capture('sign-in-welcome');
  await phone.touch('Continuer');

  await phone.openTab('Compte');
  await phone.sees('Salimata Koné');
  await phone.touch('Se déconnecter');
  await phone.touch('Fermer');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.touch('Se déconnecter');
  await phone.getByRole('dialog').getByRole('button', { name: 'Se déconnecter' }).click();
  await phone.sees('Connexion');
});

test('sign-in offers a retry while the server is unreachable', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('radio', { name: 'English' }).click();
  await phone.write('Phone or e-mail', 'Awa@example.org');
  await phone.setReachable(false);
  await phone.touch('Send me a code');
  await phone.sees('No connection');

  await phone.setReachable(true);
  await phone.touch('Retry');
  await phone.sees('awa@example.org');
});

test('a token refused in the middle of a screen leads back to sign-in, with a message', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('free');
  await phone.openTab('Compte');
  await (await server.login('free')).call('POST /auth/sign-out', { body: { everywhere: true } });
  await phone.sees('Votre session est terminée');
  expect(await phone.evaluate(() => Object.keys(localStorage))).toEqual(['preferences']);
});
