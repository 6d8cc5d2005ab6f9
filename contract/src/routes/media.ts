import { z } from 'zod';
import type { ErrorTable, RouteTable } from '../route';
import { id } from '../schemas';

export const mediaRoutes = {
  'POST /media': { access: ['patient'], response: z.object({ fileRef: id, kind: z.enum(['photo', 'pdf']) }) },
  'GET /media/:fileRef': {
    access: 'signedIn',
    params: z.object({ fileRef: id }),
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    response: z.custom<Uint8Array>(),
  },
} as const satisfies RouteTable;

export const mediaErrors = {
  file_missing: 400,
  file_too_large: 413,
  file_unreadable: 415,
  photo_too_large: 413,
} as const satisfies ErrorTable;
