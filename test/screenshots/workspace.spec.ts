import type { AppContext } from '@/state/app-context';
import { expect, test } from '../e2e/support/fixtures';
import { pressButton } from '../e2e/support/press-button';
import { getTerminal } from '../e2e/support/terminal';
import { chooseMoreAction, getKeyBar, splitActivePane } from '../e2e/support/workspace';
import { storeTrustedHost } from '../support/fake-hosts';
import { capture } from './support/capture';

const LONG_NAME = 'Harbor Dental legacy reporting database (read replica)';

async function storeHosts(context: AppContext): Promise<void> {
  const bastion = await storeTrustedHost(context, { id: 'bastion', iconRef: 'logo:debian' });
  await storeTrustedHost(context, { id: 'web-01', iconRef: 'logo:ubuntu' }, [bastion]);
  await storeTrustedHost(context, { id: 'db', label: LONG_NAME, iconRef: 'logo:postgresql' });
}

test.beforeEach(async ({ openApp }) => {
  await openApp({ path: '/hosts', seed: storeHosts });
});

test('no sessions', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^web-01/ })).toBeVisible();
  await capture(page, 'workspace-empty');

  await pressButton(page, 'Hide host list');
  await capture(page, 'workspace-empty-collapsed');
});

test('one terminal, its key bar and its menus', async ({ page }) => {
  await pressButton(page, /^web-01/);
  await getTerminal(page, 0).runCommands(
    'systemctl status nginx',
    'ls /srv/app',
    'git log --oneline -3',
  );
  await getKeyBar(page).getByLabel('ctrl').click();
  await capture(page, 'workspace-terminal');

  await getKeyBar(page).getByLabel('alt').dblclick();
  await getKeyBar(page).getByLabel('fn').click();
  await capture(page, 'workspace-function-keys');

  await page.evaluate(() => window.fairlead.services.hardwareKeyboard.setConnected(true));
  await pressButton(page, 'More');
  await capture(page, 'workspace-more-menu');

  await pressButton(page, 'Send key');
  await capture(page, 'workspace-send-key');
});

test('splits and several tabs', async ({ page }) => {
  await pressButton(page, /^Harbor Dental/);
  await getTerminal(page).waitForText('$');
  await chooseMoreAction(page, 'New tab');
  await pressButton(page, /^web-01/);
  await getTerminal(page, 1).runCommands('systemctl status nginx', 'df -h /');

  await pressButton(page, 'Split');
  await capture(page, 'workspace-split-menu');
  await pressButton(page, 'Another host, side by side…');
  await pressButton(page, /^Harbor Dental/);
  await getTerminal(page, 2).runCommands('uptime');
  await splitActivePane(page, 'horizontally');
  await getTerminal(page, 3).runCommands('tail -f pihole.log', 'exit');
  await expect(page.getByText('Connection closed')).toBeVisible();
  await getTerminal(page, 1).focus();
  await capture(page, 'workspace-splits');

  await pressButton(page, 'Maximise pane');
  await pressButton(page, /^(Show|Hide) host list$/);
  await capture(page, 'workspace-handle-toggled');
});

test('four panes, one of which fails', async ({ page }) => {
  await pressButton(page, /^web-01/);
  await getTerminal(page).runCommands('uptime');
  await splitActivePane(page, 'vertically');
  await splitActivePane(page, 'horizontally');
  await getTerminal(page, 2).waitForText('$');
  await getTerminal(page).focus();
  await page.evaluate(() => window.fairlead.services.ssh.configureAllServers({ fault: 'refused' }));
  await pressButton(page, 'Split');
  await pressButton(page, 'Another host, stacked…');
  await pressButton(page, /^Harbor Dental/);
  await expect(page.getByText('Connection refused')).toBeVisible();
  await capture(page, 'workspace-failed-pane');

  await pressButton(page, 'Split');
  await capture(page, 'workspace-split-limit');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Close tab');
  await capture(page, 'workspace-close-tab');
});
