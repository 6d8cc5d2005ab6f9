import { KARITES_PHARMACY_ID } from '@furasira/dev/demo/logins';
import { photographQrCode, showToCamera } from '../support/camera';
import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';
import type { Phone } from '../support/phone';
import type { TestServer } from '../support/server';

const karites = async (server: TestServer) => ({
  id: KARITES_PHARMACY_ID,
  staff: await server.login('pharmacy'),
});

async function openOrders(phone: Phone) {
  await phone.openTab('Compte');
  await phone.touch('Mes commandes');
}

const openOrder = (phone: Phone, { number }: { number: number }) =>
  phone.touch(new RegExp(`^(Commande n|N)°\\s${number}`));

test('check 5: a VIP’s first delivery of the month is free, and the next has a fee', async ({
  openPhone,
  server,
}) => {
  const parties = { patient: await server.login('vip'), pharmacy: await karites(server) };
  const first = await addOrder(server, parties);
  const second = await addOrder(server, parties);
  const phone = await openPhone('vip');
  await openOrders(phone);

  await openOrder(phone, first.order);
  await phone.sees('Offerte');
  await phone.capture('patient-payment-free');
  await phone.touch('Payer 4 250 F');
  await phone.sees('C’est payé, merci !');
  await phone.capture('patient-payment-success');
  expect(await first.read()).toMatchObject({ status: 'paid', deliveryFeeXof: 0 });

  // The second was placed while the free delivery was still to be had, so its new total is confirmed.
  await phone.touch('Retour');
  await openOrders(phone);
  await phone.capture('patient-orders');
  await openOrder(phone, second.order);
  await phone.touch('Payer 4 250 F');
  await phone.sees('Le total a changé');
  await phone.capture('patient-payment-total-changed');
  expect((await second.read()).payments).toEqual([]);
  await phone.touch('Oui, payer');
  await phone.touch('Suivre ma commande');
  expect((await second.read()).deliveryFeeXof).toBeGreaterThan(0);

  await phone.touch('Annuler la commande');
  await phone.touch('Oui, annuler');
  await phone.sees('vous ont été remboursés');
  await phone.capture('patient-order-cancelled');
});

test('check 11: a paid delivery switches to pick-up, with the same lines and a QR code', async ({
  openPhone,
  server,
}) => {
  const { order, read } = await addOrder(server, {
    status: 'paid',
    patient: await server.login('free'),
    pharmacy: await karites(server),
  });
  const [phone, counter] = await Promise.all([openPhone('free'), openPhone('pharmacy')]);
  await openOrders(phone);
  await openOrder(phone, order);
  await phone.sees('Code de remise');
  await phone.capture('patient-order');

  await phone.touch('Passer au retrait');
  await phone.capture('patient-order-switch');
  await phone.touch('Oui, je passe la prendre');
  await expect(phone.getByRole('img', { name: 'Code QR' })).toBeInViewport();
  for (const { name } of order.lines) await phone.sees(name);
  await phone.sees('vous ont été remboursés');
  expect(await read()).toMatchObject({ mode: 'pickup', lines: order.lines });

  await counter.openTab('Ventes');
  await counter.sees('Awa Traoré');
  await counter.capture('pharmacy-queue');
  await counter.touch('Commencer la préparation');
  await counter.touch('La commande est prête');
  await counter.sees('Rien à préparer');
  await counter.capture('pharmacy-queue-empty');
  await phone.sees('Prête à retirer');
  await phone.capture('patient-order-pickup');

  let scans = 0;
  counter.on('request', (request) => (scans += Number(request.url().endsWith('/pharmacy/pickups'))));
  await showToCamera(counter, await photographQrCode(phone));
  await counter.touch('Scanner un code');
  await counter.sees('Code accepté');
  await counter.sees('Oméprazole 20 mg');
  await counter.capture('pharmacy-scan-accepted');
  await counter.touch('Terminé');
  await counter.touch('Recettes');
  await counter.sees('1 commande payée');
  await counter.capture('pharmacy-takings');
  expect(scans).toBe(1);

  await phone.sees('Commande retirée');
  await phone.evaluate(
    () => (navigator.share = async (shared) => sessionStorage.setItem('shared', shared?.text ?? '')),
  );
  await phone.button('Reçu').scrollIntoViewIfNeeded();
  await phone.capture('patient-order-history');
  await phone.touch('Reçu');
  await phone.capture('patient-order-receipt');
  await phone.touch('Partager');
  expect(await phone.evaluate(() => sessionStorage.getItem('shared'))).toMatch(
    /2 × Ciprofloxacine 500 mg.*Total · 4\s250\sF.*Frais de livraison rendus/s,
  );
});

