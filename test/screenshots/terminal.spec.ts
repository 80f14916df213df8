import type { Page } from '@playwright/test';
import { DeviceInput } from '../e2e/support/device-input';
import { expect, test } from '../e2e/support/fixtures';
import { getTerminal, getTerminals } from '../e2e/support/terminal';
import { getBox, openTerminal, splitActivePane } from '../e2e/support/workspace';
import { storeTrustedHost } from '../support/fake-hosts';
import { capture } from './support/capture';

test.use({ hasTouch: true });

/** Returns a point near the start of the second row. */
async function getOutputPoint(page: Page): Promise<{ x: number; y: number }> {
  const { x, y } = await getBox(getTerminals(page));
  return { x: x + 80, y: y + 34 };
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: '/hosts', seed: (context) => storeTrustedHost(context, { id: 'web-01' }) });
  await openTerminal(page, 'web-01');
});

test('selection and find', async ({ page }) => {
  await getTerminal(page).runCommands('systemctl status nginx', 'git log --oneline -3');
  const device = await DeviceInput.connect(page);
  await device.touch('touchStart', [await getOutputPoint(page)]);
  await expect(getTerminal(page).frame.locator('.selection-handle').first()).toBeVisible();
  await device.touch('touchEnd', []);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await capture(page, 'terminal-selection');

  await getTerminal(page).press('Meta+f');
  await page.getByRole('searchbox', { name: 'Find in terminal' }).fill('nginx');
  await expect(page.getByText(/^\d+ of \d+$/)).toBeVisible();
  await capture(page, 'terminal-find');
});

test('find in a narrow pane', async ({ page }) => {
  await splitActivePane(page, 'vertically');
  const terminal = getTerminal(page, 1);
  await terminal.run('systemctl status nginx');
  await terminal.press('Meta+f');
  await page.getByRole('searchbox', { name: 'Find in terminal' }).fill('nginx');
  await expect(page.getByText(/^\d+ of \d+$/)).toBeVisible();
  await capture(page, 'terminal-find-split');
});

test('confirmations', async ({ page }) => {
  // The command must fit one row at every size, so that the link is on the second.
  await getTerminal(page).runCommands('echo https://example.com');
  await getTerminal(page).waitForText(/^https/m);
  await (await DeviceInput.connect(page)).tap(await getOutputPoint(page));
  await expect(page.getByRole('button', { name: 'Open link' })).toBeVisible();
  await capture(page, 'terminal-link');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() =>
    window.fairlead.services.clipboard.writeText('cd /srv/app\ngit pull\n./deploy.sh production\n'),
  );
  await getTerminal(page).press('Meta+v');
  await expect(page.getByText('Paste 3 lines?')).toBeVisible();
  await capture(page, 'terminal-paste');
});
