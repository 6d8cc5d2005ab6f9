import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { thumbnailName } from '../media/file-names';
import { maySeeRequestPhoto } from '../prescriptions/photo-access';
import { maySeeRecordFile } from '../records/record-gate';

export const download = endpoint(
  'GET /media/:fileRef',
  async (services, { caller, params: { fileRef }, query, reply }) => {
    const { kind, uploaderId } = await services.db
      .selectFrom('media')
      .select(['kind', 'uploaderId'])
      .where('id', '=', fileRef)
      .executeTakeFirstOrThrow(notFound);
    const allowed =
      uploaderId === caller.userId ||
      (await maySeeRecordFile({ db: services.db, now: services.clock.now() }, caller, fileRef)) ||
      (await maySeeRequestPhoto(services, caller, fileRef));
    if (!allowed) throw notFound();

    const bytes = await services.files.read(
      kind === 'photo' && query.size === 'thumbnail' ? thumbnailName(fileRef) : fileRef,
    );
    reply
      .type(kind === 'photo' ? 'image/jpeg' : 'application/pdf')
      .header('x-content-type-options', 'nosniff');
    return bytes;
  },
);
