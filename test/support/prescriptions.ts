import { fileURLToPath } from 'node:url';
import type { RequestOf } from '@furasira/contract/api';
import type { QuoteLine } from '@furasira/contract/routes/prescriptions';
import type { ExtractedLine } from '@furasira/server/platform/providers/extractor';
import sharp from 'sharp';
import type { Phone } from './phone';
import type { TestUser } from './server';

export const SENT_FROM = { lat: 12.6215, lng: -7.9905 };

export const PRESCRIBED = [
  { name: 'Doliprane', dose: '500 mg', qty: 2 },
  { name: 'Oméprazole', dose: '20 mg', qty: 1 },
];

export const samplePhoto = (name: 'printed' | 'handwritten' | 'shadowed') =>
  fileURLToPath(new URL(`../../dev/public/samples/${name}.jpg`, import.meta.url));

/** Touches a button that opens the camera or gallery, and answers with a photo's path or bytes. */
export async function photograph(
  phone: Phone,
  button: string,
  photo: string | Buffer = samplePhoto('printed'),
) {
  const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), phone.touch(button)]);
  await chooser.setFiles(
    typeof photo === 'string' ? photo : { name: 'page.jpg', mimeType: 'image/jpeg', buffer: photo },
  );
}

export async function uploadPage(patient: TestUser) {
  const { data } = await patient.upload(
    'POST /media',
    await sharp(samplePhoto('printed')).resize(300).toBuffer(),
  );
  return data!.fileRef;
}

export async function draftRequest(patient: TestUser, extractConsent = false) {
  const fileRefs = [await uploadPage(patient)];
  return patient.call('POST /prescriptions', {
    body: { profileId: patient.profileId, fileRefs, extractConsent },
  });
}

/** A photo and two lines, sent from Badalabougou, unless told otherwise. */
export async function sendRequest(
  patient: TestUser,
  body: Partial<RequestOf<'POST /prescriptions/:id/send'>['body']> = {},
) {
  const { id } = await draftRequest(patient);
  return patient.call('POST /prescriptions/:id/send', {
    params: { id },
    body: { ...SENT_FROM, lines: PRESCRIBED, ...body },
  });
}

/** Supplies every line at its stock price, or else 1 000 F, with `changes` laid over the first lines. */
export async function sendQuote(staff: TestUser, id: string, ...changes: Partial<QuoteLine>[]) {
  const { worksheet } = await staff.call('GET /quote-requests/:id', { params: { id } });
  const lines = worksheet.map(({ answer }, index) => ({
    ...answer,
    availability: 'available' as const,
    priceXof: answer.priceXof || 1000,
    ...changes[index],
  }));
  return staff.call('PUT /quote-requests/:id/quote', { params: { id }, body: { lines } });
}

const READ: ExtractedLine[] = [
  { name: 'Ciprofloxacine', dose: '500 mg', form: 'tablet', qty: 2, sure: true, suggestions: [] },
  { name: 'Oméprazole', dose: '20 mg', form: 'capsule', qty: 1, sure: true, suggestions: [] },
  { name: 'Kétoconazole', dose: '2 %', form: 'cream', qty: 2, sure: true, suggestions: [] },
  { name: 'Balemho', dose: '', form: 'syrup', qty: 1, sure: false, suggestions: ['Balembo'] },
];

/** A server whose reader sees the same three lines, and doubts a fourth, on any photo. */
export const FIXED_READING = {
  replace: { extractor: { read: async () => READ, close: async () => undefined } },
};
