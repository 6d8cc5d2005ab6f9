import { addressOf, type RequestOf, type ResponseOf } from '@furasira/contract/api';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../device';
import { i18n } from '../i18n';
import { showToast } from '../utils/toast';
import { useApiMutation, usePagedQuery, type Mutation, type PagedQuery } from './api-hooks';
import { authorization, connection } from './http';
import { useOnline } from './online';

const RECORD = 'GET /profiles/:id/records';
const PRESCRIPTION = 'GET /doctor-prescriptions/:id';

/** One person's whole record: every page is loaded, so that all of it can be read offline. */
export function useRecord(profileId: string): PagedQuery<typeof RECORD> {
  const record = usePagedQuery(
    RECORD,
    { params: { id: profileId }, query: { limit: LIMITS.pageSize } },
    { topics: ['records'], offline: true, staleTime: 300_000 },
  );
  const { fetchNextPage } = record;
  const unfinished = record.hasNextPage && record.fetchStatus === 'idle' && !record.isError;
  useEffect(() => {
    if (unfinished) void fetchNextPage({ cancelRefetch: false });
  }, [unfinished, fetchNextPage]);
  return record;
}

/** Drops from memory, and so from the phone, the records that have closed and the prescriptions read from them. */
export function forgetClosedRecords(
  cache: QueryClient,
  { open, family }: Record<'open' | 'family', string[]>,
): void {
  const closed: string[] = [];
  for (const [queryKey] of cache.getQueriesData({ queryKey: [RECORD] })) {
    const { id } = (queryKey[1] as RequestOf<typeof RECORD>).params;
    if (open.includes(id)) continue;
    closed.push(id);
    cache.removeQueries({ queryKey });
  }
  for (const [queryKey, kept] of cache.getQueriesData<ResponseOf<typeof PRESCRIPTION>>({
    queryKey: [PRESCRIPTION],
  })) {
    if (kept && (closed.includes(kept.profileId) || !family.includes(kept.profileId)))
      cache.removeQueries({ queryKey });
  }
}

export const useAddRecordItem = (): Mutation<'POST /profiles/:id/records'> =>
  useApiMutation('POST /profiles/:id/records', { changes: ['records'] });

export const useAddVaccines = (): Mutation<'POST /profiles/:id/vaccines'> =>
  useApiMutation('POST /profiles/:id/vaccines', { changes: ['records'] });

export const useEditRecordItem = (): Mutation<'PUT /records/:id'> =>
  useApiMutation('PUT /records/:id', { changes: ['records'] });

export const useDeleteRecordItem = (): Mutation<'DELETE /records/:id'> =>
  useApiMutation('DELETE /records/:id', { changes: ['records'] });

export function useOpenPdf(): UseMutationResult<void, Error, string> {
  const { files } = useDevice();
  const online = useOnline();
  return useMutation({
    mutationFn: (fileRef: string) =>
      files.openPdf(
        connection.getState().apiUrl + addressOf('GET /media/:fileRef', { fileRef }).path,
        authorization(),
      ),
    onError: () => showToast(i18n.t(online ? 'common.cannotOpen' : 'errors.offline'), 'bad'),
  });
}
