import { runInProduction } from './run-in-production';

await runInProduction(({ api, services: { settings } }) =>
  api.listen({ host: settings.HOST, port: settings.PORT }),
);
