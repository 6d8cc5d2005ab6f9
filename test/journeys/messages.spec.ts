import { expect, test } from '../support/journey';

test('a patient and the on-call doctor write live, and a failed message is neither lost nor doubled', async ({
  openPhone,
}) => {
  const [patient, doctor] = await Promise.all([openPhone('premium'), openPhone('doctor')]);
  await doctor.openTab('Messages');
  await doctor.sees('Aucun message');
  await doctor.capture('doctor-messages-empty');

  const question = 'Mon fils a 40° de fièvre depuis ce matin.';
  await patient.touch(/^Urgence vitale/);
  await patient.touch('Lui écrire maintenant');
  await patient.write('Votre message', question);
  await patient.route(/\/messages$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await patient.touch('Envoyer');
  await patient.sees('Pas de connexion');
  await patient.touch('Envoyer');
  await expect(patient.getByLabel('Votre message')).toHaveValue('');

  await doctor.sees('1 non lu');
  await doctor.capture('doctor-messages');
  await doctor.touch(/^Oumar Keïta/);
  await doctor.write(
    'Votre message',
    'Découvrez-le, faites-le boire, et allez au centre de santé maintenant.',
  );
  await doctor.touch('Envoyer');
  await patient.sees('faites-le boire');
  await expect(patient.text(question)).toHaveCount(1);
  await patient.capture('patient-thread');
  await doctor.capture('doctor-thread');

  await doctor.touch('Retour');
  await doctor.sees('Oumar Keïta');
  await expect(doctor.text('non lu')).toHaveCount(0);
});

test('an unread message shows on Home and on the doctor’s page until it is read', async ({
  openPhone,
  server,
}) => {
  const [patient, doctor] = await Promise.all([server.login('premium'), server.login('doctor')]);
  const phone = await openPhone(patient);
  const params = await patient.call('POST /emergency/thread');
  await doctor.call('POST /threads/:id/messages', { params, body: { body: 'Comment va la fièvre ?' } });
  await expect(phone.button('Dr Kadiatou Sangaré, 1 non lu')).toBeVisible();
  await phone.capture('patient-home-unread');

  await phone.write('Médicament, médecin…', 'dr sangare');
  await phone.keyboard.press('Enter');
  await phone.touch('Messages, 1 non lu');
  await phone.sees('Comment va la fièvre ?');
  await phone.touch('Retour');
  await phone.sees('Écrire un message');
  await expect(phone.getByText('non lu')).toHaveCount(0);
  await expect.poll(async () => (await patient.call('GET /notifications/pending')).items).toEqual([]);
});

test('the emergency numbers are there signed out and offline', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setReachable(false);
  await phone.reload();
  await phone.touch(/^Urgence vitale/);
  await expect(phone.button('Ambulance · 15')).toBeEnabled();
  await expect(phone.button('Pompiers · 18')).toBeEnabled();
});
