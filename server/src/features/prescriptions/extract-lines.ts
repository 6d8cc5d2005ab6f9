import { once } from 'node:events';
import { LIMITS } from '@furasira/contract/rules/limits';
import { lineKey, REQUEST_RULES } from '@furasira/contract/rules/quotes';
import { MINUTE, shift } from '@furasira/contract/rules/time';
import { prescribedLine } from '@furasira/contract/routes/catalogue';
import { sql } from 'kysely';
import type { Job } from '../../platform/feature';
import type { ExtractedLine } from '../../platform/providers/extractor';
import type { Services } from '../../platform/services';

// A photo that kills the worker each time must not be tried for ever.
const MOST_RETRIES = 3;

const isPending = sql<boolean>`extraction = 'pending'`;

async function readPages(
  { db, files, extractor }: Services,
  fileRefs: string[],
  signal: AbortSignal,
): Promise<ExtractedLine[]> {
  const catalogue = await db.selectFrom('medicines').select(['name', 'substance', 'strength']).execute();
  // Two photos often overlap, and a line seen on both is prescribed once.
  const lines = new Map<string, ExtractedLine>();
  for (const fileRef of fileRefs) {
    for (const line of await extractor.read(await files.read(fileRef), catalogue, signal)) {
      if (prescribedLine.safeParse(line).success) lines.set(lineKey(line), line);
    }
  }
  return [...lines.values()].slice(0, LIMITS.lines);
}

/** Undefined when reading fails or takes too long. */
async function readInTime(services: Services, fileRefs: string[]): Promise<ExtractedLine[] | undefined> {
  const signal = AbortSignal.timeout(REQUEST_RULES.readingMs);
  try {
    return await Promise.race([
      readPages(services, fileRefs, signal),
      once(signal, 'abort').then(() => undefined),
    ]);
  } catch (err) {
    services.log.warn({ err }, 'photo not read');
    return undefined;
  }
}

export const extractLines: Job = {
  name: 'extractLines',
  async run(services, id) {
    const { db, transact } = services;
    const draft = await db
      .selectFrom('prescriptionRequests')
      .select(['userId', 'fileRefs'])
      .where('id', '=', id)
      .where(isPending)
      .executeTakeFirst();
    if (!draft) return;

    const lines = await readInTime(services, draft.fileRefs);
    await transact(async (tx) => {
      // Sending or cancelling ends `pending`, so a late result changes nothing.
      await tx.db
        .updateTable('prescriptionRequests')
        .set({ extraction: lines ? 'done' : 'failed', lines: JSON.stringify(lines ?? []) })
        .where('id', '=', id)
        .where(isPending)
        .execute();
      tx.announce('requests', `user:${draft.userId}`);
    });
  },
};

export function retryOverdueExtractions({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const overdue = await tx.db
      .updateTable('prescriptionRequests')
      .set((eb) => ({ extractionRetries: eb('extractionRetries', '+', 1) }))
      .where(isPending)
      .where('createdAt', '<=', shift(tx.now, -MINUTE))
      .where('extractionRetries', '<', MOST_RETRIES)
      .returning('id')
      .execute();
    for (const { id } of overdue) await tx.enqueue(extractLines, id);
  });
}
