import type { SheetStatus } from '@furasira/contract/routes/catalogue';
import type { Language } from '@furasira/contract/rules/accounts';
import type { Point } from '@furasira/contract/rules/geo';
import type { Family } from '@furasira/contract/rules/medicines';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['catalogue'] as const;
const keepingPrevious = { topics, keepPrevious: true };

/** Waits while there is neither a text nor a family. */
export const useMedicineSearch = (q: string, family?: Family): PagedQuery<'GET /medicines'> =>
  usePagedQuery('GET /medicines', q || family ? { query: { q, family } } : undefined, keepingPrevious);

export const useMedicine = (id: string, language: Language): Query<'GET /medicines/:id'> =>
  useApiQuery('GET /medicines/:id', { params: { id }, query: { language } }, keepingPrevious);

export const useOffers = (id: string, from: Point | undefined): PagedQuery<'GET /medicines/:id/offers'> =>
  usePagedQuery(
    'GET /medicines/:id/offers',
    from && { params: { id }, query: { lat: from.lat, lng: from.lng } },
    {
      topics: ['me', 'stock'],
      staleTime: 0,
    },
  );

export const useSheetIndex = (q: string, language: Language): PagedQuery<'GET /sheets'> =>
  usePagedQuery('GET /sheets', { query: { q, language } }, { ...keepingPrevious, staleTime: 0 });

export const useSheet = (id: string, language: Language): Query<'GET /sheets/:id'> =>
  useApiQuery('GET /sheets/:id', { params: { id }, query: { language } }, keepingPrevious);

export const useSheetQueue = (q: string, status: SheetStatus | undefined): PagedQuery<'GET /review/sheets'> =>
  usePagedQuery('GET /review/sheets', { query: { q, status } }, keepingPrevious);

export const useSheetsInReview = (id: string): Query<'GET /review/sheets/:id'> =>
  useApiQuery('GET /review/sheets/:id', { params: { id } }, { topics });

export const useWriteSheet = (): Mutation<'PUT /review/sheets/:id/:language'> =>
  useApiMutation('PUT /review/sheets/:id/:language', { changes: topics });

export const useApproveSheet = (): Mutation<'POST /review/sheets/:id/:language/approve'> =>
  useApiMutation('POST /review/sheets/:id/:language/approve', { changes: topics });

export const useWithdrawSheet = (): Mutation<'POST /review/sheets/:id/:language/withdraw'> =>
  useApiMutation('POST /review/sheets/:id/:language/withdraw', { changes: topics });

export const useSetPrescriptionOnly = (): Mutation<'PUT /review/medicines/:id/prescription-only'> =>
  useApiMutation('PUT /review/medicines/:id/prescription-only', { changes: topics });
