import sharp from 'sharp';
import { addDoctorPrescription } from '../support/consultations';
import { expect, test } from '../support/journey';
import { FIXED_READING, photograph, samplePhoto } from '../support/prescriptions';
import { openRecord } from '../support/records';

test.use({ serverOptions: FIXED_READING });

test('the draft, patient and consent survive a kill behind the camera; an unsure line is the patient’s to settle', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('freemium');
  await phone.touch('Photographier une ordonnance');
  await phone.sees('Photographiez votre ordonnance');
  await phone.capture('patient-capture');
  await photograph(phone, 'Prendre une photo');

  const consent = phone.getByRole('switch', { name: 'Lire ma photo' });
  await expect(consent).not.toBeChecked();
  await phone.sees(/pharmacies ouvertes à moins de 10 km/);
  await phone.capture('patient-check-no-consent');
  await consent.click();
  await phone.sees('1 à vérifier');
  await phone.capture('patient-check');
  await phone.touch('Balembo');
  await phone.touch('Modifier Oméprazole');
  await phone.touch(/^Plus/);
  await phone.touch('Enregistrer');
  await phone.touch(/^Pour.*Fanta/);
  await phone.getByRole('dialog').getByText(/Sékou/).click();
  await phone.touch('Un mot au pharmacien');
  await phone.write('Votre message', 'Allergique à la pénicilline');
  await phone.touch('Enregistrer');

  await phone.touch('Ajouter une page');
  await Promise.all([phone.waitForEvent('filechooser'), phone.touch('Prendre une photo')]);
  await phone.reload();
  await phone.sees('Page 1');
  await phone.touch('Continuer');
  await expect(consent).toBeChecked();
  await phone.sees('4 médicaments lus');
  await phone.capture('patient-check-for-relative');
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');
  await phone.capture('patient-quotes-waiting');

  const staff = await server.login('pharmacy');
  const [params] = (await staff.call('GET /quote-requests')).items;
  expect(await staff.call('GET /quote-requests/:id', { params: params! })).toMatchObject({
    age: 12,
    note: 'Allergique à la pénicilline',
    lines: [{ qty: 2 }, { name: 'Oméprazole', qty: 2 }, { qty: 2 }, { name: 'Balembo sirop', sure: true }],
  });
});

test('with the camera denied the gallery remains; an upload is tried twice; a dark photo can still be sent', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('free', { permissions: ['geolocation'] });
  await phone.touch('Photographier une ordonnance');
  await phone.sees('L’appareil photo n’est pas autorisé');
  await expect(phone.button('Prendre une photo')).toBeHidden();
  await phone.capture('patient-capture-denied');

  let tries = 0;
  await phone.route(`${server.url}/media`, (route) => {
    tries += 1;
    return route.abort();
  });
  await photograph(
    phone,
    'Choisir dans la galerie',
    await sharp(samplePhoto('printed')).resize(600).linear(0.15, 0).toBuffer(),
  );
  await expect(phone.getByRole('alert')).toContainText('Pas de connexion');
  expect(tries).toBe(2);
  await phone.capture('patient-capture-failed');
  await phone.unroute(`${server.url}/media`);
  await phone.touch('Réessayer');

  await phone.sees('La photo est sombre');
  await phone.capture('patient-capture-dark');
  await phone.touch('Continuer quand même');
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');

  await server.advance(16);
  await phone.sees('Pas encore de réponse');
  await expect(phone.button('Voir les pharmacies de garde')).toBeVisible();
  await phone.capture('patient-quotes-no-answer');
  await phone.touch('Annuler la demande');
  await phone.touch('Oui, annuler');
  await phone.sees('Cette demande est annulée');
  await phone.capture('patient-quotes-cancelled');
  await phone.touch('Renvoyer la demande');
  await phone.sees('Votre ordonnance est partie');
});

test('a photo sent with consent shows in the record with its lines; one without does not', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await server.addUser());
  async function sendPhoto(prepare: () => Promise<unknown>) {
    await phone.touch('Photographier une ordonnance');
    await photograph(phone, 'Choisir dans la galerie');
    await prepare();
    await phone.touch('Demander des devis');
    await phone.sees('Votre ordonnance est partie');
    await phone.touch('Retour');
  }

  await sendPhoto(async () => {
    await phone.getByRole('switch').click();
    await phone.touch('Laisser au pharmacien');
  });
  await sendPhoto(async () => {
    await expect(phone.getByRole('switch')).not.toBeChecked();
    await phone.getByRole('switch').click();
    await phone.sees('Ciprofloxacine');
    await phone.getByRole('switch').click();
    await expect(phone.text('Ciprofloxacine')).toBeHidden();
    await phone.touch('Ajouter un médicament');
    await phone.getByRole('dialog').getByRole('textbox').first().fill('Coartem');
    await phone.touch('Enregistrer');
  });

  await openRecord(phone);
  await expect(phone.button(/^Ordonnance/)).toHaveCount(1);
  await phone.touch(/^Ordonnance/);
  for (const name of ['Ciprofloxacine', 'Oméprazole', 'Kétoconazole crème']) await phone.sees(name);
  await expect(phone.text(/Coartem|Balemho/)).toBeHidden();

  await phone.touch('Demander des devis');
  await phone.sees('De votre carnet');
  await phone.capture('patient-check-from-record');
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');
});

test('a doctor’s prescription is sent as written in one tap, and once, from a typed district when location is denied', async ({
  openPhone,
  server,
}) => {
  const patient = await server.addUser();
  await addDoctorPrescription(server, patient);
  const phone = await openPhone(patient, { permissions: [] });
  await phone.touch('Notifications');
  await phone
    .getByRole('button', { name: /ordonnance/i })
    .first()
    .click();
  await phone.touch('Demander des devis');
  await phone.getByRole('dialog').locator('input').fill('hamdalaye');
  await phone
    .getByRole('button', { name: /^Hamdallaye/ })
    .first()
    .click();
  await phone.sees('Votre ordonnance est partie');
  await phone.touch('Retour');
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');

  const { items } = await (await server.login('pharmacy')).call('GET /quote-requests');
  expect(items).toMatchObject([
    { district: 'Hamdallaye', lines: [{ name: 'Amoxicilline' }, { name: 'Paracétamol' }] },
  ]);
});
