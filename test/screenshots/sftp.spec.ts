import type { Locator, Page } from '@playwright/test';
import type { FakeServerConfig } from '../../dev/ssh-server.fake';
import { expect, test } from '../e2e/support/fixtures';
import {
  chooseFileAction,
  choosePaneAction,
  connectSftp,
  dragRowOver,
  getDevicePane,
  getFileRow,
  getServerPane,
  goToPath,
  pressSheetButton,
} from '../e2e/support/sftp';
import { capture, captureWithText } from './support/capture';

const ADDRESS = '10.0.4.11';
const LONG_NAME = 'Harbor Dental quarterly patient reporting export (final, reviewed) 2026-Q4.csv';

async function configureServer(page: Page, config: Partial<FakeServerConfig>): Promise<void> {
  await page.evaluate(
    (server) => window.fairlead.services.ssh.configureServer(server.address, server.config),
    { address: ADDRESS, config },
  );
}

async function openAppDirectory(page: Page): Promise<{ device: Locator; server: Locator }> {
  const server = getServerPane(page);
  await connectSftp(page, 'web-01');
  await goToPath(server, '/srv/app');
  await expect(getFileRow(server, 'config')).toBeVisible();
  return { device: getDevicePane(page), server };
}

/** A tablet starts with the host list beside the panes. */
async function hideHostList(page: Page): Promise<void> {
  const handle = page.getByRole('button', { name: 'Hide host list' });
  if (await handle.isVisible()) {
    await handle.click();
  }
}

test.beforeEach(async ({ openApp }) => {
  await openApp({ scenario: 'sample', path: '/hosts' });
});

test('transfers and a drag', async ({ page }) => {
  await configureServer(page, { transferBytesPerSecond: 4_000_000 });
  const { device, server } = await openAppDirectory(page);
  await capture(page, 'sftp-panes');
  await hideHostList(page);

  await chooseFileAction(server, 'deploy.sh', 'Download');
  await expect(page.getByText('1 done')).toBeVisible();
  await page.evaluate(() => {
    window.fairlead.services.fileSystem.tree.freeByteCount = 1_000_000;
  });
  await chooseFileAction(server, 'dump.sql.gz', 'Download');
  await captureWithText(page, 'already exists', 'sftp-conflict');
  await pressSheetButton(page, 'Replace');
  await expect(page.getByText('1 failed')).toBeVisible();
  await chooseFileAction(device, 'release-2.8.tar.gz', 'Upload');

  await getFileRow(server, 'config').scrollIntoViewIfNeeded();
  await dragRowOver(getFileRow(device, 'nginx.conf'), getFileRow(server, 'config'));
  await captureWithText(page, 'Upload to config', 'sftp-drag');

  await configureServer(page, { hasPosixRename: false });
  await page.mouse.up();
  await pressSheetButton(page, 'Replace');
  await captureWithText(page, 'can’t be replaced safely', 'sftp-overwrite');
  await pressSheetButton(page, 'Skip');

  await expect(page.getByRole('dialog')).toBeHidden();
  const queueBar = page.getByRole('button', { name: /^Transfers/ });
  if (await queueBar.isVisible()) {
    await queueBar.click();
  }
  await captureWithText(page, /s left|min left/, 'sftp-queue');
});

test('selection, menus and permissions', async ({ page }) => {
  const { server } = await openAppDirectory(page);
  await hideHostList(page);
  await server.getByRole('button', { name: 'More' }).click();
  await captureWithText(page, 'Sort by…', 'sftp-folder-menu');
  await pressSheetButton(page, 'Cancel');

  await getFileRow(server, 'deploy.sh').click();
  await captureWithText(page, 'Copy path', 'sftp-file-menu');
  await pressSheetButton(page, 'Permissions');
  await captureWithText(page, 'Others', 'sftp-permissions');
  await pressSheetButton(page, 'Cancel');

  await server.getByRole('button', { name: 'Select' }).click();
  await getFileRow(server, 'logs').click();
  await getFileRow(server, 'current').click();
  await captureWithText(page, '2 selected', 'sftp-selection');

  await server.getByRole('button', { name: 'More for selection' }).click();
  await pressSheetButton(page, 'Delete');
  await captureWithText(page, 'for good', 'sftp-delete');
});

test('empty, denied, filtered and disconnected', async ({ page }) => {
  await page.evaluate(
    ({ address, name }) =>
      window.fairlead.services.ssh.getFileTree(address).writeFile(`/srv/app/${name}`, 'id'),
    { address: ADDRESS, name: LONG_NAME },
  );
  const { device, server } = await openAppDirectory(page);
  await hideHostList(page);
  await choosePaneAction(server, 'Filter');
  await page.getByRole('searchbox', { name: 'Filter by name' }).fill('re');
  await captureWithText(page, 'Harbor Dental', 'sftp-filter');

  await goToPath(server, '/var/log');
  await getFileRow(server, 'private').click();
  await choosePaneAction(device, 'New folder');
  await page.getByLabel('Name', { exact: true }).last().fill('Archive');
  await page.keyboard.press('Enter');
  await getFileRow(device, 'Archive').click();
  await captureWithText(page, 'This folder is empty', 'sftp-empty-denied');

  await goToPath(server, '/srv/app');
  await page.evaluate(() => window.fairlead.services.ssh.dropNetwork());
  await captureWithText(page, 'Connection closed', 'sftp-closed');
});

test('a slow directory', async ({ page }) => {
  const { server } = await openAppDirectory(page);
  await hideHostList(page);
  await configureServer(page, { sftpDelayMs: 600_000 });
  await getFileRow(server, 'logs').click();
  await captureWithText(page, 'Loading…', 'sftp-loading');
});

test('sorting, a wrong path and a conflict in a batch', async ({ page }) => {
  const { server } = await openAppDirectory(page);
  await hideHostList(page);
  await choosePaneAction(server, 'Sort by');
  await captureWithText(page, 'A to Z', 'sftp-sort');
  await pressSheetButton(page, 'Cancel');

  await choosePaneAction(server, 'Go to path');
  await page.getByLabel('Path', { exact: true }).fill('/srv/ap');
  await page.keyboard.press('Enter');
  await captureWithText(page, 'wasn’t found', 'sftp-path-error');
  await pressSheetButton(page, 'Cancel');

  await page.evaluate(() => {
    const { tree, documentsDirectory } = window.fairlead.services.fileSystem;
    tree.writeFile(`${documentsDirectory}/app.env`, 'PORT=8080');
  });
  await server.getByRole('button', { name: 'Select' }).click();
  await server.getByRole('button', { name: 'All', exact: true }).click();
  await server.getByRole('button', { name: 'Download' }).click();
  await captureWithText(page, 'Apply to all', 'sftp-conflict-batch');
});

test('a server without SFTP', async ({ page }) => {
  await configureServer(page, { hasSftp: false });
  await connectSftp(page, 'web-01');
  await captureWithText(page, 'Try again', 'sftp-unavailable');
});
