import { once } from 'node:events';
import { LIMITS } from '@furasira/contract/rules/limits';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** The bytes of the multipart `file`, refused as soon as they pass the size limit. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const file = request.isMultipart() ? await request.file() : undefined;
  if (!file) throw new Refusal('file_missing');
  // `toBuffer` alone would refuse only once it had read the file to its end.
  const tooLarge = once(file.file, 'limit').then(() => {
    throw new Refusal('file_too_large', { limit: LIMITS.fileMegabytes });
  });
  return Promise.race([file.toBuffer(), tooLarge]);
}
