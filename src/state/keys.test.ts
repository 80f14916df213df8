import type { SshKey } from '@/domain/ssh-key';
import { createFakePrivateKey } from '../../dev/key-tool.fake';
import { createTestContext } from '../../test/support/test-context';
import { createTestHost, storeTestRecords } from '../../test/support/test-records';
import type { AppContext } from './app-context';
import { hostsAtom, keysAtom } from './collections';
import {
  deleteKey,
  forgetKeyPassphrase,
  generateKey,
  importKey,
  readKeyPassphrase,
  readPrivateKey,
  renameKey,
  saveKeyPassphrase,
} from './keys';

const PASSPHRASE = ' correct horse ';
const PLAIN_REQUEST = {
  name: 'Laptop',
  text: createFakePrivateKey(),
  passphrase: null,
  savesPassphrase: false,
};
const ENCRYPTED_REQUEST = {
  name: 'Laptop',
  text: createFakePrivateKey({ passphrase: PASSPHRASE }),
  passphrase: PASSPHRASE,
  savesPassphrase: true,
};

function getOnlyKey({ store }: AppContext): SshKey {
  const [key, ...otherKeys] = store.get(keysAtom).values();
  if (!key || otherKeys.length > 0) {
    throw new Error(`expected 1 key, found ${store.get(keysAtom).size}`);
  }
  return key;
}

function generateTestKey(context: AppContext): Promise<SshKey> {
  return generateKey(context, { name: 'Work', type: 'ed25519' });
}

describe('generateKey', () => {
  it('stores the private key that matches the public key', async () => {
    const context = createTestContext();
    const key = await generateTestKey(context);

    const privateKey = await readPrivateKey(context, key);

    expect(await context.services.keyTool.inspectKey(privateKey ?? '', null)).toMatchObject({
      publicKey: key.publicKey,
    });
  });

  it('adds no key when the keychain fails', async () => {
    const context = createTestContext();
    context.services.keychain.isFailing = true;

    await expect(generateTestKey(context)).rejects.toThrow();

    expect(context.store.get(keysAtom).size).toBe(0);
  });
});

describe('importKey', () => {
  it('stores the normalised key text', async () => {
    const context = createTestContext();
    const text = `\ufeff  ${PLAIN_REQUEST.text.replaceAll('\n', '\r\n  ')}`;

    await importKey(context, { ...PLAIN_REQUEST, text });

    expect(await readPrivateKey(context, getOnlyKey(context))).toBe(PLAIN_REQUEST.text);
  });

  it.each([
    [true, PASSPHRASE],
    [false, null],
  ])('with savesPassphrase %s stores the passphrase %j', async (savesPassphrase, expected) => {
    const context = createTestContext();

    await importKey(context, { ...ENCRYPTED_REQUEST, savesPassphrase });

    expect(await readKeyPassphrase(context, getOnlyKey(context))).toBe(expected);
  });

  it('writes nothing to the key-value store', async () => {
    const context = createTestContext();

    await importKey(context, ENCRYPTED_REQUEST);

    expect(context.services.keyValueStore.values.size).toBe(0);
  });

  it('stores nothing after a wrong passphrase', async () => {
    const context = createTestContext();

    const result = await importKey(context, { ...ENCRYPTED_REQUEST, passphrase: 'wrong' });

    expect(result).toEqual({ status: 'wrongPassphrase' });
    expect(context.services.keychain.items.size).toBe(0);
  });

  it('stores one key when the same text is imported twice at once', async () => {
    const context = createTestContext();

    const results = await Promise.all([
      importKey(context, PLAIN_REQUEST),
      importKey(context, PLAIN_REQUEST),
    ]);

    expect(results).toEqual([
      { status: 'imported', key: getOnlyKey(context) },
      { status: 'duplicate', key: getOnlyKey(context) },
    ]);
  });

  it('restores a missing keychain item under the same key id', async () => {
    const context = createTestContext();
    await importKey(context, PLAIN_REQUEST);
    const { id, privateRef } = getOnlyKey(context);
    context.services.keychain.items.delete(privateRef);

    await importKey(context, PLAIN_REQUEST);

    expect(getOnlyKey(context).id).toBe(id);
    expect(await readPrivateKey(context, getOnlyKey(context))).toBe(PLAIN_REQUEST.text);
  });
});

describe('renameKey', () => {
  it('stores the trimmed name', async () => {
    const context = createTestContext();
    const { id } = await generateTestKey(context);

    await renameKey(context, id, '  Home ');

    expect(getOnlyKey(context).name).toBe('Home');
  });
});

describe('saveKeyPassphrase', () => {
  it('stores the passphrase', async () => {
    const context = createTestContext();
    await importKey(context, { ...ENCRYPTED_REQUEST, savesPassphrase: false });

    await saveKeyPassphrase(context, getOnlyKey(context).id, PASSPHRASE);

    expect(await readKeyPassphrase(context, getOnlyKey(context))).toBe(PASSPHRASE);
  });

  it('stores nothing for a deleted key', async () => {
    const context = createTestContext();

    await saveKeyPassphrase(context, 'deleted', PASSPHRASE);

    expect(context.services.keychain.items.size).toBe(0);
  });
});

describe('forgetKeyPassphrase', () => {
  it('deletes the keychain item', async () => {
    const context = createTestContext();
    await importKey(context, ENCRYPTED_REQUEST);

    await forgetKeyPassphrase(context, getOnlyKey(context).id);

    expect([...context.services.keychain.items.values()]).not.toContain(PASSPHRASE);
  });
});

describe('deleteKey', () => {
  it('clears keyId only on the hosts that use the key', async () => {
    const context = createTestContext();
    const { id } = await generateTestKey(context);
    const hosts = [
      createTestHost({ id: 'web', keyId: id }),
      createTestHost({ id: 'db', keyId: 'other' }),
    ];
    await storeTestRecords(context, { hosts });

    await deleteKey(context, id);

    const keyIds = [...context.store.get(hostsAtom).values()].map((host) => host.keyId);
    expect(keyIds).toEqual([null, 'other']);
  });

  it('deletes the private key and the passphrase', async () => {
    const context = createTestContext();
    await importKey(context, ENCRYPTED_REQUEST);
    const key = getOnlyKey(context);

    await deleteKey(context, key.id);

    expect(await readPrivateKey(context, key)).toBeNull();
    expect(await readKeyPassphrase(context, key)).toBeNull();
  });
});
