import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer({ demo: true });

test('months later and at night, one person alone still finds a slot and gets a prescription', async () => {
  await server.advance((90 * 24 + 17) * 60);
  server.staff.resume();
  const patient = await server.login('free');
  const earliest = async (mode: 'video' | 'wellness') =>
    (await patient.call('GET /slots/earliest', { query: { mode } })).slot;
  await expect.poll(() => earliest('video')).toMatchObject({ startsAt: '2027-07-14T02:15:00.000Z' });
  await expect.poll(() => earliest('wellness')).not.toBeNull();

  const body = { slotId: (await earliest('video'))!.id, profileId: patient.profileId };
  const params = await patient.call('POST /consultations', { body });
  await patient.call('POST /consultations/:id/wait', { params });
  const aMinuteLater = () => server.advance(1).then(() => patient.call('GET /consultations/:id', { params }));
  await expect.poll(aMinuteLater, { interval: 500 }).toMatchObject({ prescription: { status: 'valid' } });
});
