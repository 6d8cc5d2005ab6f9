import { LIMITS } from '@furasira/contract/rules/limits';
import { DOSE_LENGTH } from '@furasira/contract/rules/medicines';
import type { ExtractedLine } from '../../../platform/providers/extractor';
import { textOf, type Frame, type Row } from '../frames';
import type { Lexicon } from './lexicon';
import { isFormField, paperKind } from './paper-kind';
import { parseLine, type ParsedRow } from './parse-line';
import { search } from './search';
import type { Look } from './vote';

interface Examined extends ParsedRow {
  row: Row;
  looks: Look[];
}

interface Candidate extends Examined {
  next: ParsedRow | undefined;
}

const NAME_SIGNS = { sure: 2, likely: 1, faint: 0.5, none: 0 };
const SIGNS_TO_LOOK_AGAIN = 2;
const SIGNS_OF_A_LINE = 3;

function examine(lexicon: Lexicon, row: Row, frames: Frame[] = row.frames, earlier: Look[] = []): Examined {
  const looks = [...earlier, { frames, readings: search(frames, lexicon.row) }];
  return { row, looks, ...parseLine(looks, lexicon) };
}

const hasUnit = ({ line }: ParsedRow): boolean => /[a-z%]/i.test(line.dose);
const isDirections = (row: ParsedRow | undefined): boolean =>
  row !== undefined && row.has('directions') && !row.has('name');

/** How many things about a row say that it prescribes something. */
function signsIn(candidate: Candidate): number {
  const { match, has, next } = candidate;
  const signs = [
    hasUnit(candidate),
    has('form'),
    has('pack'),
    has('marker'),
    has('directions') || isDirections(next),
    !has('stray'),
  ];
  return NAME_SIGNS[match] + signs.filter(Boolean).length;
}

/** Whether the lower row gives the strength or the quantity that the upper lacks. */
function completes(upper: ParsedRow, lower: ParsedRow): boolean {
  const addsStrength = hasUnit(lower) && !lower.has('directions') && !upper.has('dose') && !upper.has('qty');
  return !lower.has('name') && (addsStrength || (lower.has('pack') && !upper.has('pack')));
}

function joinRows(upper: Row, lower: Row): Row {
  return {
    frames: [...upper.frames, ...lower.frames],
    async readAgain() {
      const frames = await upper.readAgain();
      return frames && [...frames, ...((await lower.readAgain()) ?? lower.frames)];
    },
  };
}

function findCandidates(rows: Row[], lexicon: Lexicon): Candidate[] {
  const examined = rows.filter((row) => !isFormField(textOf(row.frames))).map((row) => examine(lexicon, row));
  return examined.flatMap((upper, index) => {
    const next = examined[index + 1];
    if (isDirections(upper) || signsIn({ ...upper, next }) < SIGNS_TO_LOOK_AGAIN) return [];
    const whole = next && completes(upper, next) ? examine(lexicon, joinRows(upper.row, next.row)) : upper;
    return { ...whole, next };
  });
}

/** Every row gets a second look before any gets a third, and is left alone once it is sure. */
async function lookAgain(candidates: Candidate[], lexicon: Lexicon): Promise<void> {
  const queue = candidates.toSorted((a, b) => signsIn(b) - signsIn(a));
  for (const candidate of queue) {
    const frames = await candidate.row.readAgain();
    if (!frames) continue;
    Object.assign(candidate, examine(lexicon, candidate.row, frames, candidate.looks));
    if (!candidate.line.sure && signsIn(candidate) >= SIGNS_OF_A_LINE) queue.push(candidate);
  }
}

function isLine(candidate: Candidate): boolean {
  const { has, line, looks } = candidate;
  const fits = line.name !== '' && line.name.length <= LIMITS.nameLength && line.dose.length <= DOSE_LENGTH;
  return (
    fits &&
    has('name') &&
    signsIn(candidate) >= SIGNS_OF_A_LINE &&
    !looks.some(({ frames }) => isFormField(textOf(frames)))
  );
}

/** The medicines that a page's rows prescribe. A paper that is no prescription gives none. */
export async function findLines(rows: Row[], lexicon: Lexicon): Promise<ExtractedLine[]> {
  const kind = paperKind(rows.map((row) => textOf(row.frames)));
  if (kind === 'other') return [];
  const candidates = findCandidates(rows, lexicon);
  await lookAgain(candidates, lexicon);
  const lines = candidates.filter(isLine);
  if (kind === 'untitled' && !lines.some(({ match }) => match === 'sure')) return [];
  return lines.slice(0, LIMITS.lines).map(({ line }) => line);
}
