import { expect, test } from '../e2e/support/fixtures';
import { pressButton } from '../e2e/support/press-button';
import { capture } from './support/capture';

const SECTIONS = {
  appearance: 'Appearance',
  terminal: 'Terminal',
  updates: 'Updates',
  report: 'Report a problem',
  notices: 'Open-source notices',
};

test.beforeEach(({ openApp }) => openApp({ scenario: 'sample', path: '/settings' }));

test('Settings list and search', async ({ page }) => {
  const search = page.getByRole('searchbox', { name: 'Search settings' });
  await expect(search).toBeVisible();
  await capture(page, 'settings');
  await search.fill('theme');
  await capture(page, 'settings-search');
  await search.fill('wallpaper');
  await capture(page, 'settings-no-results');
});

test('Settings: the row of a search result', async ({ page }) => {
  await page.getByRole('searchbox', { name: 'Search settings' }).fill('reduce');
  await page.getByRole('button', { name: /^Reduce mode/ }).click();
  await expect(page.getByTestId('highlight:Reduce mode')).toBeInViewport({ ratio: 1 });
  await capture(page, 'settings-result');
});

test('Settings: the licences of the libraries', async ({ page }) => {
  await pressButton(page, 'Open-source notices');
  await pressButton(page, /^Libraries and fonts/);
  await expect(page.getByRole('dialog').getByText('MIT').first()).toBeVisible();
  await capture(page, 'settings-libraries');
});

test('Settings: the terms of a library without a licence file', async ({ page }) => {
  await pressButton(page, 'Open-source notices');
  await pressButton(page, /^Libraries and fonts/);
  await pressButton(page, /^@expo\/ui/);
  await expect(page.getByText('Permission is hereby granted')).toBeVisible();
  await capture(page, 'settings-library-licence');
});

for (const [name, title] of Object.entries(SECTIONS)) {
  test(`Settings: ${title}`, async ({ page }) => {
    await page.getByRole('button', { name: title, exact: true }).click();
    await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
    await capture(page, `settings-${name}`);
  });
}
