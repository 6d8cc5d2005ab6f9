import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** The bytes of the multipart `file`, refused as soon as they pass the size limit. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const file = request.isMultipart() ? await request.file() : undefined;
  if (!file) throw new Refusal('file_missing');
  return file.toBuffer();
}
