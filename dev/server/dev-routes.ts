import { setTimeout as sleep } from 'node:timers/promises';
import type { Server } from '@furasira/server/create-server';
import { parseIdentifier } from '@furasira/server/features/auth/identifier';
import { openSession } from '@furasira/server/features/auth/sessions';
import { findOrSignUp } from '@furasira/server/features/me/sign-in';
import { notFound } from '@furasira/server/platform/refusal';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { DemoStaff } from '../demo/staff/demo-staff';
import type { CodeCatcher } from './stand-ins/code-catcher';
import type { MovableClock } from './stand-ins/movable-clock';

export interface DevParts extends Server {
  clock: MovableClock;
  codes: CodeCatcher;
  staff: DemoStaff;
}

/** Returns once the sweeps and every job that is due have run, here or in the background worker. */
async function catchUp({ worker, services }: Server): Promise<void> {
  await worker.sweep();
  for (;;) {
    await worker.drain();
    const running = await services.database.pool.query(
      `select from graphile_worker.jobs where locked_at > now() - interval '30 seconds'`,
    );
    if (running.rowCount === 0) return;
    await sleep(25);
  }
}

export function addDevRoutes(server: DevParts): void {
  const { services, clock, codes, staff } = server;
  const api = server.api.withTypeProvider<ZodTypeProvider>();
  const someone = z.object({ identifier: z.string() });

  api.get('/dev/state', () => ({
    now: clock.now(),
    staffWorking: staff.isWorking(),
    codes: codes.caught.slice(0, 4),
  }));

  api.get('/dev/codes/:identifier', { schema: { params: someone } }, ({ params }) => {
    const { value } = parseIdentifier(params.identifier);
    const latest = codes.caught.find(({ identifier }) => identifier === value);
    if (!latest) throw notFound();
    return { code: latest.code };
  });

  api.post('/dev/sessions', { schema: { body: someone } }, ({ body }) =>
    services.transact(async (tx) => ({
      token: await openSession(tx, await findOrSignUp(tx, parseIdentifier(body.identifier))),
    })),
  );

  api.post(
    '/dev/clock',
    { schema: { body: z.object({ advanceMinutes: z.number().min(0).max(60_000_000) }) } },
    async ({ body }) => {
      clock.advance(body.advanceMinutes);
      await catchUp(server);
      // Any answer carries the new time, so open apps are given a reason to ask.
      if (body.advanceMinutes > 0) services.realtime.emit('changed', ['me']);
      return { now: clock.now() };
    },
  );

  api.post('/dev/staff', { schema: { body: z.object({ working: z.boolean() }) } }, async ({ body }) => {
    if (body.working) staff.resume();
    else await staff.pause();
    return {};
  });
}
