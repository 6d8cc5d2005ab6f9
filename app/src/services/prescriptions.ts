import type { ResponseOf } from '@furasira/contract/api';
import type { HeldPrescription } from '@furasira/contract/routes/prescriptions';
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

// A request is chosen, or open again, as its order comes and goes.
const FOLLOWED = { topics: ['requests', 'orders', 'me'] } as const;
const CHANGED = { changes: ['requests'] } as const;

export type PhotoQuality = ResponseOf<'GET /prescriptions/photos/:id/quality'>['quality'];

/** Only advice, so a photo that cannot be judged passes. */
export function fetchPhotoQuality(fileRef: string): Promise<PhotoQuality> {
  return request('GET /prescriptions/photos/:id/quality', { params: { id: fileRef } }).then(
    ({ quality }) => quality,
    () => 'good',
  );
}

export const useReach = (from: Point | undefined): Query<'GET /prescriptions/reach'> =>
  useApiQuery('GET /prescriptions/reach', from && { query: { lat: from.lat, lng: from.lng } });

export const useRequest = (id: string | undefined): Query<'GET /prescriptions/:id'> =>
  useApiQuery('GET /prescriptions/:id', id ? { params: { id } } : undefined, FOLLOWED);

export const useQuotes = (id: string): PagedQuery<'GET /prescriptions/:id/quotes'> =>
  usePagedQuery('GET /prescriptions/:id/quotes', { params: { id } }, FOLLOWED);

export const useHeldPrescription = (params: HeldPrescription): Query<'GET /prescriptions/held/:kind/:id'> =>
  useApiQuery('GET /prescriptions/held/:kind/:id', { params }, { topics: ['records', 'consultations'] });

export const useCreateDraft = (): Mutation<'POST /prescriptions'> => useApiMutation('POST /prescriptions');

export const useDiscardDraft = (): Mutation<'POST /prescriptions/:id/cancel'> =>
  useApiMutation('POST /prescriptions/:id/cancel', { inlineError: true });

export const useSendDraft = (): Mutation<'POST /prescriptions/:id/send'> =>
  useApiMutation('POST /prescriptions/:id/send', { changes: ['requests', 'records'] });

export const useSendHeld = (): Mutation<'POST /prescriptions/held/:kind/:id/send'> =>
  useApiMutation('POST /prescriptions/held/:kind/:id/send', CHANGED);

export const useSendAgain = (): Mutation<'POST /prescriptions/:id/send-again'> =>
  useApiMutation('POST /prescriptions/:id/send-again', CHANGED);

export const useCancelRequest = (): Mutation<'POST /prescriptions/:id/cancel'> =>
  useApiMutation('POST /prescriptions/:id/cancel', CHANGED);

export const useChooseQuote = (): Mutation<'POST /quotes/:id/choose'> =>
  useApiMutation('POST /quotes/:id/choose', { changes: ['requests', 'orders'] });
