import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import type { ApiClient } from '../../server/api-client';
import { DEMO_COURIERS } from '../deliveries';
import { positionOnRide } from './ride';
import type { Stage } from './stage';

const RIDE_MS = 55_000;
const AT_THE_DOOR_MS = 6000;
/** How long an offer is left to a courier who is not one of the demo's. */
const HEAD_START_MS = 30_000;

async function peekAtOrder(
  { services }: Stage,
  id: string,
): Promise<{ sinceLastStepMs: number; code: string }> {
  const { updatedAt, handoverCode } = await services.db
    .selectFrom('orders')
    .select(['updatedAt', 'handoverCode'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { sinceLastStepMs: services.clock.now().getTime() - updatedAt.getTime(), code: handoverCode ?? '' };
}

async function carryOn(stage: Stage, courier: ApiClient, job: DeliveryJob): Promise<unknown> {
  const params = { id: job.id };
  if (!job.collected) return courier.attempt('POST /deliveries/:id/collect', { params });

  const { sinceLastStepMs, code } = await peekAtOrder(stage, job.id);
  if (sinceLastStepMs > RIDE_MS + AT_THE_DOOR_MS)
    return courier.attempt('POST /deliveries/:id/hand-over', { params, body: { code } });
  const position = positionOnRide(job.pharmacy, job.address, sinceLastStepMs / RIDE_MS);
  const at = stage.services.clock.now().toISOString();
  return courier.call('POST /courier/positions', { body: { positions: [{ ...position, at }] } });
}

async function lookForWork(stage: Stage, courier: ApiClient, patienceMs: number): Promise<void> {
  const [offer] = (await courier.call('GET /deliveries/offers', { query: { limit: 1 } })).items;
  if (offer && (await peekAtOrder(stage, offer.id)).sinceLastStepMs >= patienceMs)
    await courier.attempt('POST /deliveries/:id/accept', { params: { id: offer.id } });
}

export async function deliverOrders(stage: Stage): Promise<void> {
  const couriers = await stage.services.db
    .selectFrom('users')
    .leftJoin('courierShifts', 'courierId', 'users.id')
    .select(['id', 'phone', 'activeAt'])
    .where('role', '=', 'courier')
    .execute();
  const played = couriers.filter((courier) => DEMO_COURIERS.some(({ phone }) => phone === courier.phone));
  const someoneElseRides = couriers.some((courier) => courier.activeAt && !played.includes(courier));

  for (const { id } of played) {
    const courier = await stage.actAs(id);
    const { onShift, job, toReturn } = await courier.call('GET /courier/shift');
    if (job) await carryOn(stage, courier, job);
    else if (toReturn)
      await courier.attempt('POST /deliveries/:id/drop-off', { params: { id: toReturn.id } });
    else if (onShift) await lookForWork(stage, courier, someoneElseRides ? HEAD_START_MS : 0);
    else await courier.call('PUT /courier/shift', { body: { onShift: true } });
  }
}
