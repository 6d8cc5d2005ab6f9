import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { MAX_RECORD_FILES, RECORD_TYPES } from '../rules/records';
import { byId, day, empty, id, longText, pageOf, pageQuery, shortText } from '../schemas';
import { prescribedLine } from './catalogue';

const recordFile = z.object({ fileRef: id, kind: z.enum(['photo', 'pdf']) });
export type RecordFile = Received<typeof recordFile>;

const recordItem = z.object({
  id,
  profileId: id,
  type: z.enum(RECORD_TYPES),
  title: z.string().nullable(),
  date: day,
  note: z.string().nullable(),
  vaccineName: z.string().nullable(),
  lines: z.array(prescribedLine),
  files: z.array(recordFile),
  doctorPrescriptionId: id.nullable(),
});
export type RecordItem = Received<typeof recordItem>;

const anyEntry = z.object({
  date: day,
  note: longText.optional(),
  fileRefs: z.array(id).max(MAX_RECORD_FILES).default([]),
});

const recordEntry = z.discriminatedUnion('type', [
  anyEntry.extend({
    type: z.literal('prescription'),
    title: shortText.optional(),
    lines: z.array(prescribedLine).max(LIMITS.lines).default([]),
  }),
  anyEntry.extend({ type: z.literal('report'), title: shortText }),
  anyEntry.extend({ type: z.literal('vaccine'), vaccineName: shortText }),
]);
export type RecordEntry = z.output<typeof recordEntry>;

export const recordsRoutes = {
  'GET /profiles/:id/records': {
    access: ['patient'],
    params: byId,
    query: pageQuery,
    response: pageOf(recordItem),
  },
  'POST /profiles/:id/records': { access: ['patient'], params: byId, body: recordEntry, response: byId },
  /** The doses of one visit, noted together. */
  'POST /profiles/:id/vaccines': {
    access: ['patient'],
    params: byId,
    body: z.object({ date: day, vaccineNames: z.array(shortText).min(1).max(LIMITS.lines) }),
    response: empty,
  },
  'GET /records/:id': { access: ['patient'], params: byId, response: recordItem },
  'PUT /records/:id': { access: ['patient'], params: byId, body: recordEntry, response: empty },
  'DELETE /records/:id': { access: ['patient'], params: byId, response: empty },
} as const satisfies RouteTable;

export const recordsErrors = {
  record_date_ahead: 400,
  record_prescription_empty: 400,
  record_from_doctor: 409,
} as const satisfies ErrorTable;
