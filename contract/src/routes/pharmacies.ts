import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { SHIFT_PARTS } from '../rules/duty';
import { LIMITS } from '../rules/limits';
import { HOLIDAY, MINUTES_A_DAY } from '../rules/opening-hours';
import { IMPORT_EFFECTS, IMPORT_FAULTS } from '../rules/pharmacies';
import {
  byId,
  day,
  empty,
  francs,
  id,
  instant,
  maskedPharmacy,
  pageOf,
  pageQuery,
  point,
  pointQuery,
} from '../schemas';
import { medicine } from './catalogue';

const STAFF = ['pharmacy'] as const;
const nearbyQuery = pointQuery.extend(pageQuery.shape);

const offer = z.object({
  pharmacy: maskedPharmacy,
  priceXof: z.number().optional(),
  open: z.boolean(),
  onDuty: z.boolean(),
});
export type Offer = Received<typeof offer>;

const dutyShift = z.object({ day, part: z.enum(SHIFT_PARTS) });
const dutyPeriod = z.object({ start: instant, end: instant });

const pharmacyOnDuty = maskedPharmacy.extend({
  ...dutyPeriod.shape,
  phone: z.string(),
  district: z.string().optional(),
});
export type PharmacyOnDuty = Received<typeof pharmacyOnDuty>;

const dayHours = z
  .object({ weekday: z.int().min(0).max(HOLIDAY), opens: z.int().min(0).lt(MINUTES_A_DAY), closes: z.int() })
  .refine(
    ({ opens, closes }) => closes > opens && closes <= opens + MINUTES_A_DAY,
    'Closes within a day of opening',
  );

const ownPharmacy = point.extend({
  id,
  name: z.string(),
  district: z.string(),
  phone: z.string().nullable(),
  open: z.boolean(),
  onDuty: z.boolean(),
  hours: z.array(dayHours),
  isHoliday: z.boolean(),
  /** The period under way, or else the next. */
  duty: dutyPeriod.optional(),
  available: z.number(),
  unavailable: z.number(),
});
export type OwnPharmacy = Received<typeof ownPharmacy>;

const product = medicine.pick({ id: true, name: true, strength: true, form: true, pack: true });
export type Product = Received<typeof product>;

const stockItem = product.extend({ priceXof: z.number(), available: z.boolean() });
export type StockItem = Received<typeof stockItem>;

const importPreview = z.object({
  id,
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  leftOut: z.number(),
});
export type ImportPreview = Received<typeof importPreview>;

const importLine = z.object({
  line: z.number(),
  text: z.string(),
  outcome: z.enum([...IMPORT_EFFECTS, ...IMPORT_FAULTS]),
  hint: z.string().nullable(),
  previousPriceXof: z.number().nullable(),
  match: stockItem.nullable(),
  candidates: z.array(product),
});
export type ImportLine = Received<typeof importLine>;

export const pharmaciesRoutes = {
  'GET /medicines/:id/offers': {
    access: 'signedIn',
    params: byId,
    query: nearbyQuery,
    response: pageOf(offer),
  },
  /** Those on duty now, then by day those that take over tonight, each nearest first. */
  'GET /pharmacies/on-duty': { access: 'signedIn', query: nearbyQuery, response: pageOf(pharmacyOnDuty) },

  'GET /pharmacy': { access: STAFF, response: ownPharmacy },
  'PATCH /pharmacy': {
    access: STAFF,
    body: z.object({ position: point, phone: z.string().max(40) }).partial(),
    response: empty,
  },
  'PUT /pharmacy/hours': {
    access: STAFF,
    body: z.object({
      hours: z
        .array(dayHours)
        .refine(
          (hours) => new Set(hours.map(({ weekday }) => weekday)).size === hours.length,
          'Each day once',
        ),
    }),
    response: empty,
  },
  'GET /pharmacy/duty': {
    access: STAFF,
    /** Answers for the six weeks from this day. */
    query: z.object({ from: day }),
    response: z.object({
      shifts: z.array(dutyShift),
      holidays: z.array(z.object({ day, name: z.string() })),
    }),
  },
  'PATCH /pharmacy/duty': {
    access: STAFF,
    body: z.object({ shifts: z.array(dutyShift).min(1).max(LIMITS.pageSize), onDuty: z.boolean() }),
    response: empty,
  },

  'GET /pharmacy/stock': {
    access: STAFF,
    query: pageQuery.extend({
      q: z.string().max(LIMITS.nameLength).default(''),
      show: z.enum(['all', 'unavailable']).default('all'),
    }),
    response: pageOf(stockItem),
  },
  'PUT /pharmacy/stock/:id': {
    access: STAFF,
    params: byId,
    body: z.object({ priceXof: francs.min(1), available: z.boolean().default(true) }),
    response: empty,
  },
  'PATCH /pharmacy/stock/:id': {
    access: STAFF,
    params: byId,
    body: z.object({ priceXof: francs.min(1), available: z.boolean() }).partial(),
    response: empty,
  },
  'DELETE /pharmacy/stock/:id': { access: STAFF, params: byId, response: empty },

  /** Takes a multipart `file`, and changes nothing until the preview is applied. */
  'POST /pharmacy/stock-imports': { access: STAFF, response: importPreview },
  'GET /pharmacy/stock-imports/:id/lines': {
    access: STAFF,
    params: byId,
    query: pageQuery.extend({ show: z.enum(['matched', 'leftOut']) }),
    response: pageOf(importLine),
  },
  'POST /pharmacy/stock-imports/:id/apply': { access: STAFF, params: byId, response: empty },
} as const satisfies RouteTable;

export const pharmaciesErrors = {
  duty_needs_phone: 409,
  duty_in_past: 409,
  import_expired: 404,
  table_unreadable: 415,
  table_empty: 400,
  table_column_missing: 400,
  table_column_twice: 400,
  table_malformed: 400,
  table_cell_too_long: 413,
  table_too_long: 413,
  table_too_heavy: 413,
} as const satisfies ErrorTable;
