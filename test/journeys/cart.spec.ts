import { fillCart, openMedicine } from '../support/cart';
import { medicineNamed } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { HOME } from '../support/orders';
import { INSETS } from '../support/phone';

test('check 2: a free user’s second product asks for an upgrade, and the cart keeps one line', async ({
  openPhone,
}) => {
  const phone = await openPhone('free');
  await fillCart(phone, 'Doliprane 500 mg');
  await phone.touch('Ajouter un médicament');
  await openMedicine(phone, 'Smecta 3 g');
  await phone.button('Ajouter au panier').waitFor();
  await expect(phone.text(/\d\sF$/)).toHaveCount(0);
  await phone.capture('patient-medicine-locked');

  await phone.touch('Ajouter au panier');
  await expect(phone.getByRole('dialog')).toContainText('Freemium');
  await phone.touch('Fermer');
  await phone.touch('Retour');
  await phone.touch('Voir mon panier (1)');
  await expect(phone.button(/^Retirer : /)).toHaveCount(1);
  await phone.capture('patient-cart-locked');

  await phone.touch('Retirer : Doliprane 500 mg');
  await phone.sees('Votre panier est vide');
  await phone.capture('patient-cart-empty');
});

test('a cart outlives a restart, tells what changed, and is ordered and paid', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('vip');
  await patient.call('POST /addresses', { body: HOME });
  const phone = await openPhone(patient);
  await fillCart(phone, 'Doliprane 500 mg', 'Smecta 3 g');
  await phone.touch('Plus : Doliprane 500 mg');
  await phone.capture('patient-cart');

  for (const [label, change] of [
    ['Doliprane 500 mg', { priceXof: 6000 }],
    ['Smecta', { available: false }],
  ] as const) {
    const { id } = await medicineNamed(server, label);
    await server.db.updateTable('stock').set(change).where('medicineId', '=', id).execute();
  }
  await phone.reload();
  await phone.touch('Médicaments');
  await phone.touch('Voir mon panier (2)');
  await phone.sees(/Le prix a changé\s: 6\s000\sF/);
  await phone.sees('Cette pharmacie n’en a plus');
  const orderButton = phone.button('Commander');
  await expect(orderButton).toBeDisabled();
  await phone.capture('patient-cart-changed');
  await phone.touch('Retirer : Smecta 3 g');
  await phone.sees(/12\s000\sF/);

  await phone.setReachable(false);
  await phone.sees('Il faut le réseau pour commander');
  await expect(orderButton).toBeDisabled();
  await phone.capture('patient-cart-offline');
  await phone.setReachable(true);

  await phone.getByRole('switch', { name: 'Commande en gros' }).click();
  await phone.touch('Quantité : 2');
  await phone.write('Quantité', '40');
  await phone.capture('patient-cart-bulk');
  await phone.touch('Enregistrer');
  await phone.getByRole('switch', { name: 'Livrer un autre jour' }).click();
  await phone.getByRole('radio', { name: 'Vendredi 16 avril' }).click();
  await expect(orderButton).toBeEnabled();
  await phone.capture('patient-cart-scheduled');

  const { y, height } = (await orderButton.boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(phone.viewportSize()!.height - INSETS.bottom);
  await orderButton.click();
  await phone.touch(/^Payer 240\s000/);
  await expect.poll(async () => (await patient.call('GET /orders')).items[0]?.status).toBe('paid');
  const [placed] = (await patient.call('GET /orders')).items;
  expect(await patient.call('GET /orders/:id', { params: placed! })).toMatchObject({
    bulk: true,
    scheduledFor: expect.stringMatching(/^2027-04-16/),
    lines: [{ name: 'Doliprane 500 mg', qty: 40, priceXof: 6000 }],
  });
});

test('with pictures on, another pharmacy’s offer asks before it replaces the cart', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('premium');
  await patient.call('PATCH /me', { body: { pictureMode: true } });
  const { id } = await medicineNamed(server, 'Smecta');
  await server.db.deleteFrom('stock').where('medicineId', '=', id).execute();
  const phone = await openPhone(patient);
  await fillCart(phone, 'Doliprane 500 mg');
  await phone.capture('patient-cart-pictures');
  await phone.touch('Ajouter un médicament');
  await phone.sees('Par famille');
  await phone.capture('patient-medicine-search-start-pictures');
  await phone.write('Nom du médicament', 'hydrochloro');
  await phone.sees('Esidrex');
  await phone.capture('patient-medicine-search-pictures');
  await openMedicine(phone, 'Acide acétylsalicylique 500 mg');
  await phone.sees('Relu par un pharmacien');
  await phone.capture('patient-medicine-long-name');
  await phone.touch('Retour');

  await openMedicine(phone, 'Smecta 3 g');
  await phone.sees('Pas en stock près d’ici');
  await phone.capture('patient-medicine-empty');
  await phone.touch('Diosmectite');
  await phone.sees('Votre panier');
  await phone.getByRole('radio').nth(1).click();
  await phone.capture('patient-medicine-pictures');
  await phone.touch(/^Ajouter au panier/);
  await phone.touch('Oui, nouveau panier');
  await expect(phone.button(/^Retirer : /)).toHaveAccessibleName(/Diosmectite/);
});
