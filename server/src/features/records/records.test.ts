import type { RequestOf } from '@furasira/contract/api';
import { addDoctorPrescription } from '@furasira/test/consultations';
import { addDependant, addNewcomer, addReport, invite, PDF, titlesIn } from '@furasira/test/family';
import { addPharmacy } from '@furasira/test/pharmacies';
import { draftRequest, PRESCRIBED, SENT_FROM } from '@furasira/test/prescriptions';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();
const date = '2027-04-01';

const add = (user: TestUser, body: RequestOf<'PUT /records/:id'>['body'], id = user.profileId) =>
  user.attempt('POST /profiles/:id/records', { params: { id }, body });
const itemsOf = async (user: TestUser) =>
  (await user.call('GET /profiles/:id/records', { params: { id: user.profileId } })).items;
const isOnDisk = (fileRef: string) => server.services.files.read(fileRef).then(Boolean, () => false);

test('an item is added, edited and deleted, and its files leave the disk with it', async () => {
  const user = await server.addUser();
  const params = await addReport(user, user.profileId);
  const second = (await user.upload('POST /media', PDF)).data!;
  const body = { type: 'report', title: ' Radio ', note: '<b>RAS</b>', date } as const;

  await user.call('PUT /records/:id', {
    params,
    body: { ...body, fileRefs: [second.fileRef, params.fileRef] },
  });
  await server.advance();
  expect(await user.call('GET /records/:id', { params })).toMatchObject({
    title: 'Radio',
    note: '<b>RAS</b>',
    files: [second, { fileRef: params.fileRef }],
  });
  expect(await isOnDisk(params.fileRef)).toBe(true);

  await user.call('DELETE /records/:id', { params });
  await server.advance();
  expect(await itemsOf(user)).toEqual([]);
  expect([await isOnDisk(params.fileRef), await isOnDisk(second.fileRef)]).toEqual([false, false]);
});

test('the doses of a visit are noted together, once', async () => {
  const user = await server.addUser();
  const visit = { params: { id: user.profileId }, body: { date, vaccineNames: ['BCG', 'VPO 0'] } };
  await user.withIdempotencyKey('tap').call('POST /profiles/:id/vaccines', visit);
  await user.withIdempotencyKey('tap').call('POST /profiles/:id/vaccines', visit);
  expect((await itemsOf(user)).map(({ vaccineName }) => vaccineName).sort()).toEqual(['BCG', 'VPO 0']);
});

test('a date to come, an empty prescription and someone else’s file are refused', async () => {
  const user = await server.addUser();
  const { fileRef } = (await (await server.addUser()).upload('POST /media', PDF)).data!;

  expect((await add(user, { type: 'vaccine', vaccineName: 'Td 1', date: '2027-12-01' })).error).toBe(
    'record_date_ahead',
  );
  expect((await add(user, { type: 'prescription', date })).error).toBe('record_prescription_empty');
  expect((await add(user, { type: 'prescription', date, fileRefs: [fileRef] })).error).toBe('not_found');
});

test('the record of an adult dependant can be neither read nor written', async () => {
  const holder = await server.addUser({ tier: 'freemium' });
  const mother = await addDependant(holder, { birthDate: '1958-01-20', relation: 'parent' });
  expect(await titlesIn(holder, mother)).toBe('not_found');
  expect((await add(holder, { type: 'report', title: 'Radio', date }, mother)).error).toBe('not_found');
});

test('a photo sent with consent is filed with its lines, and one sent without is not', async () => {
  await addPharmacy(server);
  const user = await server.addUser();
  async function send(consent: boolean) {
    const params = await draftRequest(user, consent);
    return user.call('POST /prescriptions/:id/send', { params, body: { ...SENT_FROM, lines: PRESCRIBED } });
  }

  await send(false);
  expect(await itemsOf(user)).toEqual([]);
  const [fileRef] = (await send(true)).fileRefs;
  const [filed, ...others] = await itemsOf(user);
  expect(filed).toMatchObject({
    type: 'prescription',
    lines: PRESCRIBED,
    files: [{ fileRef, kind: 'photo' }],
  });
  expect(others).toEqual([]);

  await user.call('DELETE /records/:id', { params: filed! });
  await server.worker.sweep();
  expect(await isOnDisk(fileRef!), 'the request still needs it').toBe(true);
});

test('a doctor’s prescription is filed, and the patient cannot rewrite it', async () => {
  const patient = await server.addUser();
  await addDoctorPrescription(server, patient);
  const [filed] = await itemsOf(patient);
  const rewritten = await patient.attempt('PUT /records/:id', {
    params: filed!,
    body: { type: 'prescription', date, lines: PRESCRIBED },
  });
  expect(rewritten.error).toBe('record_from_doctor');
});

test('an upload that was never attached is kept for a week', async () => {
  const { fileRef } = (await (await server.addUser()).upload('POST /media', PDF)).data!;
  await server.advance(6 * 24 * 60);
  expect(await isOnDisk(fileRef)).toBe(true);
  await server.advance(2 * 24 * 60);
  expect(await isOnDisk(fileRef)).toBe(false);
});

test('text cut in the middle of an emoji is no server fault', async () => {
  const patient = await server.addUser();
  const lines = [{ name: 'Sirop 💊'.slice(0, -1), dose: '', qty: 1 }];
  const { status } = await patient.attempt('POST /profiles/:id/records', {
    params: { id: patient.profileId },
    body: { type: 'prescription', date: '2027-01-05', lines },
  });
  expect(status).toBeLessThan(500);
});

test('once an adult has taken over their profile, their holder can make no code for it', async () => {
  const holder = await server.addUser({ tier: 'freemium' });
  const profileId = await addDependant(holder, { birthDate: '1960-05-01', relation: 'parent' });
  const spare = await holder.call('POST /invites', { body: { profileId } });
  await invite(holder, await addNewcomer(server), { profileId });

  expect((await holder.attempt('POST /invites', { body: { profileId } })).error).toBe('not_found');
  const secondAccount = await addNewcomer(server);
  expect((await secondAccount.attempt('POST /invites/redeem', { body: spare })).error).toBe('invite_invalid');
});
