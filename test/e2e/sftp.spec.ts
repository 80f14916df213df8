import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { SshServer } from '../../dev/servers/ssh-server';
import { storeServerHost } from '../engine/support/server-hosts';
import { storeTrustedHost } from '../support/fake-hosts';
import { expect, test } from './support/fixtures';
import {
  chooseFileAction,
  choosePaneAction,
  connectSftp,
  dragRowOver,
  getDevicePane,
  getFileRow,
  getServerPane,
  getTransferRow,
  goToPath,
  pressSheetButton,
} from './support/sftp';
import { getTerminal } from './support/terminal';
import { SCREEN_SIZES } from '../screenshots/support/screen-variants';

/** Not a multiple of any buffer size. */
const FILE_BYTES = randomBytes(3_000_017);

function getDocumentsDirectory(page: Page): Promise<string> {
  return page.evaluate(() => window.fairlead.services.fileSystem.documentsDirectory);
}

async function expectFileBytes(filePath: string, expectedBytes: Buffer): Promise<void> {
  await expect.poll(() => existsSync(filePath)).toBe(true);
  expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
}

test.describe('against OpenSSH', () => {
  let server: SshServer;

  test.beforeEach(async ({ servers }) => {
    server = await servers.startSshServer({ name: 'web' });
    mkdirSync(path.join(server.homeDirectory, 'config'));
    writeFileSync(path.join(server.homeDirectory, 'backup #1.tar'), FILE_BYTES);
    await server.setHomeOwnership();
  });

  test.describe('on a direct link', () => {
    let documentsDirectory: string;

    test.beforeEach(async ({ page, openApp }) => {
      await openApp({
        live: true,
        path: '/hosts',
        seed: (context) => storeServerHost(context, server),
      });
      documentsDirectory = await getDocumentsDirectory(page);
    });

    test('acceptance 7: a download is in the directory that Files shows', async ({ page }) => {
      await connectSftp(page, 'web');

      await chooseFileAction(getServerPane(page), 'backup #1.tar', 'Download');

      await expect(getFileRow(getDevicePane(page), 'backup #1.tar')).toBeVisible();
      await expectFileBytes(path.join(documentsDirectory, 'backup #1.tar'), FILE_BYTES);
    });

    for (const size of ['tablet-landscape', 'phone'] as const) {
      test(`a drag onto a directory uploads into it (${size})`, async ({ page }) => {
        await page.setViewportSize(SCREEN_SIZES[size]);
        writeFileSync(path.join(documentsDirectory, 'site.tar'), FILE_BYTES);
        await connectSftp(page, 'web');
        const directoryRow = getFileRow(getServerPane(page), 'config');
        await expect(directoryRow).toBeVisible();

        await dragRowOver(getFileRow(getDevicePane(page), 'site.tar'), directoryRow);
        await page.mouse.up();

        await expect(page.getByText('1 done')).toBeVisible();
        await expectFileBytes(path.join(server.homeDirectory, 'config/site.tar'), FILE_BYTES);
      });
    }

    test('Keep both leaves the existing file as it was', async ({ page }) => {
      const existingPath = path.join(documentsDirectory, 'backup #1.tar');
      writeFileSync(existingPath, 'existing');
      await connectSftp(page, 'web');

      await chooseFileAction(getServerPane(page), 'backup #1.tar', 'Download');
      await pressSheetButton(page, 'Keep both');

      await expectFileBytes(path.join(documentsDirectory, 'backup #1 2.tar'), FILE_BYTES);
      expect(readFileSync(existingPath, 'utf8')).toBe('existing');
    });
  });

  test('a transfer continues while another tab is shown', async ({ page, openApp, servers }) => {
    const proxy = await servers.startTcpProxy({ target: server });
    await openApp({
      live: true,
      path: '/hosts',
      seed: (context) => storeServerHost(context, server, { port: proxy.port }),
    });
    await page.getByText('web', { exact: true }).click();
    await getTerminal(page).waitForText('tester@web$');
    await connectSftp(page, 'web');
    await getFileRow(getServerPane(page), 'backup #1.tar').click();
    proxy.stall();
    await pressSheetButton(page, 'Download');
    await expect(getTransferRow(page, 'backup #1.tar')).toBeVisible();

    await page.getByRole('tab', { name: 'web, Connected' }).first().click();
    proxy.resume();

    await expect(page.getByText('web: 1 transfer finished')).toBeVisible();
    await expectFileBytes(
      path.join(await getDocumentsDirectory(page), 'backup #1.tar'),
      FILE_BYTES,
    );
  });
});

