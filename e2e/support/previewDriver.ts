import type { ApiClient } from '@airfield/testing/apiClient';
import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { captureScreen } from './captureScreen.ts';

export interface PreviewDriver {
  /** Loads `path`, signed in as `client` at its airport. Without a client, the stored session stays as it is. */
  openPath: (path: string, client?: ApiClient) => Promise<void>;
  /** Returns the topmost visible element with exactly this text. Screens lower in the stack stay in the DOM. */
  getText: (text: string | RegExp) => Locator;
  getLabeled: (label: string | RegExp) => Locator;
  /** Presses the element with this text or accessibility label. */
  press: (name: string | RegExp) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Waits for `expectedText`, then saves the screen as `name`. */
  captureScreen: (name: string, expectedText: string | RegExp) => Promise<void>;
}

export async function storeSession(page: Page, { serverUrl, airportId, tokens }: ApiClient): Promise<void> {
  const entries = {
    'durable:serverUrl': JSON.stringify({ formatVersion: 1, value: serverUrl }),
    'secure:session': JSON.stringify({
      formatVersion: 1,
      value: { ...tokens, serverUrl, receivedAtMs: Date.now() },
    }),
    [`cache:${serverUrl}|${tokens.user.id}|activeAirportId`]: airportId,
  };
  await page.goto(`${process.env.PREVIEW_URL}/metadata.json`);
  await page.evaluate((items) => Object.assign(localStorage, items), entries);
}

export async function createPreviewDriver(page: Page, serverUrl: string): Promise<PreviewDriver> {
  let isServerReachable = true;
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/events$/, async (socket) => {
    if (!isServerReachable) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });

  const getText: PreviewDriver['getText'] = (text) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const getLabeled: PreviewDriver['getLabeled'] = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  return {
    getText,
    getLabeled,
    async openPath(path, client) {
      if (client) await storeSession(page, client);
      await page.goto(`${process.env.PREVIEW_URL}${path}`);
    },
    press: (name) => getText(name).or(getLabeled(name)).last().click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    // Only the server is cut off: a phone keeps its own bundle and files when it is offline.
    async setOnline(isOnline) {
      isServerReachable = isOnline;
      if (isOnline) await page.unroute(`${serverUrl}/**`);
      else await page.route(`${serverUrl}/**`, (route) => route.abort());
      for (const socket of sockets.splice(0)) await socket.close();
      await page.evaluate(
        (eventName) => window.dispatchEvent(new Event(eventName)),
        isOnline ? 'online' : 'offline',
      );
    },
    async captureScreen(name, expectedText) {
      await getText(expectedText).or(getLabeled(expectedText)).last().waitFor();
      await captureScreen(page, name);
    },
  };
}
