import { addConsultation, addDoctor, addSlot } from '../support/consultations';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { sendQuote } from '../support/prescriptions';

/** The other side's picture is the one video that is not silenced. */
async function expectFrames(phone: Phone) {
  const frames = () =>
    phone.evaluate(() => {
      const video = [...document.querySelectorAll('video')].find(({ muted }) => !muted);
      return video?.getVideoPlaybackQuality().totalVideoFrames ?? 0;
    });
  await expect.poll(frames).toBeGreaterThan((await frames()) + 5);
}

test('a video call between two phones leads to a prescription, a quote and a paid order', async ({
  openPhone,
  server,
}) => {
  const doctor = await addDoctor(server);
  await addSlot(server, doctor, { inMinutes: 10 });
  const [phone, office] = await Promise.all([openPhone('free'), openPhone(doctor)]);
  const seeEachOther = () => Promise.all([expectFrames(phone), expectFrames(office)]);

  await phone.touch('Médecin');
  await phone.touch('Démarrer une téléconsultation');
  await phone.write('Motif (facultatif)', 'Mal de gorge et fièvre');
  await phone.touch(/^Réserver à 09:1/);
  await phone.touch('Entrer en salle d’attente');
  await phone.sees('sait que vous attendez');
  await phone.capture('patient-waiting-room');

  await office.sees('1 patient attend');
  await office.capture('doctor-agenda');
  await office.touch(/^Awa Traoré, 57 ans/);
  await office.capture('doctor-consultation-waiting');
  await office.touch('Démarrer l’appel');
  await seeEachOther();
  await phone.capture('patient-call');

  await phone.touch('Changer de caméra');
  await phone.touch('Couper le micro');
  await office.sees('Awa Traoré a coupé son micro.');
  await expectFrames(office);
  await phone.touch('Couper la caméra');
  await office.sees('En ligne, sans image');
  await office.capture('doctor-call-camera-off');
  await phone.touch('Rallumer la caméra');
  await office.touch('Passer en audio seul');
  await phone.sees('Audio seul');
  await phone.capture('patient-call-audio-only');
  await phone.touch('Reprendre la vidéo');

  await office.reload();
  await office.touch(/^Awa Traoré/);
  await office.touch('Rejoindre l’appel');
  await office.sees('Awa Traoré a coupé son micro.');
  await seeEachOther();

  await office.touch('Raccrocher');
  await phone.sees('Dr Salif Bagayoko a quitté l’appel.');
  await office.capture('doctor-consultation-live');
  await office.touch('Rédiger l’ordonnance');
  await office.capture('doctor-prescribe-empty');
  await office.touch('Ajouter un médicament');
  await office.write('Médicament', 'amoxiciline 500');
  await office
    .button(/^Amoxicilline 500 mg,/)
    .first()
    .click();
  await office.touch('Enregistrer');
  await office.write('Posologie et conseils', '1 gélule matin et soir, pendant 7 jours');
  await office.capture('doctor-prescribe');
  await office.touch('Envoyer l’ordonnance');

  await phone.sees('Votre ordonnance est arrivée');
  await phone.capture('patient-consultation-prescribed');
  await phone.touch('Voir l’ordonnance');
  await phone.sees('1 gélule matin et soir');
  await phone.touch('Demander des devis');
  await phone.sees('Votre ordonnance est partie');

  const pharmacy = await server.login('pharmacy');
  await sendQuote(pharmacy, (await pharmacy.call('GET /quote-requests')).items[0]!.id, { priceXof: 1750 });
  await phone.touch(/^Choisir · /);
  await phone.getByRole('radio', { name: 'Retrait' }).click();
  await phone.touch(/^Payer 1.750/);
  const patient = await server.login('free');
  await expect
    .poll(async () => (await patient.call('GET /orders')).items)
    .toMatchObject([{ status: 'paid', totalXof: 1750 }]);
});

test('a patient with no camera and no network gets through once the network is back', async ({
  openPhone,
  server,
}) => {
  const { doctor } = await addConsultation(server, await server.login('free'), { status: 'live' });
  const [phone, office] = await Promise.all([
    openPhone('free', { permissions: ['microphone'] }),
    openPhone(doctor),
  ]);

  await office.touch(/^Awa Traoré/);
  await office.touch('Rejoindre l’appel');
  await phone.touch('Médecin');
  await phone.touch('Mes rendez-vous');
  await phone.touch(/^Dr Salif Bagayoko, Aujourd’hui/);
  await phone.sees('Le médecin vous attend');
  await phone.setReachable(false);
  await phone.touch('Rejoindre l’appel');
  await phone.sees('On ne vous voit pas.');
  await phone.capture('patient-call-refused');

  await phone.setReachable(true);
  await expectFrames(phone);
  await office.sees('En ligne, sans image');
});
