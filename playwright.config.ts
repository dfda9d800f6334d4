import { defineConfig } from '@playwright/test';

// Playwright empties its output directory, so concurrent runs each need their own. Workers
// inherit this variable from the main process.
process.env.GEARPROOF_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.GEARPROOF_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    { name: 'seed', testDir: 'e2e/support', testMatch: 'seed.setup.ts', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      // Subdirectories hold helpers.
      testMatch: /e2e\/screenshots\/[^/]+\.ts$/,
      dependencies: ['seed'],
      // Without motion, no picture catches a sheet in mid-animation.
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
