import { fillCart } from '../support/cart';
import { addDependant, addReport, PDF } from '../support/family';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { photograph } from '../support/prescriptions';
import { openRecord, rawStorage, savedQueries, stayInBackground, typePin } from '../support/records';

const choose = (phone: Phone, name: string) => phone.getByRole('radio', { name }).click();

test('check 9: a minor opens their own record without a code', async ({ openPhone }) => {
  const phone = await openPhone('minor');
  await phone.openTab('Carnet');
  await phone.touch(/^Angine/);
  await phone.sees('× 1');
  await expect(phone.getByLabel('Code secret')).toHaveCount(0);
  await phone.capture('patient-record-prescription');

  await phone.touch('Ajouter la photo pour des devis');
  await photograph(phone, 'Galerie');
  await phone.sees('Photo 1');
  await phone.touch('Enregistrer');
  await phone.touch('Demander des devis');
  await phone.sees('Vérifier');
  await phone.sees('Amoxicilline');
});

test('check 10: after a cold start offline the record reads, ordering is blocked, and both recover', async ({
  openPhone,
  server,
}) => {
  const fanta = await server.login('freemium');
  const phone = await openPhone(fanta);
  await fillCart(phone, 'Doliprane 500 mg');
  await expect.poll(() => savedQueries(phone)).toContain('Acide folique');
  expect(await rawStorage(phone)).not.toMatch(/folique|Doliprane|Coulibaly/);

  await phone.setReachable(false);
  await phone.reload();
  await openRecord(phone);
  await phone.sees(/Hors ligne · enregistré\s: Aujourd’hui, 09:/);
  await phone.capture('patient-record-offline');
  await phone.touch(/^Après l’accouchement/);
  await phone.sees('× 2');
  await phone.touch('Retour');

  await phone.openTab('Accueil');
  await phone.touch('Médicaments');
  await phone.touch('Voir mon panier (1)');
  await phone.sees('Il faut le réseau pour commander');
  await expect(phone.button('Commander')).toBeDisabled();

  await addReport(fanta, fanta.profileId, 'Échographie');
  await phone.setReachable(true);
  await expect(phone.button('Commander')).toBeEnabled({ timeout: 20_000 });
  await expect(phone.text('Hors ligne')).toHaveCount(0);
  await expect.poll(() => savedQueries(phone)).toContain('Échographie');
});

test('a child’s record leaves the guardian’s phone at 18, offline too', async ({ openPhone, server }) => {
  const parent = await server.addUser({ tier: 'freemium' });
  await addReport(parent, await addDependant(parent, { birthDate: '2009-04-15' }), 'Radio du genou');
  const phone = await openPhone(parent);
  await phone.touch('Famille');
  await phone.sees('Adama aura 18 ans le 15 avril 2027');
  await phone.touch(/^Adama/);
  await phone.capture('patient-relative-turning-18');
  await phone.touch('Choisir comme patient');
  await expect.poll(() => savedQueries(phone)).toContain('Radio du genou');

  await phone.setReachable(false);
  await phone.clock.setSystemTime(Date.now() + 15 * 3_600_000);
  await phone.reload();
  await phone.openTab('Carnet');
  await phone.sees('Ce carnet est privé');
  await phone.capture('patient-record-closed');
  await expect.poll(() => savedQueries(phone)).not.toContain('Radio du genou');
  expect(await savedQueries(phone)).toContain('Adama');
});

test('the PIN locks after a minute away, pauses after five misses, and is reset by a sign-in code', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('free');
  await phone.openTab('Carnet');
  await phone.getByRole('switch', { name: 'Empreinte ou visage' }).click();
  await typePin(phone, '1111');
  await typePin(phone, '2222');
  await phone.sees('Les deux codes sont différents');
  await phone.capture('patient-record-choose-pin');
  await openRecord(phone);
  await phone.capture('patient-record-empty');

  await stayInBackground(phone, 50);
  await phone.sees('Aucune ordonnance');
  await stayInBackground(phone, 60);
  await phone.sees('Le carnet est verrouillé');
  await phone.capture('patient-record-locked');
  phone.once('dialog', (sensor) => void sensor.accept());
  await phone.touch('Empreinte ou visage');
  await phone.touch('Verrou du carnet');
  await phone.touch('Verrouiller maintenant');

  for (const left of [4, 3, 2, 1]) {
    await typePin(phone, '0000');
    await phone.sees(`Il reste ${left} essai`);
  }
  await typePin(phone, '0000');
  await phone.sees('Trop d’essais');
  await phone.reload();
  await phone.openTab('Carnet');
  await phone.sees(/Trop d’essais. Réessayez à 09:1\d/);
  await phone.capture('patient-record-paused');

  await phone.touch('Code oublié ?');
  await phone.touch('Recevoir mon code');
  await phone.button('Renvoyer un code').waitFor();
  const { code } = server.codes.caught[0]!;
  await phone.write('Code à 6 chiffres', code === '000000' ? '111111' : '000000');
  await phone.sees('Ce code n’est pas le bon');
  await phone.capture('patient-record-forgot-pin');
  await phone.write('Code à 6 chiffres', code);
  await typePin(phone, '1357');
  await typePin(phone, '1357');
  await phone.sees('Aucune ordonnance');
});

test('a mother keeps a report with its files, and fills in her baby’s vaccine card', async ({
  openPhone,
}) => {
  const phone = await openPhone('freemium');
  await openRecord(phone);
  await phone.touch('Ajouter une ordonnance');
  await phone.write('Titre', 'Brouillon');
  await phone.touch('Enregistrer');
  await phone.sees('Ajoutez un médicament ou une photo');
  await phone.capture('patient-record-editor-error');
  await phone.touch('Retour');
  await phone.touch('Quitter');

  await choose(phone, 'Examens');
  await phone.touch('Ajouter un examen');
  await phone.write('Titre', 'Radio');
  await photograph(phone, 'Galerie');
  await phone.sees('Photo 1');
  await photograph(phone, 'PDF', PDF);
  await phone.sees('Document PDF 2');
  await phone.capture('patient-record-editor');
  await phone.touch('Enregistrer');

  await phone.touch(/^Radio,/);
  await phone.touch('Modifier');
  await phone.write('Note', 'Rien à signaler.');
  await phone.touch('Enregistrer');
  await phone.button('Modifier').waitFor();
  await phone.sees('Rien à signaler.');
  await phone.capture('patient-record-report');
  const [download] = await Promise.all([phone.waitForEvent('download'), phone.touch('Document PDF 2')]);
  expect(Buffer.concat(await (await download.createReadStream()).toArray())).toEqual(PDF);
  await phone.touch('Supprimer');
  await phone.getByRole('dialog').getByRole('button', { name: 'Supprimer' }).click();
  await phone.sees('1 dans le carnet');

  await phone.touch(/^Pour : Fanta/);
  await phone.capture('patient-choose-patient');
  await choose(phone, 'Aïcha Coulibaly');
  await choose(phone, 'Vaccins');
  await phone.sees('6 sur 20 doses');
  await phone.capture('patient-record-vaccines');
  await phone.touch(/^10 semaines · À faire/);
  await phone.getByRole('switch', { name: 'Rota 2' }).click();
  await phone.capture('patient-record-visit');
  await phone.touch('Enregistrer');
  await phone.sees('9 sur 20 doses');

  await phone.touch('Ajouter un vaccin');
  await phone.capture('patient-record-vaccine-editor');
  await phone.write('Nom du vaccin', 'diarrhee');
  await phone.touch('Rota 2');
  await phone.touch('Enregistrer');
  await phone.sees('Prochaine étape : 14 semaines');
});
