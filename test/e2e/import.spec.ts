import type { Page } from '@playwright/test';
import { pressButton } from './support/press-button';

import { setPasscode } from '@/state/lock/passcode';

import type { SshServer } from '../../dev/servers/ssh-server';
import { importText } from '../support/import-text';
import { expect, test } from './support/fixtures';
import { getTreeItem } from './support/hosts';
import {
  BACKUP_V1_TEXT,
  chooseFile,
  getImportPreview,
  openBackupSettings,
  openImportSheet,
} from './support/import';
import { PASSCODE, tapPasscode } from './support/lock';
import { pressPaywallButton } from './support/paywall';
import { getTerminal } from './support/terminal';

const CSV_TEXT =
  'Name,Address,Folder\nweb,10.0.0.1,Acme/Web\ndb,10.0.0.2,Acme\nnas,10.0.0.3,Home\n';

async function previewFile(page: Page, name: string, text: string): Promise<void> {
  await openImportSheet(page);
  await chooseFile(page, name, text);
}

function formatHostSection({ name, address, port, username }: SshServer): string {
  return `Host ${name}\n  HostName ${address}\n  Port ${port}\n  User ${username}\n`;
}

/** Returns the stored hosts, folders, images and snippets by storage key. */
async function readStoredTree(page: Page): Promise<Record<string, string>> {
  const entries = await page.evaluate(() => [...window.fairlead.services.keyValueStore.values]);
  return Object.fromEntries(
    entries.filter(([key]) => /^(hosts|folders|image|snippets)\./.test(key)),
  );
}

test('an imported two-jump host connects', async ({ page, openApp, servers }) => {
  const gate = await servers.startSshServer({ name: 'gate', authMethods: ['key'] });
  const inner = await servers.startSshServer({ name: 'inner', authMethods: ['key'] });
  const database = await servers.startSshServer({ name: 'database', authMethods: ['key'] });
  inner.authorizeKey(gate.publicKey);
  database.authorizeKey(gate.publicKey);
  const config = [
    formatHostSection(gate),
    `${formatHostSection(inner)}  ProxyJump gate\n`,
    `${formatHostSection(database)}  ProxyJump inner\n`,
    'Host *\n  IdentityFile ~/.ssh/work\n',
  ].join('\n');
  await openApp({ live: true, isPro: true });

  await previewFile(page, 'config', config);
  await page.getByRole('button', { name: '~/.ssh/work' }).click();
  await pressButton(page, 'Import a key');
  await chooseFile(page, 'work', gate.privateKey);
  await page
    .getByRole('dialog', { name: 'Import a key' })
    .getByRole('button', { name: /^Import/ })
    .click();
  await pressButton(page, 'Import 3 hosts');
  await page.getByRole('button', { name: /^database\b/ }).click();
  for (const { name } of [gate, inner, database]) {
    const prompt = page.getByRole('dialog', { name: `Trust ${name}?` });
    await prompt.getByRole('button', { name: 'Trust', exact: true }).click();
  }
  await getTerminal(page).run('echo $((6 * 7))nd');

  await getTerminal(page).waitForText('42nd');
  expect([gate.listForwardedTargets(), inner.listForwardedTargets()]).toEqual([
    [{ address: inner.address, port: inner.port }],
    [{ address: database.address, port: database.port }],
  ]);
});

test('exporting, erasing and importing gives an equal tree', async ({ page, openApp }) => {
  await openApp({
    seed: async (context) => {
      await importText(context, BACKUP_V1_TEXT);
      await setPasscode(context, PASSCODE);
    },
  });
  await tapPasscode(page, PASSCODE);
  const expectedTree = await readStoredTree(page);
  await openBackupSettings(page);
  await page.getByRole('button', { name: 'Export a backup' }).click();
  const sharedFile = await page.waitForFunction(
    () => window.fairlead.services.sharing.sharedTextFiles[0],
  );
  const { fileName = '', text = '' } = (await sharedFile.jsonValue()) ?? {};

  await page.reload();
  await pressButton(page, 'Forgot passcode');
  await pressButton(page, 'Erase everything');
  await expect.poll(() => readStoredTree(page)).toEqual({});
  await previewFile(page, fileName, text);
  await pressButton(page, 'Import 2 hosts');

  await expect(getTreeItem(page, 'Reception PC')).toBeVisible();
  expect(await readStoredTree(page)).toEqual(expectedTree);
});

test('importing twice adds nothing', async ({ page, openApp }) => {
  await openApp({ isPro: true });
  await previewFile(page, 'hosts.csv', CSV_TEXT);
  await pressButton(page, 'Import 3 hosts');
  await expect(getTreeItem(page, 'nas')).toBeVisible();
  const expectedTree = await readStoredTree(page);

  await previewFile(page, 'hosts.csv', CSV_TEXT);
  await expect(getImportPreview(page)).toContainText('Nothing to add');
  await pressButton(page, 'Done');

  expect(await readStoredTree(page)).toEqual(expectedTree);
});

test('the free plan imports the hosts that the user picks', async ({ page, openApp }) => {
  await openApp();
  await previewFile(page, 'hosts.csv', CSV_TEXT);

  await page.getByRole('checkbox', { name: /^web/ }).click();
  await page.getByRole('checkbox', { name: /^nas/ }).click();
  await pressButton(page, 'Import 2 hosts');

  await expect(getTreeItem(page, 'nas')).toBeVisible();
  await expect(getTreeItem(page, 'web')).toHaveCount(0);
});

test('a host that an Include can change starts unselected', async ({ page, openApp }) => {
  await openApp();

  await previewFile(page, 'config', 'Host nas\n  User ana\nHost web\n  Include routes\n');

  await expect(page.getByRole('checkbox', { name: /^nas/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^web/ })).not.toBeChecked();
});

test('unlocking Pro leaves a host that an Include can change unselected', async ({
  page,
  openApp,
}) => {
  await openApp();
  await previewFile(page, 'config', 'Host nas db\n  User ana\nHost web\n  Include routes\n');

  await pressButton(page, 'Unlock Pro');
  await pressPaywallButton(page, /^Subscribe/);
  await pressPaywallButton(page, 'Done');

  await expect(page.getByRole('checkbox', { name: /^web/ })).not.toBeChecked();
});

test('unlocking Pro continues the import', async ({ page, openApp }) => {
  await openApp();
  await previewFile(page, 'hosts.csv', CSV_TEXT);

  await pressButton(page, 'Unlock Pro and import all');
  await pressPaywallButton(page, /^Subscribe/);
  await pressPaywallButton(page, 'Done');

  await expect(getTreeItem(page, 'nas')).toBeVisible();
});
