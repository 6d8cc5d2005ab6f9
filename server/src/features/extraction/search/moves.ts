import { END, type Arc, type Field, type Note, type Pattern, type State } from './pattern';

/** A state in which the search can wait for a letter. Its moves are worked out on the first visit. */
export interface Stop {
  state: State;
  /** By the letter's code, cheapest first. */
  moves: Move[][] | undefined;
}

/** Any arcs that read nothing, then one that reads a letter. */
export interface Move {
  to: Stop;
  cost: number;
  lookAlikeCost: number;
  notes: Note[];
  /** The notes that make one reading differ from another. */
  says: string;
}

/** The letter that follows a row's last. */
export const FINISH = '\n';

const DECISIVE: Field[] = ['name', 'dose', 'qty'];
const NONE: Move[] = [];
const stops = new WeakMap<State, Stop>();

function stopAt(state: State): Stop {
  const stop = stops.get(state) ?? { state, moves: undefined };
  stops.set(state, stop);
  return stop;
}

export const startOf = (pattern: Pattern): Stop => stopAt(pattern(END));

function follow(moves: Move[][], state: State, costSoFar: number, notesSoFar: Note[]): Move[][] {
  const arcs: Arc[] = state === END ? [{ to: END, letter: FINISH }] : state();
  for (const { to, letter, cost = 0, lookAlike, note } of arcs) {
    const notes = note ? [...notesSoFar, note] : notesSoFar;
    if (letter === undefined) {
      follow(moves, to, costSoFar + cost, notes);
      continue;
    }
    const says = notes
      .map(([field, text]) => (DECISIVE.includes(field) ? field.charAt(0) + text : ''))
      .join('');
    const code = letter.charCodeAt(0);
    moves[code] = [
      ...(moves[code] ?? NONE),
      { to: stopAt(to), cost: costSoFar + cost, lookAlikeCost: lookAlike ? cost : 0, notes, says },
    ].sort((a, b) => a.cost - b.cost);
  }
  return moves;
}

export function movesFrom(stop: Stop, letter: string): Move[] {
  stop.moves ??= follow([], stop.state, 0, []);
  return stop.moves[letter.charCodeAt(0)] ?? NONE;
}
