import { NO_LETTER, trustIn, type Frame } from '../frames';
import { FINISH, movesFrom, type Move, type Stop } from './moves';
import { UNSEEN, type Field, type Note } from './pattern';

/** One way to understand a row: what each field says, with the frame and the misfit so far when it was noted. */
export interface Reading {
  cost: number;
  /** The part of the cost that comes from departing from what the recogniser saw. */
  misfit: number;
  fields: Partial<Record<Field, { text: string; frame: number; misfit: number }>>;
}

interface Trail {
  notes: Note[];
  frame: number;
  misfit: number;
  before: Trail | undefined;
}

interface Path {
  stop: Stop;
  cost: number;
  misfit: number;
  /** A letter may last several frames. */
  heldLetter: string;
  /** The texts noted so far. Paths that differ in nothing else but cost are merged. */
  said: string;
  trail: Trail | undefined;
}

const NO_MOVES: Move[] = [];
const BEAM = 14;
const MOST_PATHS = 100;
const MOST_PATHS_AT_A_STOP = 10;
const UNSEEN_COST = 7;
const IGNORED_LETTER_COST = 8;
const IGNORED_SPACE_COST = 4;

function take(path: Path, move: Move, heldLetter: string, letterCost: number, frame: number): Path {
  const { to: stop, notes } = move;
  return {
    stop,
    cost: path.cost + letterCost + move.cost,
    misfit: path.misfit + letterCost,
    heldLetter,
    said: path.said + move.says,
    trail: notes.length > 0 ? { notes, frame, misfit: path.misfit, before: path.trail } : path.trail,
  };
}

function stay({ stop, cost, misfit, said, trail }: Path, heldLetter: string, letterCost: number): Path {
  return { stop, cost: cost + letterCost, misfit: misfit + letterCost, heldLetter, said, trail };
}

function optionsOf({ options }: Frame): Frame['options'] {
  const costOf = (wanted: string): number => options.find(([letter]) => letter === wanted)?.[1] ?? Infinity;
  const silence = Math.min(costOf(NO_LETTER), costOf(' ') + IGNORED_SPACE_COST, IGNORED_LETTER_COST);
  const always: Frame['options'] = [
    [NO_LETTER, silence],
    [UNSEEN, UNSEEN_COST],
  ];
  return always.concat(options.filter(([letter]) => letter !== NO_LETTER)).sort((a, b) => a[1] - b[1]);
}

/** Gathers paths, keeping the cheapest of those that are alike. */
function createBeam(): { admits: (cost: number) => boolean; add: (path: Path) => void; best: () => Path[] } {
  const byStop = new Map<Stop, Path[]>();
  const paths: Path[] = [];
  let limit = Infinity;
  return {
    admits: (cost) => cost <= limit,
    add(path) {
      limit = Math.min(limit, path.cost + BEAM);
      const rivals = byStop.get(path.stop) ?? [];
      let rival = rivals.find(({ heldLetter, said }) => heldLetter === path.heldLetter && said === path.said);
      if (rivals.length === MOST_PATHS_AT_A_STOP)
        rival ??= rivals.reduce((a, b) => (a.cost > b.cost ? a : b));
      if (rival) {
        if (path.cost < rival.cost) Object.assign(rival, path);
        return;
      }
      if (rivals.push(path) === 1) byStop.set(path.stop, rivals);
      paths.push(path);
    },
    best: () =>
      paths
        .filter(({ cost }) => cost <= limit)
        .sort((a, b) => a.cost - b.cost)
        .slice(0, MOST_PATHS),
  };
}

function advance(paths: Path[], frame: Frame, index: number, trust: number): Path[] {
  const beam = createBeam();
  for (const [letter, oddsCost] of optionsOf(frame)) {
    const letterCost = trust * oddsCost;
    for (const path of paths) {
      if (!beam.admits(path.cost + letterCost)) break;
      if (letter === NO_LETTER || letter === path.heldLetter) {
        beam.add(stay(path, letter, letterCost));
        continue;
      }
      for (const move of movesFrom(path.stop).get(letter) ?? NO_MOVES) {
        if (beam.admits(path.cost + letterCost + move.cost))
          beam.add(take(path, move, letter, letterCost, index));
      }
    }
  }
  return beam.best();
}

/** A row may break off in mid-word, which leaves something on it unexplained. */
function endingsFrom(stop: Stop): Move[] {
  return (
    movesFrom(stop).get(FINISH) ?? [{ to: stop, cost: IGNORED_LETTER_COST, notes: [['stray', '']], says: '' }]
  );
}

function fieldsOf(trail: Trail | undefined): Reading['fields'] {
  if (!trail) return {};
  const fields = fieldsOf(trail.before);
  for (const [field, text] of trail.notes)
    fields[field] = { text: (fields[field]?.text ?? '') + text, frame: trail.frame, misfit: trail.misfit };
  return fields;
}

/** The likeliest ways in which the frames fit a pattern, best first: a beam search over CTC output. */
export function search(frames: Frame[], start: Stop): Reading[] {
  const trust = trustIn(frames);
  const origin: Path = { stop: start, cost: 0, misfit: 0, heldLetter: NO_LETTER, said: '', trail: undefined };
  return frames
    .reduce((paths, frame, index) => advance(paths, frame, index, trust), [origin])
    .flatMap((path) => endingsFrom(path.stop).map((move) => take(path, move, NO_LETTER, 0, frames.length)))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_PATHS)
    .map(({ cost, misfit, trail }) => ({ cost, misfit, fields: fieldsOf(trail) }));
}
