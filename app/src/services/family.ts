import { useApiMutation, useApiQuery, type Mutation, type Query } from './api-hooks';

export const useFamily = (): Query<'GET /family'> =>
  useApiQuery('GET /family', {}, { topics: ['family'], offline: true, staleTime: 300_000 });

export const useAddDependant = (): Mutation<'POST /family'> =>
  useApiMutation('POST /family', { changes: ['family'] });

export const useEditDependant = (): Mutation<'PATCH /family/:id'> =>
  useApiMutation('PATCH /family/:id', { changes: ['family'] });

export const useEndLink = (): Mutation<'POST /family/:id/unlink'> =>
  useApiMutation('POST /family/:id/unlink', { changes: ['family'] });

export const useCreateInvite = (): Mutation<'POST /invites'> => useApiMutation('POST /invites');

export const usePreviewInvite = (): Mutation<'POST /invites/preview'> =>
  useApiMutation('POST /invites/preview', { inlineError: true });

export const useRedeemInvite = (): Mutation<'POST /invites/redeem'> =>
  useApiMutation('POST /invites/redeem', { changes: ['me', 'family'], inlineError: true });

export const useDeleteDependant = (): Mutation<'DELETE /family/:id'> =>
  useApiMutation('DELETE /family/:id', { changes: ['family'] });
