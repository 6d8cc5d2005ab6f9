import type { LoginName } from '@furasira/dev/demo/logins';
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { asPhone, type Phone } from './phone';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

export { expect };

export const BADALABOUGOU = { latitude: 12.6215, longitude: -7.9905 };

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The demo city on a database of its own, with the worker running and the demo staff paused. */
  server: TestServer;
  /** A phone in Badalabougou, signed in as a test login or a user of the test's own, or signed out. */
  openPhone: (who?: LoginName | { token?: string }, options?: BrowserContextOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({ demo: true, ...serverOptions });
    await server.worker.start();
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (who, options) => {
      const token = typeof who === 'string' ? (await server.login(who)).token : who?.token;
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        geolocation: BADALABOUGOU,
        permissions: ['geolocation', 'camera', 'microphone'],
        // Far from Bamako, so that a screen which trusts the phone's zone shows the wrong hour.
        timezoneId: 'Asia/Tokyo',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        if (/^https?:\/\/(?!localhost|127\.0\.0\.1)/.test(request.url()))
          faults.push(`A request left for ${request.url()}`);
      });
      await context.addInitScript(
        (stored) => {
          if (!location.protocol.startsWith('http') || sessionStorage.getItem('apiUrl')) return;
          for (const [name, value] of Object.entries(stored)) if (value) sessionStorage.setItem(name, value);
        },
        { apiUrl: server.url, token },
      );
      const phone = await asPhone(await context.newPage(), server.url);
      await phone.goto(process.env.APP_URL!, { timeout: 120_000 });
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
