import type { Point } from '@furasira/contract/rules/geo';
import type { TestServer } from './server';

export async function addCourierOnShift(server: TestServer, from?: Point) {
  const courier = await server.addUser({ role: 'courier' });
  await courier.call('PUT /courier/shift', { body: { onShift: true, from } });
  return courier;
}
