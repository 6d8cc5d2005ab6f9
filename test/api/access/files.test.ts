import type { RequestParts, RouteName } from '@furasira/contract/api';
import type { RouteSpec } from '@furasira/contract/route';
import { routes } from '@furasira/contract/routes/index';
import type { ApiClient } from '@furasira/dev/server/api-client';
import { beforeAll, describe, expect, test } from 'vitest';
import { addConsultation } from '../../support/consultations';
import { addDependant, addReport, invite } from '../../support/family';
import { HOME, payFor } from '../../support/orders';
import { addPharmacy } from '../../support/pharmacies';
import { draftRequest, SENT_FROM, uploadPage } from '../../support/prescriptions';
import type { TestUser } from '../../support/server';
import { useServer } from '../../support/use-server';
import { addOneOfEachRole } from './people';
import { aQuotedRequest, TODAY } from './scenes';

const server = useServer();
let strangers: Awaited<ReturnType<typeof addOneOfEachRole>>;
beforeAll(async () => void (strangers = await addOneOfEachRole(server)));

/** Who can fetch a file at either size: among these people, a stranger of each role, and nobody. */
async function readersOf(fileRef: string, people: Record<string, ApiClient>) {
  const readers = new Set<string>();
  for (const [who, client] of Object.entries({ nobody: server.nobody, ...strangers, ...people })) {
    for (const size of ['full', 'thumbnail']) {
      const { status } = await client.fetch('GET /media/:fileRef', { params: { fileRef }, query: { size } });
      if (status === 200) readers.add(who);
      else expect(status, who).toBe(who === 'nobody' ? 401 : 404);
    }
  }
  return [...readers];
}

test('an upload that is attached to nothing opens to its uploader alone', async () => {
  const uploader = await server.addUser();
  expect(await readersOf(await uploadPage(uploader), { uploader })).toEqual(['uploader']);
});

test("a record's file is closed to the patient's doctor and to the relative who holds their link", async () => {
  const [owner, holder] = await Promise.all([server.addUser(), server.addUser({ tier: 'freemium' })]);
  expect((await invite(holder, owner, { relation: 'spouse' })).status).toBe(200);
  const { doctor: ownDoctor } = await addConsultation(server, owner, { status: 'live' });
  const { fileRef } = await addReport(owner, owner.profileId);
  expect(await readersOf(fileRef, { owner, holder, ownDoctor })).toEqual(['owner']);
});

test("a prescription's photo opens to the pharmacies asked, then to the chosen one, and never to its courier", async () => {
  const passedOver = (await addPharmacy(server)).staff;
  const { patient: sender, pharmacy: chosen, fileRef, quoteId } = await aQuotedRequest(server);
  const people = { sender, chosen, passedOver };
  expect(await readersOf(fileRef, people)).toEqual(['sender', 'chosen', 'passedOver']);

  const order = await sender.call('POST /quotes/:id/choose', {
    params: { id: quoteId },
    body: { mode: 'delivery', address: HOME },
  });
  const params = { id: order.id };
  await payFor(sender, order);
  await chosen.call('POST /pharmacy/orders/:id/prepare', { params });
  await chosen.call('POST /pharmacy/orders/:id/ready', { params });
  await strangers.courier.call('POST /deliveries/:id/accept', { params });
  expect(await readersOf(fileRef, people)).toEqual(['sender', 'chosen']);
});

describe('attaching a file', () => {
  const report = (fileRefs: string[]) => ({ type: 'report', title: 'Radio', date: TODAY, fileRefs });
  type Attach = (patient: TestUser, fileRefs: string[]) => Promise<RequestParts>;
  const attachments: [RouteName, Attach][] = [
    ['POST /prescriptions', async ({ profileId }, fileRefs) => ({ body: { profileId, fileRefs } })],
    [
      'POST /profiles/:id/records',
      async ({ profileId }, fileRefs) => ({ params: { id: profileId }, body: report(fileRefs) }),
    ],
    [
      'PUT /records/:id',
      async (patient, fileRefs) => ({
        params: await addReport(patient, patient.profileId),
        body: report(fileRefs),
      }),
    ],
  ];

  test('every route that takes a fileRef has a row here', () => {
    const takers = Object.entries<RouteSpec>(routes)
      .filter(([, { body }]) => body && /fileRef/i.test(JSON.stringify(body.toJSONSchema({ io: 'input' }))))
      .map(([name]) => name);
    expect(attachments.map(([name]) => name).sort()).toEqual(takers.sort());
  });

  test.each(attachments)("%s refuses someone else's, even beside one's own", async (name, attach) => {
    const patient = await server.addUser();
    const [own, foreign] = await Promise.all([uploadPage(patient), uploadPage(strangers.patient)]);
    const statusWith = async (...fileRefs: string[]) =>
      (await patient.fetch(name, await attach(patient, fileRefs))).status;

    expect(await statusWith(foreign)).toBe(404);
    expect(await statusWith(own, foreign)).toBe(404);
    expect(await readersOf(foreign, { borrower: patient })).toEqual(['patient']);
    expect(await statusWith(own)).toBe(200);
  });

  test("one's own photo cannot be filed under someone else's child", async () => {
    await addPharmacy(server);
    const patient = await server.addUser();
    const profileId = await addDependant(strangers.patient);
    const { id, fileRefs } = await draftRequest(patient);

    const outcomes = [
      await patient.attempt('POST /prescriptions', { body: { profileId, fileRefs } }),
      await patient.attempt('POST /prescriptions/:id/send', {
        params: { id },
        body: { ...SENT_FROM, profileId },
      }),
    ];
    expect(outcomes.map(({ error }) => error)).toEqual(['not_found', 'not_found']);
  });
});
