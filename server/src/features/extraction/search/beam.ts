import type { Stop } from './moves';
import type { Note } from './pattern';

export interface Trail {
  notes: Note[];
  frame: number;
  misfit: number;
  before: Trail | undefined;
}

export interface Path {
  stop: Stop;
  cost: number;
  misfit: number;
  /** A letter may last several frames. */
  heldLetter: string;
  said: string;
  trail: Trail | undefined;
}

const WIDTH = 14;
const MOST_PATHS = 90;
const MOST_PATHS_AT_A_STOP = 10;

/** The paths worth following after one frame. Of those that differ only in cost, the cheapest stays. */
export class Beam {
  private readonly paths: Path[] = [];
  private readonly byStop = new Map<Stop, Path[]>();
  private limit = Infinity;

  admits(cost: number): boolean {
    return cost <= this.limit;
  }

  add(path: Path): void {
    this.limit = Math.min(this.limit, path.cost + WIDTH);
    const rivals = this.byStop.get(path.stop) ?? [];
    let rival = rivals.find(({ heldLetter, said }) => heldLetter === path.heldLetter && said === path.said);
    if (rivals.length === MOST_PATHS_AT_A_STOP) rival ??= rivals.reduce((a, b) => (a.cost > b.cost ? a : b));
    if (rival) {
      if (path.cost < rival.cost) Object.assign(rival, path);
      return;
    }
    if (rivals.push(path) === 1) this.byStop.set(path.stop, rivals);
    this.paths.push(path);
  }

  best(): Path[] {
    return this.paths
      .filter(({ cost }) => this.admits(cost))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_PATHS);
  }
}
