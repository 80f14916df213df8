import type { AppContext } from '@/state/app-context';
import { knownHostCollection } from '@/state/collections';
import { generateKey, importKey } from '@/state/keys';
import { getStorageKey } from '@/state/storage/collection';
import { createFakePrivateKey } from '../../dev/key-tool.fake';
import { expect, test } from '../e2e/support/fixtures';
import { chooseFile } from '../e2e/support/import';
import { pressButton } from '../e2e/support/press-button';
import { createTestHost, storeTestRecords } from '../support/test-records';
import { storeTestTrustRecords } from '../support/test-trust-records';
import { capture } from './support/capture';

const LONG_NAME = 'Harbor Dental legacy file server, shared with the on-call team';

async function storeKeys(context: AppContext): Promise<void> {
  const { id: keyId } = await generateKey(context, { name: 'Deploy key', type: 'ed25519' });
  await importKey(context, {
    name: LONG_NAME,
    text: createFakePrivateKey({ type: 'rsa', passphrase: 'secret' }),
    passphrase: 'secret',
    savesPassphrase: true,
  });
  const hosts = ['bastion', 'web-01'].map((id) => createTestHost({ id, authMethod: 'key', keyId }));
  await storeTestRecords(context, { hosts });
}

test('no keys, and adding one', async ({ page, openApp }) => {
  await openApp({ path: '/keys' });
  await expect(page.getByText('No keys yet')).toBeVisible();
  await capture(page, 'keys-empty');

  await pressButton(page, 'Generate a key');
  await capture(page, 'keys-generate');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Import a key');
  await chooseFile(page, 'work.ppk', 'PuTTY-User-Key-File-3: ssh-ed25519');
  await expect(page.getByText('This is a PuTTY key')).toBeVisible();
  await capture(page, 'keys-import-problem');

  await chooseFile(page, 'id_ed25519', createFakePrivateKey());
  await expect(page.getByText('ED25519 fingerprint')).toBeVisible();
  await capture(page, 'keys-import-name');
  await pressButton(page, 'Back');

  await chooseFile(page, 'id_rsa', createFakePrivateKey({ passphrase: 'secret' }));
  await page.getByLabel('Passphrase', { exact: true }).fill('wrong');
  await pressButton(page, 'Import');
  await expect(page.getByText('Wrong passphrase')).toBeVisible();
  await capture(page, 'keys-import-passphrase');
});

test('a key that hosts use', async ({ page, openApp }) => {
  await openApp({ path: '/keys', seed: storeKeys });
  await expect(page.getByText('ED25519 · 2 hosts')).toBeVisible();
  await capture(page, 'keys-list');

  await pressButton(page, /^Deploy key/);
  await capture(page, 'keys-detail');

  await pressButton(page, 'Delete key');
  await capture(page, 'keys-delete');
});

test('an encrypted RSA key with a long name', async ({ page, openApp }) => {
  await openApp({ path: '/keys', seed: storeKeys });
  await pressButton(page, /^Harbor Dental/);
  await capture(page, 'keys-detail-rsa');
});

test('no trusted hosts', async ({ page, openApp }) => {
  await openApp({ path: '/keys' });
  await pressButton(page, /^Trusted hosts/);
  await expect(page.getByText('No trusted hosts')).toBeVisible();
  await capture(page, 'trusted-hosts-empty');
});

test('trusted hosts with an unreadable record', async ({ page, openApp }) => {
  await openApp({
    path: '/keys',
    seed: async (context) => {
      await storeKeys(context);
      await storeTestTrustRecords(context);
      const hosts = [createTestHost({ id: 'gate', label: 'Office gateway' })];
      await storeTestRecords(context, { hosts });
      const storageKey = getStorageKey(knownHostCollection, 'damaged');
      await context.services.keyValueStore.writeValues([[storageKey, '{']]);
    },
  });
  await pressButton(page, /^Trusted hosts/);
  await expect(page.getByText('10.0.8.5:22')).toBeVisible();
  await capture(page, 'trusted-hosts');
});
