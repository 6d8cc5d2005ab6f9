import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { openItems, requireOpenItem, requireOpenRecord } from './record-gate';

export const listItems = endpoint(
  'GET /profiles/:id/records',
  async ({ db, clock }, { caller, params, query }) => {
    const reading = { db, now: clock.now() };
    await requireOpenRecord(reading, caller, params.id);
    return paginate(
      openItems(reading, caller)
        .where('profileId', '=', params.id)
        .orderBy('date', 'desc')
        .orderBy('createdAt', 'desc')
        .orderBy('id'),
      query,
    );
  },
);

export const getItem = endpoint('GET /records/:id', ({ db, clock }, { caller, params }) =>
  requireOpenItem({ db, now: clock.now() }, caller, params.id),
);
