import { usePagedQuery, type PagedQuery } from './api-hooks';

export const useTracking = (): PagedQuery<'GET /tracking'> =>
  usePagedQuery('GET /tracking', {}, { topics: ['requests', 'orders', 'consultations', 'visits', 'family'] });
