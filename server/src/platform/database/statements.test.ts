import { useServer } from '@furasira/test/use-server';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { compileOnce, type Given } from './compile-once';

const server = useServer();

const selectHoliday = compileOnce((db, given: Given<{ day: string }>) =>
  db.selectFrom('holidays').select('name as holidayName').where('day', '=', given('day')).limit(1),
);

it('gives each call of a compiled query its own values', async () => {
  const days = ['2027-09-22', '2027-12-25', '2027-12-26'];
  expect(await Promise.all(days.map((day) => selectHoliday(server.db, { day })))).toEqual([
    [{ holidayName: 'Fête nationale' }],
    [{ holidayName: 'Noël' }],
    [],
  ]);
});

it('runs a compiled query in the transaction that it is given', async () => {
  const day = '2027-05-17';
  expect(await selectHoliday(server.db, { day })).toEqual([]);
  await server.services.transact(async ({ db }) => {
    await db.insertInto('holidays').values({ day, name: 'Tabaski' }).execute();
    expect(await selectHoliday(db, { day })).toEqual([{ holidayName: 'Tabaski' }]);
  });
});

it('recovers by itself once a newer release has added a column', async () => {
  const christmas = server.db.selectFrom('holidays').selectAll().where('day', '=', '2027-12-25');
  await Promise.all(Array.from({ length: 20 }, () => christmas.execute()));
  await sql`alter table holidays add added_later boolean default true`.execute(server.db);

  await expect(christmas.execute()).rejects.toThrow('cached plan');
  expect(await christmas.execute()).toMatchObject([{ addedLater: true }]);
});
