import type { RequestOf } from '@furasira/contract/api';
import type { SlotMode } from '@furasira/contract/rules/slots';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['slots'] as const;
// Other patients' bookings are announced to nobody, and slots pass as time does.
const PERISHABLE = { topics, staleTime: 0, refetchInterval: 60_000 };

export type WantedSlot = NonNullable<RequestOf<'GET /slots/earliest'>['query']>;

export const useFreeSlots = (
  id: string,
  mode: SlotMode,
  day: string | undefined,
): Query<'GET /practitioners/:id/slots'> =>
  useApiQuery(
    'GET /practitioners/:id/slots',
    { params: { id }, query: { mode, day } },
    { ...PERISHABLE, keepPrevious: true },
  );

export const useEarliestSlot = (query: WantedSlot | undefined): Query<'GET /slots/earliest'> =>
  useApiQuery('GET /slots/earliest', query && { query }, PERISHABLE);

export const usePractice = (): Query<'GET /practice'> => useApiQuery('GET /practice', {}, { topics });

export const useUpdatePractice = (): Mutation<'PATCH /practice'> =>
  useApiMutation('PATCH /practice', { changes: topics });

export const useOwnDays = (): Query<'GET /practice/days'> =>
  useApiQuery('GET /practice/days', {}, { topics });

export const useOwnTimes = (day: string | undefined): PagedQuery<'GET /practice/slots'> =>
  usePagedQuery('GET /practice/slots', day ? { query: { day } } : undefined, { topics });

export const usePublishSlots = (): Mutation<'POST /practice/slots'> =>
  useApiMutation('POST /practice/slots', { changes: topics });

export const useRemoveSlots = (): Mutation<'DELETE /practice/slots'> =>
  useApiMutation('DELETE /practice/slots', { changes: topics });
