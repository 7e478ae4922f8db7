import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/set-up.mjs';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.BROWSER_WORKERS ?? 2),
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'shots', testDir: 'e2e/shots', testMatch: '**/*.shots.ts' },
  ],
});
