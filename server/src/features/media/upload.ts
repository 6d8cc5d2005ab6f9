import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { endpoint } from '../../platform/http/endpoint';
import { readUpload } from '../../platform/http/upload';
import { Refusal } from '../../platform/refusal';
import { cleanPhoto } from './clean-photo';
import { thumbnailName } from './file-names';

const PHOTO_TYPES = new Set([
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/avif',
  'image/heic',
  'image/heif',
]);

export const upload = endpoint('POST /media', async ({ db, files, clock }, { caller, request }) => {
  const bytes = await readUpload(request);
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  const fileRef = randomUUID();

  if (PHOTO_TYPES.has(mime)) {
    const { full, thumbnail } = await cleanPhoto(bytes, mime);
    await Promise.all([files.write(fileRef, full), files.write(thumbnailName(fileRef), thumbnail)]);
  } else if (mime === 'application/pdf') {
    await files.write(fileRef, bytes);
  } else {
    throw new Refusal('file_unreadable');
  }

  return db
    .insertInto('media')
    .values({
      id: fileRef,
      uploaderId: caller.userId,
      kind: PHOTO_TYPES.has(mime) ? 'photo' : 'pdf',
      createdAt: clock.now(),
    })
    .returning(['id as fileRef', 'kind'])
    .executeTakeFirstOrThrow();
});
