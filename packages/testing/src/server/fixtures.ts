import { test } from 'vitest';
import { createTestAirport, type TestAirport } from '../airports.ts';
import { startTestServer, type TestServer } from './startTestServer.ts';

/** Vitest's `it` with two fixtures: a server for each file, and a new airport for each test. */
export const it = test.extend<{ server: TestServer; airport: TestAirport }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  airport: async ({ server }, provide) => {
    server.clock.setNow(null);
    await provide(await createTestAirport(server.url));
  },
});
