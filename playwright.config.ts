import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 480_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    actionTimeout: 60_000,
    // No demo airport uses this zone, so a time shown in the phone's zone stands out.
    timezoneId: 'Asia/Kathmandu',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none', '--disable-lcd-text'],
    },
  },
  projects: [
    { name: 'rendering', testDir: 'e2e/rendering' },
    { name: 'screenshots', testDir: 'e2e/screens' },
  ],
});
