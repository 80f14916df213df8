import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/servers/system-packages';
import { listScreenVariants, SCREEN_SIZES } from './test/screenshots/support/screen-variants';

export default defineConfig({
  globalSetup: './test/e2e/support/serve-dev-entry.ts',
  forbidOnly: Boolean(process.env.CI),
  // The report names a test that passed only on its second try as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // The global setup assigns this when it is unset, before the workers read this file.
    baseURL: process.env.FAIRLEAD_DEV_URL,
    actionTimeout: 30_000,
    colorScheme: 'dark',
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: SCREEN_SIZES['tablet-landscape'] } },
    ...listScreenVariants().map(({ name, viewport, colorScheme }) => ({
      name: `screenshots-${name}`,
      testDir: 'test/screenshots',
      // A chosen theme ignores the colour scheme, so one scheme is enough.
      testIgnore: colorScheme === 'light' ? 'themes.spec.ts' : [],
      metadata: { variantName: name },
      use: { viewport, colorScheme },
    })),
  ],
});
