import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const CHANGED = { changes: ['requests'] } as const;

export type InboxBox = 'waiting' | 'quoted';

export const useQuoteInbox = (box: InboxBox): PagedQuery<'GET /quote-requests'> =>
  usePagedQuery('GET /quote-requests', { query: { box } }, { topics: ['requests', 'orders'] });

export const useRequestToQuote = (id: string): Query<'GET /quote-requests/:id'> =>
  useApiQuery('GET /quote-requests/:id', { params: { id } }, { topics: ['requests', 'stock'] });

export const useLookUpLine = (): Mutation<'POST /quote-requests/look-up'> =>
  useApiMutation('POST /quote-requests/look-up', { inlineError: true });

export const useSaveQuote = (): Mutation<'PUT /quote-requests/:id/quote'> =>
  useApiMutation('PUT /quote-requests/:id/quote', CHANGED);

export const useWithdrawQuote = (): Mutation<'DELETE /quote-requests/:id/quote'> =>
  useApiMutation('DELETE /quote-requests/:id/quote', CHANGED);

export const useDeclineRequest = (): Mutation<'POST /quote-requests/:id/decline'> =>
  useApiMutation('POST /quote-requests/:id/decline', CHANGED);
