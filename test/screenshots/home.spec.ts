import { expect, test } from '../e2e/support/fixtures';
import { createTestHost, storeTestRecords } from '../support/test-records';
import { capture } from './support/capture';

test('Home on a fresh install', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Add your first host' })).toBeVisible();
  await capture(page, 'home-empty');
});

test('Home before the first connection', async ({ page, openApp }) => {
  await openApp({ seed: (context) => storeTestRecords(context, { hosts: [createTestHost()] }) });
  await expect(page.getByText('Your hosts')).toBeVisible();
  await capture(page, 'home-first-host');
});

test('Home with hosts', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await expect(page.getByText('Quick Access')).toBeVisible();
  await capture(page, 'home');
});

test('Home in Reduce mode with an open session', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/settings' });
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('switch', { name: 'Reduce mode' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^bastion/ }).click();
  await expect(page.getByRole('button', { name: 'Split' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Open sessions')).toBeVisible();
  await page.getByRole('button', { name: 'SSH', exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'home-reduced');
});
