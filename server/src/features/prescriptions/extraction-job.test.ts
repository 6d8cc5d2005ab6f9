import { addPharmacy } from '@furasira/test/pharmacies';
import { draftRequest, PRESCRIBED, SENT_FROM, uploadPage } from '@furasira/test/prescriptions';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import type { ExtractedLine, Extractor } from '../../platform/providers/extractor';

const SURE = { name: 'Oméprazole', dose: '20 mg', qty: 1, sure: true, suggestions: [] };
const UNSURE = { name: 'Balemho', dose: '', qty: 1, sure: false, suggestions: ['Balembo'] };

const read = vi.fn<Extractor['read']>();
const server = useServer({ replace: { extractor: { read, close: async () => undefined } } });
let patient: TestUser;

beforeAll(async () => void (await addPharmacy(server)));
beforeEach(async () => {
  read.mockReset().mockResolvedValue([SURE, UNSURE]);
  patient = await server.addUser();
});

const reload = ({ id }: { id: string }) => patient.call('GET /prescriptions/:id', { params: { id } });
const send = ({ id }: { id: string }, lines = PRESCRIBED) =>
  patient.call('POST /prescriptions/:id/send', { params: { id }, body: { ...SENT_FROM, lines } });
const filed = () =>
  server.db.selectFrom('recordItems').select('lines').where('profileId', '=', patient.profileId).execute();

/** Runs the job as far as the extractor, acts, and only then lets the reading end. */
async function whileReading(act: () => Promise<unknown>) {
  read.mockImplementation(() => act().then(() => [SURE]));
  await server.advance();
  expect(read).toHaveBeenCalledOnce();
}

test('without consent nothing reads the photo and nothing is filed', async () => {
  const draft = await draftRequest(patient);
  await server.advance(2);
  expect(await send(draft)).toMatchObject({ status: 'sent', extraction: 'none' });
  await server.advance(2);
  expect(read).not.toHaveBeenCalled();
  expect(await filed()).toEqual([]);
});

test('with consent, pages are read against the live catalogue and the confirmed lines are filed once', async () => {
  await server.db
    .updateTable('medicines')
    .set({ name: 'Nouveaumol' })
    .where('name', '=', 'Efferalgan')
    .execute();
  const fileRefs = [await uploadPage(patient), await uploadPage(patient)];
  const draft = await patient.call('POST /prescriptions', {
    body: { profileId: patient.profileId, fileRefs, extractConsent: true },
  });
  expect(draft).toMatchObject({ status: 'draft', extraction: 'pending', lines: [] });

  await server.advance();
  const { extraction, lines } = await reload(draft);
  expect({ extraction, lines }).toEqual({
    extraction: 'done',
    lines: [SURE, UNSURE],
  });
  expect(read).toHaveBeenCalledTimes(2);
  expect(read.mock.lastCall![1].map(({ name }) => name)).toContain('Nouveaumol');
  expect(await filed()).toEqual([]);

  await Promise.all([send(draft, lines), send(draft, lines)]);
  expect(await filed()).toEqual([{ lines: [{ name: 'Oméprazole', dose: '20 mg', qty: 1 }] }]);
  expect((await patient.fetch('GET /media/:fileRef', { params: { fileRef: fileRefs[0] } })).status).toBe(200);
});

test('one medicine in two forms stays two lines', async () => {
  const lines = (['sachet', 'suppository'] as const).map((form) => ({
    ...SURE,
    name: 'Doliprane',
    dose: '200 mg',
    form,
  }));
  read.mockResolvedValue(lines);
  const draft = await draftRequest(patient, true);
  await server.advance();
  expect((await reload(draft)).lines).toEqual(lines);
});

test('a failure gives empty lines', async () => {
  read.mockRejectedValue(new Error('out of memory'));
  const draft = await draftRequest(patient, true);
  await server.advance();
  expect(await reload(draft)).toMatchObject({ extraction: 'failed', lines: [] });
});

test('a reading that never ends is abandoned after 20 s', async () => {
  const draft = await draftRequest(patient, true);
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  read.mockImplementation(() => new Promise<ExtractedLine[]>(() => deadline.abort()));
  await server.advance();
  expect(timeout).toHaveBeenCalledWith(20_000);
  expect(await reload(draft)).toMatchObject({ extraction: 'failed', lines: [] });
});

test('a late result never overwrites the lines that were sent', async () => {
  const draft = await draftRequest(patient, true);
  await whileReading(() => send(draft));
  expect((await reload(draft)).lines).toMatchObject(PRESCRIBED);
});

test('consent taken back during the reading leaves nothing read', async () => {
  const draft = await draftRequest(patient, true);
  await whileReading(() => patient.call('POST /prescriptions/:id/cancel', { params: draft }));
  expect(await reload(draft)).toMatchObject({ extractConsent: false, extraction: 'none', lines: [] });
});

test('when a worker dies holding the job, the patient stops waiting and the sweep runs it again', async () => {
  const draft = await draftRequest(patient, true);
  await server.services.database.pool.query(
    `update graphile_worker._private_jobs set locked_at = now() - interval '1 minute', locked_by = 'dead'`,
  );
  await server.advance(0.5);
  expect(await reload(draft)).toMatchObject({ extraction: 'failed', lines: [] });
  await server.advance(1);
  expect(await reload(draft)).toMatchObject({ extraction: 'done', lines: [SURE, UNSURE] });
});
