import { expect, test } from '../support/journey';
import { addPharmacy } from '../support/pharmacies';
import type { Phone } from '../support/phone';

async function pickFile(phone: Phone, button: string, text: string) {
  const chooser = phone.waitForEvent('filechooser');
  await phone.touch(button);
  await (
    await chooser
  ).setFiles({ name: 'inventaire avril.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}

const INVENTORY = `Pharmacie du Marché, inventaire d'avril;;
;;
Qté;Désignation;Prix de vente
12;DOLIPRANE 500MG CPR B/16;1 500 F
0;Efferalgan 1 g effervescent;2 150 F
8;Brufen 400 mg;1 925 F
4;Doliprane 750 mg;1 800 F
3;Savon de Koulikoro;500 F
`.replaceAll('\n', '\r\n');

test('a new pharmacy imports its stock, then edits it in place', async ({ openPhone, server }) => {
  const { staff } = await addPharmacy(server);
  const stock = async () =>
    (await staff.call('GET /pharmacy/stock')).items.map(({ name, priceXof, available }) => [
      name,
      priceXof,
      available,
    ]);
  const phone = await openPhone(staff);
  await phone.sees('Préparez votre officine');
  await phone.capture('pharmacy-inbox-new');
  await phone.touch('Remplir mon stock');
  await phone.sees('Votre stock est vide');
  await phone.capture('pharmacy-stock-empty');

  await phone.touch('Importer un fichier');
  await phone.capture('pharmacy-import');
  await pickFile(phone, 'Choisir le fichier', "Désignation;Prix d'achat\nDoliprane 500 mg;900");
  await phone.sees(/Il manque la colonne «.Prix de vente.»/);
  await phone.capture('pharmacy-import-error');

  await pickFile(phone, 'Choisir le fichier', INVENTORY);
  await phone.sees('Ligne 7 · Doliprane 750 mg');
  await phone.sees('Ce dosage n’est pas au catalogue');
  await phone.capture('pharmacy-import-left-out');
  await phone.getByRole('radio', { name: '3 reconnues' }).click();
  await phone.sees('Doliprane 500 mg');
  await phone.capture('pharmacy-import-matched');
  expect(await stock()).toEqual([]);

  await phone.touch('Mettre à jour 3 produits');
  await phone.sees('Votre stock est à jour');
  await phone.capture('pharmacy-import-done');
  await phone.touch('Voir mon stock');
  await phone.sees('Efferalgan 1 g');
  await phone.capture('pharmacy-stock');

  await phone.write('Prix de Doliprane 500 mg', '1650');
  await phone.getByRole('switch', { name: /Brufen/ }).click();
  await phone.touch('Retirer Efferalgan 1 g');
  await phone.touch('Retirer');
  await expect.poll(stock).toEqual([
    ['Brufen', 1925, false],
    ['Doliprane', 1650, true],
  ]);

  await phone.write('Chercher dans mon stock', 'advil');
  await phone.sees('Pas dans votre stock');
  await phone.touch('Ajouter un médicament');
  await phone.sees('Advil 200 mg');
  await phone.capture('pharmacy-stock-add');
  await phone.touch(/^Advil 200 mg/);
  await phone.write('Prix de vente', '2 000');
  await phone.touch('Ajouter au stock');
  await expect(phone.getByLabel('Prix de Advil 200 mg')).toHaveValue(/2.000.F/);

  await phone.setReachable(false);
  await phone.write('Prix de Advil 200 mg', '2100');
  await phone.keyboard.press('Enter');
  await phone.sees('Prix non enregistré');
  await phone.setReachable(true);
  await phone.touch(/^Prix non enregistré/);
  await expect.poll(stock).toContainEqual(['Advil', 2100, true]);
});

test('a new pharmacy gives its hours, phone and pin, and takes a week of duty', async ({
  openPhone,
  server,
}) => {
  const { staff } = await addPharmacy(server, { hours: [], phone: null });
  const phone = await openPhone(staff);
  await phone.openTab('Officine');
  await phone.sees(/^Fermée$/);
  await phone.capture('pharmacy-hub-new');

  await phone.touch('Donner mes horaires');
  await phone.touch(/^Lundi/);
  await phone.write('Ferme à', '21h30');
  await phone.getByRole('switch', { name: 'Pareil du lundi au vendredi' }).click();
  await phone.capture('pharmacy-hours-day');
  await phone.touch('Enregistrer');
  await expect(phone.text(/^08:00.–.21:30$/)).toHaveCount(5);
  await phone.capture('pharmacy-hours');
  await phone.touch('Retour');
  await phone.sees(/^Ouverte$/);

  await phone.touch(/^Téléphone/);
  await phone.write('Le numéro que les patients appellent', '20 22 33 44');
  await phone.touch('Enregistrer');
  await phone.touch(/^Position/);
  await phone.touch('Je suis sur place');
  await phone.sees('de l’ancienne position');
  await phone.capture('pharmacy-pin');
  await phone.touch('Enregistrer');

  await phone.touch(/^Gardes/);
  await phone.touch('Semaine du 26 avril 2027');
  await phone.touch('Prendre la semaine');
  await expect(phone.getByRole('switch', { checked: true })).toHaveCount(9);
  await phone.capture('pharmacy-duty-week');
  await phone.touch('Fermer');
  await phone.touch('Semaine du 12 avril 2027');
  await expect(phone.getByRole('switch', { name: 'Hier, Nuit' })).toBeDisabled();
  await phone.getByRole('switch', { name: 'Aujourd’hui, Jour' }).click();
  await phone.getByRole('switch', { name: 'Aujourd’hui, Nuit' }).click();
  await phone.touch('Fermer');
  await phone.sees('Fête du Travail');
  await phone.capture('pharmacy-duty');

  await phone.touch('Retour');
  await phone.sees('Jusqu’à 08:00 demain');
  await phone.capture('pharmacy-hub');
  expect(await staff.call('GET /pharmacy')).toMatchObject({
    onDuty: true,
    phone: '+22320223344',
    lat: 12.6215,
  });
});

test('on duty: a free user gets hours and a call button, and keeps the list offline', async ({
  openPhone,
}) => {
  const phone = await openPhone('free');
  await phone.touch('De garde');
  await phone.sees('De garde maintenant');
  await phone.sees('Prennent le relais ce soir');
  await phone.sees(/^Pharmacie 1$/);
  await expect(phone.text(/Karités|Quartier du Fleuve/)).toHaveCount(0);
  await expect(phone.locator('.leaflet-container')).toHaveCount(0);
  await expect(phone.button('Appeler')).toHaveCount(7);
  await phone.capture('patient-on-duty-locked');

  await phone.setReachable(false);
  await phone.reload();
  await phone.touch('De garde');
  await phone.sees(/Hors ligne.*09:0/);
  await phone.sees('Jusqu’à 08:00 samedi 17 avril');
  await phone.capture('patient-on-duty-offline');
});

test('on duty: a subscriber who shares no location picks a district, and sees the map', async ({
  openPhone,
  server,
}) => {
  await server.advance(13 * 60);
  const phone = await openPhone('premium', { permissions: [] });
  await phone.touch('De garde');
  await phone.write('Quartier ou ville', 'kayes');
  await phone.touch(/^Kayes/);
  await phone.sees('Aucune garde annoncée par ici');
  await phone.capture('patient-on-duty-empty');

  await phone.touch('Choisir le quartier');
  await phone.write('Quartier ou ville', 'badala');
  await phone.touch(/^Badalabougou/);
  await phone.sees('7 pharmacies de garde');
  await phone.capture('patient-on-duty');
  await phone.touch('Pharmacie des Calebasses');
  await expect(phone.getByRole('dialog')).toContainText('Baco Djicoroni');
  await expect(phone.getByRole('dialog').getByRole('button', { name: 'Itinéraire' })).toBeVisible();
  await phone.capture('patient-on-duty-pin');

  await phone.touch('Fermer');
  await (await server.login('premium')).call('PATCH /me', { body: { pictureMode: true } });
  await expect(phone.button(/^Écouter.*Pharmacie des Karités/)).toBeVisible();
  await phone.capture('patient-on-duty-pictures');
});
