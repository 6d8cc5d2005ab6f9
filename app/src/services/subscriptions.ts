import type { PaidTier } from '@furasira/contract/rules/tiers';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../device';
import type { Billing } from '../device/billing';
import { showToast } from '../utils/toast';
import { ApiError, errorMessage } from './api-error';
import { useCapabilities } from './auth';
import { request } from './http';

function storeUnreachable(): never {
  throw new ApiError('store_unreachable');
}

/** The store, unless this build has none or the server could not honour its receipts. */
export function useBilling(): Billing | undefined {
  const { billing } = useDevice();
  return useCapabilities().data?.purchases === false ? undefined : billing;
}

export function useStorePrices(billing: Billing | undefined): UseQueryResult<Record<PaidTier, string>> {
  return useQuery({
    queryKey: ['store prices'],
    queryFn: billing ? () => billing.getPrices().catch(storeUnreachable) : skipToken,
  });
}

/** Resolves to whether a tier was granted. */
function usePresentReceipts<Choice>(
  fromStore: (choice: Choice) => Promise<string[]>,
): UseMutationResult<boolean, Error, Choice> {
  const cache = useQueryClient();
  return useMutation({
    async mutationFn(choice: Choice) {
      // Nobody is charged while the server cannot be told.
      if (!(await request('GET /capabilities', {})).purchases) throw new ApiError('purchases_unavailable');
      const receipts = await fromStore(choice).catch(storeUnreachable);
      const { granted } = await request('POST /purchases', { body: { receipts } });
      // A tier changes what every answer may hold.
      if (granted) await cache.invalidateQueries();
      return granted;
    },
    onError: (error) => showToast(errorMessage(error), 'bad'),
  });
}

export function useBuy(billing: Billing): UseMutationResult<boolean, Error, PaidTier> {
  return usePresentReceipts((tier: PaidTier) =>
    billing.buy(tier).then((receipt) => (receipt ? [receipt] : [])),
  );
}

export function useRestore(billing: Billing): UseMutationResult<boolean, Error, void> {
  return usePresentReceipts<void>(() => billing.restore());
}
