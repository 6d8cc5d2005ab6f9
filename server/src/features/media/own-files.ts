import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import type { MediaKind } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';

/** Attaching a file shares it, so only its uploader may. The lock keeps it from being erased meanwhile. */
export async function requireOwnFiles(
  db: Db,
  caller: Caller,
  fileRefs: string[],
): Promise<{ id: string; kind: MediaKind }[]> {
  const files = await db
    .selectFrom('media')
    .select(['id', 'kind'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(fileRefs))))
    .where('uploaderId', '=', caller.userId)
    .forKeyShare()
    .execute();
  if (files.length !== new Set(fileRefs).size) throw notFound();
  return files;
}

/** From now on these files open through what they are attached to, and no longer to whoever uploaded them. */
export async function disownFiles(db: Db, fileRefs: string[]): Promise<void> {
  await db
    .updateTable('media')
    .set({ uploaderId: null })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(fileRefs))))
    .execute();
}
