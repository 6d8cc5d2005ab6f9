import { dutyWeek } from '@furasira/contract/rules/duty';
import { HOLIDAY } from '@furasira/contract/rules/opening-hours';
import { HOUR, MINUTE, shift } from '@furasira/contract/rules/time';
import { addPharmacy } from '@furasira/test/pharmacies';
import { TEST_START } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';
import { pharmaciesWithin } from './nearby';

const HERE = { lat: 12.62, lng: -7.995 };
const TODAY = '2027-04-14';

describe('a pharmacy’s own settings', () => {
  const server = useServer();

  test('it is open within its hours, past midnight too, by its holiday hours on a holiday, and on duty', async () => {
    const { id, staff } = await addPharmacy(server, { duty: [{ day: '2027-04-18', part: 'night' }] });
    const hours = [
      { weekday: 6, opens: 8 * 60, closes: 26 * 60 },
      { weekday: HOLIDAY, opens: 10 * 60, closes: 12 * 60 },
    ];
    await staff.call('PUT /pharmacy/hours', { body: { hours } });
    expect(await staff.call('GET /pharmacy')).toMatchObject({ hours, open: false });

    const expected = {
      '04-17T07:59': false,
      '04-17T08:00': true,
      '04-18T01:59': true,
      '04-18T02:00': false,
      '04-18T20:00': true,
      '04-19T07:59': true,
      '04-19T08:00': false,
      '05-01T09:00': false,
      '05-01T11:00': true,
      '05-02T01:00': false,
    };
    for (const [time, open] of Object.entries(expected)) {
      const nearby = await pharmaciesWithin(server.db, HERE, 1, new Date(`2027-${time}Z`));
      expect(nearby.find((pharmacy) => pharmacy.id === id)?.open, time).toBe(open);
    }
  });

  test('impossible hours, a pin abroad and a short phone number change nothing', async () => {
    const { staff } = await addPharmacy(server);
    const before = await staff.call('GET /pharmacy');
    const monday = { weekday: 1, opens: 480, closes: 1200 };
    const refusals = [
      await staff.attempt('PUT /pharmacy/hours', { body: { hours: [{ ...monday, closes: 480 }] } }),
      await staff.attempt('PUT /pharmacy/hours', { body: { hours: [monday, monday] } }),
      await staff.attempt('PATCH /pharmacy', { body: { position: { lat: 48.85, lng: 2.35 } } }),
      await staff.attempt('PATCH /pharmacy', { body: { position: { lat: 12.65, lng: -8 }, phone: '20 22' } }),
    ];
    expect(refusals.map(({ error }) => error)).toEqual([
      'invalid_input',
      'invalid_input',
      'outside_mali',
      'phone_invalid',
    ]);
    expect(await staff.call('GET /pharmacy')).toEqual(before);
  });

  test('a week of duty covers its nights, its weekend and its public holiday', async () => {
    const { staff } = await addPharmacy(server);
    const calendar = () => staff.call('GET /pharmacy/duty', { query: { from: '2027-05-24' } });
    const shifts = dutyWeek(
      '2027-05-24',
      (await calendar()).holidays.map(({ day }) => day),
    );
    await staff.call('PATCH /pharmacy/duty', { body: { shifts, onDuty: true } });

    const byDay = (await calendar()).shifts.filter(({ part }) => part === 'day');
    expect(byDay.map(({ day }) => day)).toEqual(['2027-05-25', '2027-05-29', '2027-05-30']);
    expect((await staff.call('GET /pharmacy')).duty).toEqual({
      start: '2027-05-24T20:00:00.000Z',
      end: '2027-05-26T08:00:00.000Z',
    });

    await staff.call('PATCH /pharmacy/duty', { body: { shifts, onDuty: false } });
    expect((await calendar()).shifts).toEqual([]);
  });

  test('duty needs a phone to call, a shift that is not over, and the pharmacy role', async () => {
    const take = (day: string) => ({ body: { shifts: [{ day, part: 'night' as const }], onDuty: true } });
    const { staff } = await addPharmacy(server, { phone: null });
    expect((await staff.attempt('PATCH /pharmacy/duty', take(TODAY))).error).toBe('duty_needs_phone');
    expect((await staff.attempt('PATCH /pharmacy/duty', take('2027-04-13'))).error).toBe('duty_in_past');
    expect((await (await server.addUser()).attempt('PATCH /pharmacy/duty', take(TODAY))).status).toBe(403);
  });
});

describe('the on-duty list', () => {
  const server = useServer();

  test('says until when, and by day who takes over tonight; every tier gets hours and a phone', async () => {
    const [day, night] = [
      { day: TODAY, part: 'day' },
      { day: TODAY, part: 'night' },
    ] as const;
    await addPharmacy(server, { name: 'Night', duty: [night] });
    await addPharmacy(server, { name: 'Both', lat: 12.65, duty: [day, night] });
    const { id, phone } = await addPharmacy(server, { name: 'Day', lat: 12.63, duty: [day] });
    await addPharmacy(server, { name: 'Tomorrow', duty: [{ ...day, day: '2027-04-15' }] });
    await addPharmacy(server, { name: 'Ségou', lat: 13.44, lng: -6.26, duty: [day] });
    const list = async (tier?: 'freemium' | 'premium') =>
      (await (await server.addUser({ tier })).call('GET /pharmacies/on-duty', { query: HERE })).items;
    const periods = async () =>
      (await list('premium')).map(
        ({ name, start, end }) => `${name} ${start.slice(8, 13)} ${end.slice(8, 13)}`,
      );

    expect(await periods()).toEqual(['Day 14T08 14T20', 'Both 14T08 15T08', 'Night 14T20 15T08']);
    const forAll = {
      id,
      phone,
      number: 3,
      distanceKm: 1.1,
      start: `${TODAY}T08:00:00.000Z`,
      end: `${TODAY}T20:00:00.000Z`,
    };
    expect((await list())[0]).toEqual(forAll);
    expect((await list('freemium'))[0]).toEqual({
      ...forAll,
      district: 'Badalabougou',
      position: { ...HERE, lat: 12.63 },
    });

    await server.advance((17 * HOUR) / MINUTE);
    expect(await periods()).toEqual(['Night 14T20 15T08', 'Both 14T20 15T08']);
  });
});

describe('the demo city', () => {
  const server = useServer({ demo: true });

  test('has pharmacies open and on duty at any hour, for more than a year', async () => {
    for (let hours = 0; hours < 500 * 24; hours += 83) {
      const nearby = await pharmaciesWithin(server.db, HERE, 10, shift(TEST_START, hours * HOUR));
      expect(nearby.filter(({ open }) => open).length).toBeGreaterThan(3);
      expect(nearby.some(({ onDuty }) => onDuty)).toBe(true);
    }
  });
});
