import { test as base, expect } from '@playwright/test';

import { startBridge } from '../../../dev/bridge/bridge-server';
import { createNodeServices } from '../../../dev/bridge/node-services';
import { ServerGroup } from '../../../dev/servers/server-group';
import { type OpenAppOptions, openDevEntry } from './open-app';

/** Under a dev server, Reanimated reports the `reducedMotion` option of playwright.config.ts. */
const REDUCED_MOTION_NOTICE = /^\[Reanimated\] Reduced motion setting is enabled/;

interface Fixtures {
  /** Opens the app on stand-ins, or with `live` on the real engine. Call it once per test. */
  openApp: (options?: OpenAppOptions & { live?: boolean }) => Promise<void>;
  /** Servers that stop after the test. */
  servers: ServerGroup;
  /** A console error, a warning or an uncaught exception fails a test unless a pattern here matches. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern, so it cannot be a plain parameter.
  // eslint-disable-next-line no-empty-pattern
  servers: async ({}, provide) => {
    const servers = new ServerGroup();
    await provide(servers);
    await servers.stop();
  },

  openApp: async ({ page, servers, baseURL }, provide, testInfo) => {
    await provide(async ({ live = false, ...options } = {}) => {
      if (!live) {
        return openDevEntry(page, options);
      }
      // The first use compiles the engine, which must not count against the test's timeout.
      const buildStartMs = Date.now();
      const nodeServices = createNodeServices(servers);
      testInfo.setTimeout(testInfo.timeout + Date.now() - buildStartMs);

      const bridge = servers.add(await startBridge(new URL(baseURL ?? '').origin, nodeServices));
      const searchParams = { ...options.searchParams, ...bridge.searchParams };
      return openDevEntry(page, { ...options, searchParams });
    });
  },

  expectedErrors: [
    // Depending on `servers` runs the check before they stop, which the page may report as an error.
    async ({ page, servers: _servers }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // Chromium's own warnings, such as those of its software GL driver, have no arguments.
        const isScriptWarning = message.type() === 'warning' && message.args().length > 0;
        if (message.type() === 'error' || isScriptWarning) {
          errors.push(message.text());
        }
      });

      const patterns = [REDUCED_MOTION_NOTICE];
      await provide(patterns);

      const unexpectedErrors = errors.filter(
        (error) => !patterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors, warnings and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
