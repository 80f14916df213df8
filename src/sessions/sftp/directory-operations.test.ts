import { openFakeSftp } from '../../../test/support/fake-sftp';
import { closeSession } from '../connection/session-lifecycle';
import { eraseApp } from '../erase-app';
import { addFromFiles } from './add-from-files';
import { subscribeToDirectoryChanges } from './directory-changes';

it('deletes a symlink to a directory and not its target', async () => {
  const { sftp, remote } = await openFakeSftp();
  remote.writeFile('/work/target/file', 'kept');
  remote.createSymlink('/work/link', 'target');

  await sftp.getOperations('remote').deleteEntry('/work/link');

  expect(remote.hasEntry('/work/link')).toBe(false);
  expect(remote.readText('/work/target/file')).toBe('kept');
});

it('rejects a typed path that names a file', async () => {
  const { sftp } = await openFakeSftp();

  const resolution = sftp.getOperations('remote').resolveDirectory('~/notes.txt', '/work');

  await expect(resolution).rejects.toMatchObject({ code: 'notDirectory' });
});

it('rejects a new name that leaves the directory', async () => {
  const { sftp, local, documents } = await openFakeSftp();
  local.writeFile(`${documents}/file`, '');

  const rename = sftp.getOperations('local').renameEntry(documents, 'file', '../file');

  await expect(rename).rejects.toMatchObject({ code: 'invalidName' });
});

it('has no target for a broken symlink', async () => {
  const { sftp, remote } = await openFakeSftp();
  remote.createSymlink('/work/link', 'missing');

  expect(await sftp.getOperations('remote').getSymlinkTarget('/work/link')).toBeNull();
});

it('serves only the local side while disconnected', async () => {
  const { context, sftp, documents } = await openFakeSftp();

  closeSession(context, sftp.id, { type: 'user' });

  await expect(sftp.listEntries('remote', '/')).rejects.toMatchObject({ code: 'disconnected' });
  expect(await sftp.listEntries('local', documents)).toEqual([]);
});

it('notifies only the subscribers of the changed directory', async () => {
  const { context, sftp } = await openFakeSftp();
  const notifiedDirectories: string[] = [];
  const unsubscribers = ['/work', '/srv'].map((directory) =>
    subscribeToDirectoryChanges(context, sftp.id, 'remote', directory, () =>
      notifiedDirectories.push(directory),
    ),
  );

  await sftp.getOperations('remote').createDirectory('/work', 'new');

  expect(notifiedDirectories).toEqual(['/work']);
  unsubscribers.forEach((unsubscribe) => unsubscribe());
});

it('adds a picked file under a numbered name when its own is in use', async () => {
  const { context, local, documents } = await openFakeSftp();
  local.writeFile(`${documents}/a.txt`, 'old');
  const bytes = new TextEncoder().encode('new');
  context.services.fileSystem.nextPickedFiles = [{ name: 'a.txt', bytes }];

  expect(await addFromFiles(context, documents)).toEqual(['a 2.txt']);
  expect(local.readText(`${documents}/a.txt`)).toBe('old');
  expect(local.readText(`${documents}/a 2.txt`)).toBe('new');
});

it('empties the documents directory when the app is erased', async () => {
  const { context, local, documents } = await openFakeSftp();
  local.writeFile(`${documents}/Backups/dump.sql`, 'private');

  await eraseApp(context);

  expect(local.listEntries(documents)).toEqual([]);
});
