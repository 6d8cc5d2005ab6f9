import type { Thread } from '@furasira/contract/routes/messages';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['messages'] as const;
// Going on or off call is announced to nobody.
const ON_CALL_REFRESH_MS = 30_000;

export const useThreads = (): PagedQuery<'GET /threads'> => usePagedQuery('GET /threads', {}, { topics });

export const useUnreadThreads = (): Thread[] => useThreads().data?.filter(({ unread }) => unread > 0) ?? [];

export const useThread = (id: string | undefined): Query<'GET /threads/:id'> =>
  useApiQuery('GET /threads/:id', id ? { params: { id } } : undefined, {
    topics,
    refetchInterval: ON_CALL_REFRESH_MS,
  });

/** Opening the same doctor's thread again gives the same one, so it can be treated as a read. */
export const useThreadWith = (doctorId: string | undefined): Query<'POST /threads'> =>
  useApiQuery('POST /threads', doctorId ? { body: { doctorId } } : undefined);

export const useMessages = (id: string): PagedQuery<'GET /threads/:id/messages'> =>
  usePagedQuery('GET /threads/:id/messages', { params: { id } }, { topics });

export const useSendMessage = (): Mutation<'POST /threads/:id/messages'> =>
  useApiMutation('POST /threads/:id/messages', { changes: topics });

export const useMarkThreadRead = (): Mutation<'POST /threads/:id/read'> =>
  useApiMutation('POST /threads/:id/read', { changes: topics, inlineError: true });

export const useDoctorOnCall = (): Query<'GET /emergency'> =>
  useApiQuery('GET /emergency', {}, { topics, staleTime: 0, refetchInterval: ON_CALL_REFRESH_MS });

export const useOpenEmergencyThread = (): Mutation<'POST /emergency/thread'> =>
  useApiMutation('POST /emergency/thread', { changes: topics });
