import { HOUR } from '@furasira/contract/rules/time';
import { expect, test } from '../support/journey';
import { PRESCRIBED, sendQuote, sendRequest } from '../support/prescriptions';

test('a pharmacy offers an equivalent, marks a line missing, writes one of its own, then withdraws and declines', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('free');
  const desk = await openPhone('pharmacy');
  await desk.sees('Aucune demande en attente');
  await desk.capture('pharmacy-inbox-empty');

  const params = await sendRequest(patient, {
    lines: [...PRESCRIBED, { name: 'Balemho', dose: '', qty: 1, sure: false }],
    note: 'Je suis enceinte.',
  });
  const quotes = async () => (await patient.call('GET /prescriptions/:id/quotes', { params })).items;
  await desk.sees('Adulte, 57 ans');
  await desk.capture('pharmacy-inbox');
  await desk.touch(/^Adulte, 57 ans/);
  await desk.touch('Agrandir la photo');
  const photo = desk.getByRole('img', { name: 'Photo' });
  await expect(photo).toBeVisible();
  await desk.capture('pharmacy-photo');
  const { width } = (await photo.boundingBox())!;
  await desk.touch('Agrandir');
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(1.5 * width);
  await desk.touch('Retour');

  await desk.touch('Envoyer le devis');
  await desk.sees('Écrivez un prix en francs');
  await desk.capture('pharmacy-quote-unpriced');
  await desk.getByRole('radio', { name: 'Manquant' }).click();
  await desk.touch('Doliprane 500 mg');
  await desk.getByRole('radio', { name: 'Équivalent' }).click();
  await desk.sees('Proposer un équivalent');
  await desk.capture('pharmacy-quote-equivalent');
  await desk.touch(/^Paracétamol 500 mg/);
  await desk.touch('Ajouter une ligne');
  await desk.getByRole('dialog').getByRole('textbox').first().fill('Tisane de kinkéliba');
  await desk.touch('Enregistrer');
  await desk.getByLabel(/^Prix unitaire.*Tisane/).fill('1.250 f');
  await desk.touch('Retour');
  await desk.touch('Non, revenir');
  await desk.touch('Envoyer le devis');
  await desk.sees('Aucune demande en attente');
  expect(await quotes()).toMatchObject([
    {
      lines: [
        { availability: 'equivalent', name: 'Paracétamol', insteadOf: { name: 'Doliprane' } },
        { availability: 'available', name: 'Oméprazole' },
        { availability: 'missing' },
        { name: 'Tisane de kinkéliba', priceXof: 1250 },
      ],
    },
  ]);

  await desk.getByRole('radio', { name: 'Devis envoyés' }).click();
  await desk.touch(/^Adulte, 57 ans/);
  await desk.sees('Tisane de kinkéliba');
  await desk.capture('pharmacy-quote-sent');
  await desk.touch('Retirer');
  await desk.touch('Oui, retirer');
  await desk.sees('Aucun devis en cours');
  expect(await quotes()).toEqual([]);

  await desk.getByRole('radio', { name: 'À chiffrer' }).click();
  await desk.touch(/^Adulte, 57 ans/);
  await desk.touch('Décliner');
  await desk.touch('Oui, décliner');
  await desk.sees('Aucune demande en attente');

  const photoAlone = await sendRequest(patient, { lines: [] });
  await desk.touch(/^Adulte, 57 ans/);
  await desk.sees('Le patient a envoyé la photo seule');
  await desk.capture('pharmacy-quote-photo-alone');
  await patient.call('POST /prescriptions/:id/cancel', { params: photoAlone });
  await desk.sees('Cette demande est close');
  await desk.capture('pharmacy-quote-closed');
});

test('check 4: a waiting quote brings exactly three reminders, at 1, 3 and 6 h; one sent while the socket is down still shows', async ({
  openPhone,
  server,
}) => {
  const patient = await server.login('free');
  const { id } = await sendRequest(patient);
  const phone = await openPhone('free');
  await sendQuote(await server.login('pharmacy'), id);
  await server.advance(7 * 60);

  await phone.touch(/^Notifications/);
  await expect(phone.button(/^Un devis attend votre choix/)).toHaveCount(3);
  const [first, ...reminders] = (await patient.call('GET /notifications')).items
    .filter(({ subjectId }) => subjectId === id)
    .toReversed();
  expect(reminders.map(({ at }) => (Date.parse(at) - Date.parse(first!.at)) / HOUR)).toEqual([1, 3, 6]);

  await phone.touch(/^Un devis attend votre choix/);
  await phone.sees('1 devis reçu');
  await phone.setReachable(false);
  await phone.sees('Hors ligne');
  await sendQuote(
    await server.login('secondPharmacy'),
    id,
    { availability: 'equivalent', name: 'Paracétamol' },
    { availability: 'missing' },
  );
  await phone.setReachable(true);
  await phone.sees('2 devis reçus');

  await phone.getByRole('radio', { name: /Il lui manque 1 médicament/ }).click();
  await phone.capture('patient-quotes-partial');
  await phone.touch(/^Choisir/);
  await phone.sees('Le pharmacien remplace 1 médicament');
  await phone.capture('patient-quotes-accept');
  await phone.touch('J’accepte');
  await phone.sees('Paiement');
  await phone.touch('Retour');
  await phone.sees('Devis choisi');
  await phone.capture('patient-quotes-chosen');
  await phone.touch('Changer de devis');
  await phone.sees('2 devis reçus');
});
