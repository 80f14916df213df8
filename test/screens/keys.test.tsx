import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import type { AppContext } from '@/state/app-context';
import { knownHostCollection } from '@/state/collections';
import { generateKey } from '@/state/keys';
import { getStorageKey } from '@/state/storage/collection';
import { createFakePrivateKey } from '../../dev/key-tool.fake';
import { renderApp } from '../support/render-app';
import { pressTab, pressText } from '../support/screen-actions';
import { createTestHost, storeTestRecords } from '../support/test-records';
import { storeTestTrustRecords } from '../support/test-trust-records';

async function renderKeysTab(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressTab('Keys');
  return services;
}

async function storeUsedKey(context: AppContext): Promise<void> {
  const key = await generateKey(context, { name: 'Work key', type: 'ed25519' });
  const host = createTestHost({ id: 'web-01', authMethod: 'key', keyId: key.id });
  await storeTestRecords(context, { hosts: [host] });
}

describe('Keys tab', () => {
  it('copies the authorized_keys line of a generated key', async () => {
    const { clipboard } = await renderKeysTab();

    await pressText('Generate a key');
    await pressText('Generate');
    await pressText('Copy');

    await screen.findByText('Public key copied');
    expect(clipboard.text).toMatch(/^ssh-ed25519 AAAA\S+ My-key$/);
  });

  it('clears the clipboard after importing from it', async () => {
    const { clipboard } = await renderKeysTab();
    clipboard.text = createFakePrivateKey();

    await pressText('Import a key');
    await pressText('Paste from clipboard');
    await pressText('Import');

    await screen.findByText('Key imported');
    expect(clipboard.text).toBe('');
  });

  it('deletes a key after a confirmation that names its hosts', async () => {
    await renderKeysTab({ prepare: storeUsedKey });

    await pressText('Work key');
    await pressText('Delete key');
    await screen.findByText(/^1 host will need another way to sign in: web-01/);
    await pressText('Delete');

    expect(await screen.findByText('No keys yet')).toBeOnTheScreen();
  });

  it('removes the trusted host that a search finds', async () => {
    await renderKeysTab({ prepare: storeTestTrustRecords });
    await pressText('Trusted hosts');

    await fireEventAsync.changeText(await screen.findByPlaceholderText('Search'), '3389');
    await pressText('Remove');
    const dialog = await screen.findByLabelText('Stop trusting 10.20.0.2:3389?');
    await fireEventAsync.press(within(dialog).getByText('Remove'));

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('removes an unreadable trust record from storage', async () => {
    const storageKey = getStorageKey(knownHostCollection, 'damaged');
    const { keyValueStore } = await renderKeysTab({
      prepare: ({ services }) => services.keyValueStore.values.set(storageKey, '{'),
    });

    await pressText('Trusted hosts');
    await pressText('Remove unreadable records');
    await pressText('Remove');

    await waitFor(() => expect(keyValueStore.values.has(storageKey)).toBe(false));
  });
});
