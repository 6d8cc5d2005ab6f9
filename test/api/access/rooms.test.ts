import type { ApiClient } from '@furasira/dev/server/api-client';
import { beforeAll, expect, test } from 'vitest';
import { addConsultation } from '../../support/consultations';
import { addOrder, HOME } from '../../support/orders';
import { addPharmacy } from '../../support/pharmacies';
import { TEST_START } from '../../support/server';
import { listen } from '../../support/sockets';
import { useServer } from '../../support/use-server';
import { addOneOfEachRole } from './people';
import { aMedicine } from './scenes';

const server = useServer();
let strangers: Awaited<ReturnType<typeof addOneOfEachRole>>;
beforeAll(async () => void (strangers = await addOneOfEachRole(server)));

/** Connects these people and a stranger of each role. */
async function gather<Name extends string>(people: Record<Name, Pick<ApiClient, 'url' | 'token'>>) {
  const phones = await Promise.all(
    Object.entries({ ...strangers, ...people }).map(async ([who, client]) => ({
      who,
      ...(await listen(client)),
    })),
  );
  const whoHeard = (text: string) =>
    phones.filter(({ events }) => JSON.stringify(events).includes(text)).map(({ who }) => who);

  return {
    phones,
    socketOf: (name: Name) => phones.find(({ who }) => who === name)!.socket,
    /** A socket's events come in order, so whoever has a last word to all has had everything before it. */
    async hearersOf(text: string) {
      await expect.poll(() => whoHeard(text)).not.toEqual([]);
      const lastWord = crypto.randomUUID();
      server.services.realtime.emit('call:moved', lastWord);
      await expect.poll(() => whoHeard(lastWord)).toHaveLength(phones.length);
      return whoHeard(text);
    },
  };
}

test('a socket is refused with no token, a made-up one or a revoked one', async () => {
  const user = await server.addUser();
  await user.call('POST /auth/sign-out');
  for (const token of [undefined, 'made-up', user.token])
    await expect(listen({ url: server.url, token })).rejects.toThrow('signed_out');
});

test('a socket has no kind of room, and no event to send, beyond those tested here', async () => {
  const { socket } = await listen(strangers.pharmacy);
  const served = server.services.realtime.sockets.sockets.get(socket.id!)!;
  const rooms = [...served.rooms].filter((room) => room !== socket.id);
  expect(rooms.map((room) => room.split(':')[0])).toEqual(['user', 'session', 'role', 'pharmacy']);
  expect(served.eventNames()).toEqual(['error', 'call:join', 'call:signal']);
});

test("a user's room: the courier's position reaches the patient alone", async () => {
  const { patient, courier, pharmacy, order } = await addOrder(server, { status: 'out_for_delivery' });
  const { hearersOf } = await gather({ recipient: patient, carrier: courier, seller: pharmacy.staff });
  await courier.call('POST /courier/positions', {
    body: { positions: [{ ...HOME, at: TEST_START.toISOString() }] },
  });
  expect(await hearersOf(order.id)).toEqual(['recipient']);
});

test("a pharmacy's room: its changes reach its own staff alone", async () => {
  const { id: pharmacyId, staff } = await addPharmacy(server);
  const { hearersOf } = await gather({ colleague: await server.addUser({ role: 'pharmacy', pharmacyId }) });
  await staff.call('PUT /pharmacy/stock/:id', { ...(await aMedicine(server)), body: { priceXof: 900 } });
  expect(await hearersOf('stock')).toEqual(['colleague']);
});

test("a role's room: a complaint reaches support alone", async () => {
  const { hearersOf } = await gather({});
  await (
    await server.addUser()
  ).call('POST /complaints', { body: { subject: 'Retard', text: 'Deux heures.' } });
  expect(await hearersOf('complaints')).toEqual(['support']);
});

test("a session's room: signing out closes that phone's socket alone", async () => {
  const leaver = await server.addUser();
  const { phones, socketOf } = await gather({ leaver });
  await leaver.call('POST /auth/sign-out');
  await expect.poll(() => socketOf('leaver').connected).toBe(false);
  expect(phones.filter(({ socket }) => !socket.connected).map(({ who }) => who)).toEqual(['leaver']);
});

test('deleting an account closes its socket', async () => {
  const { staff } = await addPharmacy(server);
  const { socket } = await listen(staff);
  await staff.call('DELETE /me');
  await expect.poll(() => socket.connected).toBe(false);
});

test("a call's rooms: nobody but its two sides joins, hears or speaks", async () => {
  const caller = await server.addUser();
  const { doctor: callee, callId } = await addConsultation(server, caller, { status: 'live' });
  const { phones, socketOf, hearersOf } = await gather({ caller, callee });

  const admitted = [];
  for (const { who, socket } of phones.toReversed()) {
    if ('iceServers' in (await socket.emitWithAck('call:join', callId))) admitted.push(who);
    else await socket.emit('call:signal', callId, { kind: 'bye' }).emitWithAck('call:join', callId);
  }
  expect(admitted).toEqual(['callee', 'caller']);

  socketOf('caller').emit('call:signal', callId, { kind: 'hello' });
  expect(await hearersOf(callId)).toEqual(['callee']);
  expect(phones.flatMap(({ events }) => events).filter(([name]) => name === 'call:signal')).toHaveLength(1);
});
