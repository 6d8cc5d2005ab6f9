import type { QuoteLine, RequestLine } from '@furasira/contract/routes/prescriptions';
import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import { shift } from '@furasira/contract/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { pharmacyOf, type Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { isStandingQuote } from './list-quotes';
import { requireOpen } from './lock-request';
import { fillFromStock } from './prefill';
import { isOpenRequest, requestStatus } from './request-status';

type Received = Answer<'GET /quote-requests'>['items'][number];

const ownQuote = sql`from quotes where quotes.request_id = request_recipients.request_id
  and quotes.pharmacy_id = request_recipients.pharmacy_id and ${isStandingQuote}`;

function receivedBy(
  db: Db,
  caller: Caller,
  now: Date,
): SelectQueryBuilder<DB, 'requestRecipients' | 'prescriptionRequests' | 'profiles', Received> {
  return db
    .selectFrom('requestRecipients')
    .innerJoin('prescriptionRequests', 'prescriptionRequests.id', 'requestId')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['requestId as id', 'district', 'receivedAt', 'fileRefs', 'lines'])
    .select([
      sql<number>`extract(year from age(${now}, birth_date))::int`.as('age'),
      sql<number>`round(distance_km * 10) / 10`.as('distanceKm'),
      sql<number | null>`(select total_xof ${ownQuote})`.as('quotedXof'),
    ])
    .where('pharmacyId', '=', pharmacyOf(caller))
    .where('declined', '=', false)
    .$narrowType<{ lines: RequestLine[]; district: string }>();
}

export const listReceived = endpoint('GET /quote-requests', ({ db, clock }, { caller, query }) => {
  const now = clock.now();
  return paginate(
    receivedBy(db, caller, now)
      .where('receivedAt', '>', shift(now, -REQUEST_RULES.lifetimeMs))
      .where(isOpenRequest(now))
      .where(sql`exists (select ${ownQuote})`, '=', query.box === 'quoted')
      .orderBy('receivedAt', 'desc')
      .orderBy('requestId'),
    query,
  );
});

export const getReceived = endpoint('GET /quote-requests/:id', async ({ db, clock }, { caller, params }) => {
  const now = clock.now();
  const { quoted, ...request } = await receivedBy(db, caller, now)
    .select(['note', requestStatus(now).as('status')])
    .select(sql<QuoteLine[]>`coalesce((select quotes.lines ${ownQuote}), '[]')`.as('quoted'))
    .where('requestId', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  requireOpen(request);

  const added = quoted
    .slice(request.lines.length)
    .map(({ name, dose, qty, insteadOf }) => ({ name, dose, qty, sure: true, ...insteadOf }));
  const fresh = await Promise.all(
    [...request.lines, ...added].map((line) => fillFromStock(db, pharmacyOf(caller), line)),
  );
  return {
    ...request,
    worksheet: fresh.map((line, index) => ({ ...line, answer: quoted[index] ?? line.answer })),
  };
});
