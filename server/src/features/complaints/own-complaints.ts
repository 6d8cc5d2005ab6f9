import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { COMPLAINT_COLUMNS, SUMMARY_COLUMNS } from './complaint-rows';

export const listOwnComplaints = endpoint('GET /complaints', ({ db }, { caller, query }) =>
  paginate(
    db
      .selectFrom('complaints')
      .select(SUMMARY_COLUMNS)
      .where('userId', '=', caller.userId)
      .orderBy('createdAt', 'desc')
      .orderBy('id'),
    query,
  ),
);

export const getOwnComplaint = endpoint('GET /complaints/:id', ({ db }, { caller, params }) =>
  db
    .selectFrom('complaints')
    .select(COMPLAINT_COLUMNS)
    .where('id', '=', params.id)
    .where('userId', '=', caller.userId)
    .executeTakeFirstOrThrow(notFound),
);
