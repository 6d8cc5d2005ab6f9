import type { Frame } from '../frames';
import type { Field } from '../search/pattern';
import type { Reading } from '../search/search';

/** One look at a row, and the ways to understand it, best first. */
export interface Look {
  frames: Frame[];
  readings: Reading[];
}

export interface Vote {
  winner: string;
  /** How much more the runner-up costs. */
  lead: number;
  unanimous: boolean;
  ranking: string[];
  /** The looks again, each narrowed to the readings that agree with the winner where some do. */
  agreeing: Look[];
}

/** No single look can count against a value by more than this. */
const VETO = 12;
/** The first look is the quick one. */
const FIRST_LOOK_WEIGHT = 0.5;

export const textIn =
  (field: Field) =>
  (reading: Reading): string =>
    reading.fields[field]?.text ?? '';

/** Ranks the values of one field over several looks at the same row. */
export function vote(
  looks: Look[],
  valueOf: (reading: Reading) => string,
  priorCost: (value: string) => number = () => 0,
): Vote {
  const ballots = looks.map(
    ({ readings }) =>
      new Map(
        readings.toReversed().map((reading) => [valueOf(reading), reading.cost - (readings[0]?.cost ?? 0)]),
      ),
  );
  const weightOf = (index: number): number =>
    (index === 0 ? FIRST_LOOK_WEIGHT : 1) / (FIRST_LOOK_WEIGHT + looks.length - 1);
  const meanCost = (value: string): number =>
    ballots.reduce(
      (sum, costs, index) => sum + weightOf(index) * Math.min(costs.get(value) ?? VETO, VETO),
      0,
    );
  const ranked = [...new Set(ballots.flatMap((costs) => [...costs.keys()]))]
    .map((value) => ({ value, cost: priorCost(value) + meanCost(value) }))
    .sort((a, b) => a.cost - b.cost);
  const winner = ranked[0]?.value ?? '';
  return {
    winner,
    lead: (ranked[1]?.cost ?? VETO) - (ranked[0]?.cost ?? VETO),
    unanimous: meanCost(winner) === 0,
    ranking: ranked.map(({ value }) => value),
    agreeing: looks.map((look) => {
      const readings = look.readings.filter((reading) => valueOf(reading) === winner);
      return readings.length > 0 ? { ...look, readings } : look;
    }),
  };
}
