import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { runExpo } from '@furasira/dev/tools/expo';
import Fastify from 'fastify';

/** Builds the dev app for the browser and serves it, unless APP_URL names one that is already running. */
export default async function serveWebApp() {
  if (process.env.APP_URL) return undefined;
  const root = fileURLToPath(new URL('../results/web', import.meta.url));
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify', '--output-dir', root]);
  const site = Fastify().register(fastifyStatic, { root });
  process.env.APP_URL = await site.listen({ host: '127.0.0.1', port: 0 });
  return () => site.close();
}
