import type { Account } from '@furasira/contract/routes/me';
import { useApiMutation, useApiQuery, type Mutation, type Query } from './api-hooks';

export const useAccountQuery = (): Query<'GET /me'> =>
  useApiQuery('GET /me', {}, { topics: ['me'], offline: true, staleTime: 300_000 });

/** For signed-in screens, which mount only once the account is known. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  if (!data) throw new Error('useAccount needs a signed-in screen');
  return data;
}

export const useUpdateAccount = (): Mutation<'PATCH /me'> =>
  useApiMutation('PATCH /me', { changes: ['me', 'family'] });
