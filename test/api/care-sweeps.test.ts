import { addConsultation } from '../support/consultations';
import { addReport } from '../support/family';
import { useServer } from '../support/use-server';
import { addVisit } from '../support/wellness';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

const server = useServer({ environment: { LOG_LEVEL: 'silent' } });

test('a consultation, a visit or a file that cannot be closed holds up no other', async () => {
  const patient = await server.addUser();
  async function addOneOfEach() {
    const report = await addReport(patient, patient.profileId);
    await patient.call('DELETE /records/:id', { params: report });
    return {
      fileRef: report.fileRef,
      consultations: await addConsultation(server, patient),
      visits: await addVisit(server, patient),
    };
  }
  const [stuck, sound] = [await addOneOfEach(), await addOneOfEach()];

  for (const table of ['consultations', 'visits'] as const) {
    await sql`
      alter table ${sql.table(table)} add check (id <> ${sql.lit(stuck[table].params.id)}) not valid
    `.execute(server.db);
  }
  const { files } = server.services;
  const { remove } = files;
  vi.spyOn(files, 'remove').mockImplementation((name) =>
    name === stuck.fileRef ? Promise.reject(new Error('EACCES')) : remove(name),
  );
  await server.advance(4 * 60).catch(() => undefined);

  expect.soft((await patient.call('GET /consultations/:id', sound.consultations)).status).toBe('cancelled');
  expect.soft((await patient.call('GET /visits/:id', sound.visits)).status).toBe('cancelled');
  expect.soft(await server.db.selectFrom('media').select('id').execute()).toEqual([{ id: stuck.fileRef }]);
});
