import type { Page } from '@playwright/test';
import { storeServerHost } from '../engine/support/server-hosts';
import { storeTrustedHost } from '../support/fake-hosts';
import { DeviceInput } from './support/device-input';
import { expect, test } from './support/fixtures';
import { getTerminal, getTerminals } from './support/terminal';
import { getBox, splitActivePane } from './support/workspace';

async function openHost(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^web/ }).click();
  await getTerminal(page).waitForText('$');
}

test.describe('a composing keyboard on a real server', () => {
  test.beforeEach(async ({ page, openApp, servers }) => {
    const server = await servers.startSshServer({ name: 'web' });
    await openApp({
      live: true,
      path: '/hosts',
      seed: (context) => storeServerHost(context, server),
    });
    await openHost(page);
  });

  test('gitt, Backspace, Enter runs git', async ({ page }) => {
    const terminal = getTerminal(page);
    await terminal.run('git() { echo "ran $FUNCNAME"; }');
    const device = await DeviceInput.connect(page);
    await device.compose('g', 'gi', 'git', 'gitt', 'git');
    await page.keyboard.press('Enter');
    await terminal.waitForText(/^ran git$/m);
  });

  test('q quits less with no Enter', async ({ page }) => {
    const terminal = getTerminal(page);
    await terminal.run('seq 1000 | less; echo "quit $?"');
    await terminal.waitForText(/^:$/m);
    await (await DeviceInput.connect(page)).compose('q');
    await terminal.waitForText(/^quit 0$/m);
  });
});

test.describe('the pane', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ path: '/hosts', seed: (context) => storeTrustedHost(context, { id: 'web' }) });
    await openHost(page);
  });

  async function getSecondRowPoint(page: Page): Promise<{ x: number; y: number }> {
    const { x, y } = await getBox(getTerminals(page));
    return { x: x + 40, y: y + 34 };
  }

  async function pasteLines(page: Page): Promise<void> {
    await page.evaluate(() => window.fairlead.services.clipboard.writeText('echo one\necho two\n'));
    await getTerminal(page).press('Meta+v');
  }

  test('copies a long-pressed word', async ({ page }) => {
    const terminal = getTerminal(page);
    await terminal.run('echo /var/log/syslog');
    await terminal.waitForText(/^\/var/m);
    const device = await DeviceInput.connect(page);
    await device.touch('touchStart', [await getSecondRowPoint(page)]);
    await expect(terminal.frame.locator('.selection-handle').first()).toBeVisible();
    await device.touch('touchEnd', []);
    await page.getByRole('button', { name: 'Copy' }).tap();
    await expect
      .poll(() => page.evaluate(() => window.fairlead.services.clipboard.readText()))
      .toBe('/var/log/syslog');
  });

  test('pastes several lines after a confirmation', async ({ page }) => {
    await pasteLines(page);
    await page.getByRole('button', { name: 'Paste', exact: true }).click();
    await getTerminal(page).waitForText(/^one$[^]*^two$/m);
  });

  test('sends nothing of a cancelled paste', async ({ page }) => {
    await pasteLines(page);
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getTerminal(page).run('echo done');
    await getTerminal(page).waitForText(/^\S+ echo done\ndone\n\S+$/);
  });

  test('opens a link only after a confirmation', async ({ page }) => {
    const readOpenedUrls = () => page.evaluate(() => window.fairlead.services.sharing.openedUrls);
    await getTerminal(page).run('echo https://example.com/docs');
    await getTerminal(page).waitForText(/^https/m);
    await (await DeviceInput.connect(page)).tap(await getSecondRowPoint(page));
    await expect(page.getByRole('dialog')).toContainText('https://example.com/docs');
    expect(await readOpenedUrls()).toEqual([]);
    await page.getByRole('button', { name: 'Open link' }).click();
    await expect.poll(readOpenedUrls).toEqual(['https://example.com/docs']);
  });

  test('receives every key typed straight after a tap activates it', async ({ page }) => {
    await splitActivePane(page, 'vertically');
    await expect(getTerminal(page, 1).frame.getByRole('textbox')).toBeFocused();
    await getTerminal(page, 1).waitForText('$');

    for (const index of [0, 1, 0, 1]) {
      await getTerminals(page).nth(index).tap();
      await page.keyboard.type('abcdefghij');
    }

    await getTerminal(page, 0).waitForText(/ (abcdefghij){2}$/);
    await getTerminal(page, 1).waitForText(/ (abcdefghij){2}$/);
  });

  test('returns the focus to the terminal when find closes', async ({ page }) => {
    await getTerminal(page).press('Meta+f');
    await page.getByRole('searchbox', { name: 'Find in terminal' }).press('Escape');
    await expect(getTerminal(page).frame.getByRole('textbox')).toBeFocused();
  });

  test('replaces and repaints a page that went blank in the background', async ({ page }) => {
    await getTerminal(page).run('echo before');
    await getTerminal(page).waitForText(/^before$/m);
    await page.evaluate(() => window.fairlead.services.appLifecycle.setPhase('background'));
    await getTerminals(page).evaluate((iframe: HTMLIFrameElement) => (iframe.srcdoc = ''));
    await expect(getTerminal(page).frame.getByRole('textbox')).toHaveCount(0);
    await page.evaluate(() => window.fairlead.services.appLifecycle.setPhase('active'));
    await getTerminal(page).run('echo after');
    await getTerminal(page).waitForText(/^\S+ echo before\nbefore\n\S+ echo after\nafter\n\S+$/);
  });
});
