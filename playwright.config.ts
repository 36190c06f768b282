import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PORT = 8090;
/** Set it to test a preview that is already running, such as that of `npm run dev`. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark', workers: 1 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && node e2e/support/servePreview.js dev/dist ${PORT}`,
        url: baseURL,
        timeout: 900_000,
      },
});
