import { DAY, shift } from '@furasira/contract/rules/time';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import { thumbnailName } from './file-names';

// An upload may be waiting in a draft on its uploader's phone.
const DRAFT_LIFETIME = 7 * DAY;
const FILES_PER_SWEEP = 500;

/** Erases, from the database and the disk, the files that `isInUse` does not keep. */
export function eraseFilesUnless(
  { transact, files }: Services,
  isInUse: ExpressionOrFactory<DB, 'media', SqlBool>,
): Promise<void> {
  return transact(async ({ db, now }) => {
    const flagged = await db
      .selectFrom('media')
      .select('id')
      .where('maybeUnused', '=', sql.lit(true))
      .where((eb) => eb('uploaderId', 'is', null).or('createdAt', '<', shift(now, -DRAFT_LIFETIME)))
      .limit(FILES_PER_SWEEP)
      .forUpdate()
      .skipLocked()
      .execute();
    if (flagged.length === 0) return;

    const isFlagged = sql<boolean>`media.id = any(${flagged.map(({ id }) => id)})`;
    const inUse = db.selectFrom('media').select('id').where(isFlagged).where(isInUse);
    await db.updateTable('media').set({ maybeUnused: false }).where('id', 'in', inUse).execute();
    const erased = await db
      .deleteFrom('media')
      .where(isFlagged)
      .where('maybeUnused', '=', true)
      .returning('id')
      .execute();
    // Before the commit, so that a crash leaves a row to try again rather than a forgotten file.
    for (const { id } of erased) await Promise.all([files.remove(id), files.remove(thumbnailName(id))]);
  });
}
