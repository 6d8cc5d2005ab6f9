import type { Reading } from './search';

export interface Vote {
  winner: string;
  /** How much more the runner-up costs. */
  lead: number;
  ranking: string[];
}

/** No single look at a row can rule a value out by more than this. */
const VETO = 12;

/** Ranks the values of one field over several looks at the same row. */
export function vote<Look extends Reading>(
  looks: Look[][],
  valueOf: (reading: Look) => string,
  priorCost: (value: string) => number = () => 0,
): Vote {
  const ballots = looks.map((readings) => {
    const best = Math.min(...readings.map(({ cost }) => cost));
    const costs = new Map<string, number>();
    for (const reading of readings) {
      const value = valueOf(reading);
      costs.set(value, Math.min(costs.get(value) ?? VETO, reading.cost - best));
    }
    return costs;
  });
  const costOf = (value: string): number =>
    priorCost(value) + ballots.reduce((sum, costs) => sum + (costs.get(value) ?? VETO), 0) / ballots.length;
  const ranking = [...new Set(ballots.flatMap((costs) => [...costs.keys()]))].sort(
    (a, b) => costOf(a) - costOf(b),
  );
  const [winner = '', runnerUp] = ranking;
  return { winner, ranking, lead: runnerUp === undefined ? VETO : costOf(runnerUp) - costOf(winner) };
}
