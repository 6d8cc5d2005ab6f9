import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiClient } from '@furasira/dev/server/api-client';
import { startCodeCatcher } from '@furasira/dev/server/stand-ins/code-catcher';
import { afterAll, beforeAll, expect } from 'vitest';
import { startGsmaProvider } from '../../support/gsma-provider';
import { createEmptyDatabase } from './database';
import { runScript, type Environment, type Running } from './processes';

export type Site = Awaited<ReturnType<typeof openSite>>;
export type Api = Running & { url: string };
export type Person = Awaited<ReturnType<Site['signIn']>>;

/** What an operator begins with: an empty database, a folder, a mail server and a payment provider, all local. */
export async function openSite(extraSettings: Environment = {}) {
  const [database, folder, mail, provider] = await Promise.all([
    createEmptyDatabase(),
    mkdtemp(join(tmpdir(), 'furasira-')),
    startCodeCatcher(),
    startGsmaProvider(),
  ]);
  provider.manner = 'approveAtOnce';
  const settings = {
    DATABASE_URL: database.url,
    SECRET: randomUUID(),
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Furasira <codes@furasira.example>',
    FILES_DIR: join(folder, 'files'),
    PORT: '0',
    ...provider.settings,
    ...extraSettings,
  };
  const processes: Running[] = [];
  const apis: Api[] = [];

  function run(script: string, changes: Environment = {}) {
    const running = runScript(script, { ...settings, ...changes });
    processes.push(running);
    return running;
  }

  const runningApis = () => apis.filter((api) => api.isRunning());

  return {
    database,
    folder,
    mail,
    provider,
    settings,
    run,
    runningApis,
    log: () => processes.map((running) => running.output()).join(''),

    async startApi(changes?: Environment): Promise<Api> {
      const running = run('start', changes);
      const { msg } = await running.logged(/listening at/);
      const api = { ...running, url: /http\S+/.exec(msg)![0] };
      apis.push(api);
      return api;
    },

    async startWorker(changes?: Environment) {
      const worker = run('start:worker', changes);
      await worker.logged(/^worker started/);
      return worker;
    },

    async ops(...words: string[]) {
      const command = runScript('ops', { DATABASE_URL: database.url }, ...words);
      expect(await command.exitCode, command.output()).toBe(0);
    },

    /** By e-mail. Where two processes run, the code is asked of one and given to the other. */
    async signIn(identifier: string) {
      const [first, second = first] = runningApis();
      await new ApiClient(second!.url).call('POST /auth/code', { body: { identifier } });
      const { code } = mail.caught.find((caught) => caught.identifier === identifier)!;
      const { token } = await new ApiClient(first!.url).call('POST /auth/verify', {
        body: { identifier, code },
      });
      return Object.assign(new ApiClient(first!.url, token), {
        at: ({ url }: Api) => new ApiClient(url, token),
      });
    },

    /** Returns once a worker is in the middle of this job. */
    async jobUnderWay(name: string, id: string) {
      const taken = `select from graphile_worker.jobs where key = '${name}:${id}' and locked_at is not null`;
      await expect.poll(() => database.query(taken), { interval: 20 }).toHaveLength(1);
    },

    async close() {
      await Promise.all(processes.map((running) => running.kill()));
      await Promise.all([database.drop(), rm(folder, { recursive: true }), mail.close(), provider.close()]);
    },
  };
}

/** One site for the enclosing file. */
export function useSite(extraSettings?: Environment) {
  const site = {} as Site;
  beforeAll(async () => void Object.assign(site, await openSite(extraSettings)));
  afterAll(() => site.close());
  return site;
}
