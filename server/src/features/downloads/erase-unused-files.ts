import { sql } from 'kysely';
import type { Services } from '../../platform/services';
import { eraseFilesUnless } from '../media/erase-files';

export function eraseUnusedFiles(services: Services): Promise<void> {
  return eraseFilesUnless(services, (eb) =>
    eb.or([
      eb.exists(eb.selectFrom('recordFiles').select('itemId').whereRef('fileRef', '=', 'media.id')),
      eb.exists(
        eb
          .selectFrom('prescriptionRequests')
          .select('prescriptionRequests.id')
          .where('fileRefs', '@>', sql<string[]>`array[media.id]`),
      ),
    ]),
  );
}
