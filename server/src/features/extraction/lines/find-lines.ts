import { LIMITS } from '@furasira/contract/rules/limits';
import type { ExtractedLine, KnownMedicine } from '../../../platform/providers/extractor';
import { textOf, type Row } from '../frames';
import { buildLexicon, keyOf } from './lexicon';
import { parseLine, type ParsedLine } from './parse-line';

const OTHER_PAPER = /total|fcfa|ticket|facture|resultat|valeursde/;

function namesMedicine({ listed, has, dose }: ParsedLine): boolean {
  const signs = [listed, /[a-z%]/i.test(dose), has('form'), has('pack'), has('marker')].filter(
    Boolean,
  ).length;
  return signs - Number(has('stray')) >= 2;
}

export async function findLines(rows: Row[], catalogue: KnownMedicine[]): Promise<ExtractedLine[]> {
  const text = keyOf(rows.map((row) => textOf(row.frames)).join(' '));
  if (OTHER_PAPER.test(text) && !text.includes('ordonnance')) return [];
  const lexicon = buildLexicon(catalogue);
  const lines: ExtractedLine[] = [];
  for (const row of rows) {
    const first = parseLine([row.frames], lexicon);
    if (!first || !namesMedicine(first)) continue;
    const { name, dose, qty, sure, suggestions } =
      parseLine([row.frames, ...(await row.readAgain())], lexicon) ?? first;
    lines.push({ name, dose, qty, sure, suggestions });
  }
  return lines.slice(0, LIMITS.lines);
}
