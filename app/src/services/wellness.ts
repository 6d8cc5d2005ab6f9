import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['visits'] as const;
const changes = ['visits', 'slots'] as const;

export const useProviders = (): PagedQuery<'GET /providers'> =>
  usePagedQuery('GET /providers', {}, { topics: ['slots'] });

export const useProvider = (id: string): Query<'GET /providers/:id'> =>
  useApiQuery('GET /providers/:id', { params: { id } });

export const useVisits = (): PagedQuery<'GET /visits'> => usePagedQuery('GET /visits', {}, { topics });

export const useVisit = (id: string): Query<'GET /visits/:id'> =>
  useApiQuery('GET /visits/:id', { params: { id } }, { topics });

export const useRequestVisit = (): Mutation<'POST /visits'> =>
  useApiMutation('POST /visits', { changes, inlineError: true });

export const useConfirmVisit = (): Mutation<'POST /visits/:id/confirm'> =>
  useApiMutation('POST /visits/:id/confirm', { changes });

export const useFinishVisit = (): Mutation<'POST /visits/:id/finish'> =>
  useApiMutation('POST /visits/:id/finish', { changes });

export const useCancelVisit = (): Mutation<'POST /visits/:id/cancel'> =>
  useApiMutation('POST /visits/:id/cancel', { changes });
