import { photographQrCode, showToCamera } from '../support/camera';
import {
  addConsultation,
  addDoctor,
  addDoctorPrescription,
  PRESCRIBED_LINES,
} from '../support/consultations';
import { expect, test } from '../support/journey';

test('check 8: with free slots at 10:00 and 11:00, "When?" proposes 10:00, then 11:00 once that is taken', async ({
  openPhone,
  server,
}) => {
  const doctor = await addDoctor(server, 'Bréhima Dicko', 'diabetology');
  const [office, phone] = await Promise.all([openPhone(doctor), openPhone('freemium')]);

  await office.sees('Aucun créneau publié');
  await office.capture('doctor-agenda-empty');
  await office.openTab('Créneaux');
  await office.sees('Diabétologue');
  await office.capture('doctor-slots-empty');
  await office.touch('Ma fiche');
  await office.write('Où vous recevez', 'Cabinet du Pont, Torokorobougou');
  await office.capture('doctor-practice');
  await office.touch('Enregistrer');
  await office.touch('Publier des créneaux');
  await office.getByRole('radio', { name: '60' }).click();
  await office.capture('doctor-slots-publish');
  await office.touch('Publier 78 créneaux');
  await office.sees('10:00 – 11:00');
  await office.capture('doctor-slots');

  await phone.touch('Médecin');
  await phone.sees('Dr Kadiatou Sangaré');
  await phone.capture('patient-doctors');
  await phone.write('Nom ou spécialité', 'vétérinaire');
  await phone.sees('Aucun médecin trouvé');
  await phone.capture('patient-doctors-empty');
  await phone.write('Nom ou spécialité', 'dr brehima');
  await phone.touch(/^Dr Bréhima Dicko/);
  await phone.sees('Cabinet du Pont');
  await expect(phone.button(/^\d\d:\d\d$/)).toHaveText(['10:00', '11:00']);
  await phone.capture('patient-doctor');

  await phone.touch('Quand ?');
  await expect(phone.button('Réserver à 10:00')).toBeVisible();
  await phone.write('Motif (facultatif)', 'Contrôle de glycémie');
  await phone.capture('patient-doctor-when');

  const rival = await server.addUser({ name: 'Lassana Fofana' });
  const { slot } = await rival.call('GET /slots/earliest', { query: { practitionerId: doctor.userId } });
  await rival.call('POST /consultations', { body: { slotId: slot!.id, profileId: rival.profileId } });
  await phone.touch('Réserver à 10:00');
  await phone.sees('Ce créneau vient d’être pris. Voici le suivant.');
  await phone.capture('patient-doctor-slot-taken');
  await phone.touch('Réserver à 11:00');
  await phone.sees('C’est réservé');
  await phone.capture('patient-consultation-booked');

  await office.openTab('Agenda');
  await office.sees('Contrôle de glycémie');
  await phone.touch('Annuler le rendez-vous');
  await phone.touch('Oui, annuler');
  await phone.sees('Rendez-vous annulé');
  await office.sees('Annulée');
  await office.openTab('Créneaux');
  await office.touch('Retirer 11:00');
  await expect(office.text('11:00 – 12:00')).toBeHidden();

  await (await server.login('freemium')).call('PATCH /me', { body: { pictureMode: true } });
  await phone.touch('Reprendre rendez-vous');
  await phone.touch('Écouter : Quand ?');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.capture('patient-doctor-pictures');
  await phone.getByRole('radio', { name: 'Au cabinet' }).click();
  await phone.touch('09:00');
  await expect(phone.getByRole('dialog')).toContainText('Au cabinetDemain09:00');
  await phone.capture('patient-doctor-booking-pictures');

  // The booking goes through, and its answer is lost.
  await phone.route(`${server.url}/consultations`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.touch('Réserver à 09:00');
  await phone.sees('Pas de connexion.');
  await phone.setReachable(false);
  await Promise.all([phone.waitForResponse(/slots\/earliest.*in_person/), phone.setReachable(true)]);
  await phone.touch('Réserver à 09:00');
  await phone.sees('C’est réservé');
});

test('check 7: a prescription’s QR code scans as valid, then as used', async ({ openPhone, server }) => {
  await addDoctorPrescription(server, await server.login('free'));
  const [phone, counter] = await Promise.all([openPhone('free'), openPhone('pharmacy')]);

  await phone.touch('Médecin');
  await phone.touch('Mes rendez-vous');
  await phone.sees('Terminée');
  await phone.capture('patient-consultations');
  await phone.touch(/^Dr Salif Bagayoko/);
  await phone.touch('Voir l’ordonnance');
  await showToCamera(counter, await photographQrCode(phone));
  await phone.capture('patient-doctor-prescription');

  await counter.touch('Scanner un code');
  await counter.sees(/^Valide$/);
  await counter.sees('Amoxicilline');
  await counter.capture('pharmacy-verify-valid');
  await counter.touch('Terminé');

  await counter.touch('Scanner un code');
  await counter.sees('Déjà utilisée');
  await counter.capture('pharmacy-verify-used');
  await phone.sees('Une pharmacie a servi cette ordonnance');
  await phone.capture('patient-doctor-prescription-used');
});

test('a prescription written in person and then revoked shows red at the counter', async ({
  openPhone,
  server,
}) => {
  const { doctor, params } = await addConsultation(server, await server.login('free'), {
    status: 'waiting',
    mode: 'in_person',
  });
  const [office, counter] = await Promise.all([openPhone(doctor), openPhone('pharmacy')]);

  await office.getByRole('switch', { name: 'De garde' }).click();
  await office.sees('Vous êtes de garde');
  await office.touch(/^Awa Traoré/);
  await office.touch('Faire entrer');
  await office.sees('En cours');
  const { verifyCode } = await doctor.call('POST /consultations/:id/prescription', {
    params,
    body: { lines: PRESCRIBED_LINES },
  });
  await office.sees('Amoxicilline');
  await office.capture('doctor-consultation-prescribed');
  await office.touch('Révoquer l’ordonnance');
  await office.touch('Oui, révoquer');
  await office.sees('Révoquée');

  async function typeCode(code: string) {
    await counter.touch('Scanner un code');
    await counter.write('Ou tapez le code', code);
    await counter.touch('Valider le code');
  }
  await typeCode('ABCD 12');
  await counter.sees('Aucune ordonnance n’a ce code');
  await counter.capture('pharmacy-verify-unknown');
  await typeCode(verifyCode.toLowerCase());
  await expect(counter.text('Révoquée')).toHaveCSS('color', 'rgb(185, 28, 28)');
  await counter.capture('pharmacy-verify-revoked');
});
