import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { expect, it } from 'vitest';

const server = useServer();

it('gathers news into one event for each phone, which holds only its own', async () => {
  const [awa, moussa] = await Promise.all([server.addUser(), server.addUser()]);
  const phones = await Promise.all([listen(awa), listen(moussa)]);
  const { announce } = server.services.announcer;

  announce('orders', [`user:${awa.userId}`, `user:${moussa.userId}`]);
  announce('orders', [`user:${awa.userId}`]);
  announce('family', [`user:${moussa.userId}`]);

  await expect
    .poll(() => phones.map(({ events }) => events.slice(1)))
    .toEqual([[['changed', ['orders']]], [['changed', ['orders', 'family']]]]);
});
