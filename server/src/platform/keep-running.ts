import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

const RETRY_MS = 2000;

// Unbatched, an outcome that cannot be recorded is an unhandled rejection, which ends the whole process.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** A runner shuts down when a job ends while the database is away. This starts another, until it is stopped. */
export async function keepRunning(options: RunnerOptions, log: Logger): Promise<Pick<Runner, 'stop'>> {
  const stopping = new AbortController();
  const toldToStop = once(stopping.signal, 'abort');
  const start = (): Promise<Runner> => run({ ...options, preset });

  async function supervise(runner: Runner | undefined): Promise<void> {
    await Promise.race([runner?.promise ?? pause(RETRY_MS), toldToStop]);
    // `stop` rejects when the runner is already shutting down.
    if (stopping.signal.aborted) return runner?.stop().catch(() => runner.promise);
    return supervise(await start().catch((err: unknown) => void log.warn({ err }, 'worker not restarted')));
  }

  const supervising = supervise(await start());
  return {
    stop() {
      stopping.abort();
      return supervising;
    },
  };
}
