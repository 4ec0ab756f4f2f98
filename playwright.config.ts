import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './e2e/support/playwright/chromium';

// Playwright empties its output directory, so parallel runs need one each. Workers inherit it.
process.env.TEST_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;
process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  globalSetup: './e2e/support/playwright/globalSetup.ts',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY,
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  // Playwright's own '50%' counts the host's cores, also in a container that may use only a few.
  workers: process.env.CI ? Math.ceil(availableParallelism() / 2) : 1,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
});
