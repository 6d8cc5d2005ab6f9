import { addPharmacy, type TestPharmacy } from '@furasira/test/pharmacies';
import {
  draftRequest,
  PRESCRIBED,
  sendQuote,
  sendRequest,
  SENT_FROM,
  uploadPage,
} from '@furasira/test/prescriptions';
import type { TestUser } from '@furasira/test/server';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, beforeEach, expect, test } from 'vitest';

const server = useServer();
let near: TestPharmacy, rival: TestPharmacy, closed: TestPharmacy, far: TestPharmacy;
let patient: TestUser;

beforeAll(async () => {
  near = await addPharmacy(server);
  rival = await addPharmacy(server, { ...SENT_FROM, lat: SENT_FROM.lat + 0.089 });
  far = await addPharmacy(server, { ...SENT_FROM, lat: SENT_FROM.lat + 0.091 });
  closed = await addPharmacy(server, { hours: [] });
});
beforeEach(async () => void (patient = await server.addUser({ name: 'Salimata Koné' })));

const inInbox = async ({ staff }: TestPharmacy, id: string) =>
  (await staff.call('GET /quote-requests')).items.some((item) => item.id === id);
const photoStatus = async (user: TestUser, { fileRefs }: { fileRefs: string[] }) =>
  (await user.fetch('GET /media/:fileRef', { params: { fileRef: fileRefs[0] } })).status;

