import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { byId, empty, id, instant, longText, pageOf, pageQuery } from '../schemas';

const thread = z.object({
  id,
  otherId: id,
  /** The other party's. */
  name: z.string(),
  emergency: z.boolean(),
  doctorOnCall: z.boolean(),
  unread: z.number(),
  lastSentAt: instant.nullable(),
  preview: z.string().nullable(),
});
export type Thread = Received<typeof thread>;

const message = z.object({ id, senderId: id, body: z.string(), sentAt: instant });
export type ChatMessage = Received<typeof message>;

const parties = ['patient', 'doctor'] as const;

export const messagesRoutes = {
  'GET /emergency': { access: ['patient'], response: z.object({ doctorOnCall: z.boolean() }) },
  'POST /emergency/thread': { access: ['patient'], response: thread },
  'POST /threads': { access: ['patient'], body: z.object({ doctorId: id }), response: thread },
  'GET /threads': { access: parties, query: pageQuery, response: pageOf(thread) },
  'GET /threads/:id': { access: parties, params: byId, response: thread },
  'POST /threads/:id/read': { access: parties, params: byId, response: empty },
  /** Newest first. */
  'GET /threads/:id/messages': { access: parties, params: byId, query: pageQuery, response: pageOf(message) },
  /** A message sent again under the same `id` is stored once. */
  'POST /threads/:id/messages': {
    access: parties,
    params: byId,
    body: z.object({ id: id.optional(), body: longText }),
    response: empty,
  },
} as const satisfies RouteTable;

export const messagesErrors = { nobody_on_call: 409 } as const satisfies ErrorTable;
