import type { Page } from '@playwright/test';
import type { FakeServerConfig } from '../../dev/ssh-server.fake';
import { storeTrustedHost } from '../support/fake-hosts';
import { expect, test } from '../e2e/support/fixtures';
import { chooseMenuAction } from '../e2e/support/hosts';
import { getTerminal } from '../e2e/support/terminal';
import { getButton, openSnippets } from '../e2e/support/tools';
import { chooseMoreAction, openTerminal, splitActivePane } from '../e2e/support/workspace';
import { capture } from './support/capture';

function configureServers(page: Page, config: Partial<FakeServerConfig>): Promise<void> {
  return page.evaluate(
    (changes) => window.fairlead.services.ssh.configureAllServers(changes),
    config,
  );
}

test('snippets', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await openTerminal(page, 'web-01');
  const list = await openSnippets(page);
  await expect(list.getByText('Disk space')).toBeVisible();
  await capture(page, 'snippets-list');

  await getButton(list, 'Edit Deployed version').click();
  await capture(page, 'snippets-editor');

  await getButton(page, 'Delete snippet').click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete snippet').click();
  await list.getByRole('searchbox').fill('deployed');
  await expect(list.getByText('No matching snippets')).toBeVisible();
  await capture(page, 'snippets-no-results');
});

test('snippets in Settings', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/settings' });
  await getButton(page, 'Terminal').click();
  await getButton(page, /^Snippets/).click();
  await expect(page.getByText('Disk space')).toBeVisible();
  await capture(page, 'snippets-settings');
});

test('no snippets', async ({ page, openApp }) => {
  await openApp({ path: '/hosts', seed: (context) => storeTrustedHost(context, { id: 'web-01' }) });
  await openTerminal(page, 'web-01');
  await openSnippets(page);
  await capture(page, 'snippets-empty');

  await getButton(page, 'Add a snippet').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a command.')).toBeVisible();
  await capture(page, 'snippets-editor-errors');
});

test('typing in all panes', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await openTerminal(page, 'web-01');
  await splitActivePane(page, 'horizontally');
  await getTerminal(page, 1).waitForText('$');
  await chooseMoreAction(page, 'Type in all panes');
  await getTerminal(page, 1).run('df -h /');
  await getTerminal(page, 0).waitForText('Filesystem');
  await capture(page, 'workspace-type-in-all-panes');
});

test('key installation', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await chooseMenuAction(page, 'web-01', 'Install a key…');
  await capture(page, 'key-install-start');

  await configureServers(page, { keyInstallation: 'unanswered' });
  await getButton(page, 'Install').click();
  await expect(page.getByLabel('Add the public key, in progress')).toBeVisible();
  await capture(page, 'key-install-progress');

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Stopped')).toBeVisible();
  await capture(page, 'key-install-cancelled');

  await configureServers(page, { keyInstallation: 'denied' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Couldn’t add the key')).toBeVisible();
  await capture(page, 'key-install-denied');

  await configureServers(page, { allowsForwarding: false });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Edit web-01')).toBeVisible();
  await capture(page, 'key-install-unreachable');

  await configureServers(page, { allowsForwarding: true, keyInstallation: 'allowed' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Key installed')).toBeVisible();
  await capture(page, 'key-install-done');
});
