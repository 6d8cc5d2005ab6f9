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

/** The phone number or e-mail that the account signs in with. */
export function identifierOf({ phone, email }: Account): string {
  return phone ?? email ?? '';
}

export const useCheckOwnCode = (): Mutation<'POST /me/check-code'> =>
  useApiMutation('POST /me/check-code', { inlineError: true });

export const useEndSessions = (): Mutation<'POST /auth/sign-out'> => useApiMutation('POST /auth/sign-out');

export const useDeletionPlan = (): Query<'GET /me/deletion'> =>
  useApiQuery('GET /me/deletion', {}, { topics: ['family', 'orders'], staleTime: 0 });

export const useDeleteAccount = (): Mutation<'DELETE /me'> => useApiMutation('DELETE /me');
