import { addDependant, addNewcomer, addReport, invite, titlesIn } from '@furasira/test/family';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();
const addParent = () => server.addUser({ tier: 'freemium', name: 'Fanta' });
const child = { name: 'Adama', birthDate: '2018-03-02', relation: 'child' } as const;

test('adding a dependant takes an adult with Freemium and a possible date', async () => {
  const add = async (user: Parameters<typeof server.addUser>[0], birthDate: string = child.birthDate) =>
    (await (await server.addUser(user)).attempt('POST /family', { body: { ...child, birthDate } })).error;

  expect(await add({})).toBe('upgrade_needed');
  expect(await add({ tier: 'freemium', birthDate: '2012-01-01' })).toBe('adults_only');
  expect(await add({ tier: 'freemium' }, '2031-01-01')).toBe('birth_date_invalid');
  expect(await add({ tier: 'freemium' })).toBeUndefined();
});

test('a lapsed subscription locks neither a dependant, their record nor their way to a sign-in', async () => {
  const parent = await addParent();
  const profileId = await addDependant(parent);
  await addReport(parent, profileId);
  await server.db.deleteFrom('subscriptions').where('userId', '=', parent.userId).execute();

  await parent.call('PATCH /family/:id', {
    params: { id: profileId },
    body: { name: 'Adama Koné', relation: 'other' },
  });
  expect((await parent.call('GET /family')).relatives).toMatchObject([{ name: 'Adama Koné', isMinor: true }]);
  expect(await titlesIn(parent, profileId)).toEqual(['Analyse de sang']);
  expect((await invite(parent, await addNewcomer(server), { profileId })).status).toBe(200);
});

test('a child takes over their profile with a code typed in pairs, and shares it with the guardian', async () => {
  const parent = await addParent();
  const profileId = await addDependant(parent);
  await addReport(parent, profileId);
  const { code } = await parent.call('POST /invites', { body: { profileId } });
  const body = { code: code.replace(/(\d\d)/g, '$1 ') };
  const adama = await addNewcomer(server);

  expect((await parent.attempt('POST /invites/redeem', { body })).error).toBe('invite_own');
  expect(await adama.call('POST /invites/preview', { body })).toEqual({
    inviterName: 'Fanta',
    profileName: 'Adama',
  });
  await adama.call('POST /invites/redeem', { body });

  expect(await adama.call('GET /me')).toMatchObject({ profileId, name: 'Adama', birthDate: child.birthDate });
  expect(await titlesIn(adama, profileId)).toEqual(['Analyse de sang']);
  expect(await titlesIn(parent, profileId)).toEqual(['Analyse de sang']);
  expect(await titlesIn(adama, parent.profileId)).toBe('not_found');
  const params = { id: profileId };
  expect((await adama.attempt('POST /family/:id/unlink', { params })).error).toBe('adults_only');
  expect((await parent.attempt('DELETE /family/:id', { params })).error).toBe('not_found');
});

test('a child who had already signed up keeps what was in both records', async () => {
  const parent = await addParent();
  const profileId = await addDependant(parent);
  const adama = await server.addUser({ birthDate: child.birthDate });
  await addReport(parent, profileId, 'De maman');
  await addReport(adama, adama.profileId, 'De moi');

  await invite(parent, adama, { profileId });
  expect(await titlesIn(adama, profileId)).toEqual(['De maman', 'De moi']);
});

test('no invite makes an adult a minor, or hands a minor’s record to a stranger', async () => {
  const parent = await addParent();
  const profileId = await addDependant(parent);
  const minor = await server.addUser({ birthDate: '2014-01-01' });

  expect((await invite(parent, await server.addUser(), { profileId })).error).toBe('invite_other_person');
  expect((await invite(parent, minor, { relation: 'child' })).error).toBe('invite_for_adult');
  expect((await invite(parent, await addNewcomer(server), { relation: 'other' })).error).toBe(
    'invite_needs_profile',
  );
  expect((await parent.call('GET /family')).relatives).toMatchObject([{ hasSignIn: false }]);
});

test('a linked adult’s record stays closed, and they can end the link', async () => {
  const [holder, spouse] = [await addParent(), await server.addUser()];
  const report = await addReport(spouse, spouse.profileId);
  await invite(holder, spouse, { relation: 'spouse' });

  expect((await holder.call('GET /family')).relatives).toMatchObject([
    { profileId: spouse.profileId, hasSignIn: true },
  ]);
  expect((await spouse.call('GET /family')).holderName).toBe('Fanta');
  expect(await titlesIn(holder, spouse.profileId)).toBe('not_found');
  expect((await holder.attempt('GET /records/:id', { params: report })).error).toBe('not_found');
  expect((await holder.fetch('GET /media/:fileRef', { params: report })).status).toBe(404);
  expect((await invite(await addParent(), spouse, { relation: 'other' })).error).toBe('already_linked');

  await spouse.call('POST /family/:id/unlink', { params: { id: spouse.profileId } });
  expect((await holder.call('GET /family')).relatives).toEqual([]);
  expect(await titlesIn(spouse, spouse.profileId)).toEqual(['Analyse de sang']);
});

test('a code works once, even for two people at once, and for a day', async () => {
  const holder = await addParent();
  const newCode = async () => ({ body: await holder.call('POST /invites', { body: { relation: 'other' } }) });
  const [raced, stale] = [await newCode(), await newCode()];
  const rivals = [await server.addUser(), await server.addUser()];

  const outcomes = await Promise.all(rivals.map((rival) => rival.attempt('POST /invites/redeem', raced)));
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 400]);

  await server.advance(24 * 60);
  expect((await (await server.addUser()).attempt('POST /invites/redeem', stale)).error).toBe(
    'invite_invalid',
  );
});

test('after ten wrong codes in a day, even the right one is refused', async () => {
  const relative = await server.addUser();
  for (let miss = 0; miss < 10; miss += 1)
    await relative.attempt('POST /invites/preview', { body: { code: '12' } });
  expect((await invite(await addParent(), relative, { relation: 'other' })).error).toBe('too_many_failures');
});
