import type { KeyValueStore } from '@/services/key-value-store';
import type { Keychain } from '@/services/keychain';
import type { AppContext } from '../app-context';
import type { StoreName } from './collection';

/** Keeps an index page under 2,048 bytes, the largest value that every keychain accepts. */
const INDEX_PAGE_CAPACITY = 40;

/** The value of an item that the keychain refuses to read. No record decodes from it. */
const UNREADABLE_VALUE = '';

export function getStore({ services }: AppContext, storeName: StoreName): KeyValueStore {
  return storeName === 'keychain' ? createIndexedStore(services.keychain) : services.keyValueStore;
}

/**
 * The keychain cannot list its items, so their names are kept in index pages. A name is indexed
 * before its item is written and until its item is removed: an interruption can leave a name
 * without an item, but never an item that cannot be found. Writes must not overlap.
 */
function createIndexedStore(keychain: Keychain): KeyValueStore {
  return {
    listKeys: async () => (await readIndex(keychain)).flat(),

    readValues: (keys) =>
      Promise.all(
        keys.map(
          async (key) => [key, await keychain.readItem(key).catch(() => UNREADABLE_VALUE)] as const,
        ),
      ),

    writeValues: async (entries) => {
      await addToIndex(
        keychain,
        entries.map(([key]) => key),
      );
      for (const [key, value] of entries) {
        await keychain.writeItem(key, value);
      }
    },

    removeValues: async (keys) => {
      for (const key of keys) {
        await keychain.removeItem(key);
      }
      await removeFromIndex(keychain, new Set(keys));
    },
  };
}

function getPageName(pageIndex: number): string {
  return `index.${pageIndex}`;
}

async function readIndex(keychain: Keychain): Promise<string[][]> {
  const pages: string[][] = [];
  let page = await keychain.readItem(getPageName(0));
  while (page !== null) {
    pages.push(page.match(/\S+/g) ?? []);
    page = await keychain.readItem(getPageName(pages.length));
  }
  return pages;
}

function writePage(keychain: Keychain, pageIndex: number, names: string[]): Promise<void> {
  // The final line break keeps an empty page distinct from a missing one, which ends the index.
  return keychain.writeItem(getPageName(pageIndex), `${names.join('\n')}\n`);
}

async function addToIndex(keychain: Keychain, names: string[]): Promise<void> {
  const pages = await readIndex(keychain);
  const indexedNames = new Set(pages.flat());
  const pendingNames = names.filter((name) => !indexedNames.has(name));
  for (let pageIndex = 0; pendingNames.length > 0; pageIndex += 1) {
    const page = pages[pageIndex] ?? [];
    const addedNames = pendingNames.splice(0, INDEX_PAGE_CAPACITY - page.length);
    if (addedNames.length > 0) {
      await writePage(keychain, pageIndex, [...page, ...addedNames]);
    }
  }
}

async function removeFromIndex(keychain: Keychain, names: ReadonlySet<string>): Promise<void> {
  for (const [pageIndex, page] of (await readIndex(keychain)).entries()) {
    const remainingNames = page.filter((name) => !names.has(name));
    if (remainingNames.length < page.length) {
      await writePage(keychain, pageIndex, remainingNames);
    }
  }
}
