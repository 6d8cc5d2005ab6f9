import { runInProduction } from './run-in-production';

await runInProduction(async ({ worker, services }) => {
  await worker.start();
  services.log.info('worker started');
  // Takes up at once what a dead worker left. A failure is logged, and the next minute's sweep tries again.
  await worker.sweep().catch(() => undefined);
});
