import { shift } from '@furasira/contract/rules/time';
import type { Device } from '../device';
import { errorCodeOf } from './api-error';
import { request } from './http';
import { createPositionOutbox } from './position-outbox';
import { serverNow } from './server-clock';

/** Sends the courier's position. It may run with no screen and no session, so it reads the token itself. */
export function definePositionTask({ backgroundLocation, secureStore }: Device, apiUrl: string): void {
  const outbox = createPositionOutbox(async (fixes) => {
    const token = await secureStore.read('token');
    if (!token) return backgroundLocation.stop();

    const positions = fixes.map(({ ageMs, ...point }) => ({
      ...point,
      at: shift(serverNow(), -ageMs).toISOString(),
    }));
    const asCourier = { baseURL: apiUrl, headers: { authorization: `Bearer ${token}` } };
    const { carrying } = await request('POST /courier/positions', { body: { positions } }, asCourier).catch(
      (error: unknown) => {
        if (errorCodeOf(error) === 'signed_out' || errorCodeOf(error) === 'forbidden')
          return { carrying: false };
        throw error;
      },
    );
    if (!carrying) await backgroundLocation.stop();
  });
  backgroundLocation.define(outbox);
}
