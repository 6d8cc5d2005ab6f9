import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { COMPLAINT_COLUMNS, SUMMARY_COLUMNS } from './complaint-rows';
import { peopleOfAuthor } from './people-of-author';

export const listQueue = endpoint('GET /support/complaints', ({ db }, { query }) => {
  const all = db.selectFrom('complaints').select(SUMMARY_COLUMNS);
  const queue =
    query.stage === 'open'
      ? all.where('closedAt', 'is', null).orderBy('createdAt')
      : all.where('closedAt', 'is not', null).orderBy('closedAt', 'desc');
  return paginate(queue.orderBy('id'), query);
});

export const getDeskComplaint = endpoint('GET /support/complaints/:id', async ({ db, clock }, { params }) => {
  const complaint = await db
    .selectFrom('complaints')
    .select([...COMPLAINT_COLUMNS, 'userId'])
    .select((eb) =>
      eb.selectFrom('users').select('phone').whereRef('users.id', '=', 'complaints.userId').as('authorPhone'),
    )
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  return { ...complaint, people: await peopleOfAuthor(db, complaint.userId, clock.now()) };
});
