import { expect, test } from '../e2e/support/fixtures';
import { capture } from './support/capture';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Add your first host' }).click();
  await page.getByRole('button', { name: 'Change icon' }).click();
});

async function pickFile(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Your image' }).click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

test('Icon picker', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Server' })).toBeVisible();
  await capture(page, 'icons');
  await page.getByRole('searchbox').fill('cloud');
  await capture(page, 'icons-search');
  await page.getByRole('searchbox').fill('zzz');
  await pickFile(page, 'notes.png', Buffer.from('not an image'));
  await expect(page.getByText('isn’t an image')).toBeVisible();
  await capture(page, 'icons-error');
});

test('Host Editor with the user’s own image', async ({ page }) => {
  await pickFile(page, 'screen.png', await page.screenshot());
  await expect(page.getByRole('dialog').locator('img').last()).toBeVisible();
  await capture(page, 'icons-own-image');
});
