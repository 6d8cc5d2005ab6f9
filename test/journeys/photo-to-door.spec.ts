import sharp from 'sharp';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { FIXED_READING, photograph, samplePhoto, sendQuote } from '../support/prescriptions';
import { giveVoices } from '../support/voice';

const AT_FANTAS_HOME = { latitude: 12.6112, longitude: -8.0058 };
const DIGITS = ['fu', 'kelen', 'fila', 'saba', 'naani', 'duuru', 'wɔɔrɔ', 'wolonfila', 'segin', 'kɔnɔntɔn'];

async function countTaps(phone: Phone) {
  const taps = await phone.evaluateHandle(() => {
    const counter = { count: 0 };
    // Playwright stops a tap that missed at the window and tries again, so the document hears only one.
    document.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

function countBytes(phone: Phone, apiUrl: string) {
  const exchanges: Promise<Record<string, number>>[] = [];
  phone.on('requestfinished', (request) => {
    if (!request.url().startsWith(apiUrl)) return;
    // The browser does not report the size of a body that holds a file.
    const sent = request.headerValue('content-length');
    exchanges.push(
      request.sizes().then(async (sizes) => ({ ...sizes, requestBodySize: Number(await sent) })),
    );
  });
  return async () =>
    (await Promise.all(exchanges)).flatMap(Object.values).reduce((sum, bytes) => sum + bytes);
}

test('patient, pharmacy and courier take a photo all the way to the door', async ({ openPhone, server }) => {
  const [patient, pharmacy, courier] = await Promise.all([
    openPhone('freemium'),
    openPhone('pharmacy'),
    openPhone('courier'),
  ]);
  await courier.touch('Prendre mon service');
  const taps = await countTaps(patient);
  const bytes = countBytes(patient, server.url);

  await patient.touch('Photographier une ordonnance');
  const fullSize = await sharp(samplePhoto('printed')).resize(2100).jpeg({ quality: 100 }).toBuffer();
  expect(fullSize.length).toBeGreaterThan(1_000_000);
  await photograph(patient, 'Prendre une photo', fullSize);
  await patient.getByRole('switch', { name: 'Lire ma photo' }).click();
  await patient.sees('4 médicaments lus', 30_000);
  await patient.touch('Demander des devis');

  await pharmacy.touch(/^Adulte, 36 ans/);
  await pharmacy.sees('4 sur 4');
  await pharmacy.capture('pharmacy-quote');
  await pharmacy.touch('Envoyer le devis');
  await patient.sees('1 devis reçu');

  const rival = await server.login('secondPharmacy');
  const [request] = (await rival.call('GET /quote-requests')).items;
  await sendQuote(rival, request!.id, { availability: 'missing' });
  await patient.sees('2 devis reçus');
  await patient.sees('Ciprofloxacine 500 mg × 2');
  await patient.capture('patient-quotes');
  await patient.touch(/^Choisir/);
  await patient.touch(/^Payer/);
  await patient.sees('C’est payé');
  expect(await taps()).toBeLessThanOrEqual(8);
  expect(await bytes()).toBeLessThan(450_000);
  await patient.touch('Suivre ma commande');

  await pharmacy.openTab('Ventes');
  await pharmacy.touch('Commencer la préparation');
  await pharmacy.touch('La commande est prête');
  await courier.touch('Accepter la course');
  await courier.touch('J’ai le paquet');

  await patient.sees('En direct');
  const code = await patient.getByRole('img', { name: /^\d, \d, \d, \d$/ }).getAttribute('aria-label');
  await courier.touch('Remettre le paquet');
  await courier.getByRole('textbox').fill(code!.replaceAll(', ', ''));
  await patient.sees('Commande livrée');
});

test.describe(() => {
  test.use({ serverOptions: FIXED_READING });

  test('picture mode leads from photo to handover in Bambara, saying the price in dɔrɔmɛ', async ({
    openPhone,
    server,
  }) => {
    const [patient, pharmacy, courier] = await Promise.all([
      server.login('freemium'),
      server.login('pharmacy'),
      server.login('courier'),
    ]);
    await patient.call('PATCH /me', { body: { language: 'bm', pictureMode: true } });
    const phone = await openPhone(patient, { geolocation: AT_FANTAS_HOME });
    const { hears } = await giveVoices(phone, 'bm-ML');
    const taps = await countTaps(phone);

    await phone.touch('Furasansɛbɛn foto ta');
    await hears('Furasansɛbɛn da yeelen na');
    await phone.capture('patient-capture-pictures');
    await photograph(phone, 'Foto ta');
    await hears('mara i ka kɛnɛya sɛbɛn kɔnɔ');
    await phone.touch('A lamɛn: N ka foto kalan');
    await hears('Furaw bɛ kalan');
    await expect(phone.getByRole('switch')).not.toBeChecked();
    await phone.getByRole('switch').click();
    await hears('furafeerela b’o kalan foto la');
    await phone.capture('patient-check-pictures');
    await phone.touch('Sɔngɔw ɲini');
    await hears('I ka furasansɛbɛn cira');

    // 4 050 F, and 950 F to bring it: 5 000 F, which is a thousand dɔrɔmɛ.
    const { id } = (await pharmacy.call('GET /quote-requests')).items[0]!;
    await sendQuote(pharmacy, id, ...[1000, 1000, 1000, 1050].map((priceXof) => ({ priceXof, qty: 1 })));
    await sendQuote(await server.login('secondPharmacy'), id, { availability: 'missing' });
    await phone.sees('Sɔngɔ 2 sera');
    for (const fact of ['I ka furaw bɛɛ bɛ yen', 'kilomɛtɛrɛ saba', 'dɔrɔmɛ waa kelen ye']) await hears(fact);
    await phone.capture('patient-quotes-pictures');
    await phone.touch(/^A sugandi/);
    await phone.touch(/^5\s000\sF sara/);
    await hears('dɔrɔmɛ waa kelen');
    await phone.touch('Ɔwɔ, a sara');
    await phone.sees('A sarala, i ni ce');
    expect(await taps()).toBeLessThanOrEqual(8);
    await phone.touch('N ka sanni lajɛ');

    const params = (await patient.call('GET /prescriptions/:id', { params: { id } })).order!;
    await pharmacy.call('POST /pharmacy/orders/:id/prepare', { params });
    await pharmacy.call('POST /pharmacy/orders/:id/ready', { params });
    await courier.call('PUT /courier/shift', { body: { onShift: true } });
    await courier.call('POST /deliveries/:id/accept', { params });
    await courier.call('POST /deliveries/:id/collect', { params });
    const code = (await patient.call('GET /orders/:id', { params })).handoverCode!;
    await hears([...code].map((digit) => DIGITS[Number(digit)]).join(', '));
    await courier.call('POST /deliveries/:id/hand-over', { params, body: { code } });
    await hears('Furaw sera');
  });
});
