import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';
import type { Phone } from '../support/phone';

async function openAddresses(phone: Phone) {
  await phone.openTab('Compte');
  await phone.touch('Mes adresses');
  await phone.sees('Aucune adresse');
}

test('with location denied, a typed district and a pin make an address', async ({ openPhone, server }) => {
  const phone = await openPhone('free', { permissions: [] });
  await openAddresses(phone);
  await phone.capture('patient-addresses-empty');
  await phone.touch('Ajouter une adresse');

  await phone.sees('Votre position n’est pas partagée');
  await phone.sees('Hamdallaye');
  await phone.capture('patient-district');
  await phone.write('Quartier ou ville', 'Marseille');
  await phone.sees('Nous ne trouvons pas ce nom');
  await phone.write('Quartier ou ville', 'bamako kura');
  await phone.touch(/^Bamako Coura/);
  await expect(phone.getByRole('dialog')).toBeHidden();

  await phone.locator('.leaflet-container').click({ position: { x: 290, y: 160 } });
  await phone.sees('Bozola');
  await phone.write('Point de repère', 'Porte bleue, derrière le marché');
  await phone.write('Numéro à appeler', '76 12');
  await phone.touch('Enregistrer');
  await phone.sees('Écrivez un numéro à 8 chiffres');
  await phone.capture('patient-address-editor');
  await phone.write('Numéro à appeler', '76.12.34.56');
  await phone.touch('Enregistrer');

  await phone.sees('76 12 34 56');
  await phone.capture('patient-addresses');
  const { items } = await (await server.login('free')).call('GET /addresses');
  expect(items).toMatchObject([{ district: 'Bozola', lng: expect.closeTo(-7.993, 2) }]);

  await phone.touch(/^Bozola/);
  await phone.touch('Supprimer');
  await phone.getByRole('dialog').getByRole('button', { name: 'Supprimer' }).click();
  await phone.sees('Aucune adresse');
});

test('someone abroad is asked for a district once, until they use their position in Mali', async ({
  openPhone,
}) => {
  const phone = await openPhone('free', { geolocation: { latitude: 48.86, longitude: 2.35 } });
  await openAddresses(phone);
  await phone.touch('Ajouter une adresse');
  await phone.sees('Vous êtes hors du Mali');
  await phone.touch(/^Faladié/);
  await expect(phone.getByRole('dialog')).toBeHidden();

  await phone.reload();
  await openAddresses(phone);
  await phone.touch('Ajouter une adresse');
  await phone.touch('Faladié');
  await phone.context().setGeolocation({ latitude: 12.6035, longitude: -7.965 });
  await phone.touch('Utiliser ma position');
  await phone.sees('Sogoniko');
});

test('an order moves to a new address, then back to a saved one, and its fee follows', async ({
  openPhone,
  server,
}) => {
  const { patient } = await addOrder(server);
  const phone = await openPhone(patient);
  await phone.openTab('Suivi');
  await phone.touch(/^Commande à payer/);
  await phone.touch(/Porte bleue/);
  await phone.touch('Ajouter une adresse');
  await phone.sees('Touchez la carte');
  await phone.write('Point de repère', 'À la boutique');
  await phone.touch('Enregistrer');
  await phone.sees('4 900 F');

  await phone.touch(/À la boutique/);
  await expect(phone.getByRole('dialog').getByRole('radio')).toHaveCount(2);
  await phone.capture('patient-address-picker');
  await phone.text('Porte bleue').click();
  await phone.sees('5 050 F');
});
