import type { ExtractedLine, KnownMedicine } from '../../platform/providers/extractor';
import { findLines } from './lines/find-lines';
import { buildLexicon } from './lines/lexicon';
import { loadModels } from './rows/models';
import { readRows } from './rows/read-rows';

type Reader = (photo: Buffer, catalogue: KnownMedicine[]) => Promise<ExtractedLine[]>;

/** Photo to rows to lines, on the calling thread, which it blocks. */
export async function loadReader(): Promise<Reader> {
  const models = await loadModels();
  return async (photo, catalogue) => findLines(await readRows(models, photo), buildLexicon(catalogue));
}
