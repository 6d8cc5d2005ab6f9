import { useApiQuery, type Query } from './api-hooks';

export const useRecordItem = (id: string | undefined): Query<'GET /records/:id'> =>
  useApiQuery('GET /records/:id', id ? { params: { id } } : undefined, { topics: ['records'] });
