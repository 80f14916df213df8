import type { Locator, Page } from '@playwright/test';

import type { AppContext } from '@/state/app-context';

import type { FakeBillingOptions } from '../../../dev/billing.fake';
import { createTestHost, storeTestRecords } from '../../support/test-records';

export function getPaywall(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Fairlead Pro' });
}

export async function pressPaywallButton(page: Page, name: string | RegExp): Promise<void> {
  await getPaywall(page).getByRole('button', { name }).click();
}

export function configureBilling(page: Page, options: Partial<FakeBillingOptions>): Promise<void> {
  return page.evaluate((changes) => window.fairlead.services.billing.configure(changes), options);
}

export function storeTwoHosts(context: AppContext): Promise<void> {
  const hosts = [createTestHost({ id: 'web-01' }), createTestHost({ id: 'web-02' })];
  return storeTestRecords(context, { hosts });
}
