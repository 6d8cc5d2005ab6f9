import { LIMITS } from '@furasira/contract/rules/limits';
import { DOSE_LENGTH } from '@furasira/contract/rules/medicines';
import type { ExtractedLine } from '../../../platform/providers/extractor';
import { textOf, type Frame, type Row } from '../frames';
import { search } from '../search/search';
import type { Lexicon } from './lexicon';
import { isFormField, isTitle, paperKind } from './paper-kind';
import { parseLine, type ParsedRow } from './parse-line';
import { completes, isDirections, isSentence, SIGNS_OF_A_LINE, SIGNS_TO_LOOK_AGAIN, signsIn } from './signs';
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

function examine(lexicon: Lexicon, row: Row, frames: Frame[], earlier: Look[] = []): Examined {
  const looks = [...earlier, { frames, readings: search(frames, lexicon.row) }];
  return { row, looks, ...parseLine(looks, lexicon) };
}

const signsOf = (candidate: Candidate): number => signsIn(candidate, candidate.next);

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
    const [next, afterNext] = examined.slice(index + 1);
    if (isDirections(upper) || signsIn(upper, next) < SIGNS_TO_LOOK_AGAIN) return [];
    const below = next && isDirections(next) ? [next, afterNext] : [next];
    const rest = below.find((lower) => lower && completes(upper, lower));
    return { ...(rest ? join(lexicon, upper, rest) : upper), next };
  });
}

/** Every row gets a second look before any gets a third, the doubtful first. One that is then sure is left alone. */
async function lookAgain(candidates: Candidate[], lexicon: Lexicon): Promise<void> {
  const urgency = (candidate: Candidate): number =>
    candidate.line.sure ? SIGNS_OF_A_LINE : signsOf(candidate);
  const queue = candidates.toSorted((a, b) => urgency(b) - urgency(a));
  for (const candidate of queue) {
    const frames = await candidate.row(candidate.looks.length);
    if (frames.length === 0) continue;
    Object.assign(candidate, examine(lexicon, candidate.row, frames, candidate.looks));
    if (!candidate.line.sure && signsOf(candidate) >= SIGNS_OF_A_LINE) queue.push(candidate);
  }
}

function isLine(candidate: Candidate): boolean {
  const { has, line, looks } = candidate;
  const fits = line.name !== '' && line.name.length <= LIMITS.nameLength && line.dose.length <= DOSE_LENGTH;
  return (
    fits &&
    has('name') &&
    !isSentence(candidate) &&
    signsOf(candidate) >= SIGNS_OF_A_LINE &&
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
