import type { ImportPreview } from '@furasira/contract/routes/pharmacies';
import type { Point } from '@furasira/contract/rules/geo';
import { LIMITS } from '@furasira/contract/rules/limits';
import { MINUTE } from '@furasira/contract/rules/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from './api-error';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';
import { send } from './http';
import { fileForm } from './media';

export const useOnDuty = (near: Point | undefined): PagedQuery<'GET /pharmacies/on-duty'> =>
  usePagedQuery(
    'GET /pharmacies/on-duty',
    near && { query: { lat: near.lat, lng: near.lng, limit: LIMITS.pageSize } },
    {
      topics: ['me'],
      refetchInterval: 2 * MINUTE,
    },
  );

export const useOwnPharmacy = (): Query<'GET /pharmacy'> =>
  useApiQuery('GET /pharmacy', {}, { topics: ['pharmacy', 'stock'], refetchInterval: 2 * MINUTE });

export const useMovePin = (): Mutation<'PATCH /pharmacy'> =>
  useApiMutation('PATCH /pharmacy', { changes: ['pharmacy'] });

export const useChangePhone = (): Mutation<'PATCH /pharmacy'> =>
  useApiMutation('PATCH /pharmacy', { changes: ['pharmacy'], inlineError: true });

export const useSetHours = (): Mutation<'PUT /pharmacy/hours'> =>
  useApiMutation('PUT /pharmacy/hours', { changes: ['pharmacy'] });

export const useDuty = (from: string): Query<'GET /pharmacy/duty'> =>
  useApiQuery('GET /pharmacy/duty', { query: { from } }, { topics: ['pharmacy'] });

export const useSetDuty = (): Mutation<'PATCH /pharmacy/duty'> =>
  useApiMutation('PATCH /pharmacy/duty', { changes: ['pharmacy'] });

export const useStock = (q: string, show: 'all' | 'unavailable'): PagedQuery<'GET /pharmacy/stock'> =>
  usePagedQuery('GET /pharmacy/stock', { query: { q, show } }, { topics: ['stock'], keepPrevious: true });

export const useAddToStock = (): Mutation<'PUT /pharmacy/stock/:id'> =>
  useApiMutation('PUT /pharmacy/stock/:id', { changes: ['stock'] });

export const useChangeStock = (): Mutation<'PATCH /pharmacy/stock/:id'> =>
  useApiMutation('PATCH /pharmacy/stock/:id', { changes: ['stock'] });

export const useRemoveFromStock = (): Mutation<'DELETE /pharmacy/stock/:id'> =>
  useApiMutation('DELETE /pharmacy/stock/:id', { changes: ['stock'] });

interface PickedFile {
  uri: string;
  name: string;
  size?: number | undefined;
}

/** The screen shows `error`. */
export const usePreviewImport = (): UseMutationResult<ImportPreview, Error, PickedFile> =>
  useMutation({
    async mutationFn({ uri, size = 0 }: PickedFile) {
      const limit = LIMITS.fileMegabytes;
      if (size > limit * 1_000_000) throw new ApiError('file_too_large', { limit });
      return send(
        'POST /pharmacy/stock-imports',
        { body: await fileForm(uri) },
        { headers: { 'content-type': 'multipart/form-data' }, timeout: 5 * MINUTE },
      );
    },
  });

export const useImportLines = (
  id: string,
  show: 'matched' | 'leftOut',
): PagedQuery<'GET /pharmacy/stock-imports/:id/lines'> =>
  usePagedQuery('GET /pharmacy/stock-imports/:id/lines', { params: { id }, query: { show } });

export const useApplyImport = (): Mutation<'POST /pharmacy/stock-imports/:id/apply'> =>
  useApiMutation('POST /pharmacy/stock-imports/:id/apply', { changes: ['stock'] });
