import { generateKey } from '@/state/keys';
import { expect, test } from '../e2e/support/fixtures';
import {
  BACKUP_V1_TEXT,
  chooseFile,
  getImportPreview,
  openBackupSettings,
  openImportSheet,
} from '../e2e/support/import';
import { createTestHost, storeTestRecords } from '../support/test-records';
import { storeTestTrustRecords } from '../support/test-trust-records';
import { capture } from './support/capture';

const SSH_CONFIG = `Host bastion
  HostName bastion.example.com
Host web-01
  HostName 10.0.4.11
  ProxyJump bastion
Host db-primary
  HostName 10.0.8.5
  ProxyJump web-01
Host legacy
  ProxyCommand corkscrew proxy.example.com 8080 %h %p
Host *
  User deploy
  IdentityFile ~/.ssh/id_ed25519
`;

test('an OpenSSH config on the free plan', async ({ page, openApp }) => {
  await openApp({
    seed: async (context) => {
      await generateKey(context, { name: 'Deploy key', type: 'ed25519' });
      await storeTestRecords(context, { hosts: [createTestHost({ id: 'bastion' })] });
    },
  });
  await openImportSheet(page);
  await capture(page, 'import-source');

  await chooseFile(page, 'backup.json', '{"format":"fairlead-backup","version":99}');
  await expect(page.getByRole('alert')).toContainText('newer version');
  await capture(page, 'import-problem');

  await chooseFile(page, 'config', SSH_CONFIG);
  await expect(getImportPreview(page)).toContainText('The free plan holds 2 hosts');
  await capture(page, 'import-preview');

  await page.getByText('These stay as they are.').scrollIntoViewIfNeeded();
  await capture(page, 'import-preview-skipped');
});

test('an OpenSSH config with an Include line', async ({ page, openApp }) => {
  await openApp();
  await openImportSheet(page);
  await chooseFile(page, 'config', 'Include conf.d/*\nHost web-01\n  HostName 10.0.4.11\n');
  await expect(getImportPreview(page)).toContainText('1 host may be incomplete');
  await capture(page, 'import-preview-include');
});

test('an Include line in a config over the free limit', async ({ page, openApp }) => {
  await openApp();
  await openImportSheet(page);
  await chooseFile(page, 'config', 'Host nas db\n  User ana\nHost web\n  Include routes\n');
  await expect(page.getByRole('button', { name: 'Unlock Pro', exact: true })).toBeVisible();
  await capture(page, 'import-preview-include-limit');
});

test('a backup', async ({ page, openApp }) => {
  await openApp({ seed: storeTestTrustRecords });
  await openImportSheet(page);
  await chooseFile(page, 'fairlead-backup-2026-11-02.json', BACKUP_V1_TEXT);
  await expect(getImportPreview(page)).toContainText('tmux new-session');
  await capture(page, 'import-backup');

  await getImportPreview(page).hover();
  await page.mouse.wheel(0, 2_000);
  await expect(page.getByRole('switch')).toBeInViewport();
  await capture(page, 'import-backup-trust');
});

test('the export screen', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openBackupSettings(page);
  await expect(page.getByText('A backup holds no secrets')).toBeVisible();
  await capture(page, 'settings-backup');
});
