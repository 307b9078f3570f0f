import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

const builtPort = Number(process.env.TEST_PORT ?? 8790);
const devPort = builtPort + 1;

/** The address of a running `npm run dev`, to try tests on it without building first. */
const APP_URL = process.env.APP_URL;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    launchOptions: chromiumLaunchOptions(),
  },
  projects: [
    {
      name: 'built',
      testIgnore: '*.dev.spec.ts',
      use: { baseURL: APP_URL ?? `http://localhost:${builtPort}` },
    },
    {
      name: 'dev',
      testMatch: '*.dev.spec.ts',
      use: { baseURL: APP_URL ?? `http://localhost:${devPort}` },
    },
  ],
  globalSetup: './test/browser/support/warmDevServer.ts',
  webServer: APP_URL
    ? []
    : [
        {
          command: 'npm start',
          env: { PORT: String(builtPort) },
          port: builtPort,
          timeout: 400_000,
        },
        { command: `npm run dev -- --port ${devPort}`, port: devPort, timeout: 120_000 },
      ],
});
