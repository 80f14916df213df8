import { createTestHost, storeTestRecords } from '../support/test-records';
import { expect, test } from './support/fixtures';
import { LONG_PRESS_MS } from './support/hosts';
import { pressButton } from './support/press-button';

test('the first host appears on Home once it is saved', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Add your first host');
  await page.getByLabel('Address').fill('ops@web.example.com');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^web\.example\.com/ })).toBeVisible();
});

test('a long press on Home unpins a host', async ({ page, openApp }) => {
  const hosts = [createTestHost({ id: 'web', pinned: true })];
  await openApp({ seed: (context) => storeTestRecords(context, { hosts }) });

  await page.getByRole('button', { name: /^web/ }).click({ delay: LONG_PRESS_MS });
  await pressButton(page, 'Unpin');

  await expect(page.getByText('Unpinned web')).toBeVisible();
});
