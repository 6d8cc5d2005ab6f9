import { addDoctorPrescription } from '../support/consultations';
import { addDependant, invite } from '../support/family';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { PRESCRIBED, uploadPage } from '../support/prescriptions';
import { openRecord, savedQueries, stayInBackground, typePin } from '../support/records';

test.use({ serverOptions: { demo: false } });

async function relockOver(phone: Phone, words: string | RegExp) {
  await phone.sees(words);
  await stayInBackground(phone, 60);
  await phone.sees('Le carnet est verrouillé');
  await expect(phone.text(words)).toHaveCount(0);
  await typePin(phone);
  await phone.sees(words);
}

test('the lock covers what was opened from the record, and loses nothing typed there', async ({
  openPhone,
  server,
}) => {
  const patient = await server.addUser();
  await addDoctorPrescription(server, patient);
  await patient.call('POST /profiles/:id/records', {
    params: { id: patient.profileId },
    body: {
      type: 'prescription',
      title: 'Gastrite',
      date: '2027-01-05',
      lines: PRESCRIBED,
      fileRefs: [await uploadPage(patient)],
    },
  });
  const phone = await openPhone(patient);
  await openRecord(phone);

  await phone.touch(/De votre médecin/);
  await phone.touch('Code et devis');
  await relockOver(phone, 'Matin et soir');
  await phone.touch('Retour');
  await phone.touch('Retour');

  await phone.touch(/^Gastrite/);
  await phone.touch('Demander des devis');
  await phone.touch(/^Un mot au pharmacien/);
  await phone.write('Votre message', 'En sirop');
  await relockOver(phone, /Oméprazole|En sirop/);
  await phone.touch(/^Un mot au pharmacien/);
  await expect(phone.getByLabel('Votre message', { exact: true })).toHaveValue('En sirop');
  await phone.touch('Enregistrer');

  await phone.touch('Voir la photo');
  await phone.button('Agrandir').waitFor();
  await stayInBackground(phone, 60);
  await expect(phone.button('Agrandir')).toHaveCount(0);
  await typePin(phone);
  await phone.touch('Agrandir');
});

test('a record draft survives the app being killed behind the camera', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.addUser());
  await openRecord(phone);
  await phone.touch('Ajouter une ordonnance');
  await phone.write('Titre', 'Otite');
  await Promise.all([phone.waitForEvent('filechooser'), phone.touch('Photo')]);

  await phone.reload();
  await typePin(phone);
  await expect(phone.getByLabel('Titre', { exact: true })).toHaveValue('Otite');
  await phone.reload();
  await phone.button('Famille').waitFor();
});

test('a prescription read from a child’s record leaves the guardian’s phone with it', async ({
  openPhone,
  server,
}) => {
  const birthDate = '2009-04-15';
  const [parent, child] = [await server.addUser({ tier: 'freemium' }), await server.addUser({ birthDate })];
  const profileId = await addDependant(parent, { birthDate });
  await invite(parent, child, { profileId });
  const { prescription } = await addDoctorPrescription(server, child, { profileId });

  const phone = await openPhone(parent);
  await openRecord(phone);
  await phone.touch(/^Pour\s:/);
  await phone.getByRole('radio', { name: 'Adama' }).click();
  await phone.touch(/De votre médecin/);
  await phone.touch('Code et devis');
  await expect.poll(() => savedQueries(phone)).toContain(prescription.verifyCode);

  await phone.setReachable(false);
  await phone.clock.setSystemTime(Date.now() + 15 * 3_600_000);
  await phone.reload();
  await expect.poll(() => savedQueries(phone)).not.toContain('Amoxicilline');
  expect(await savedQueries(phone)).toContain('Adama');
});
