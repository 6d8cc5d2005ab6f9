import { useApiMutation, useApiQuery, type Mutation, type Query } from './api-hooks';

export const useSendCode = (): Mutation<'POST /auth/code'> =>
  useApiMutation('POST /auth/code', { inlineError: true });

export const useVerifyCode = (): Mutation<'POST /auth/verify'> =>
  useApiMutation('POST /auth/verify', { inlineError: true });

export const useCapabilities = (): Query<'GET /capabilities'> =>
  useApiQuery('GET /capabilities', {}, { offline: true, staleTime: Infinity });

// A phone that has never reached the server can still call for help.
const NATIONAL_NUMBERS = { ambulance: '15', fireBrigade: '18' };

export function useEmergencyNumbers(): typeof NATIONAL_NUMBERS {
  return useCapabilities().data?.emergency ?? NATIONAL_NUMBERS;
}
