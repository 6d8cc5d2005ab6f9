import { KARITES_PHARMACY_ID } from '@furasira/dev/demo/logins';
import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';
import { addPharmacy } from '../support/pharmacies';
import type { Phone } from '../support/phone';

const ON_THE_BRIDGE = { latitude: 12.6305, longitude: -7.9921 };
const AT_THE_DOOR = { latitude: 12.622, longitude: -7.985 };

async function openDelivery(phone: Phone) {
  await phone.openTab('Suivi');
  await phone.touch(/^Livreur en route/);
}

test('a courier takes a parcel to the door while the patient watches', async ({ openPhone, server }) => {
  const pharmacy = { id: KARITES_PHARMACY_ID, staff: await server.login('pharmacy') };
  const [courier, patient] = await Promise.all([
    openPhone('courier', { geolocation: ON_THE_BRIDGE }),
    openPhone('vip'),
  ]);

  await courier.sees('Prêt à rouler');
  await courier.capture('courier-deliveries-off-shift');
  await courier.touch('Prendre mon service');
  await courier.sees('Aucune course pour l’instant');
  await courier.capture('courier-deliveries-empty');

  const { order } = await addOrder(server, { status: 'ready', pharmacy, patient: await server.login('vip') });
  await courier.sees('Prioritaire');
  await courier.capture('courier-deliveries-offers');
  await courier.touch('Accepter la course');
  await courier.sees('Allez à la pharmacie');
  await courier.capture('courier-job-collect');
  await courier.touch('J’ai le paquet');
  await courier.sees('Porte bleue, derrière le marché');
  await courier.capture('courier-job-deliver');

  await openDelivery(patient);
  await patient.sees('En direct');
  await patient.sees('En route, à 1,3 km');
  await expect(patient.getByRole('img', { name: 'Votre livreur' })).toBeInViewport();
  await expect(patient.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(patient.getByRole('img', { name: order.handoverCode!.split('').join(', ') })).toBeVisible();
  await patient.capture('patient-delivery-live');

  await courier.setReachable(false);
  await courier.context().setGeolocation(AT_THE_DOOR);
  await courier.sees('Hors ligne');
  await courier.sees('Porte bleue, derrière le marché');
  await courier.setReachable(true);
  await patient.sees('Il arrive');

  await courier.touch('Remettre le paquet');
  await courier.getByRole('textbox').fill(order.handoverCode === '0000' ? '1111' : '0000');
  await courier.sees('Essais restants : 4');
  await courier.capture('courier-handover-wrong-code');
  await courier.getByRole('textbox').fill(order.handoverCode!);
  await courier.sees('Paquet remis');
  await courier.capture('courier-handover-done');
  await expect(patient.getByRole('img', { name: 'Votre livreur' })).toBeHidden();

  await courier.touch('Course suivante');
  await courier.openTab('Ma journée');
  await courier.sees('1 paquet remis');
  await courier.sees('Quartier du Fleuve → Badalabougou');
  await courier.capture('courier-day');
  await courier.getByRole('radio', { name: 'Hier' }).click();
  await courier.sees('Aucune course ce jour-là');
  await courier.capture('courier-day-empty');
});

test('beyond the map and in pictures, a silent courier is last seen at a Bamako time', async ({
  openPhone,
  server,
}) => {
  const pharmacy = await addPharmacy(server, { district: 'Ségou', lat: 13.44, lng: -6.272 });
  const address = { lat: 13.43, lng: -6.25, landmark: 'Près du château d’eau', phone: '76123456' };
  const { patient, courier } = await addOrder(server, {
    status: 'out_for_delivery',
    pharmacy,
    address,
    courier: await server.login('courier'),
  });
  const at = server.clock.now().toISOString();
  await courier.call('POST /courier/positions', { body: { positions: [{ lat: 13.435, lng: -6.26, at }] } });
  await patient.call('PATCH /me', { body: { pictureMode: true } });
  await server.advance(2);

  const phone = await openPhone(patient);
  await openDelivery(phone);
  await phone.sees(`Vu à ${at.slice(11, 16)}`);
  await phone.sees('En route, à 1,2 km');
  await phone.capture('patient-delivery-last-seen');
});

test('a courier who refuses location is told so, and can still report nobody home', async ({
  openPhone,
  server,
}) => {
  const { patient, read } = await addOrder(server, {
    status: 'out_for_delivery',
    courier: await server.login('courier'),
  });
  const phone = await openPhone('courier', { permissions: [] });
  await phone.sees('Le client ne voit pas où vous êtes');
  await phone.capture('courier-job-location-denied');

  await phone.touch('Client absent');
  await phone.sees('rapportez le paquet à Pharmacie du Marché');
  await phone.capture('courier-job-nobody-home');
  await phone.touch('Rapporter le paquet');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.sees('Déposez-le à Pharmacie du Marché');
  await phone.capture('courier-job-return');
  await phone.touch('Paquet déposé');
  await phone.sees('Prêt à rouler');
  expect((await read()).status).toBe('ready');
  expect((await patient.call('GET /notifications')).items[0]?.kind).toBe('nobody_home');
});
