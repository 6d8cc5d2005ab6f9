import type { ExtractedLine, KnownMedicine } from '../../platform/providers/extractor';
import { findLines } from './lines/find-lines';
import { loadModels } from './rows/models';
import { readRows } from './rows/read-rows';

export interface ReadRequest {
  photo: Buffer;
  catalogue: KnownMedicine[];
}

export type ReadAnswer = { lines: ExtractedLine[] } | { failure: string };

const models = loadModels();

async function answer({ photo, catalogue }: ReadRequest): Promise<ReadAnswer> {
  try {
    return { lines: await findLines(await readRows(await models, photo), catalogue) };
  } catch (error) {
    return { failure: String(error) };
  }
}

process.on('message', (request: ReadRequest) => void answer(request).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());
