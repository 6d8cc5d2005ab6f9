import type { Topic } from '@furasira/contract/events';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { errorCodeOf, isUnanswered } from './api-error';
import type { Vault } from './vault';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly Topic[] | undefined; offline?: boolean | undefined };
  }
}

export function createQueryCache(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A failed reload keeps the last answer, which is wrong once the server has closed the thing to this account.
      onError(error, query) {
        if (errorCodeOf(error) === 'not_found') query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: { staleTime: 15_000, retry: (failures, error) => isUnanswered(error) && failures < 2 },
      // An order or a payment is never queued to happen later, unseen.
      mutations: { networkMode: 'always' },
    },
  });
}

export function reloadTopics(cache: QueryClient, topics: readonly Topic[]): Promise<void> {
  return cache.invalidateQueries({
    predicate: ({ meta }) => meta?.topics?.some((topic) => topics.includes(topic)) ?? false,
  });
}

/** Without the time of saving, so that the vault can tell when nothing changed. A zero would be discarded. */
function serialize({ buster, clientState }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({ ...query, dehydratedAt: undefined }));
  return JSON.stringify({ buster, timestamp: 1, clientState: { ...clientState, queries } });
}

/** Restores the queries marked `offline`, and saves them as they change until the returned function is called. */
export async function keepOffline(cache: QueryClient, vault: Vault): Promise<() => void> {
  const [stop, restored] = persistQueryClient({
    queryClient: cache,
    persister: createAsyncStoragePersister({ storage: vault, key: 'queries', throttleTime: 250, serialize }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  await restored;
  await cache.invalidateQueries({ refetchType: 'none' });
  return stop;
}
