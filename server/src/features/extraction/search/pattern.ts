/**
 * Regular expressions with costs, for text that is only probable. A cost is a natural logarithm,
 * as in a frame: a path that costs 2.3 more is ten times less likely.
 */

export type Field =
  | 'nameStart'
  | 'name'
  | 'nameEnd'
  | 'extraWord'
  | 'dose'
  | 'qty'
  | 'marker'
  | 'form'
  | 'pack'
  | 'directions'
  | 'stray';
export type Note = [field: Field, text: string];

/** An arc with no letter is followed without reading one. */
export interface Arc {
  to: State;
  letter?: string;
  cost?: number;
  /** The letter only resembles the one that was written. */
  lookAlike?: boolean;
  note?: Note;
}

/** Lazy, so that a pattern of thousands of names is only unfolded where a row leads. */
export type State = () => Arc[];
export type Pattern = (next: State) => State;

export const END: State = () => [];
/** Stands for a letter that the recogniser did not see at all. */
export const UNSEEN = '?';

export const sequence =
  (...parts: Pattern[]): Pattern =>
  (next) =>
    parts.reduceRight((rest, part) => part(rest), next);

export const either =
  (...choices: Pattern[]): Pattern =>
  (next) => {
    let arcs: Arc[] | undefined;
    return () => (arcs ??= choices.flatMap((choice) => choice(next)()));
  };

export const costing =
  (cost: number): Pattern =>
  (to) =>
  () => [{ to, cost }];

export const noting =
  (field: Field, text = ''): Pattern =>
  (to) =>
  () => [{ to, note: [field, text] }];

export const anyOf =
  (letters: string, cost = 0, lookAlike = false): Pattern =>
  (to) =>
  () =>
    Array.from(letters, (letter) => ({ to, letter, cost, lookAlike }));

export const optional = (part: Pattern, costOfAbsence = 0): Pattern => either(part, costing(costOfAbsence));

export const repeated =
  (part: Pattern): Pattern =>
  (next) => {
    const loop: State = () => [{ to: next }, { to: again }];
    const again = part(loop);
    return loop;
  };
