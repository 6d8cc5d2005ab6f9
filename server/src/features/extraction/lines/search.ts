import { NO_LETTER, type Frame } from '../frames';
import { END, UNSEEN, type Field, type Note, type State } from './pattern';

/** One way to understand a row: what each field says, and the frame at which it was noted. */
export interface Reading {
  cost: number;
  fields: Partial<Record<Field, { text: string; frame: number }>>;
}

interface Path extends Reading {
  state: State;
  /** A letter may last several frames. */
  heldLetter: string;
  /** Paths that have noted the same things in the same state are merged. */
  noted: string;
}

interface Move {
  to: State;
  cost: number;
  notes: Note[];
}

const BEAM = 17;
const MOST_PATHS = 120;
const UNSEEN_COST = 8;
const IGNORED_LETTER_COST = 9;
const IGNORED_SPACE_COST = 2;
const FINISH = 'finish';

const movesOf = new WeakMap<State, Map<string, Move[]>>();

/** Where each letter leads from a state, through any arcs that read nothing. */
function movesFrom(start: State): Map<string, Move[]> {
  const known = movesOf.get(start);
  if (known) return known;
  const moves = new Map<string, Move[]>();
  const add = (letter: string, move: Move): unknown =>
    moves.set(letter, [...(moves.get(letter) ?? []), move]);
  function follow(from: Move): void {
    if (from.to === END) add(FINISH, from);
    for (const { to, letter, cost = 0, note } of from.to()) {
      const move = { to, cost: from.cost + cost, notes: note ? [...from.notes, note] : from.notes };
      if (letter === undefined) follow(move);
      else add(letter, move);
    }
  }
  follow({ to: start, cost: 0, notes: [] });
  movesOf.set(start, moves);
  return moves;
}

function take(path: Path, move: Move, heldLetter: string, cost: number, frame: number): Path {
  let { fields, noted } = path;
  for (const [field, text] of move.notes) {
    const before = fields[field];
    if (before && text === '') continue;
    fields = { ...fields, [field]: { text: (before?.text ?? '') + text, frame } };
    noted += before ? text : `|${field}=${text}`;
  }
  return { state: move.to, cost: cost + move.cost, heldLetter, fields, noted };
}

function optionsOf({ options }: Frame): Frame['options'] {
  const costOf = (wanted: string): number => options.find(([letter]) => letter === wanted)?.[1] ?? Infinity;
  const silence = Math.min(costOf(NO_LETTER), costOf(' ') + IGNORED_SPACE_COST, IGNORED_LETTER_COST);
  const all: Frame['options'] = [
    [NO_LETTER, silence],
    [UNSEEN, UNSEEN_COST],
  ];
  return all.concat(options.filter(([letter]) => letter !== NO_LETTER)).sort((a, b) => a[1] - b[1]);
}

function cheapestDistinct(paths: Path[]): Path[] {
  const kept: Path[] = [];
  const byState = new Map<State, Path[]>();
  for (const path of paths.sort((a, b) => a.cost - b.cost)) {
    if (kept.length === MOST_PATHS || path.cost > (kept[0] ?? path).cost + BEAM) break;
    const rivals = byState.get(path.state) ?? [];
    if (rivals.some((rival) => rival.heldLetter === path.heldLetter && rival.noted === path.noted)) continue;
    rivals.push(path);
    byState.set(path.state, rivals);
    kept.push(path);
  }
  return kept;
}

function advance(paths: Path[], frame: Frame, index: number): Path[] {
  const options = optionsOf(frame);
  const next: Path[] = [];
  let limit = Infinity;
  function keep(path: Path): void {
    next.push(path);
    limit = Math.min(limit, path.cost + BEAM);
  }
  for (const path of paths) {
    for (const [letter, letterCost] of options) {
      const cost = path.cost + letterCost;
      if (cost > limit) break;
      if (letter === NO_LETTER || letter === path.heldLetter) {
        keep({ ...path, cost, heldLetter: letter });
        continue;
      }
      for (const move of movesFrom(path.state).get(letter) ?? []) {
        if (cost + move.cost <= limit) keep(take(path, move, letter, cost, index));
      }
    }
  }
  return cheapestDistinct(next);
}

/** The likeliest ways in which the frames fit a pattern, best first: a beam search over CTC output. */
export function search(frames: Frame[], start: State): Reading[] {
  const paths = frames.reduce(advance, [
    { state: start, cost: 0, heldLetter: NO_LETTER, fields: {}, noted: '' },
  ]);
  return cheapestDistinct(
    paths.flatMap((path) =>
      (movesFrom(path.state).get(FINISH) ?? []).map((move) =>
        take(path, move, NO_LETTER, path.cost, frames.length),
      ),
    ),
  );
}
