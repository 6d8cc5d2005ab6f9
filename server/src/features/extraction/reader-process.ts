import type { ExtractedLine, KnownMedicine } from '../../platform/providers/extractor';
import { findLines } from './lines/find-lines';
import { buildLexicon } from './lines/lexicon';
import { loadModels } from './rows/models';
import { readRows } from './rows/read-rows';

export interface ReadRequest {
  photo: Buffer;
  catalogue: KnownMedicine[];
}

export interface ReadCost {
  cpuSeconds: number;
  /** Of the reader's process, since it started. */
  peakMegabytes: number;
}

export type ReadAnswer = { lines: ExtractedLine[]; cost: ReadCost } | { failure: string };

const loading = loadModels();

async function answer({ photo, catalogue }: ReadRequest): Promise<ReadAnswer> {
  const models = await loading;
  const start = process.cpuUsage();
  try {
    const lines = await findLines(await readRows(models, photo), buildLexicon(catalogue));
    const { user, system } = process.cpuUsage(start);
    return {
      lines,
      cost: { cpuSeconds: (user + system) / 1e6, peakMegabytes: process.resourceUsage().maxRSS / 1024 },
    };
  } catch (error) {
    return { failure: String(error) };
  }
}

process.on('message', (request: ReadRequest) => void answer(request).then((reply) => process.send?.(reply)));
// A signal to the whole process group must not cut short the photo that a stopping worker waits for.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());
