import { DAY, shift } from '@furasira/contract/rules/time';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import { thumbnailName } from './file-names';

// An upload may be waiting in a draft on its uploader's phone.
export const DRAFT_LIFETIME = 7 * DAY;
const FILES_PER_SWEEP = 500;

/** Erases, from the database and the disk, the files that `isInUse` does not keep. */
export function eraseFilesUnless(
  services: Services,
  isInUse: ExpressionOrFactory<DB, 'media', SqlBool>,
): Promise<void> {
  const { files } = services;
  return sweepEach(
    services,
    ({ db, now }) =>
      db
        .selectFrom('media')
        .select('id')
        .where('maybeUnused', '=', sql.lit(true))
        .where((eb) => eb('uploaderId', 'is', null).or('createdAt', '<', shift(now, -DRAFT_LIFETIME)))
        .limit(FILES_PER_SWEEP)
        .forUpdate(),
    async ({ db }, { id }) => {
      const kept = await db
        .updateTable('media')
        .set({ maybeUnused: false })
        .where('id', '=', id)
        .where(isInUse)
        .returning('id')
        .executeTakeFirst();
      if (kept) return;
      await db.deleteFrom('media').where('id', '=', id).execute();
      // Before the commit, so that a crash leaves a row to try again rather than a forgotten file.
      await Promise.all([files.remove(id), files.remove(thumbnailName(id))]);
    },
  );
}
