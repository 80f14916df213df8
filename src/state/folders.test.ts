import { createTestContext, type TestContext } from '../../test/support/test-context';
import {
  createTestFolder,
  createTestHost,
  storeTestRecords,
} from '../../test/support/test-records';
import { foldersAtom, hostsAtom } from './collections';
import { deleteFolder, moveFolder, saveFolder, toggleFolder } from './folders';

const top = createTestFolder({ id: 'top' });
const middle = createTestFolder({ id: 'middle', parentId: 'top', color: '#123456' });
const bottom = createTestFolder({ id: 'bottom', parentId: 'middle' });

let context: TestContext;

const getFolder = (folderId: string) => context.store.get(foldersAtom).get(folderId);

beforeEach(async () => {
  context = createTestContext();
  const folders = [top, middle, bottom];
  const hosts = folders.map(({ id }) => createTestHost({ id: `${id}-host`, folderId: id }));
  await storeTestRecords(context, { folders, hosts });
});

describe('moveFolder', () => {
  it.each(['top', 'middle', 'bottom'])('refuses to move top into %s', async (parentId) => {
    expect(await moveFolder(context, 'top', parentId)).toEqual({ status: 'cycle' });
  });

  it('appends the folder to its new siblings and keeps its colour', async () => {
    await moveFolder(context, 'middle', null);

    expect(getFolder('middle')).toEqual({ ...middle, parentId: null, sortIndex: 1 });
  });
});

describe('saveFolder', () => {
  it('keeps the position of a renamed folder', async () => {
    await saveFolder(context, { ...top, name: 'Clients' });

    expect(getFolder('top')).toEqual({ ...top, name: 'Clients' });
  });
});

describe('toggleFolder', () => {
  it('returns to the first state after two concurrent calls', async () => {
    await Promise.all([toggleFolder(context, 'top'), toggleFolder(context, 'top')]);

    expect(getFolder('top')?.collapsed).toBe(false);
  });
});

describe('deleteFolder', () => {
  it('moves only the direct children to the parent', async () => {
    await deleteFolder(context, 'middle', 'moveContents');

    const folderIds = [...context.store.get(hostsAtom).values()].map((host) => host.folderId);
    expect(folderIds).toEqual(['top', 'top', 'bottom']);
    expect(getFolder('bottom')?.parentId).toBe('top');
  });

  it('deletes the contents at every depth', async () => {
    await deleteFolder(context, 'middle', 'deleteContents');

    expect([...context.store.get(hostsAtom).keys()]).toEqual(['top-host']);
    expect([...context.store.get(foldersAtom).keys()]).toEqual(['top']);
  });
});
