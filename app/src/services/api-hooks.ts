import { IDEMPOTENCY_HEADER, type RequestOf, type ResponseOf, type RouteName } from '@furasira/contract/api';
import type { Topic } from '@furasira/contract/events';
import type { Page } from '@furasira/contract/schemas';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isCancel } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { showToast } from '../utils/toast';
import { errorMessage, isUnanswered } from './api-error';
import { send } from './http';
import { reloadTopics } from './query-cache';

interface QueryOptions {
  /** The query reloads when the server, or a mutation, says that one of these changed. */
  topics?: readonly Topic[];
  /** Saved, encrypted, to be read without a network. */
  offline?: boolean;
  /** Keeps showing the last answer while the next loads, as a search does. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

function toQueryOptions({ topics, offline, keepPrevious, ...timing }: QueryOptions): object {
  return {
    ...timing,
    meta: { topics, offline },
    ...(offline && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

export type Query<Name extends RouteName> = UseQueryResult<ResponseOf<Name>>;

/** Its key is `[name, parts]`. Without `parts` it waits. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  parts: RequestOf<Name> | undefined,
  options: QueryOptions = {},
): Query<Name> {
  return useQuery({
    queryKey: [name, parts],
    queryFn: parts ? () => send(name, parts) : skipToken,
    ...toQueryOptions(options),
  });
}

type ItemOf<Name extends RouteName> = ResponseOf<Name> extends Page<infer Item> ? Item : never;
export type PagedQuery<Name extends RouteName> = UseInfiniteQueryResult<ItemOf<Name>[]>;

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A paged route as one growing array, for `<List>`. */
export function usePagedQuery<Name extends RouteName>(
  name: Name,
  parts: RequestOf<Name> | undefined,
  options: QueryOptions = {},
): PagedQuery<Name> {
  return useInfiniteQuery({
    queryKey: [name, parts, 'pages'],
    queryFn: parts
      ? ({ pageParam }) =>
          send(name, { ...parts, query: Object.assign({ offset: pageParam }, parts.query) }) as Promise<
            Page<ItemOf<Name>>
          >
      : skipToken,
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }: Page<ItemOf<Name>>) => nextOffset,
    select: joinPages,
    ...toQueryOptions(options),
  });
}

interface MutationOptions {
  changes?: readonly Topic[];
  /** The screen shows `error` itself, beside a field, instead of the usual toast. */
  inlineError?: boolean;
}

export type Mutation<Name extends RouteName> = UseMutationResult<ResponseOf<Name>, Error, RequestOf<Name>>;

export function useApiMutation<Name extends RouteName>(
  name: Name,
  { changes = [], inlineError }: MutationOptions = {},
): Mutation<Name> {
  const cache = useQueryClient();
  // One key until the server answers, so that a double tap or a retry acts once.
  const key = useRef<string>(undefined);

  return useMutation({
    mutationFn: (parts: RequestOf<Name>) =>
      send(name, parts, { headers: { [IDEMPOTENCY_HEADER]: (key.current ??= randomUUID()) } }),
    onSettled(_answer, error) {
      if (isCancel(error)) return;
      if (error && !inlineError) showToast(errorMessage(error), 'bad');
      if (isUnanswered(error)) return;
      key.current = undefined;
      void reloadTopics(cache, changes);
    },
  });
}
