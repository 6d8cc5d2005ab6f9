import { POSITION_EVERY_MS, POSITIONS_PER_BURST } from '@furasira/contract/rules/deliveries';
import type { Point } from '@furasira/contract/rules/geo';
import type { Fix } from '../device/background-location';

// iOS reports every second whatever is asked, and Android a little early or late.
const LEAST_GAP_MS = 0.9 * POSITION_EVERY_MS;

/** Sends fixes at the agreed pace. Those that `send` fails on wait, and go with the next, each with its own age. */
export function createPositionOutbox(send: (fixes: Fix[]) => Promise<void>): (fixes: Fix[]) => Promise<void> {
  let waiting: (Point & { takenAt: number })[] = [];
  let lastTakenAt = -Infinity;

  return async (fixes) => {
    const lastBefore = lastTakenAt;
    for (const { ageMs, ...point } of fixes) {
      const takenAt = Date.now() - ageMs;
      // Either way, because the phone's clock can be set back during a ride.
      if (Math.abs(takenAt - lastTakenAt) < LEAST_GAP_MS) continue;
      lastTakenAt = takenAt;
      waiting = [...waiting, { ...point, takenAt }].slice(-POSITIONS_PER_BURST);
    }
    if (lastTakenAt === lastBefore) return;

    const burst = waiting;
    await send(burst.map(({ takenAt, ...point }) => ({ ...point, ageMs: Date.now() - takenAt }))).then(
      () => (waiting = waiting.filter((fix) => !burst.includes(fix))),
      () => undefined,
    );
  };
}
