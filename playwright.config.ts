import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { AppOptions } from './e2e/support/fixtures';
import { SCREENSHOT_PROJECTS } from './e2e/support/screenshotProjects';

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // Each worker runs a server and up to two phones, which is enough for one or two cores.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Karachi',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testMatch: 'benchmarks/**' },
    ...SCREENSHOT_PROJECTS,
  ],
});
