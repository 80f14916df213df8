import type { Page } from '@playwright/test';

import { DEFAULT_BILLING_OPTIONS, type FakeBillingOptions } from '../../dev/billing.fake';
import { expect, test } from '../e2e/support/fixtures';
import {
  configureBilling,
  getPaywall,
  pressPaywallButton,
  storeTwoHosts,
} from '../e2e/support/paywall';
import { capture } from './support/capture';

async function captureWithText(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await capture(page, name);
}

async function openPaywall(page: Page, options: Partial<FakeBillingOptions> = {}): Promise<void> {
  await expect(getPaywall(page)).toBeHidden();
  await configureBilling(page, { ...DEFAULT_BILLING_OPTIONS, ...options });
  await page.getByRole('button', { name: 'See Pro' }).click();
}

test('Paywall products', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp({ path: '/hosts', seed: storeTwoHosts });
  await captureWithText(page, 'hosts-free', '2 of 2 free hosts');

  await openPaywall(page, { availability: 'unresponsive' });
  await captureWithText(page, 'paywall-loading', 'Loading prices');
  await page.clock.fastForward(15_000);
  await captureWithText(page, 'paywall-timeout', 'No answer');

  const states: [string, Partial<FakeBillingOptions>, string][] = [
    ['paywall-unreachable', { availability: 'unreachable' }, 'Can’t reach'],
    ['paywall-not-allowed', { canMakePayments: false }, 'aren’t allowed'],
    ['paywall-product-missing', { missingPlans: ['annual'] }, 'isn’t available'],
  ];
  for (const [name, options, expectedText] of states) {
    await pressPaywallButton(page, 'Close');
    await openPaywall(page, options);
    await captureWithText(page, name, expectedText);
  }

  await pressPaywallButton(page, 'Terms');
  await captureWithText(page, 'terms', 'Terms of Use');
});

test('Paywall purchases', async ({ page, openApp }) => {
  await openApp({ path: '/hosts', seed: storeTwoHosts });
  await openPaywall(page);
  await captureWithText(page, 'paywall', 'Save 44%');

  await pressPaywallButton(page, 'Restore');
  await captureWithText(page, 'paywall-nothing-to-restore', 'Nothing to restore');

  const states = [
    ['paywall-declined', 'decline', 'Payment declined'],
    ['paywall-pending', 'pend', 'Waiting for approval'],
    ['paywall-purchasing', 'hang', 'Purchasing'],
  ] as const;
  for (const [name, purchaseBehavior, expectedText] of states) {
    await configureBilling(page, { purchaseBehavior });
    await pressPaywallButton(page, /^Subscribe/);
    await captureWithText(page, name, expectedText);
  }

  await page.evaluate(() => window.fairlead.services.billing.approvePendingPurchase());
  await captureWithText(page, 'paywall-success', 'Pro is unlocked');
});

test('Paywall on Google Play', async ({ page, openApp }) => {
  await openApp({ path: '/hosts', seed: storeTwoHosts });
  await openPaywall(page, { storeId: 'googlePlay', purchaseBehavior: 'unverified' });
  await captureWithText(page, 'paywall-google-play', 'Save 44%');

  await page.evaluate(() => {
    window.fairlead.services.billing.grant('monthly', { status: 'suspended' });
  });
  await captureWithText(page, 'paywall-on-hold', 'is on hold');

  await pressPaywallButton(page, /^Subscribe/);
  await captureWithText(page, 'paywall-unverified', 'couldn’t be verified');
});

test('Licence without the store', async ({ page, openApp }) => {
  await openApp({ path: '/settings', seed: storeTwoHosts });
  const licenceButton = page.getByRole('button', { name: 'Licence' });
  await expect(licenceButton).toBeVisible();
  await configureBilling(page, { availability: 'unreachable' });
  await licenceButton.click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureWithText(page, 'licence-unreachable', 'Can’t reach');
});

test('Licence', async ({ page, openApp }) => {
  await openApp({ path: '/settings', seed: storeTwoHosts });
  await page.getByRole('button', { name: 'Licence' }).click();
  await captureWithText(page, 'licence-free', 'Fairlead Free');

  await page.evaluate(() => window.fairlead.services.billing.grant('annual'));
  await captureWithText(page, 'licence-annual', 'Renews');

  await page.evaluate(() => window.fairlead.services.billing.enterGracePeriod());
  await captureWithText(page, 'licence-grace-period', 'didn’t go through');

  await page.evaluate(() => window.fairlead.services.billing.lapse());
  await captureWithText(page, 'licence-lapsed', 'has ended');

  await page.evaluate(() => window.fairlead.services.billing.grant('monthly'));
  await page.getByRole('button', { name: 'Switch to Lifetime' }).click();
  await captureWithText(page, 'paywall-already-pro', 'Buy for');

  await pressPaywallButton(page, /^Buy for/);
  await captureWithText(page, 'paywall-lifetime-success', 'Pro is unlocked');

  await pressPaywallButton(page, 'Done');
  await page.getByRole('button', { name: 'Privacy Policy' }).click();
  await captureWithText(page, 'privacy', 'We collect nothing');
});
