import { runInProduction } from './run-in-production';

await runInProduction(async ({ worker, services }) => {
  await worker.start();
  services.log.info('worker started');
});
