import { EventEmitter, once } from 'node:events';
import { expect, test, type Page, type WebSocketRoute } from '@playwright/test';
import { captureScreen } from './capture';

export const INSETS = { top: 32, bottom: 16 };

export type Phone = Awaited<ReturnType<typeof asPhone>>;

/** A page with a notch and a navigation bar, and the few verbs that journeys are written in. */
export async function asPhone(page: Page, apiUrl: string) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });

  let reachable = true;
  const network = new EventEmitter();
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    // Held, not closed: a mocked close raises no error, so Socket.IO would sit out its 20 s time-out.
    if (!reachable) await once(network, 'back');
    sockets.push(socket, socket.connectToServer());
  });

  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  return Object.assign(page, {
    text,
    button,
    /** The topmost one wins, so a sheet's button is found before its twin underneath. */
    touch: (name: string | RegExp) => button(name).last().click(),
    openTab: (name: string) => page.getByRole('link', { name, exact: true }).click(),
    write: (label: string, value: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value),
    sees: (words: string | RegExp, timeout?: number) => expect(text(words).first()).toBeVisible({ timeout }),

    /** Cuts or restores the way to the API. The app itself still loads, as it does on a phone. */
    async setReachable(value: boolean) {
      reachable = value;
      if (value) return page.unroute(`${apiUrl}/**`).then(() => void network.emit('back'));
      await page.route(`${apiUrl}/**`, (route) => route.abort());
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },

    /** Marks a screen for `npm run screens`, which photographs and audits it. A plain run passes by. */
    async capture(name: string) {
      if (test.info().project.name === 'screens') await captureScreen(page, name);
    },
  });
}
