import { SCREEN_SIZES } from '../screenshots/support/screen-variants';
import { storeTrustedHost } from '../support/fake-hosts';
import { expect, test } from './support/fixtures';
import { connectSftp, getServerPane } from './support/sftp';
import { getTerminal, getTerminals } from './support/terminal';
import { getButton, openSnippets } from './support/tools';
import {
  chooseMoreAction,
  getBox,
  getKeyBar,
  openTerminal,
  splitActivePane,
} from './support/workspace';

test.beforeEach(async ({ openApp }) => {
  await openApp({ path: '/hosts', seed: (context) => storeTrustedHost(context, { id: 'web-01' }) });
});

test('Paste says so when the clipboard is empty', async ({ page }) => {
  await openTerminal(page, 'web-01');

  await chooseMoreAction(page, 'Paste');

  await expect(page.getByText(/^Nothing to paste/)).toBeVisible();
});

test('the key bar sends nothing while Find has the focus', async ({ page }) => {
  await openTerminal(page, 'web-01');
  const terminal = getTerminal(page);
  await terminal.press('Meta+f');
  await expect(page.getByRole('searchbox', { name: 'Find in terminal' })).toBeFocused();

  await getKeyBar(page).getByLabel('|', { exact: true }).click({ force: true });
  await terminal.run('echo sent');

  await terminal.waitForText(/\$ echo sent\nsent/);
});

test('the key bar works again after Find closes', async ({ page }) => {
  await openTerminal(page, 'web-01');
  await getTerminal(page).press('Meta+f');
  await getButton(page, 'Close find').click();

  await getKeyBar(page).getByLabel('|', { exact: true }).click();

  await getTerminal(page).waitForText('$ |');
});

test('Cmd+D splits the pane', async ({ page }) => {
  await openTerminal(page, 'web-01');

  await getTerminal(page).press('Meta+d');

  await expect(getTerminals(page)).toHaveCount(2);
});

test('Cmd+W closes the pane', async ({ page }) => {
  await openTerminal(page, 'web-01');
  await splitActivePane(page, 'vertically');

  await getTerminal(page, 1).press('Meta+w');

  await expect(getTerminals(page)).toHaveCount(1);
});

test('Browse files opens the files of the terminal’s host', async ({ page }) => {
  await openTerminal(page, 'web-01');

  await chooseMoreAction(page, 'Browse files');

  await expect(getServerPane(page)).toContainText('web-01');
});

test('a host without SFTP offers a terminal', async ({ page }) => {
  await page.evaluate(() => window.fairlead.services.ssh.configureAllServers({ hasSftp: false }));
  await connectSftp(page, 'web-01');

  await getButton(page, 'Open terminal').click();

  await getTerminal(page).waitForText('deploy@web-01');
});

test('a snippet saved in Settings runs in a terminal', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Terminal').click();
  await getButton(page, /^Snippets/).click();
  await getButton(page, 'Add a snippet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Load');
  await page.getByRole('textbox', { name: 'Command' }).fill('uptime');
  await getButton(page, 'Save').click();
  await getButton(page.getByRole('dialog', { name: 'Snippets' }), 'Close').click();
  await page.getByRole('tab', { name: 'Hosts' }).click();
  await openTerminal(page, 'web-01');

  await getButton(await openSnippets(page), 'Run').click();

  await getTerminal(page).waitForText('load average');
});

test.describe('on a phone', () => {
  test.use({ viewport: SCREEN_SIZES.phone });

  test('a narrow pane explains its failure in a sheet', async ({ page }) => {
    await openTerminal(page, 'web-01');
    await splitActivePane(page, 'vertically');
    await getTerminal(page, 1).waitForText('$');
    await page.evaluate(() => {
      window.fairlead.services.ssh.configureAllServers({ fault: 'refused' });
      window.fairlead.services.ssh.dropNetwork();
    });
    await getButton(page, 'Reconnect').first().click();

    await getButton(page, 'Details').click();

    await expect(page.getByRole('dialog')).toContainText('refused the connection on port 22');
  });
});

test.describe('on a tablet in portrait', () => {
  test.use({ viewport: SCREEN_SIZES.tablet });

  test('the host list collapses when a terminal opens', async ({ page }) => {
    await openTerminal(page, 'web-01');

    expect((await getBox(getTerminals(page))).width).toBeGreaterThan(660);
  });

  test('the host list collapses when a pane is split', async ({ page }) => {
    await openTerminal(page, 'web-01');
    await getButton(page, 'Show host list').click();

    await splitActivePane(page, 'vertically');

    await expect(getButton(page, 'Show host list')).toBeVisible();
  });
});
