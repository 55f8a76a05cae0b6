import { defineConfig } from '@playwright/test';
import { SERVER_PORT } from './test/support/app';
import { launchOptions, phone } from './test/support/chromium';

/** With E2E_SERVER_PORT, points the tests at a running `npm run dev` in place of a fresh export. */
const runningApp = process.env.E2E_APP_URL;
const server = `http://127.0.0.1:${SERVER_PORT}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Maps and 3D are drawn in software here. These only end a test that hangs.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...phone,
    baseURL: runningApp ?? server,
    launchOptions,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningApp
    ? undefined
    : {
        command: `npx tsx test/support/serveExport.ts ${SERVER_PORT}`,
        cwd: __dirname,
        url: `${server}/health`,
        timeout: 900_000,
      },
});
