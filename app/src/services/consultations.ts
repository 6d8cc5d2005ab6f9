import type { RequestOf } from '@furasira/contract/api';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
  type Query,
} from './api-hooks';

const topics = ['consultations'] as const;
const changes = ['consultations', 'slots'] as const;

export type DoctorSearch = NonNullable<RequestOf<'GET /doctors'>['query']>;

export const useDoctors = (query: DoctorSearch | undefined): PagedQuery<'GET /doctors'> =>
  usePagedQuery('GET /doctors', query && { query }, { topics: ['slots'], keepPrevious: true });

export const useDoctor = (id: string): Query<'GET /doctors/:id'> =>
  useApiQuery('GET /doctors/:id', { params: { id } }, { topics: ['slots'] });

export const useBookConsultation = (): Mutation<'POST /consultations'> =>
  useApiMutation('POST /consultations', { changes, inlineError: true });

export const useConsultations = (): PagedQuery<'GET /consultations'> =>
  usePagedQuery('GET /consultations', {}, { topics });

export const useConsultation = (id: string): Query<'GET /consultations/:id'> =>
  useApiQuery('GET /consultations/:id', { params: { id } }, { topics });

export const useAgenda = (day: string): PagedQuery<'GET /agenda'> =>
  usePagedQuery('GET /agenda', { query: { day } }, { topics });

export const useAgendaDays = (): Query<'GET /agenda/days'> => useApiQuery('GET /agenda/days', {}, { topics });

type Step = 'wait' | 'start' | 'finish' | 'cancel';

export const useConsultationStep = (step: Step): Mutation<`POST /consultations/:id/${Step}`> =>
  useApiMutation(`POST /consultations/:id/${step}`, { changes });

export const useIssuePrescription = (): Mutation<'POST /consultations/:id/prescription'> =>
  useApiMutation('POST /consultations/:id/prescription', { changes: topics });

/** Kept offline, so that its code can be shown at a counter with no network. */
export const useDoctorPrescription = (id: string | undefined): Query<'GET /doctor-prescriptions/:id'> =>
  useApiQuery('GET /doctor-prescriptions/:id', id ? { params: { id } } : undefined, {
    topics,
    offline: true,
  });

export const useRevokePrescription = (): Mutation<'POST /doctor-prescriptions/:id/revoke'> =>
  useApiMutation('POST /doctor-prescriptions/:id/revoke', { changes: topics });

export const useVerifyPrescription = (): Mutation<'POST /doctor-prescriptions/verify'> =>
  useApiMutation('POST /doctor-prescriptions/verify', { changes: ['orders'], inlineError: true });