test('a payment is declined, waits on the phone, and goes through by card', async ({ openPhone, server }) => {
  const phone = await openPhone('free');
  await openOrders(phone);
  await phone.sees('Pas encore de commande');
  await phone.capture('patient-orders-empty');

  await server.db.deleteFrom('courierShifts').execute();
  const { order, read } = await addOrder(server, {
    patient: await server.login('free'),
    address: undefined,
    point: { lat: 12.62, lng: -7.98 },
  });
  await openOrder(phone, order);
  await phone.sees('Aucun livreur n’est en service');
  await phone.capture('patient-payment-no-courier');
  await phone.touch('Indiquer l’adresse');
  await phone.write('Point de repère', 'Face à la mosquée');
  await phone.touch('Enregistrer');
  await expect(phone.button('Payer 4 900 F')).toBeEnabled();
  await phone.getByRole('radio', { name: 'Retrait' }).click();

  await phone.write('Numéro mobile money', '99 99 99 91');
  await phone.touch('Payer 4 250 F');
  await phone.sees('Vérifiez votre solde');
  await phone.capture('patient-payment-failed');

  await phone.write('Numéro mobile money', '99 99 99 92');
  await phone.touch('Réessayer');
  await phone.sees('Validez sur votre téléphone');
  await phone.capture('patient-payment-pending');
  await phone.touch('J’ai validé');
  await phone.sees('Pas encore de réponse');
  await server.advance(31);

  await phone.getByRole('radio', { name: 'Carte bancaire' }).click();
  await phone.touch('Réessayer');
  await phone.sees('Nous ne voyons jamais votre carte');
  await phone.capture('patient-payment-card');
  const [bank] = await Promise.all([
    phone.context().waitForEvent('page'),
    phone.touch('Ouvrir la page de la banque'),
  ]);
  await bank.getByRole('button', { name: 'Approve' }).click();
  await phone.sees('C’est payé, merci !');
  expect((await read()).payments.map(({ status }) => status)).toEqual(['failed', 'failed', 'succeeded']);
});

test('with pictures and voice, paying asks once more; a pharmacy’s cancellation gives its reason', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('free');
  await patient.call('PATCH /me', { body: { pictureMode: true } });
  const { order, read } = await addOrder(server, {
    patient,
    pharmacy: await karites(server),
    mode: 'pickup',
  });
  const [phone, counter] = await Promise.all([
    openPhone(patient),
    openPhone('pharmacy', { permissions: [] }),
  ]);
  await openOrders(phone);
  await openOrder(phone, order);
  await phone.capture('patient-payment-pictures');
  await phone.touch('Payer 4 250 F');
  await expect(phone.getByRole('dialog')).toContainText('4 250 F');
  expect((await read()).payments).toEqual([]);
  await phone.touch('Oui, payer');
  await phone.touch('Suivre ma commande');

  await counter.touch('Scanner un code');
  await counter.sees('Pas d’accès à la caméra');
  await counter.write('Ou tapez le code', (await read()).pickupCode!);
  await counter.touch('Valider le code');
  await counter.sees('n’est pas encore prête');
  await counter.capture('pharmacy-scan-refused');
  await counter.touch('Ouvrir la commande');
  await counter.sees('Awa Traoré');
  await counter.capture('pharmacy-order');
  await counter.touch('Annuler la commande');
  await counter.touch('Oui, annuler');
  await counter.sees('Dites au patient pourquoi');
  await counter.getByRole('checkbox', { name: 'Rupture de stock' }).click();
  await counter.capture('pharmacy-order-cancel');
  await counter.touch('Oui, annuler');

  await phone.sees('Rupture de stock');
  await phone.sees('4 250 F vous ont été remboursés');
});

test.describe('with no gateway', () => {
  test.use({ serverOptions: { replace: { gateway: undefined } } });

  test('the app says that payment is unavailable', async ({ openPhone, server }) => {
    const { order, patient } = await addOrder(server);
    const phone = await openPhone(patient);
    await openOrders(phone);
    await openOrder(phone, order);
    await phone.sees('Le paiement n’est pas disponible');
    await expect(phone.button(/^Payer/)).toBeDisabled();
    await phone.capture('patient-payment-unavailable');
  });
});
