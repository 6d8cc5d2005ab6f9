import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { POSITIONS_PER_BURST } from '../rules/deliveries';
import { byId, day, empty, id, instant, pageOf, pageQuery, point } from '../schemas';

const pharmacy = point.extend({ name: z.string(), district: z.string(), phone: z.string().nullable() });

/** Its `id` is the order's. The door and the phone number are shown only to the courier who takes it. */
const offer = z.object({
  id,
  number: z.number(),
  priority: z.boolean(),
  distanceKm: z.number(),
  pharmacy,
  district: z.string(),
});
export type DeliveryOffer = Received<typeof offer>;

const job = offer.extend({
  collected: z.boolean(),
  handoverLocked: z.boolean(),
  address: point.extend({ landmark: z.string(), phone: z.string() }),
});
export type DeliveryJob = Received<typeof job>;

const parcelToReturn = offer.pick({ id: true, number: true, pharmacy: true });
export type ParcelToReturn = Received<typeof parcelToReturn>;

const run = z.object({
  id,
  number: z.number(),
  outcome: z.enum(['delivered', 'nobody_home', 'given_back']),
  fromDistrict: z.string(),
  toDistrict: z.string(),
  distanceKm: z.number(),
  endedAt: instant,
});
export type DeliveryRun = Received<typeof run>;

const courierStep = { access: ['courier'], params: byId, response: empty } as const;

export const deliveriesRoutes = {
  'GET /couriers/on-shift': {
    access: 'signedIn',
    query: z.object({ pharmacyId: id.optional() }),
    response: z.object({ count: z.number() }),
  },
  'GET /courier/shift': {
    access: ['courier'],
    response: z.object({ onShift: z.boolean(), job: job.nullable(), toReturn: parcelToReturn.nullable() }),
  },
  /** A shift that starts `from` nowhere is offered the parcels of every town. */
  'PUT /courier/shift': {
    access: ['courier'],
    body: z.object({ onShift: z.boolean(), from: point.optional() }),
    response: empty,
  },
  'GET /courier/runs': { access: ['courier'], query: pageQuery.extend({ day }), response: pageOf(run) },
  'GET /courier/totals': {
    access: ['courier'],
    query: z.object({ day }),
    response: z.object({ delivered: z.number(), distanceKm: z.number() }),
  },
  /** For the parcel that the caller carries. Without one nothing is kept, and the phone stops sending. */
  'POST /courier/positions': {
    access: ['courier'],
    body: z.object({
      positions: z
        .array(point.extend({ at: z.iso.datetime({ offset: true }) }))
        .min(1)
        .max(POSITIONS_PER_BURST),
    }),
    response: z.object({ carrying: z.boolean() }),
  },
  'GET /deliveries/offers': { access: ['courier'], query: pageQuery, response: pageOf(offer) },
  'POST /deliveries/:id/accept': courierStep,
  'POST /deliveries/:id/give-back': courierStep,
  'POST /deliveries/:id/collect': courierStep,
  'POST /deliveries/:id/nobody-home': courierStep,
  /** An undelivered parcel is back at its pharmacy. */
  'POST /deliveries/:id/drop-off': courierStep,
  'POST /deliveries/:id/hand-over': { ...courierStep, body: z.object({ code: z.string().max(20) }) },
  'GET /deliveries/:id/position': {
    access: ['patient'],
    params: byId,
    response: z.object({ position: point.extend({ at: instant }).nullable() }),
  },
} as const satisfies RouteTable;

export const deliveriesErrors = { off_shift: 409, job_in_hand: 409 } as const satisfies ErrorTable;
