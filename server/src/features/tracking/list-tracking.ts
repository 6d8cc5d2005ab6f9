import { sql } from 'kysely';
import { toPage } from '../../platform/database/paginate';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { isOnPatientSide } from '../family/patient-side';
import { isStandingQuote } from '../prescriptions/list-quotes';
import { isOpenRequest } from '../prescriptions/request-status';
import { awaitedParty, type OpenItem } from './awaited-party';

type Row = Answer<'GET /tracking'>['items'][number];

function urgency({ status, awaitedParty: awaited }: Row): number {
  if (status === 'live' || status === 'out_for_delivery') return 2;
  return awaited === 'patient' && status !== 'confirmed' ? 1 : 0;
}

export const listTracking = endpoint(
  'GET /tracking',
  async ({ db, clock }, { caller: { userId, profileId }, query }) => {
    const now = clock.now();
    const { rows } = await sql<OpenItem>`
    select id, kind, status, at, quote_count, total_xof,
      (select name from profiles where profiles.id = item.profile_id) as patient_name,
      (select name from users where users.id = item.practitioner_id) as practitioner_name
    from (
      select id, 'quotes' as kind, status::text, sent_at as at, profile_id, null::uuid as practitioner_id, null::int as total_xof,
        (select count(*) from quotes where request_id = prescription_requests.id and ${isStandingQuote}) as quote_count
      from prescription_requests where user_id = ${userId} and ${isOpenRequest(now)}
      union all
      select id, mode::text, status::text, updated_at, coalesce(profile_id, ${profileId}), null, total_xof, null
      from orders where user_id = ${userId} and closed_at is null
      union all
      select id, mode::text, status::text, starts_at, profile_id, doctor_id, null, null
      from consultations where ${isOnPatientSide('consultations', { userId, profileId })} and status not in ('done', 'cancelled')
      union all
      select id, case when address is null then 'wellness' else 'home_care' end, status::text, starts_at, profile_id, provider_id, null, null
      from visits where ${isOnPatientSide('visits', { userId, profileId })} and status not in ('done', 'cancelled')
    ) as item`.execute(db);

    const distance = ({ at }: OpenItem): number => Math.abs(at.getTime() - now.getTime());
    const items = rows
      .map((row) => ({ ...row, awaitedParty: awaitedParty(row, now) }))
      .sort((a, b) => urgency(b) - urgency(a) || distance(a) - distance(b));
    return toPage(items.slice(query.offset), query);
  },
);
