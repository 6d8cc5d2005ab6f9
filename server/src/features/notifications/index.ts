import type { Feature } from '../../platform/feature';
import { listNotifications, listPending, markRead } from './inbox';
import { deliverDueNotifications } from './inbox-push';

export const notifications: Feature = {
  endpoints: [listNotifications, listPending, markRead],
  sweeps: [deliverDueNotifications],
};
