import type { ExtractedLine, KnownMedicine } from '../../platform/providers/extractor';
import { loadReader } from './load-reader';

export interface ReadRequest {
  photo: Buffer;
  catalogue: KnownMedicine[];
}

export type ReadAnswer = { lines: ExtractedLine[] } | { failure: string };

const loading = loadReader();

async function answer({ photo, catalogue }: ReadRequest): Promise<ReadAnswer> {
  const read = await loading;
  try {
    return { lines: await read(photo, catalogue) };
  } catch (error) {
    return { failure: String(error) };
  }
}

process.on('message', (request: ReadRequest) => void answer(request).then((reply) => process.send?.(reply)));
// A signal to the whole process group must not cut short the photo that a stopping worker waits for.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());
