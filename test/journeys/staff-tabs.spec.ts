import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';
import { addPharmacy } from '../support/pharmacies';
import { sendRequest } from '../support/prescriptions';

test('work that waits on another tab is counted there until it is done', async ({ openPhone, server }) => {
  const [patient, pharmacy] = await Promise.all([server.login('free'), addPharmacy(server)]);
  const phone = await openPhone(pharmacy.staff);
  const counts = phone.getByRole('navigation').getByRole('status');
  await phone.openTab('Officine');
  await expect(counts).toHaveCount(0);

  await sendRequest(patient);
  await sendRequest(patient);
  const { order } = await addOrder(server, { patient, pharmacy, status: 'preparing' });
  await expect(counts).toHaveText(['2', '1']);
  await phone.capture('pharmacy-hub-work-waiting');

  await phone.openTab('Ventes');
  await phone.touch('La commande est prête');
  await phone.sees(`Écrivez ${order.number} sur le paquet`);
  await expect(counts).toHaveText(['2']);
});
