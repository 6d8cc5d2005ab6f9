import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { byId, day, empty, id, instant, longText, pageOf, pageQuery, shortText } from '../schemas';
import { supportOrder } from './orders';

const complaintSummary = z.object({
  id,
  subject: z.string(),
  status: z.enum(['received', 'in_review', 'closed']),
  authorName: z.string().nullable(),
  orderId: id.nullable(),
  orderNumber: z.number().nullable(),
  createdAt: instant,
});
export type ComplaintSummary = Received<typeof complaintSummary>;

const complaint = complaintSummary.extend({
  text: z.string(),
  reply: z.string().nullable(),
  closedAt: instant.nullable(),
});
export type Complaint = Received<typeof complaint>;

const person = z.object({
  profileId: id,
  name: z.string(),
  birthDate: day,
});

/** `people` are the author and the relatives in their care, whose birth dates support may correct. */
const deskComplaint = complaint.extend({ authorPhone: z.string().nullable(), people: z.array(person) });
export type DeskComplaint = Received<typeof deskComplaint>;

const lockedHandover = z.object({
  id,
  number: z.number(),
  patientName: z.string().nullable(),
  since: instant,
});
export type LockedHandover = Received<typeof lockedHandover>;

const deskOrder = supportOrder.extend({
  patientName: z.string().nullable(),
  patientPhone: z.string().nullable(),
});

const deskStage = z.enum(['open', 'closed']);
export type DeskStage = z.output<typeof deskStage>;

export const complaintsRoutes = {
  'POST /complaints': {
    access: ['patient'],
    body: z.object({ subject: shortText, text: longText, orderId: id.optional() }),
    response: complaint,
  },
  'GET /complaints': { access: ['patient'], query: pageQuery, response: pageOf(complaintSummary) },
  'GET /complaints/:id': { access: ['patient'], params: byId, response: complaint },

  'GET /support/complaints': {
    access: ['support'],
    query: pageQuery.extend({ stage: deskStage.default('open') }),
    response: pageOf(complaintSummary),
  },
  'GET /support/complaints/:id': { access: ['support'], params: byId, response: deskComplaint },
  'POST /support/complaints/:id/review': { access: ['support'], params: byId, response: empty },
  'POST /support/complaints/:id/reply': {
    access: ['support'],
    params: byId,
    body: z.object({ reply: longText }),
    response: empty,
  },
  'POST /support/complaints/:id/birth-date': {
    access: ['support'],
    params: byId,
    body: z.object({ profileId: id, birthDate: day }),
    response: empty,
  },
  'GET /support/handovers': { access: ['support'], query: pageQuery, response: pageOf(lockedHandover) },
  'GET /support/orders/:id': { access: ['support'], params: byId, response: deskOrder },
  'POST /support/orders/:id/release': { access: ['support'], params: byId, response: empty },
} as const satisfies RouteTable;

export const complaintsErrors = {
  complaint_closed: 409,
  too_many_complaints: 429,
  adult_stays_adult: 409,
} as const satisfies ErrorTable;
