import type { Family } from '@furasira/contract/rules/medicines';
import { usePagedQuery, type PagedQuery } from './api-hooks';

const topics = ['catalogue'] as const;

/** Waits while there is neither a text nor a family. */
export const useMedicineSearch = (q: string, family?: Family): PagedQuery<'GET /medicines'> =>
  usePagedQuery('GET /medicines', q || family ? { query: { q, family } } : undefined, {
    topics,
    keepPrevious: true,
  });
