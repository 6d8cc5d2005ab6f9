import { addDependant, addNewcomer, addReport, advanceTo, invite, titlesIn } from '@furasira/test/family';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';

describe.each([
  { birthDate: '2012-02-29', told: '2030-01-30', eve: '2030-02-28', adult: '2030-03-01' },
  { birthDate: '2010-03-01', told: '2028-01-31', eve: '2028-02-29', adult: '2028-03-01' },
])('a child born on $birthDate', ({ birthDate, told, eve, adult }) => {
  const server = useServer({ startAt: new Date(Date.parse(told) - 3_600_000) });

  test(`has a guardian, warned once on ${told}, until midnight on ${adult}`, async () => {
    const parent = await server.addUser({ tier: 'freemium' });
    const profileId = await addDependant(parent, { birthDate });
    const params = await addReport(parent, profileId);
    const notices = async () => (await parent.call('GET /notifications')).items;
    const access = async () => [
      (await parent.fetch('GET /profiles/:id/records', { params: { id: profileId } })).status,
      (await parent.fetch('GET /records/:id', { params })).status,
      (await parent.fetch('GET /media/:fileRef', { params })).status,
    ];

    await server.advance();
    expect(await notices()).toEqual([]);
    await advanceTo(server, told);
    expect(await notices()).toMatchObject([{ kind: 'guardianship_ending', subjectId: profileId }]);
    await server.advance(15 * 24 * 60);
    expect(await notices()).toHaveLength(1);

    await advanceTo(server, `${eve}T23:58Z`);
    expect(await access()).toEqual([200, 200, 200]);
    await advanceTo(server, adult);
    expect(await access()).toEqual([404, 404, 404]);
    expect((await parent.attempt('DELETE /records/:id', { params })).error).toBe('not_found');

    const copied = await parent.attempt('POST /profiles/:id/records', {
      params: { id: parent.profileId },
      body: { type: 'report', title: 'Copie', date: eve, fileRefs: [params.fileRef] },
    });
    expect(copied.error).toBe('not_found');

    const grownUp = await addNewcomer(server);
    await invite(parent, grownUp, { profileId });
    expect(await titlesIn(grownUp, profileId)).toEqual(['Analyse de sang']);
    expect((await grownUp.fetch('GET /media/:fileRef', { params })).status).toBe(200);
  });
});
