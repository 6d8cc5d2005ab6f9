import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { FORMS } from '../rules/medicines';
import { ORDER_STATUSES } from '../rules/orders';
import { AVAILABILITIES, REQUEST_RULES, REQUEST_STATUSES } from '../rules/quotes';
import {
  byId,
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
import { prescribedLine } from './catalogue';
import { fulfilment, order } from './orders';

/** A line that is not `sure` is left to the pharmacist, who reads it on the photo. */
const requestLine = prescribedLine.extend({ sure: z.boolean() });
export type RequestLine = z.output<typeof requestLine>;

const readLine = requestLine.extend({
  suggestions: z.array(z.string()).optional(),
  form: z.enum(FORMS).optional(),
});
export type ReadLine = z.output<typeof readLine>;

const prescriptionRequest = z.object({
  id,
  status: z.enum(REQUEST_STATUSES),
  profileId: id,
  fileRefs: z.array(id),
  extractConsent: z.boolean(),
  extraction: z.enum(['none', 'pending', 'done', 'failed']),
  lines: z.array(readLine),
  note: z.string(),
  createdAt: instant,
  sentAt: instant.nullable(),
  expiresAt: instant,
  /** Of those asked, the ones that are open now and have not declined. */
  openPharmacies: z.number(),
  remindersSent: z.number(),
  order: z.object({ id, quoteId: id.nullable(), status: z.enum(ORDER_STATUSES) }).nullable(),
});
export type PrescriptionRequest = Received<typeof prescriptionRequest>;

const sending = point.extend({
  lines: z
    .array(requestLine.extend({ sure: z.boolean().default(true) }))
    .max(LIMITS.lines)
    .default([]),
  note: z.string().trim().max(LIMITS.textLength).default(''),
});

/** A prescription that the app already holds: filed in the record, or issued by a doctor. */
const heldPrescription = z.object({ kind: z.enum(['record', 'doctor']), id });
export type HeldPrescription = z.output<typeof heldPrescription>;

const medicineName = prescribedLine.omit({ qty: true });

const quoteLine = prescribedLine.extend({
  availability: z.enum(AVAILABILITIES),
  /** Of one pack; 0 where there is none yet, or the line is missing. */
  priceXof: francs,
  /** A free-text line has neither. */
  medicineId: id.optional(),
  pack: z.string().max(LIMITS.textLength).optional(),
  /** What an equivalent replaces. */
  insteadOf: medicineName.optional(),
});
export type QuoteLine = z.output<typeof quoteLine>;

const quote = z.object({
  id,
  pharmacy: maskedPharmacy,
  open: z.boolean(),
  onDuty: z.boolean(),
  lines: z.array(quoteLine),
  totalXof: z.number(),
  deliveryFeeXof: z.number(),
  cheapest: z.boolean(),
  nearest: z.boolean(),
});
export type Quote = Received<typeof quote>;

const product = medicineName.extend({ medicineId: id, pack: z.string(), priceXof: francs });
export type StockedProduct = z.output<typeof product>;

/** A prescribed line, what the pharmacy has in stock for it, and its answer so far. */
const lineToQuote = z.object({
  prescribed: requestLine,
  product: product.optional(),
  equivalents: z.array(product),
  answer: quoteLine,
});
export type LineToQuote = z.output<typeof lineToQuote>;

/** All that a pharmacy learns of the patient before an order. */
const receivedRequest = z.object({
  id,
  age: z.number(),
  district: z.string(),
  distanceKm: z.number(),
  receivedAt: instant,
  /** None for a doctor's prescription from the app. */
  fileRefs: z.array(id),
  lines: z.array(requestLine),
  quotedXof: z.number().nullable(),
});
export type ReceivedRequest = Received<typeof receivedRequest>;

const requestToQuote = receivedRequest.extend({ note: z.string(), worksheet: z.array(lineToQuote) });
export type RequestToQuote = Received<typeof requestToQuote>;

const patient = ['patient'] as const;
const pharmacy = ['pharmacy'] as const;

export const prescriptionsRoutes = {
  'GET /prescriptions/photos/:id/quality': {
    access: patient,
    params: byId,
    response: z.object({ quality: z.enum(['good', 'dark', 'blurred']) }),
  },
  'GET /prescriptions/reach': {
    access: patient,
    query: pointQuery,
    response: z.object({ open: z.number() }),
  },
  'POST /prescriptions': {
    access: patient,
    body: z.object({
      profileId: id,
      fileRefs: z.array(id).min(1).max(REQUEST_RULES.pages),
      extractConsent: z.boolean().default(false),
    }),
    response: prescriptionRequest,
  },
  'GET /prescriptions/:id': { access: patient, params: byId, response: prescriptionRequest },
  'POST /prescriptions/:id/send': {
    access: patient,
    params: byId,
    body: sending.extend({ profileId: id.optional() }),
    response: prescriptionRequest,
  },
  'GET /prescriptions/held/:kind/:id': {
    access: patient,
    params: heldPrescription,
    response: z.object({ fileRefs: z.array(id), lines: z.array(requestLine) }),
  },
  'POST /prescriptions/held/:kind/:id/send': {
    access: patient,
    params: heldPrescription,
    body: sending,
    response: prescriptionRequest,
  },
  'POST /prescriptions/:id/send-again': { access: patient, params: byId, response: prescriptionRequest },
  'POST /prescriptions/:id/cancel': { access: patient, params: byId, response: prescriptionRequest },
  'GET /prescriptions/:id/quotes': {
    access: patient,
    params: byId,
    query: pageQuery,
    response: pageOf(quote),
  },
  'POST /quotes/:id/choose': {
    access: patient,
    params: byId,
    body: fulfilment,
    response: order,
  },

  'GET /quote-requests': {
    access: pharmacy,
    query: pageQuery.extend({ box: z.enum(['waiting', 'quoted']).default('waiting') }),
    response: pageOf(receivedRequest),
  },
  'GET /quote-requests/:id': { access: pharmacy, params: byId, response: requestToQuote },
  /** A read, posted so that no medicine's name is in an address. */
  'POST /quote-requests/look-up': { access: pharmacy, body: prescribedLine, response: lineToQuote },
  'PUT /quote-requests/:id/quote': {
    access: pharmacy,
    params: byId,
    /** An answer to each of the request's lines, in their order, then any that the pharmacist adds. */
    body: z.object({ lines: z.array(quoteLine).max(LIMITS.lines) }),
    response: z.object({ id, totalXof: z.number() }),
  },
  'DELETE /quote-requests/:id/quote': { access: pharmacy, params: byId, response: empty },
  'POST /quote-requests/:id/decline': { access: pharmacy, params: byId, response: empty },
} as const satisfies RouteTable;

export const prescriptionsErrors = {
  photo_needed: 400,
  no_pharmacy_nearby: 409,
  too_many_open_requests: 409,
  request_closed: 409,
  quote_changed: 409,
  quote_empty: 400,
  quote_unanswered_line: 400,
  quote_not_equivalent: 400,
} as const satisfies ErrorTable;
