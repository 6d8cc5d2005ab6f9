import { Logger, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Feature } from './feature';
import { keepRunning } from './keep-running';
import type { Services } from './services';

// Under one key, a sweep that failed or is still waiting is replaced by the next.
const EACH_MINUTE = '* * * * * sweep ?max=1&jobKey=sweep';

export interface Worker {
  /** Runs jobs as they come, and the sweeps each minute. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  sweep: () => Promise<void>;
  /** Runs the jobs that are waiting, and returns. */
  drain: () => Promise<void>;
}

export function createWorker(services: Services, features: Feature[]): Worker {
  const { log, database } = services;

  async function sweep(): Promise<void> {
    const failures: unknown[] = [];
    for (const step of features.flatMap((feature) => feature.sweeps ?? [])) {
      await step(services).catch((err: unknown) => {
        log.error({ err, sweep: step.name }, 'sweep failed');
        failures.push(err);
      });
    }
    if (failures.length > 0) throw new AggregateError(failures, 'A sweep failed');
  }

  const taskList: TaskList = { sweep };
  for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
    taskList[job.name] = (payload) => job.run(services, (payload as { id: string }).id);
  }

  const options: RunnerOptions = {
    pgPool: database.pool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => log[level === 'error' ? 'error' : 'debug'](message)),
  };

  let runner: Pick<Runner, 'stop'> | undefined;
  return {
    sweep,
    drain: () => runOnce(options),
    async start() {
      runner = await keepRunning({ ...options, concurrency: 4, crontab: EACH_MINUTE }, log);
    },
    stop: async () => runner?.stop(),
  };
}
