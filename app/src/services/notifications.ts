import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['notifications'] as const;

export const useNotifications = (): PagedQuery<'GET /notifications'> =>
  usePagedQuery('GET /notifications', {}, { topics });

export const usePendingNotifications = (): Query<'GET /notifications/pending'> =>
  useApiQuery('GET /notifications/pending', {}, { topics });

export const useMarkNotificationsRead = (): Mutation<'POST /notifications/read'> =>
  useApiMutation('POST /notifications/read', { changes: topics, inlineError: true });
