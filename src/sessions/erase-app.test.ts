import { hostsAtom } from '@/state/collections';
import { isLockEnabledAtom } from '@/state/lock/lock-record';
import { setPasscode } from '@/state/lock/passcode';
import type { TestContext } from '../../test/support/test-context';
import { createWorkspaceContext, openTab } from '../../test/support/workspace-context';
import { sessionsAtom } from './connection/session-atoms';
import { eraseApp } from './erase-app';
import { requestHostEditor } from './feature-prompts';

let context: TestContext;

beforeEach(async () => {
  context = await createWorkspaceContext();
});

describe('eraseApp', () => {
  it('removes every session', async () => {
    openTab(context, 'web');

    await eraseApp(context);

    expect(context.store.get(sessionsAtom)).toEqual([]);
  });

  it('cancels an open editor', async () => {
    const editedHost = requestHostEditor(context, { mode: 'edit', hostId: 'web' });

    await eraseApp(context);

    expect(await editedHost).toBeNull();
  });

  it('deletes the stored hosts', async () => {
    await eraseApp(context);

    expect(context.store.get(hostsAtom).size).toBe(0);
  });

  it('empties the documents directory', async () => {
    const { tree, documentsDirectory } = context.services.fileSystem;
    tree.writeFile(`${documentsDirectory}/Backups/dump.sql`, 'rows');

    await eraseApp(context);

    expect(tree.listEntries(documentsDirectory)).toEqual([]);
  });

  it('deletes the last shared backup', async () => {
    await context.services.sharing.shareTextFile('backup.json', '{}');

    await eraseApp(context);

    expect(context.services.sharing.sharedTextFiles).toEqual([]);
  });

  it('keeps the lock when a document cannot be deleted', async () => {
    const { fileSystem } = context.services;
    fileSystem.tree.writeFile(`${fileSystem.documentsDirectory}/dump.sql`, 'rows');
    jest.spyOn(fileSystem, 'removeFile').mockRejectedValue(new Error('busy'));
    await setPasscode(context, '135790');

    await expect(eraseApp(context)).rejects.toThrow();

    expect(context.store.get(isLockEnabledAtom)).toBe(true);
  });
});
