import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { configureBilling, getPaywall, pressPaywallButton, storeTwoHosts } from './support/paywall';

async function submitNewHost(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'New host' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('textbox', { name: 'Address' }).fill(`${label}.example.com`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

function getHostRows(page: Page) {
  return page.getByRole('button', { name: /^web-0\d/ });
}

test('acceptance check 1: a third host opens the Paywall and is not saved', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/hosts' });
  await submitNewHost(page, 'web-01');
  await expect(page.getByText('1 of 2 free hosts')).toBeVisible();
  await submitNewHost(page, 'web-02');
  await expect(page.getByText('2 of 2 free hosts')).toBeVisible();

  await submitNewHost(page, 'web-03');

  await expect(getPaywall(page)).toContainText('You’re using both free hosts.');
  await page.reload();
  await expect(getHostRows(page)).toHaveText([/web-01/, /web-02/]);
});

test.describe('at the limit', () => {
  test.beforeEach(({ openApp }) => openApp({ path: '/hosts', seed: storeTwoHosts }));

  test('acceptance check 12: restoring a subscription saves a third host', async ({ page }) => {
    await page.evaluate(() => window.fairlead.services.billing.grantOnAnotherDevice('annual'));
    await submitNewHost(page, 'web-03');

    await pressPaywallButton(page, 'Restore');
    await pressPaywallButton(page, 'Done');

    await expect(getHostRows(page)).toHaveCount(3);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Licence' }).click();
    await expect(page.getByText('Every function, unlimited hosts')).toBeVisible();
  });

  test('closing the Paywall keeps the draft', async ({ page }) => {
    await submitNewHost(page, 'web-03');

    await pressPaywallButton(page, 'Close');

    await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('web-03.example.com');
  });

  test('buying the chosen plan saves the draft', async ({ page }) => {
    await submitNewHost(page, 'web-03');

    await page.getByRole('radio', { name: 'Lifetime' }).click();
    await pressPaywallButton(page, 'Buy for $49.99');
    await expect(getPaywall(page)).toContainText('All of version 1');
    await pressPaywallButton(page, 'Done');

    await expect(getHostRows(page)).toHaveCount(3);
  });

  test('a purchase approved later saves the draft', async ({ page }) => {
    await configureBilling(page, { purchaseBehavior: 'pend' });
    await submitNewHost(page, 'web-03');
    await pressPaywallButton(page, /^Subscribe/);
    await expect(getPaywall(page)).toContainText('Waiting for approval');

    await page.evaluate(() => window.fairlead.services.billing.approvePendingPurchase());
    await pressPaywallButton(page, 'Done');

    await expect(getHostRows(page)).toHaveCount(3);
  });

  test('Duplicate opens the Paywall and completes after a purchase', async ({ page }) => {
    await getHostRows(page).first().click({ delay: 700 });
    await page.getByRole('button', { name: 'Duplicate' }).click();

    await pressPaywallButton(page, /^Subscribe/);
    await pressPaywallButton(page, 'Done');

    await expect(getHostRows(page)).toHaveCount(3);
  });

  test('a suspended subscription can be managed from the Paywall', async ({ page }) => {
    await page.getByRole('button', { name: 'See Pro' }).click();
    await page.evaluate(() => {
      window.fairlead.services.billing.grant('monthly', { status: 'suspended' });
    });

    await pressPaywallButton(page, 'Open subscriptions');

    await expect
      .poll(() => page.evaluate(() => window.fairlead.services.billing.managementOpenCount))
      .toBe(1);
  });

  test('Try again loads the prices once the store is reachable', async ({ page }) => {
    await configureBilling(page, { availability: 'unreachable' });
    await page.getByRole('button', { name: 'See Pro' }).click();
    await expect(getPaywall(page)).toContainText('Can’t reach the App Store');

    await configureBilling(page, { availability: 'available' });
    await pressPaywallButton(page, 'Try again');

    await expect(getPaywall(page).getByRole('radio')).toHaveCount(3);
  });
});