test('a photo alone goes, live, to the pharmacies within 10 km, which learn only age and district', async () => {
  const heard = await listen(near.staff);
  const request = await sendRequest(patient, { lines: [], note: ' Allergique <b>à</b> la pénicilline ' });
  expect(request).toMatchObject({ status: 'sent', openPharmacies: 2 });
  expect(await patient.call('GET /prescriptions/reach', { query: SENT_FROM })).toEqual({ open: 2 });
  expect(await Promise.all([near, rival, closed, far].map((one) => inInbox(one, request.id)))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  await expect.poll(heard.topics).toContain('requests');

  const seen = await near.staff.call('GET /quote-requests/:id', { params: request });
  expect(seen).toMatchObject({
    age: 37,
    district: 'Badalabougou',
    note: 'Allergique <b>à</b> la pénicilline',
  });
  for (const secret of ['Salimata', patient.phone, patient.profileId, String(SENT_FROM.lat)])
    expect(JSON.stringify(seen)).not.toContain(secret);
});

test('a request is its sender’s alone', async () => {
  const stranger = await server.addUser();
  const params = await sendRequest(patient);
  const quote = await sendQuote(near.staff, params.id);
  expect((await server.nobody.attempt('GET /prescriptions/:id', { params })).status).toBe(401);
  expect((await near.staff.attempt('GET /prescriptions/:id', { params })).status).toBe(403);
  const attempts = await Promise.all([
    stranger.attempt('GET /prescriptions/:id', { params }),
    stranger.attempt('GET /prescriptions/:id/quotes', { params }),
    stranger.attempt('POST /prescriptions/:id/cancel', { params }),
    stranger.attempt('POST /prescriptions/:id/send', { params, body: SENT_FROM }),
    stranger.attempt('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } }),
    stranger.attempt('POST /prescriptions', {
      body: { profileId: stranger.profileId, fileRefs: params.fileRefs },
    }),
    stranger.attempt('POST /prescriptions', {
      body: { profileId: patient.profileId, fileRefs: [await uploadPage(stranger)] },
    }),
    far.staff.attempt('GET /quote-requests/:id', { params }),
    far.staff.attempt('POST /quote-requests/:id/decline', { params }),
  ]);
  expect(new Set(attempts.map(({ status }) => status))).toEqual(new Set([404]));
  expect(await photoStatus(stranger, params)).toBe(404);
});

test('a pharmacy sees the photo once it is sent, until it declines or another is chosen', async () => {
  const draft = await draftRequest(patient);
  const statuses = () =>
    Promise.all([near, rival, closed, far].map(({ staff }) => photoStatus(staff, draft)));
  expect(await statuses()).toEqual([404, 404, 404, 404]);

  await patient.call('POST /prescriptions/:id/send', {
    params: draft,
    body: { ...SENT_FROM, lines: PRESCRIBED },
  });
  await closed.staff.call('POST /quote-requests/:id/decline', { params: draft });
  expect(await statuses()).toEqual([200, 200, 404, 404]);

  await patient.call('POST /quotes/:id/choose', {
    params: await sendQuote(near.staff, draft.id),
    body: { mode: 'pickup' },
  });
  expect(await statuses()).toEqual([200, 404, 404, 404]);
  expect((await rival.staff.attempt('GET /quote-requests/:id', { params: draft })).error).toBe(
    'request_closed',
  );
  expect(await inInbox(rival, draft.id)).toBe(false);
});

test('limits are named, and a refused draft can still be sent', async () => {
  const params = await draftRequest(patient);
  const send = (body: object) =>
    patient.attempt('POST /prescriptions/:id/send', { params, body: { ...SENT_FROM, ...body } });
  const create = (fileRefs: string[]) =>
    patient.attempt('POST /prescriptions', { body: { profileId: patient.profileId, fileRefs } });
  const pdf = await patient.upload('POST /media', Buffer.from('%PDF-1.4\n'));

  expect(await create(Array(4).fill(params.fileRefs[0]))).toMatchObject({
    error: 'over_limit',
    details: { limit: 3 },
  });
  expect((await create([pdf.data!.fileRef])).error).toBe('photo_needed');
  expect(await send({ lines: Array(31).fill(PRESCRIBED[0]) })).toMatchObject({ details: { limit: 30 } });
  expect(await send({ note: 'a'.repeat(4001) })).toMatchObject({ details: { limit: 4000 } });
  expect((await send({ lat: 16.77, lng: -3 })).error).toBe('no_pharmacy_nearby');
  expect((await send({})).data?.status).toBe('sent');
});

test('at most five requests are open, also when sent at once', async () => {
  const drafts = await Promise.all(Array.from({ length: 8 }, () => draftRequest(patient)));
  const outcomes = await Promise.all(
    drafts.map((params) => patient.attempt('POST /prescriptions/:id/send', { params, body: SENT_FROM })),
  );
  expect(outcomes.flatMap(({ error }) => error ?? [])).toEqual(Array(3).fill('too_many_open_requests'));

  await patient.call('POST /prescriptions/:id/cancel', { params: outcomes.find(({ data }) => data)!.data! });
  expect((await sendRequest(patient)).status).toBe('sent');
});

test('a request expires after 24 h, and is sent again once however often that is asked', async () => {
  const params = await sendRequest(patient, { note: 'Urgent' });
  const quote = await sendQuote(near.staff, params.id);
  await server.advance(24 * 60 - 1);
  expect((await patient.attempt('POST /prescriptions/:id/send-again', { params })).status).toBe(409);

  server.clock.advance(1);
  expect(
    (await patient.attempt('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } })).error,
  ).toBe('request_closed');
  expect(await photoStatus(near.staff, params)).toBe(404);
  await server.advance();
  expect((await patient.call('GET /notifications')).items[0]).toMatchObject({ kind: 'request_expired' });

  const again = await Promise.all(
    [1, 2].map(() => patient.call('POST /prescriptions/:id/send-again', { params })),
  );
  expect(again[0]).toMatchObject({
    id: again[1]!.id,
    status: 'sent',
    fileRefs: params.fileRefs,
    lines: PRESCRIBED,
    note: 'Urgent',
  });
  expect(await inInbox(near, again[0]!.id)).toBe(true);
});

test('an abandoned draft is forgotten after a week', async () => {
  const params = await draftRequest(patient);
  await server.advance(7 * 24 * 60);
  expect((await patient.attempt('GET /prescriptions/:id', { params })).status).toBe(404);
});
