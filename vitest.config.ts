import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/src/**/*.test.ts', 'benchmarks/faults/*.test.ts'],
          globalSetup: 'packages/testing/src/server/globalSetup.ts',
          // Each test file starts its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
          // No airport in the tests uses this zone, so code that reads the process's zone fails them.
          env: { TZ: 'Asia/Kathmandu' },
        },
      },
    ],
  },
});
