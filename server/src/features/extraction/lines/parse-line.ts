import type { ExtractedLine } from '../../../platform/providers/extractor';
import { textOf, type Frame } from '../frames';
import { keyOf, type Lexicon } from './lexicon';
import type { Field } from './pattern';
import { search, type Reading } from './search';
import { vote } from './vote';

export interface ParsedLine extends ExtractedLine {
  listed: boolean;
  has: (field: Field) => boolean;
}

const SURE_LEAD = 3;
const UNKNOWN_STRENGTH_COST = 3.5;
const MOST_USUAL_PACKS = 12;

const numbersIn = (strength: string): string => (strength.replace(',', '.').match(/[\d.]+/g) ?? []).join('/');
const textIn =
  (field: Field) =>
  (reading: Reading): string =>
    reading.fields[field]?.text ?? '';

/** What a row says if it names a medicine, from one or more looks at it. */
export function parseLine(looks: Frame[][], lexicon: Lexicon): ParsedLine | undefined {
  const readings = looks.map((frames) => search(frames, lexicon.row));
  const best = readings[0]?.[0];
  if (!best) return undefined;
  const name = vote(readings, textIn('name'));
  const listed = lexicon.names.get(name.winner);
  const asRead = textOf(looks[0]?.slice(best.fields.nameStart?.frame, best.fields.name?.frame) ?? []);
  const known = new Set(listed?.strengths.map(numbersIn));
  const isKnown = (dose: string): boolean => dose === '' || known.has(numbersIn(dose));
  const dose = vote(readings, textIn('dose'), (value) =>
    isKnown(value) || !listed ? 0 : UNKNOWN_STRENGTH_COST,
  );
  const qty = vote(readings, (reading) => textIn('qty')(reading) || '1');
  const has = (field: Field): boolean =>
    vote(readings, ({ fields }) => (fields[field] ? 'yes' : '')).winner !== '';
  const sure =
    listed !== undefined &&
    isKnown(dose.winner) &&
    Number(qty.winner) <= MOST_USUAL_PACKS &&
    !has('stray') &&
    [name, dose, qty].every(({ lead }) => lead >= SURE_LEAD);
  return {
    name: listed?.name ?? asRead,
    dose: dose.winner,
    qty: Number(qty.winner),
    sure,
    suggestions: sure ? [] : name.ranking.flatMap((key) => lexicon.names.get(key)?.name ?? []).slice(0, 3),
    listed: listed !== undefined && keyOf(listed.name) !== '',
    has,
  };
}
