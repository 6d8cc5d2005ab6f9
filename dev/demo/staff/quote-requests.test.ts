import { countLines } from '@furasira/contract/rules/quotes';
import { sendRequest } from '@furasira/test/prescriptions';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer({ demo: true, startAt: new Date('2027-04-18T03:00:00Z') });

test('even on a Sunday night, demo staff send three varied quotes, also on a photo alone', async () => {
  const patient = await server.login('free');
  const requests = [await sendRequest(patient), await sendRequest(patient, { lines: [] })];
  server.staff.resume();

  for (const params of requests) {
    const manners = async () =>
      (await patient.call('GET /prescriptions/:id/quotes', { params })).items
        .map(
          ({ lines }) =>
            `${countLines(lines, 'equivalent')} replaced, ${countLines(lines, 'missing')} missing`,
        )
        .sort();
    await expect
      .poll(manners, { timeout: 25_000, interval: 250 })
      .toEqual(['0 replaced, 0 missing', '0 replaced, 1 missing', '1 replaced, 0 missing']);
  }
});
