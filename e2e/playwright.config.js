import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS } from '../scripts/lib/chromium';

// scripts/e2e.js starts the server and sets the environment variables that e2e/ reads.
export default defineConfig({
  testMatch: '*.spec.js',
  grepInvert: /@relay/,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: CHROMIUM_ARGS,
    },
  },
});
