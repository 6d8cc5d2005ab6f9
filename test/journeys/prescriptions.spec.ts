import sharp from 'sharp';
import { expect, test } from '../support/journey';
import { photograph, samplePhoto } from '../support/prescriptions';

const sure = (name: string, dose: string, qty: number) => ({ name, dose, qty, sure: true, suggestions: [] });
const READ = [
  sure('Ciprofloxacine', '500 mg', 2),
  sure('Oméprazole', '20 mg', 1),
  sure('Kétoconazole', '2 %', 2),
  { name: 'Balemho sirop', dose: '', qty: 1, sure: false, suggestions: ['Balembo'] },
];

// The real reader is in the whole flow's journey. This one is sure to doubt a line.
test.use({ serverOptions: { replace: { extractor: { read: async () => READ, close: async () => undefined } } } });

test('the draft, patient and consent survive a kill behind the camera; an unsure line is the patient’s to settle', async ({ openPhone, server }) => {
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
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');
  await phone.capture('patient-quotes-waiting');

  const staff = await server.login('pharmacy');
  const [params] = (await staff.call('GET /quote-requests')).items;
  expect(await staff.call('GET /quote-requests/:id', { params: params! })).toMatchObject({
    age: 12,
    note: 'Allergique à la pénicilline',
    lines: [{ qty: 2 }, { name: 'Oméprazole', qty: 2 }, { qty: 2 }, { name: 'Balembo', sure: true }],
  });
});

test('with the camera denied the gallery remains; an upload is tried twice; a dark photo can still be sent', async ({ openPhone, server }) => {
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
  await photograph(phone, 'Choisir dans la galerie', await sharp(samplePhoto('printed')).resize(600).linear(0.15, 0).toBuffer());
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
