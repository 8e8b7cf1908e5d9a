import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './tools/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
