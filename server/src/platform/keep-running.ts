import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

const RETRY_MS = 1000;

// Unbatched, an outcome that cannot be recorded is an unhandled rejection, which ends the whole process.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

function firstFailure({ events, promise }: Runner): Promise<unknown> {
  return Promise.race([promise, once(events, 'worker:getJob:error'), once(events, 'pool:fatalError')]);
}

/** Waits for its jobs. `stop` rejects when the runner has already stopped itself. */
async function retire(runner: Runner | undefined): Promise<void> {
  await runner?.stop().catch(() => undefined);
}

/**
 * A runner may not outlive a database outage: it shuts down if a job ends meanwhile, and never takes another job if
 * its first query failed. So it is replaced at its first failure, as soon as the database allows.
 */
export async function keepRunning(options: RunnerOptions, log: Logger): Promise<Pick<Runner, 'stop'>> {
  const stopping = new AbortController();
  const toldToStop = once(stopping.signal, 'abort');
  const start = (): Promise<Runner> => run({ ...options, preset });

  async function supervise(runner: Runner | undefined): Promise<void> {
    await Promise.race([runner ? firstFailure(runner) : pause(RETRY_MS), toldToStop]);
    if (stopping.signal.aborted) return retire(runner);
    if (!runner)
      return supervise(await start().catch((err: unknown) => void log.warn({ err }, 'worker not restarted')));
    // Not awaited, since a broken runner may never finish stopping.
    void retire(runner);
    return supervise(undefined);
  }

  const supervising = supervise(await start());
  return {
    stop() {
      stopping.abort();
      return supervising;
    },
  };
}
