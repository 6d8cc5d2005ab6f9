import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['deliveries'] as const;

/** How many couriers could take a delivery from this pharmacy now. Undefined until the server has said. */
export const useCouriersOnShift = (pharmacyId: string): number | undefined =>
  useApiQuery('GET /couriers/on-shift', { query: { pharmacyId } }, { refetchInterval: 60_000 }).data?.count;

export const useLastPosition = (orderId: string): Query<'GET /deliveries/:id/position'> =>
  useApiQuery(
    'GET /deliveries/:id/position',
    { params: { id: orderId } },
    { topics: ['orders'], staleTime: 0 },
  );

// Saved, so that a courier who has no network still has the landmark and the number to call.
export const useShift = (): Query<'GET /courier/shift'> =>
  useApiQuery('GET /courier/shift', {}, { topics, offline: true });

export const useDeliveryOffers = (): PagedQuery<'GET /deliveries/offers'> =>
  usePagedQuery('GET /deliveries/offers', {}, { topics });

export const useRuns = (day: string): PagedQuery<'GET /courier/runs'> =>
  usePagedQuery('GET /courier/runs', { query: { day } }, { topics });

export const useRunTotals = (day: string): Query<'GET /courier/totals'> =>
  useApiQuery('GET /courier/totals', { query: { day } }, { topics, keepPrevious: true });

export const useSetShift = (): Mutation<'PUT /courier/shift'> =>
  useApiMutation('PUT /courier/shift', { changes: topics });

type JobStep = 'accept' | 'collect' | 'give-back' | 'nobody-home' | 'drop-off';

export const useJobStep = (step: JobStep): Mutation<`POST /deliveries/:id/${JobStep}`> =>
  useApiMutation(`POST /deliveries/:id/${step}`, { changes: topics });

export const useHandOver = (): Mutation<'POST /deliveries/:id/hand-over'> =>
  useApiMutation('POST /deliveries/:id/hand-over', { changes: topics, inlineError: true });
