import { addConsultation } from '@furasira/test/consultations';
import { addOrder } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { sendQuote, sendRequest } from '@furasira/test/prescriptions';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { addVisit } from '@furasira/test/wellness';
import { expect, test } from 'vitest';

const server = useServer();
const badges = async (patient: TestUser) =>
  (await patient.call('GET /tracking')).items.map(({ kind, awaitedParty }) => `${kind}: ${awaitedParty}`);

test('a request waits for the pharmacy, then the patient, then becomes one order row', async () => {
  const [patient, { staff }] = [await server.addUser(), await addPharmacy(server)];
  const request = await sendRequest(patient);
  expect(await badges(patient)).toEqual(['quotes: pharmacy']);
  await sendQuote(staff, request.id);
  expect(await badges(patient)).toEqual(['quotes: patient']);

  const { items } = await patient.call('GET /prescriptions/:id/quotes', { params: request });
  await patient.call('POST /quotes/:id/choose', { params: items[0]!, body: { mode: 'pickup' } });
  expect(await badges(patient)).toEqual(['pickup: patient']);
});

test.each([
  ['delivery', 'paid', ['delivery: pharmacy']],
  ['delivery', 'ready', ['delivery: courier']],
  ['pickup', 'ready', ['pickup: patient']],
  ['delivery', 'delivered', []],
] as const)('a %s order that is %s shows %j', async (mode, status, expected) => {
  expect(await badges((await addOrder(server, { mode, status })).patient)).toEqual(expected);
});

test('what is moving comes first, then what waits for the patient, and a stranger sees none of it', async () => {
  const patient = await server.addUser();
  await addVisit(server, patient);
  await addConsultation(server, patient, { status: 'waiting' });
  await addOrder(server, { patient });
  await addOrder(server, { patient, status: 'out_for_delivery' });
  expect(await badges(patient)).toEqual([
    'delivery: courier',
    'delivery: patient',
    'video: doctor',
    'home_care: provider',
  ]);
  expect(await badges(await server.addUser())).toEqual([]);
});
