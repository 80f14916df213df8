import type { AppContext } from '@/state/app-context';
import { hostCollection } from '@/state/collections';
import { getStorageKey } from '@/state/storage/collection';
import { expect, test } from '../e2e/support/fixtures';
import { chooseJumpHost, chooseMenuAction, getTreeItem } from '../e2e/support/hosts';
import { pressButton } from '../e2e/support/press-button';
import { getTerminal } from '../e2e/support/terminal';
import { createTestFolder, createTestHost, storeTestRecords } from '../support/test-records';
import { capture } from './support/capture';

async function storeDamagedLibrary(context: AppContext): Promise<void> {
  await storeTestRecords(context, {
    folders: [
      createTestFolder({ id: 'client', name: 'Harbor Dental and Orthodontics, north branch' }),
    ],
    hosts: [
      createTestHost({
        id: 'imaging',
        label: 'Legacy imaging server in the back office cupboard',
        address: 'imaging-01.north.internal.harbor-dental.example.com',
        folderId: 'client',
      }),
      createTestHost({ id: 'web-01', jumpHostId: 'damaged' }),
    ],
  });
  const storageKey = getStorageKey(hostCollection, 'damaged');
  await context.services.keyValueStore.writeValues([[storageKey, '{']]);
}

test('the tree, its search and its menus', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await expect(getTreeItem(page, 'bastion')).toBeVisible();
  await capture(page, 'hosts-tree');

  await getTreeItem(page, 'bastion').getByRole('button', { name: 'More' }).click();
  await capture(page, 'hosts-menu');
  await pressButton(page, 'Delete');
  await capture(page, 'hosts-delete-jump-host');
  await pressButton(page, 'Cancel');

  await chooseMenuAction(page, 'Production', 'Move to…');
  await capture(page, 'hosts-move');
  await pressButton(page, 'Close');
  await chooseMenuAction(page, 'Production', 'Edit');
  await capture(page, 'folder-editor');
  await pressButton(page, 'Cancel');
  await chooseMenuAction(page, 'Production', 'Delete');
  await capture(page, 'folder-delete');
  await pressButton(page, 'Cancel');

  await page.getByRole('searchbox').fill('pro');
  await capture(page, 'hosts-search');
  await page.getByRole('searchbox').fill('mainframe');
  await capture(page, 'hosts-no-results');
});

test('editing an SSH host', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await chooseMenuAction(page, 'db-primary', 'Edit');
  await capture(page, 'host-editor');

  await pressButton(page, /^Key/);
  await capture(page, 'host-editor-key');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Jump host/);
  await capture(page, 'host-editor-jump-host');
  await pressButton(page, 'Close');
  await pressButton(page, /^Terminal theme/);
  await capture(page, 'host-editor-theme');
  await page.getByRole('radio', { name: 'Nord' }).click();

  await chooseJumpHost(page, 'k8s-control');
  await page.getByRole('switch', { name: 'Resume with tmux' }).click();
  await capture(page, 'host-editor-end');
  await pressButton(page, 'Close');
  await capture(page, 'host-editor-discard');
});

test('no hosts, and a new one', async ({ page, openApp }) => {
  await openApp({ path: '/hosts' });
  await expect(page.getByRole('button', { name: 'Add a host' }).first()).toBeVisible();
  await capture(page, 'hosts-empty');

  await pressButton(page, 'Add');
  await capture(page, 'hosts-add');
  await pressButton(page, 'New host');
  await page.getByRole('radio', { name: 'Remote Desktop' }).click();
  await capture(page, 'host-editor-rdp');

  await page.getByRole('radio', { name: 'SSH' }).click();
  await page.getByRole('radio', { name: 'Key' }).click();
  await page.getByLabel('Port', { exact: true }).fill('70000');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter an address.')).toBeVisible();
  await capture(page, 'host-editor-errors');
});

test('long names, a missing jump host and an unreadable record', async ({ page, openApp }) => {
  await openApp({ path: '/hosts', seed: storeDamagedLibrary });
  await expect(page.getByText('Some saved data couldn’t be read')).toBeVisible();
  await capture(page, 'hosts-damaged');
});

test('the host picker', async ({ page, openApp }) => {
  await openApp({ seed: (context) => storeTestRecords(context, { hosts: [createTestHost()] }) });

  await pressButton(page, /^SSH/);
  await capture(page, 'host-picker');
  await pressButton(page, 'Close');

  await pressButton(page, /^Remote Desktop/);
  await expect(page.getByText('No Windows hosts yet')).toBeVisible();
  await capture(page, 'host-picker-empty');
});

test('a connected host', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
  await getTreeItem(page, 'web-01').getByText('web-01').click();
  await getTerminal(page).waitForText('$');
  const showListButton = page.getByRole('button', { name: 'Show host list' });
  if (await showListButton.isVisible()) {
    await showListButton.click();
  }

  await expect(getTreeItem(page, 'web-01').getByRole('img', { name: 'Connected' })).toBeVisible();
  await capture(page, 'hosts-connected');
});
