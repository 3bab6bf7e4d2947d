import type { DEMO_AIRPORTS, DemoUserKey } from '@airfield/dev/demo/accounts';
import { signInToDemo } from '@airfield/dev/demo/signInToDemo';
import { createTestAirport, type TestAirport } from '@airfield/testing/airports';
import type { ApiClient } from '@airfield/testing/apiClient';
import { test as baseTest, expect } from '@playwright/test';
import { createPreviewDriver, type PreviewDriver } from './previewDriver.ts';

export function getServerUrl(): string {
  return String(process.env.SERVER_URL);
}

/** Tests share the demo airports, so they change them only offline. Use the `airport` fixture for real writes. */
export function signInAs(userKey: DemoUserKey, airportKey?: keyof typeof DEMO_AIRPORTS): Promise<ApiClient> {
  return signInToDemo(getServerUrl(), userKey, airportKey);
}

export const test = baseTest.extend<{ app: PreviewDriver; airport: TestAirport }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(await createPreviewDriver(page, getServerUrl()));
    expect(uncaughtErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  airport: async ({}, provide) => provide(await createTestAirport(getServerUrl())),
});
