import type { QueueStage } from '@furasira/contract/routes/orders';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['orders'] as const;
const PAYMENT_CHECK_MS = 10_000;

export const useOrders = (): PagedQuery<'GET /orders'> => usePagedQuery('GET /orders', {}, { topics });

// Saved, so that its code can be shown at the door or the counter without a network.
export const useOrder = (id: string): Query<'GET /orders/:id'> =>
  useApiQuery('GET /orders/:id', { params: { id } }, { topics, offline: true });

export const useUsualPayment = (): Query<'GET /payments/usual'> =>
  useApiQuery('GET /payments/usual', {}, { staleTime: 0 });

/** Has the server ask the provider, again and again, for as long as the payer is watching. */
export const usePaymentCheck = (id: string): Query<'POST /orders/:id/check-payment'> =>
  useApiQuery(
    'POST /orders/:id/check-payment',
    { params: { id } },
    { refetchInterval: PAYMENT_CHECK_MS, staleTime: 0 },
  );

type OrderChange = 'PATCH /orders/:id' | 'POST /orders/:id/pay' | 'POST /orders/:id/switch-to-pickup';

/** Shows the order that the server answers with at once, so that no old total lingers on a slow network. */
function useShowingAnswer<Change extends Pick<Mutation<OrderChange>, 'data'>>(change: Change): Change {
  const cache = useQueryClient();
  const { data: order } = change;
  useEffect(() => {
    if (order) cache.setQueryData(['GET /orders/:id', { params: { id: order.id } }], order);
  }, [cache, order]);
  return change;
}

export const useChangeFulfilment = (): Mutation<'PATCH /orders/:id'> =>
  useShowingAnswer(useApiMutation('PATCH /orders/:id', { changes: topics }));

export const usePay = (): Mutation<'POST /orders/:id/pay'> =>
  useShowingAnswer(useApiMutation('POST /orders/:id/pay', { changes: topics, inlineError: true }));

export const useSwitchToPickup = (): Mutation<'POST /orders/:id/switch-to-pickup'> =>
  useShowingAnswer(useApiMutation('POST /orders/:id/switch-to-pickup', { changes: topics }));

export const useCancelOrder = (): Mutation<'POST /orders/:id/cancel'> =>
  useApiMutation('POST /orders/:id/cancel', { changes: ['orders', 'requests', 'complaints'] });

export const useOrderQueue = (stage: QueueStage): PagedQuery<'GET /pharmacy/orders'> =>
  usePagedQuery('GET /pharmacy/orders', { query: { stage } }, { topics });

export const usePharmacyOrder = (id: string): Query<'GET /pharmacy/orders/:id'> =>
  useApiQuery('GET /pharmacy/orders/:id', { params: { id } }, { topics });

export const useTakings = (): Query<'GET /pharmacy/takings'> =>
  useApiQuery('GET /pharmacy/takings', {}, { topics });

type PreparationStep = 'prepare' | 'ready';

export const usePreparationStep = (
  step: PreparationStep,
): Mutation<`POST /pharmacy/orders/:id/${PreparationStep}`> =>
  useApiMutation(`POST /pharmacy/orders/:id/${step}`, { changes: topics });

export const useHandOverAtCounter = (): Mutation<'POST /pharmacy/pickups'> =>
  useApiMutation('POST /pharmacy/pickups', { changes: topics, inlineError: true });
