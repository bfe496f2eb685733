import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const APP_PORT = 8091;
/** Set to test against a preview that is already running. */
const runningAppUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu', '--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'states/**' },
    {
      name: 'states',
      testDir: 'e2e/states',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: runningAppUrl
    ? undefined
    : { command: `npm run dev:app -- --port ${APP_PORT}`, port: APP_PORT, timeout: 180_000 },
});
