import { LIMITS } from '@furasira/contract/rules/limits';
import { DOSE_LENGTH } from '@furasira/contract/rules/medicines';
import type { ExtractedLine } from '../../../platform/providers/extractor';
import { textOf, type Frame, type Row } from '../frames';
import { search } from '../search/search';
import type { Lexicon } from './lexicon';
import { isFormField, isTitle, paperKind } from './paper-kind';
import { parseLine, type ParsedRow } from './parse-line';
import type { Look } from './vote';

interface ReadRow {
  row: Row;
  frames: Frame[];
  text: string;
}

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

function examine(lexicon: Lexicon, row: Row, frames: Frame[], earlier: Look[] = []): Examined {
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

function join(lexicon: Lexicon, upper: Examined, lower: Examined): Examined {
  const firstLook = ({ looks }: Examined): Frame[] => looks[0]?.frames ?? [];
  const row: Row = async (look) => {
    const [above, below] = [await upper.row(look), await lower.row(look)];
    return above.length === 0 ? [] : [...above, ...(below.length > 0 ? below : firstLook(lower))];
  };
  return examine(lexicon, row, [...firstLook(upper), ...firstLook(lower)]);
}

/** Reads up from the foot of the page, to spare itself the letterhead above the title. */
async function readBody(rows: Row[]): Promise<ReadRow[]> {
  const body: ReadRow[] = [];
  for (const row of rows.toReversed()) {
    const frames = await row(0);
    const text = textOf(frames);
    body.unshift({ row, frames, text });
    if (isTitle(text) && body.length > rows.length / 3) break;
  }
  return body;
}

function findCandidates(body: ReadRow[], lexicon: Lexicon): Candidate[] {
  const examined = body
    .filter(({ text }) => /\w/.test(text) && !isFormField(text))
    .map(({ row, frames }) => examine(lexicon, row, frames));
  return examined.flatMap((upper, index) => {
    const next = examined[index + 1];
    if (isDirections(upper) || signsIn({ ...upper, next }) < SIGNS_TO_LOOK_AGAIN) return [];
    return { ...(next && completes(upper, next) ? join(lexicon, upper, next) : upper), next };
  });
}

/** Every row gets a second look before any gets a third, the doubtful first. One that is then sure is left alone. */
async function lookAgain(candidates: Candidate[], lexicon: Lexicon): Promise<void> {
  const urgency = (candidate: Candidate): number =>
    candidate.line.sure ? SIGNS_OF_A_LINE : signsIn(candidate);
  const queue = candidates.toSorted((a, b) => urgency(b) - urgency(a));
  for (const candidate of queue) {
    const frames = await candidate.row(candidate.looks.length);
    if (frames.length === 0) continue;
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
  const body = await readBody(rows);
  const kind = paperKind(body.map(({ text }) => text));
  if (kind === 'other') return [];
  const candidates = findCandidates(body, lexicon);
  await lookAgain(candidates, lexicon);
  const lines = candidates.filter(isLine);
  if (kind === 'untitled' && !lines.some(({ match }) => match === 'sure')) return [];
  return lines.slice(0, LIMITS.lines).map(({ line }) => line);
}
