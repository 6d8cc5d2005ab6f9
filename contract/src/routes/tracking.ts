import { z } from 'zod';
import type { Received, RouteTable } from '../route';
import { id, instant, pageOf, pageQuery } from '../schemas';

const trackingRow = z.object({
  id,
  kind: z.enum(['quotes', 'delivery', 'pickup', 'video', 'in_person', 'home_care', 'wellness']),
  status: z.string(),
  awaitedParty: z.enum(['patient', 'pharmacy', 'doctor', 'courier', 'provider']),
  patientName: z.string(),
  /** When an appointment starts, or when a request or an order last moved. */
  at: instant,
  practitionerName: z.string().nullable(),
  quoteCount: z.number().nullable(),
  totalXof: z.number().nullable(),
});
export type TrackingRow = Received<typeof trackingRow>;

export const trackingRoutes = {
  /** Every open item, the most urgent first. */
  'GET /tracking': { access: ['patient'], query: pageQuery, response: pageOf(trackingRow) },
} as const satisfies RouteTable;
