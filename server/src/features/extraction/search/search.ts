import { NO_LETTER, trustIn, type Frame } from '../frames';
import { Beam, type Path, type Trail } from './beam';
import { FINISH, movesFrom, type Move, type Stop } from './moves';
import { UNSEEN, type Field } from './pattern';

/** One way to understand a row. */
export interface Reading {
  cost: number;
  /** The part of the cost that comes from departing from what the recogniser saw. */
  misfit: number;
  /** What each field says, with the frame and the misfit so far when it was noted. */
  fields: Partial<Record<Field, { text: string; frame: number; misfit: number }>>;
}

const UNSEEN_COST = 7;
const IGNORED_LETTER_COST = 8;
const IGNORED_SPACE_COST = 4;

function take(
  path: Path,
  { to, cost, notes, says }: Move,
  heldLetter: string,
  letterCost: number,
  frame: number,
): Path {
  return {
    stop: to,
    cost: path.cost + letterCost + cost,
    misfit: path.misfit + letterCost,
    heldLetter,
    said: path.said + says,
    trail: notes.length > 0 ? { notes, frame, misfit: path.misfit, before: path.trail } : path.trail,
  };
}

function stay({ stop, cost, misfit, said, trail }: Path, heldLetter: string, letterCost: number): Path {
  return { stop, cost: cost + letterCost, misfit: misfit + letterCost, heldLetter, said, trail };
}

function costIn({ options }: Frame, wanted: string): number {
  return options.find(([letter]) => letter === wanted)?.[1] ?? Infinity;
}

function optionsOf(frame: Frame): Frame['options'] {
  const silence = Math.min(
    costIn(frame, NO_LETTER),
    costIn(frame, ' ') + IGNORED_SPACE_COST,
    IGNORED_LETTER_COST,
  );
  const always: Frame['options'] = [
    [NO_LETTER, silence],
    [UNSEEN, UNSEEN_COST],
  ];
  return always.concat(frame.options.filter(([letter]) => letter !== NO_LETTER)).sort((a, b) => a[1] - b[1]);
}

const isEmpty = (frame: Frame | undefined): boolean =>
  frame?.seen === NO_LETTER && (frame.options[1]?.[1] ?? Infinity) > UNSEEN_COST - 1;

function advance(paths: Path[], frame: Frame, index: number, trust: number): Path[] {
  const beam = new Beam();
  for (const [letter, oddsCost] of optionsOf(frame)) {
    const letterCost = trust * oddsCost;
    for (const path of paths) {
      if (!beam.admits(path.cost + letterCost)) break;
      if (letter === NO_LETTER || letter === path.heldLetter) {
        beam.add(stay(path, letter, letterCost));
        continue;
      }
      for (const move of movesFrom(path.stop, letter)) {
        if (!beam.admits(path.cost + letterCost + move.cost)) break;
        const next = take(path, move, letter, letterCost, index);
        // A look-alike is expected in a rough hand, and suspect in crisp print.
        next.misfit += trust ** 2 * move.lookAlikeCost;
        beam.add(next);
      }
    }
  }
  return beam.best();
}

/** A row may break off in mid-word, which leaves something on it unexplained. */
function endingFrom(stop: Stop): Move {
  return (
    movesFrom(stop, FINISH)[0] ?? {
      to: stop,
      cost: IGNORED_LETTER_COST,
      lookAlikeCost: 0,
      notes: [['stray', '']],
      says: '',
    }
  );
}

function fieldsOf(trail: Trail | undefined): Reading['fields'] {
  if (!trail) return {};
  const { notes, frame, misfit, before } = trail;
  const fields = fieldsOf(before);
  for (const [field, text] of notes)
    fields[field] = { text: (fields[field]?.text ?? '') + text, frame, misfit };
  return fields;
}

/** The likeliest ways in which the frames fit a pattern, best first: a beam search over CTC output. */
export function search(frames: Frame[], start: Stop): Reading[] {
  const trust = trustIn(frames);
  let paths: Path[] = [
    { stop: start, cost: 0, misfit: 0, heldLetter: NO_LETTER, said: '', trail: undefined },
  ];
  for (const [index, frame] of frames.entries()) {
    if (!isEmpty(frame) || !isEmpty(frames[index - 1])) paths = advance(paths, frame, index, trust);
  }
  return paths
    .map((path) => take(path, endingFrom(path.stop), NO_LETTER, 0, frames.length))
    .sort((a, b) => a.cost - b.cost)
    .map(({ cost, misfit, trail }) => ({ cost, misfit, fields: fieldsOf(trail) }));
}
