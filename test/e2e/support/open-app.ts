import type { Page } from '@playwright/test';
import { createStore } from 'jotai';

import type { AppContext } from '@/state/app-context';

import { createFakeServices, type FakeServices } from '../../../dev/fake-services';

declare global {
  interface Window {
    fairlead: { services: FakeServices };
  }
}

type Seed = (context: AppContext) => Promise<unknown>;

export interface OpenAppOptions {
  /** Default: `fresh`, an installation without sample data. */
  scenario?: 'fresh' | 'sample';
  /** Runs in Node on empty stand-ins. What it stores replaces any sample data. */
  seed?: Seed;
  /** The `sample` scenario always has Pro. */
  isPro?: boolean;
  path?: string;
  searchParams?: Record<string, string>;
}

async function seedStorage(page: Page, scenario: string, seed: Seed): Promise<void> {
  const services = createFakeServices();
  await seed({ store: createStore(), services });
  // The names of the BrowserMaps in dev/browser-entry.ts.
  const maps = {
    [`fairlead.${scenario}.values`]: Object.fromEntries(services.keyValueStore.values),
    [`fairlead.${scenario}.keychain`]: Object.fromEntries(services.keychain.items),
  };
  await page.addInitScript((initialMaps) => {
    // Init scripts also run in frames, and after a reload, which must keep the app's changes.
    if (window === window.top) {
      for (const [name, entries] of Object.entries(initialMaps)) {
        sessionStorage.setItem(name, sessionStorage.getItem(name) ?? JSON.stringify(entries));
      }
    }
  }, maps);
}

/** Opens the dev entry and waits until `window.fairlead` holds its services. */
export async function openDevEntry(
  page: Page,
  { scenario = 'fresh', seed, isPro = false, path = '/', searchParams }: OpenAppOptions = {},
): Promise<void> {
  // Under a dev server, saving a file would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
  if (seed) {
    await seedStorage(page, scenario, seed);
  }

  const query = new URLSearchParams({ scenario, ...(isPro && { pro: '' }), ...searchParams });
  await page.goto(`${path}?${query}`);
  await page.waitForFunction(() => 'fairlead' in window);
}
