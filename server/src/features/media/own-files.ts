import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import type { MediaKind } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';

/** Attaching a file shares it, so only its uploader may. */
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
    .execute();
  if (files.length !== new Set(fileRefs).size) throw notFound();
  return files;
}
