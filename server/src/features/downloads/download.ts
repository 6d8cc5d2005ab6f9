import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { thumbnailName } from '../media/file-names';
import { maySeeRequestPhoto } from '../prescriptions/photo-access';

export const download = endpoint(
  'GET /media/:fileRef',
  async (services, { caller, params: { fileRef }, query, reply }) => {
    const { kind, uploaderId } = await services.db
      .selectFrom('media')
      .select(['kind', 'uploaderId'])
      .where('id', '=', fileRef)
      .executeTakeFirstOrThrow(notFound);
    if (uploaderId !== caller.userId && !(await maySeeRequestPhoto(services, caller, fileRef)))
      throw notFound();

    const bytes = await services.files.read(
      kind === 'photo' && query.size === 'thumbnail' ? thumbnailName(fileRef) : fileRef,
    );
    reply
      .type(kind === 'photo' ? 'image/jpeg' : 'application/pdf')
      .header('x-content-type-options', 'nosniff');
    return bytes;
  },
);
