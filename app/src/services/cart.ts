import type { Point } from '@furasira/contract/rules/geo';
import { MINUTE } from '@furasira/contract/rules/time';
import { useApiMutation, useApiQuery, type Mutation, type Query } from './api-hooks';

export const useCartCheck = (
  pharmacyId: string | undefined,
  medicineIds: string[],
  from: Point | undefined,
): Query<'POST /cart/check'> =>
  useApiQuery(
    'POST /cart/check',
    pharmacyId && from
      ? { body: { pharmacyId, medicineIds, point: { lat: from.lat, lng: from.lng } } }
      : undefined,
    { topics: ['me', 'stock', 'catalogue'], staleTime: 0, refetchInterval: MINUTE },
  );

export const useOrderCart = (): Mutation<'POST /orders'> =>
  useApiMutation('POST /orders', { changes: ['orders', 'stock'] });
