import { z } from 'zod';
import type { Received, RouteTable } from '../route';
import { empty, id, instant, pageOf, pageQuery } from '../schemas';

// `kind` stays open so that an installed app survives a kind added later.
const notification = z.object({
  id,
  kind: z.string(),
  subjectId: id,
  at: instant,
  delivered: z.boolean(),
  read: z.boolean(),
});
export type Notification = Received<typeof notification>;

export const notificationsRoutes = {
  'GET /notifications': { access: 'signedIn', query: pageQuery, response: pageOf(notification) },
  /** Unread ones, those still to come included, so that the phone can show them on time without a network. */
  'GET /notifications/pending': { access: 'signedIn', response: z.object({ items: z.array(notification) }) },
  /** All that were delivered, or those about one subject. */
  'POST /notifications/read': {
    access: 'signedIn',
    query: z.object({ subjectId: id.optional() }),
    response: empty,
  },
} as const satisfies RouteTable;
