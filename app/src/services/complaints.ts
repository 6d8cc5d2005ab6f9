import type { DeskStage } from '@furasira/contract/routes/complaints';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['complaints'] as const;

export const useComplaints = (): PagedQuery<'GET /complaints'> =>
  usePagedQuery('GET /complaints', {}, { topics });

export const useComplaint = (id: string): Query<'GET /complaints/:id'> =>
  useApiQuery('GET /complaints/:id', { params: { id } }, { topics });

export const useFileComplaint = (): Mutation<'POST /complaints'> =>
  useApiMutation('POST /complaints', { changes: topics });

export const useDeskQueue = (stage: DeskStage): PagedQuery<'GET /support/complaints'> =>
  usePagedQuery('GET /support/complaints', { query: { stage } }, { topics });

export const useDeskComplaint = (id: string): Query<'GET /support/complaints/:id'> =>
  useApiQuery('GET /support/complaints/:id', { params: { id } }, { topics });

export const useStartReview = (): Mutation<'POST /support/complaints/:id/review'> =>
  useApiMutation('POST /support/complaints/:id/review', { changes: topics });

export const useReply = (): Mutation<'POST /support/complaints/:id/reply'> =>
  useApiMutation('POST /support/complaints/:id/reply', { changes: topics });

export const useCorrectBirthDate = (): Mutation<'POST /support/complaints/:id/birth-date'> =>
  useApiMutation('POST /support/complaints/:id/birth-date', { changes: topics, inlineError: true });

export const useLockedHandovers = (): PagedQuery<'GET /support/handovers'> =>
  usePagedQuery('GET /support/handovers', {}, { topics: ['orders'] });

// Support is not told of every order in the city, so the one on screen is polled.
export const useDeskOrder = (id: string): Query<'GET /support/orders/:id'> =>
  useApiQuery('GET /support/orders/:id', { params: { id } }, { topics: ['orders'], refetchInterval: 15_000 });

export const useReleaseHandover = (): Mutation<'POST /support/orders/:id/release'> =>
  useApiMutation('POST /support/orders/:id/release', { changes: ['orders'] });
