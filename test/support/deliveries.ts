import type { TestServer } from './server';

export async function addCourierOnShift(server: TestServer) {
  const courier = await server.addUser({ role: 'courier' });
  await courier.call('PUT /courier/shift', { body: { onShift: true } });
  return courier;
}
