import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { MINUTES_A_DAY } from '../rules/opening-hours';
import { PATTERN_LIMITS, PRACTITIONER_ROLES, SLOT_MINUTES, SLOT_MODES, SPECIALTIES } from '../rules/slots';
import { byId, day, id, instant, pageOf, pageQuery, shortText } from '../schemas';

const mode = z.enum(SLOT_MODES);
const specialty = z.enum(SPECIALTIES);
const minuteOfDay = z.int().min(0).max(MINUTES_A_DAY);

export const practitioner = z.object({ id, name: z.string(), specialty, place: z.string() });
export type Practitioner = Received<typeof practitioner>;

const practice = z.object({ specialty, place: shortText, onCall: z.boolean(), homeVisits: z.boolean() });
export type Practice = Received<typeof practice>;

const slot = z.object({ id, mode, startsAt: instant, endsAt: instant });
export type Slot = Received<typeof slot>;

const proposedSlot = slot.extend({ practitioner });
export type ProposedSlot = Received<typeof proposedSlot>;

/** One time of a practitioner's own day, with every mode in which it is offered. */
const ownTime = z.object({
  id,
  startsAt: instant,
  endsAt: instant,
  modes: z.array(mode),
  booked: z.boolean(),
});
export type OwnTime = Received<typeof ownTime>;

export const slotsRoutes = {
  'GET /practice': { access: PRACTITIONER_ROLES, response: practice },
  'PATCH /practice': { access: PRACTITIONER_ROLES, body: practice.partial(), response: practice },
  'GET /practice/days': { access: PRACTITIONER_ROLES, response: z.object({ days: z.array(day) }) },
  'GET /practice/slots': {
    access: PRACTITIONER_ROLES,
    query: pageQuery.extend({ day }),
    response: pageOf(ownTime),
  },
  /** Times that overlap a slot already published in the same mode are left out. */
  'POST /practice/slots': {
    access: PRACTITIONER_ROLES,
    body: z.object({
      modes: z.array(mode).min(1).max(SLOT_MODES.length),
      weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
      periods: z
        .array(z.object({ from: minuteOfDay, to: minuteOfDay }))
        .min(1)
        .max(PATTERN_LIMITS.periods),
      slotMinutes: z.literal(SLOT_MINUTES),
      weeks: z.int().min(1).max(PATTERN_LIMITS.weeks),
    }),
    response: z.object({ published: z.number() }),
  },
  /** Removes the unbooked slots that lie within a span: one time, or a whole day. */
  'DELETE /practice/slots': {
    access: PRACTITIONER_ROLES,
    query: z.object({ from: z.iso.datetime({ offset: true }), to: z.iso.datetime({ offset: true }) }),
    response: z.object({ removed: z.number() }),
  },
  /** The days that have a free slot, and the slots of `day`, or of the first day when `day` has none. */
  'GET /practitioners/:id/slots': {
    access: ['patient'],
    params: byId,
    query: z.object({ mode, day: day.optional() }),
    response: z.object({ days: z.array(day), items: z.array(slot) }),
  },
  'GET /slots/earliest': {
    access: ['patient'],
    query: z.object({ practitionerId: id, mode, from: z.iso.datetime({ offset: true }) }).partial(),
    response: z.object({ slot: proposedSlot.nullable() }),
  },
} as const satisfies RouteTable;

export const slotsErrors = { slot_taken: 409, period_too_short: 400 } as const satisfies ErrorTable;
