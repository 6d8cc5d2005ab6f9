import { addConsultation, PRESCRIBED_LINES } from '@furasira/test/consultations';
import { addDependant, addNewcomer, addReport, invite, titlesIn } from '@furasira/test/family';
import { addOrder } from '@furasira/test/orders';
import { sendRequest } from '@furasira/test/prescriptions';
import { useServer } from '@furasira/test/use-server';
import { addProvider } from '@furasira/test/wellness';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = useServer();

test('deletion names the dependants, erases their health data and spares one with a sign-in', async () => {
  const parent = await server.addUser({ tier: 'freemium' });
  const baby = await addDependant(parent, { name: 'Aïcha' });
  const profileId = await addDependant(parent, { name: 'Sékou' });
  const sekou = await addNewcomer(server);
  await invite(parent, sekou, { profileId });
  const erased = [await addReport(parent, parent.profileId), await addReport(parent, baby)];
  const kept = await addReport(parent, profileId);
  const { order } = await addOrder(server, { patient: parent, status: 'delivered' });
  const request = await sendRequest(parent);

  expect(await parent.call('GET /me/deletion')).toMatchObject({
    waitsFor: null,
    erasedNames: ['Aïcha'],
    keptNames: ['Sékou'],
  });
  await parent.call('DELETE /me');
  await server.advance();

  expect((await parent.attempt('GET /me')).error).toBe('signed_out');
  for (const fileRef of [...erased.map((report) => report.fileRef), ...request.fileRefs])
    await expect(server.services.files.read(fileRef)).rejects.toThrow('ENOENT');
  expect(await server.db.selectFrom('recordItems').select('id').execute()).toEqual([{ id: kept.id }]);
  expect((await sekou.fetch('GET /media/:fileRef', { params: kept })).status).toBe(200);
  expect(await server.db.selectFrom('orders').selectAll().where('id', '=', order.id).execute()).toMatchObject(
    [{ userId: null, profileId: null, lines: [], address: null, totalXof: order.totalXof }],
  );
});

test('deletion waits for an open order, then for its refund', async () => {
  const { patient, params } = await addOrder(server, { status: 'paid' });
  expect((await patient.attempt('DELETE /me')).error).toBe('open_orders');
  await patient.call('POST /orders/:id/cancel', { params });
  expect((await patient.call('GET /me/deletion')).waitsFor).toBe('open_orders');
  await server.advance();
  expect((await patient.attempt('DELETE /me')).status).toBe(200);
});

test('a courier cannot leave with a parcel', async () => {
  const { courier } = await addOrder(server, { status: 'out_for_delivery' });
  expect((await courier.attempt('DELETE /me')).error).toBe('open_orders');
});

test('a doctor cannot leave while a patient is booked', async () => {
  const patient = await server.addUser();
  const { doctor } = await addConsultation(server, patient);
  expect((await doctor.attempt('DELETE /me')).error).toBe('open_bookings');
  await patient.call('DELETE /me');
  expect((await doctor.attempt('DELETE /me')).status).toBe(200);
});

test('a minor who leaves does so without the record; a linked adult takes theirs along', async () => {
  const parent = await server.addUser({ tier: 'freemium' });
  const profileId = await addDependant(parent);
  const [minor, spouse] = [await addNewcomer(server), await server.addUser()];
  await invite(parent, minor, { profileId });
  await invite(parent, spouse, { relation: 'spouse' });
  await addReport(minor, profileId);

  expect((await minor.call('GET /me/deletion')).staysWithGuardian).toBe(true);
  await minor.call('DELETE /me');
  await spouse.call('DELETE /me');
  expect((await parent.call('GET /family')).relatives).toMatchObject([{ profileId, hasSignIn: false }]);
  expect(await titlesIn(parent, profileId)).toEqual(['Analyse de sang']);
});

test('a dependant is removed once their order is closed', async () => {
  const patient = await server.addUser({ tier: 'freemium' });
  const profileId = await addDependant(patient);
  const { params } = await addOrder(server, { patient, profileId });
  const remove = () => patient.attempt('DELETE /family/:id', { params: { id: profileId } });

  expect((await remove()).error).toBe('open_orders');
  await patient.call('POST /orders/:id/cancel', { params });
  await remove();
  expect((await patient.call('GET /family')).relatives).toEqual([]);
});

test.each(['the account', 'the dependant'])(
  'those booked for a dependant are told when %s is deleted',
  async (who) => {
    const parent = await server.addUser({ tier: 'freemium' });
    const profileId = await addDependant(parent);
    const { doctor } = await addConsultation(server, parent, { profileId });
    const { provider, slotId } = await addProvider(server);
    await parent.call('POST /visits', { body: { slotId, profileId } });

    if (who === 'the account') await parent.call('DELETE /me');
    else await parent.call('DELETE /family/:id', { params: { id: profileId } });

    const told = [await doctor.call('GET /notifications'), await provider.call('GET /notifications')];
    expect(told.flatMap(({ items }) => items.map(({ kind }) => kind))).toEqual(
      expect.arrayContaining(['consultation_cancelled', 'visit_cancelled']),
    );
  },
);

test('no table names a deleted patient, not even among the answers kept for a doctor’s retry', async () => {
  const patient = await server.addUser({ name: 'Kadiatou Zerbo' });
  const { doctor, params } = await addConsultation(server, patient, { status: 'live' });
  await doctor
    .withIdempotencyKey(crypto.randomUUID())
    .call('POST /consultations/:id/prescription', { params, body: { lines: PRESCRIBED_LINES } });
  await patient.call('DELETE /me');

  const { rows } = await sql`
    select tablename from pg_tables
    where case when schemaname = 'public'
      then query_to_xml(format('select * from %I', tablename), false, false, '')::text like '%Zerbo%' end
  `.execute(server.db);
  expect(rows).toEqual([]);
});

test.each(['DELETE /me', 'POST /family/:id/unlink'] as const)(
  'an account can be deleted while a linked spouse calls %s',
  async (route) => {
    const [wife, husband] = [
      await server.addUser({ tier: 'freemium' }),
      await server.addUser({ tier: 'freemium' }),
    ];
    await invite(wife, husband, { relation: 'spouse' });
    await invite(husband, wife, { relation: 'spouse' });
    const [hers, his] = await Promise.all([
      wife.fetch('DELETE /me'),
      husband.fetch(route, { params: { id: wife.profileId } }),
    ]);
    expect(hers.status).toBe(200);
    expect([200, 404]).toContain(his.status);
  },
);

test('a record written to while its dependant is being removed is not found', async () => {
  const parent = await server.addUser({ tier: 'freemium' });
  const params = { id: await addDependant(parent) };
  const body = { type: 'report', title: 'Radio', date: '2027-01-05' } as const;
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const { writing } = await server.services.transact(async (tx) => {
    await tx.db.deleteFrom('profiles').where('id', '=', params.id).execute();
    const writing = parent.attempt('POST /profiles/:id/records', { params, body });
    await expect.poll(async () => (await waiting.execute(server.db)).rows).toHaveLength(1);
    return { writing };
  });
  expect((await writing).error).toBe('not_found');
});

test('no foreign key stands in the way of deleting a user or a profile', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where confrelid in ('users'::regclass, 'profiles'::regclass) and confdeltype not in ('c', 'n')
  `.execute(server.db);
  expect(rows).toEqual([]);
});
