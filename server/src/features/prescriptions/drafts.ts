import { shift } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { action, endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { judgePhoto } from '../extraction/photo-quality';
import { requirePatient } from '../family/patient-access';
import { DRAFT_LIFETIME } from '../media/erase-files';
import { requireOwnFiles } from '../media/own-files';
import { extractLines } from './extract-lines';
import { readRequest } from './read-request';

async function requireOwnPhotos(db: Db, caller: Caller, fileRefs: string[]): Promise<void> {
  const files = await requireOwnFiles(db, caller, fileRefs);
  if (files.some(({ kind }) => kind !== 'photo')) throw new Refusal('photo_needed');
}

export const getPhotoQuality = endpoint(
  'GET /prescriptions/photos/:id/quality',
  async ({ db, files }, { caller, params }) => {
    await requireOwnPhotos(db, caller, [params.id]);
    return { quality: await judgePhoto(await files.read(params.id)) };
  },
);

export const createDraft = action('POST /prescriptions', async (tx, { caller, body }) => {
  await requirePatient(tx.db, caller, body.profileId);
  await requireOwnPhotos(tx.db, caller, body.fileRefs);
  const { id } = await tx.db
    .insertInto('prescriptionRequests')
    .values({
      ...body,
      fileRefs: [...new Set(body.fileRefs)],
      userId: caller.userId,
      extraction: body.extractConsent ? 'pending' : 'none',
      createdAt: tx.now,
      expiresAt: shift(tx.now, DRAFT_LIFETIME),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (body.extractConsent) await tx.enqueue(extractLines, id);
  return readRequest(tx, caller, id);
});

export async function forgetOldDrafts({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('prescriptionRequests')
    .where('sentAt', 'is', null)
    .where('expiresAt', '<=', clock.now())
    .execute();
}
