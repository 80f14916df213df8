import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/import';
import { generateKey, openNewKeySheet } from './support/keys';

const PASSPHRASE = 'correct horse';

/** Returns the bit count and the fingerprint that `ssh-keygen -l` prints. */
function describePublicKey(publicKeyLine: string): { bitCount: number; fingerprint: string } {
  const output = execFileSync('ssh-keygen', ['-lf', '-'], { input: publicKeyLine }).toString();
  const [bitCount, fingerprint = ''] = output.split(' ');
  return { bitCount: Number(bitCount), fingerprint };
}

function createEncryptedKey(): { privateKey: string; publicKeyLine: string } {
  mkdirSync(test.info().outputDir, { recursive: true });
  const keyPath = test.info().outputPath('id_ed25519');
  execFileSync('ssh-keygen', ['-t', 'ed25519', '-N', PASSPHRASE, '-f', keyPath]);
  return {
    privateKey: readFileSync(keyPath, 'utf8'),
    publicKeyLine: readFileSync(`${keyPath}.pub`, 'utf8'),
  };
}

test.beforeEach(({ openApp }) => openApp({ scenario: 'fresh', live: true }));

for (const [type, expectedBitCount] of [
  ['ED25519', 256],
  ['RSA 4096', 4096],
] as const) {
  test(`a generated ${type} key shows the fingerprint that ssh-keygen prints`, async ({ page }) => {
    const { bitCount, fingerprint } = describePublicKey(await generateKey(page, 'Work', type));

    expect(bitCount).toBe(expectedBitCount);
    await expect(page.getByText(fingerprint)).toBeVisible();
  });
}

test('an encrypted key file imports once the passphrase is right', async ({ page }) => {
  const { privateKey, publicKeyLine } = createEncryptedKey();
  const passphraseField = page.getByLabel('Passphrase', { exact: true });
  await openNewKeySheet(page, 'Import a key');
  await chooseFile(page, 'id_ed25519', privateKey);

  await passphraseField.fill('wrong');
  await passphraseField.press('Enter');
  await expect(page.getByText('Wrong passphrase')).toBeVisible();
  await passphraseField.fill(PASSPHRASE);
  await passphraseField.press('Enter');

  await expect(page.getByText(describePublicKey(publicKeyLine).fingerprint)).toBeVisible();
});

test('a public key file is refused with the reason', async ({ page }) => {
  await openNewKeySheet(page, 'Import a key');

  await chooseFile(page, 'id_ed25519.pub', createEncryptedKey().publicKeyLine);

  await expect(page.getByRole('alert')).toContainText('This is a public key');
});
