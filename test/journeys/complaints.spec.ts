import { lockHandover } from '../support/family';
import { expect, test } from '../support/journey';
import { addOrder } from '../support/orders';

test('check 6: support’s reply closes a complaint for good', async ({ openPhone, server }) => {
  const awa = await server.login('free');
  const { order } = await addOrder(server, { patient: awa, status: 'paid' });
  const [patient, desk] = await Promise.all([openPhone(awa), openPhone('support')]);

  await patient.openTab('Compte');
  await patient.touch('Réclamations');
  await patient.sees('Aucune réclamation');
  await patient.capture('patient-complaints-empty');
  await patient.touch('Écrire au support');
  await patient.getByRole('checkbox', { name: 'Livraison' }).click();
  await patient.write('Que s’est-il passé ?', 'J’ai payé ce matin et rien ne bouge.');
  await patient.touch(/^Commande concernée/);
  await patient.getByRole('radio', { name: String(order.number) }).click();
  await patient.capture('patient-complaint-new');
  await patient.touch('Envoyer');
  await patient.sees('Nous avons bien reçu votre message');

  await desk.touch('Livraison, Reçue');
  await patient.sees('Quelqu’un du support s’en occupe');
  await desk.touch(new RegExp(`${order.number}$`));
  await desk.touch('Annuler et rembourser');
  await desk.write('Motif', 'Pharmacie injoignable');
  await desk.touch('Oui, annuler');
  await desk.sees('Remboursement');
  await desk.touch('Retour');
  await desk.write('Votre réponse', 'Pardon pour cette attente. Vous êtes remboursée.');
  await desk.capture('support-complaint');
  await desk.touch('Répondre et clore');
  await desk.sees('Elle est définitive');
  await desk.touch('Envoyer');

  for (const phone of [patient, desk]) {
    await phone.sees('Réponse du support');
    await expect(phone.getByRole('textbox')).toHaveCount(0);
  }
  await patient.sees('Cette réclamation est close');
  await patient.capture('patient-complaint-closed');
  await patient.touch('Retour');
  await patient.button('Livraison, Close').waitFor();
  await patient.capture('patient-complaints');
});

test('support releases a locked handover that nobody reported, and corrects a birth date', async ({
  openPhone,
  server,
}) => {
  const { order, courier } = await addOrder(server, {
    patient: await server.login('free'),
    status: 'out_for_delivery',
  });
  const [desk, rider] = await Promise.all([openPhone('support'), openPhone(courier)]);
  await desk.sees('Pharmacie de garde fermée');
  await rider.touch('Remettre le paquet');
  await lockHandover(courier, order);
  await rider.sees('Gardez le paquet');
  await expect(rider.getByRole('dialog')).toBeHidden();
  await rider.capture('courier-job-locked');

  await desk.sees('Remise bloquée');
  await desk.capture('support-desk');
  await desk.touch(/^Remise bloquée/);
  await desk.sees('Appelez le patient');
  await desk.capture('support-order-locked');
  await desk.touch('Débloquer la remise');
  await desk.sees('Le livreur peut réessayer');
  await rider.button('Remettre le paquet').waitFor();
  await desk.touch('Retour');

  await desk.touch('Date de naissance, Reçue');
  await desk.touch('Oumar Keïta, 23 novembre 1984');
  await desk.write('Date de naissance', '23/10/2014');
  await desk.touch('Enregistrer');
  await desk.sees('ne peut pas rendre un adulte mineur');
  await desk.capture('support-birth-date');
  await desk.write('Date de naissance', '23/10/1984');
  await desk.touch('Enregistrer');
  await desk.button('Oumar Keïta, 23 octobre 1984').waitFor();
  await desk.touch('Retour');
  await desk.openTab('Compte');
  await desk.capture('support-account');
  await desk.touch('Déconnecter tous les téléphones');
  await desk.getByRole('dialog').getByRole('button', { name: 'Déconnecter' }).click();
  await desk.sees('Connexion');
});
