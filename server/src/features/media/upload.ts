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
  const photo = PHOTO_TYPES.has(mime) ? await cleanPhoto(bytes, mime) : undefined;
  if (!photo && mime !== 'application/pdf') throw new Refusal('file_unreadable');

  // The row comes first: the sweep could never find a file that has none.
  const file = await db
    .insertInto('media')
    .values({
      id: randomUUID(),
      uploaderId: caller.userId,
      kind: photo ? 'photo' : 'pdf',
      createdAt: clock.now(),
    })
    .returning(['id as fileRef', 'kind'])
    .executeTakeFirstOrThrow();
  await Promise.all([
    files.write(file.fileRef, photo?.full ?? bytes),
    photo && files.write(thumbnailName(file.fileRef), photo.thumbnail),
  ]);
  return file;
});
