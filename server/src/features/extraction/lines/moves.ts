import { END, type Field, type Note, type Pattern, type State } from './pattern';

/** A state in which the search can wait for a letter. Its moves are worked out on the first visit. */
export interface Stop {
  state: State;
  moves: Map<string, Move[]> | undefined;
}

/** Any arcs that read nothing, then one that reads a letter. */
export interface Move {
  to: Stop;
  cost: number;
  notes: Note[];
  /** The notes that make one reading differ from another. */
  says: string;
}

/** The letter that follows a row's last. */
export const FINISH = '\n';

const DECISIVE: Field[] = ['name', 'dose', 'qty'];
const stops = new WeakMap<State, Stop>();

function stopAt(state: State): Stop {
  const stop = stops.get(state) ?? { state, moves: undefined };
  stops.set(state, stop);
  return stop;
}

export const startOf = (pattern: Pattern): Stop => stopAt(pattern(END));

function findMoves(start: State): Map<string, Move[]> {
  const moves = new Map<string, Move[]>();
  function add(letter: string, to: State, cost: number, notes: Note[]): void {
    const says = notes
      .map(([field, text]) => (DECISIVE.includes(field) ? field.charAt(0) + text : ''))
      .join('');
    moves.set(letter, [...(moves.get(letter) ?? []), { to: stopAt(to), cost, notes, says }]);
  }
  function follow(state: State, costSoFar: number, notesSoFar: Note[]): void {
    if (state === END) add(FINISH, END, costSoFar, notesSoFar);
    for (const { to, letter, cost = 0, note } of state()) {
      const notes = note ? [...notesSoFar, note] : notesSoFar;
      if (letter === undefined) follow(to, costSoFar + cost, notes);
      else add(letter, to, costSoFar + cost, notes);
    }
  }
  follow(start, 0, []);
  return moves;
}

export function movesFrom(stop: Stop): Map<string, Move[]> {
  return (stop.moves ??= findMoves(stop.state));
}
