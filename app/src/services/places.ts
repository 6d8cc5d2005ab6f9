import type { Point } from '@furasira/contract/rules/geo';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';
import { request } from './http';

export const useDistrictSearch = (q: string): Query<'GET /districts'> =>
  useApiQuery('GET /districts', { query: { q } }, { keepPrevious: true, staleTime: Infinity, offline: !q });

export function useDistrictName(point: Point | null | undefined): string | undefined {
  const parts = point ? { query: { lat: point.lat, lng: point.lng } } : undefined;
  return useApiQuery('GET /districts/nearest', parts, { keepPrevious: true, staleTime: Infinity }).data?.name;
}

export async function fetchDistrictName(query: Point): Promise<string> {
  return (await request('GET /districts/nearest', { query }, { timeout: 5000 })).name;
}

export const useAddresses = (): PagedQuery<'GET /addresses'> =>
  usePagedQuery('GET /addresses', {}, { topics: ['addresses'] });

export const useAddAddress = (): Mutation<'POST /addresses'> =>
  useApiMutation('POST /addresses', { changes: ['addresses'], inlineError: true });

export const useReplaceAddress = (): Mutation<'PUT /addresses/:id'> =>
  useApiMutation('PUT /addresses/:id', { changes: ['addresses'], inlineError: true });

export const useDeleteAddress = (): Mutation<'DELETE /addresses/:id'> =>
  useApiMutation('DELETE /addresses/:id', { changes: ['addresses'] });