test.describe('on stand-ins', () => {
  const ADDRESS = '10.0.4.11';

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({
      path: '/hosts',
      seed: (context) => storeTrustedHost(context, { id: 'web', address: ADDRESS }),
    });
    await connectSftp(page, 'web');
  });

  async function openLargeDirectory(page: Page): Promise<Locator> {
    await page.evaluate((address) => {
      const tree = window.fairlead.services.ssh.getFileTree(address);
      for (let index = 1; index <= 20_000; index += 1) {
        tree.writeFile(`/srv/mail/message-${index}`, '');
      }
    }, ADDRESS);
    const pane = getServerPane(page);
    await goToPath(pane, '/srv/mail');
    await expect(pane.getByText('20,000 items')).toBeVisible();
    await getFileRow(pane, 'message-1').hover();
    return pane;
  }

  test('a directory of 20,000 entries mounts only the rows in view', async ({ page }) => {
    const pane = await openLargeDirectory(page);

    await page.mouse.wheel(0, 5_000_000);

    await expect(getFileRow(pane, 'message-20000')).toBeVisible();
    expect(await pane.getByLabel(/^message-/).count()).toBeLessThan(100);
  });

  test('a long press at the end of a large directory lifts the pressed row', async ({ page }) => {
    const row = getFileRow(await openLargeDirectory(page), 'message-19999');
    await page.mouse.wheel(0, 5_000_000);

    await dragRowOver(row, row);

    await expect(page.getByRole('status', { name: 'Dragging' })).toHaveText('message-19999');
  });

  /** Opens a directory of the 60 subdirectories `site-1` to `site-60`. */
  async function openSitesDirectory(page: Page): Promise<Locator> {
    await page.evaluate((address) => {
      const tree = window.fairlead.services.ssh.getFileTree(address);
      for (let index = 1; index <= 60; index += 1) {
        tree.writeFile(`/srv/sites/site-${index}/index.html`, '');
      }
    }, ADDRESS);
    const pane = getServerPane(page);
    await goToPath(pane, '/srv/sites');
    await expect(pane.getByText('60 items')).toBeVisible();
    return pane;
  }

  test('a drag that rests below the list scrolls it to the last row', async ({ page }) => {
    await chooseFileAction(getServerPane(page), 'notes.txt', 'Download');
    const pane = await openSitesDirectory(page);

    await dragRowOver(getFileRow(getDevicePane(page), 'notes.txt'), pane.getByText('60 items'));

    await expect(getFileRow(pane, 'site-60')).toBeInViewport({ ratio: 0.9 });
  });

  test('a move to the parent shows the directory that was left', async ({ page }) => {
    const pane = await openSitesDirectory(page);
    await goToPath(pane, 'site-45');

    await pane.getByRole('button', { name: 'sites', exact: true }).click();

    await expect(getFileRow(pane, 'site-45')).toBeInViewport();
  });

  test('a reconnect does not scroll back to the directory that was left', async ({ page }) => {
    const pane = await openSitesDirectory(page);
    await goToPath(pane, 'site-45');
    await pane.getByRole('button', { name: 'sites', exact: true }).click();
    await getFileRow(pane, 'site-45').hover();
    await page.mouse.wheel(0, -5_000);
    await expect(getFileRow(pane, 'site-1')).toBeInViewport();
    // The added files and the delay make the next listing arrive in several batches.
    await page.evaluate((address) => {
      const { ssh } = window.fairlead.services;
      ssh.dropNetwork();
      ssh.configureServer(address, { sftpDelayMs: 100 });
      for (let index = 1; index <= 900; index += 1) {
        ssh.getFileTree(address).writeFile(`/srv/sites/log-${index}`, '');
      }
    }, ADDRESS);

    await pane.getByRole('button', { name: 'Reconnect' }).click();

    await expect(pane.getByText('960 items')).toBeVisible();
    await expect(getFileRow(pane, 'site-1')).toBeInViewport();
  });

  test('hidden files stay shown after a restart', async ({ page }) => {
    const pane = getServerPane(page);
    await choosePaneAction(pane, 'Show hidden files');
    await expect(getFileRow(pane, '.ssh')).toBeVisible();

    await page.reload();
    await connectSftp(page, 'web');

    await expect(getFileRow(pane, '.ssh')).toBeVisible();
  });

  test('the sort order stays after a restart', async ({ page }) => {
    const pane = getServerPane(page);
    await choosePaneAction(pane, 'Sort by');
    await page.getByRole('radio', { name: 'Size' }).click();

    await page.reload();
    await connectSftp(page, 'web');

    await choosePaneAction(pane, 'Sort by');
    await expect(page.getByRole('radio', { name: 'Size' })).toBeChecked();
  });

  test('Go to path shows its error beside the typed path', async ({ page }) => {
    await choosePaneAction(getServerPane(page), 'Go to path');

    await page.getByLabel('Path', { exact: true }).fill('/missing');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/wasn’t found/);
  });

  test('a server’s file cannot be deleted while the connection is closed', async ({ page }) => {
    const row = getFileRow(getServerPane(page), 'notes.txt');
    await expect(row).toBeVisible();
    await page.evaluate(() => window.fairlead.services.ssh.dropNetwork());

    await row.click();

    await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('dragging a selected row downloads the whole selection', async ({ page }) => {
    const pane = getServerPane(page);
    await goToPath(pane, '/srv/app');
    await pane.getByRole('button', { name: 'Select' }).click();
    await getFileRow(pane, 'config').click();
    await getFileRow(pane, 'app.env').click();

    await dragRowOver(getFileRow(pane, 'app.env'), getDevicePane(page));
    await page.mouse.up();

    await expect(getFileRow(getDevicePane(page), 'config')).toBeVisible();
    await expect(getFileRow(getDevicePane(page), 'app.env')).toBeVisible();
  });

  test('a long press that does not move shows the directory’s menu', async ({ page }) => {
    await goToPath(getServerPane(page), '/srv/app');
    const row = getFileRow(getServerPane(page), 'logs');

    await dragRowOver(row, row);
    await page.mouse.up();

    await expect(page.getByRole('dialog', { name: 'logs' })).toBeVisible();
  });
});
