import { blame } from './platform/settings';
import { runInProduction } from './run-in-production';

await runInProduction(({ api, services: { settings } }) =>
  api.listen({ host: settings.HOST, port: settings.PORT }).catch(blame('HOST, PORT: cannot listen there')),
);
