import type { FileEntry, FileSide } from '@/domain/file-entry';
import type { FileOperations } from '@/services/file-system';
import type { SftpChannel } from '@/services/sftp-channel';

/** An empty directory on one side, and ways to prepare and inspect it without `files`. */
export interface ContractSide<Files extends FileOperations> {
  files: Files;
  directory: string;
  writeFile(name: string, text: string): void;
  readText(name: string): string;
  createSymlink(name: string, target: string): void;
}

export interface SftpContractSubject {
  local: ContractSide<FileOperations>;
  remote: ContractSide<SftpChannel>;
  homeDirectory: string;
  /** Ends the connection from the server's side. */
  killServer(): Promise<void>;
  /** Resolves when the channel's `onClosed` is called. */
  closed: Promise<void>;
}

const COPY_OPTIONS = {
  onProgress: () => {},
  signal: new AbortController().signal,
  expectedSize: 0,
  createMode: 0o644,
};

async function listEntries(files: FileOperations, directory: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  await files.listDirectory(directory, (batch) => entries.push(...batch));
  return entries.sort((a, b) => a.name.localeCompare(b.name));
}

/** The behaviour that the stand-ins and the engine must share. */
export function describeSftpContract(createSubject: () => Promise<SftpContractSubject>): void {
  let subject: SftpContractSubject;
  beforeEach(async () => {
    subject = await createSubject();
  });

  describe.each<FileSide>(['local', 'remote'])('the %s files', (side) => {
    const getSide = () => {
      const end = subject[side];
      return { ...end, getPath: (name: string) => `${end.directory}/${name}` };
    };

    it('lists each entry with its own type', async () => {
      const { files, directory, getPath, writeFile, createSymlink } = getSide();
      writeFile('file', 'hello');
      createSymlink('link', 'file');
      await files.createDirectory(getPath('directory'));

      expect(await listEntries(files, directory)).toMatchObject([
        { name: 'directory', type: 'directory' },
        { name: 'file', type: 'file', size: 5, modifiedAt: expect.any(Number) },
        { name: 'link', type: 'symlink' },
      ]);
    });

    it('rejects a listing whose signal has aborted', async () => {
      const { files, directory } = getSide();
      const controller = new AbortController();
      controller.abort();

      const listing = files.listDirectory(directory, () => {}, controller.signal);

      await expect(listing).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('rejects a missing path with notFound and its side', async () => {
      const { files, getPath } = getSide();
      const expected = { code: 'notFound', side };

      await expect(files.getAttributes(getPath('missing'))).rejects.toMatchObject(expected);
      await expect(listEntries(files, getPath('missing'))).rejects.toMatchObject(expected);
    });

    it('follows a symlink only on request', async () => {
      const { files, getPath, writeFile, createSymlink } = getSide();
      writeFile('file', 'hello');
      createSymlink('link', 'file');

      expect((await files.getAttributes(getPath('link'))).type).toBe('symlink');
      expect((await files.getTargetAttributes(getPath('link'))).type).toBe('file');
      expect(await files.resolvePath(getPath('link'))).toBe(getPath('file'));
    });

    it('rejects createDirectory on a name in use', async () => {
      const { files, getPath, writeFile } = getSide();
      writeFile('name', '');

      const creation = files.createDirectory(getPath('name'));

      await expect(creation).rejects.toMatchObject({ code: 'alreadyExists' });
    });

    it('does not overwrite in renameEntry', async () => {
      const { files, getPath, writeFile, readText } = getSide();
      writeFile('a', 'new');
      writeFile('b', 'old');

      const rename = files.renameEntry(getPath('a'), getPath('b'));

      await expect(rename).rejects.toMatchObject({ code: 'alreadyExists' });
      expect(readText('b')).toBe('old');
    });

    it('overwrites in replaceFile', async () => {
      const { files, getPath, writeFile, readText } = getSide();
      writeFile('a', 'new');
      writeFile('b', 'old');

      await files.replaceFile(getPath('a'), getPath('b'));

      expect(readText('b')).toBe('new');
    });

    it('removes a symlink and not its target', async () => {
      const { files, directory, getPath, writeFile, createSymlink } = getSide();
      writeFile('file', 'hello');
      createSymlink('link', 'file');

      await files.removeFile(getPath('link'));

      expect(await listEntries(files, directory)).toMatchObject([{ name: 'file' }]);
    });

    it('removes a directory only when it is empty', async () => {
      const { files, directory, getPath } = getSide();
      await files.createDirectory(getPath('a'));
      await files.createDirectory(getPath('a/b'));

      await expect(files.removeDirectory(getPath('a'))).rejects.toMatchObject({ code: 'failure' });
      await files.removeDirectory(getPath('a/b'));
      await files.removeDirectory(getPath('a'));
      expect(await listEntries(files, directory)).toEqual([]);
    });
  });

  describe('the channel', () => {
    const getRemotePath = (): string => `${subject.remote.directory}/file`;
    const getLocalPath = (): string => `${subject.local.directory}/file`;
    const download = (): Promise<number> =>
      subject.remote.files.downloadFile(getRemotePath(), getLocalPath(), COPY_OPTIONS);
    const upload = (createMode: number | null): Promise<number> =>
      subject.remote.files.uploadFile(getLocalPath(), getRemotePath(), {
        ...COPY_OPTIONS,
        createMode,
      });

    it('resolves . to the home directory', async () => {
      expect(await subject.remote.files.resolvePath('.')).toBe(subject.homeDirectory);
    });

    it('downloads the whole file whatever expectedSize says', async () => {
      subject.remote.writeFile('file', 'hello');

      expect(await download()).toBe(5);
      expect(subject.local.readText('file')).toBe('hello');
    });

    it('does not download over a local file', async () => {
      subject.remote.writeFile('file', 'new');
      subject.local.writeFile('file', 'old');

      await expect(download()).rejects.toMatchObject({ code: 'alreadyExists', side: 'local' });
      expect(subject.local.readText('file')).toBe('old');
    });

    it('creates no local file for an unreadable source', async () => {
      subject.remote.writeFile('file', 'secret');
      await subject.remote.files.setPermissions(getRemotePath(), 0);

      await expect(download()).rejects.toMatchObject({ code: 'permissionDenied', side: 'remote' });
      expect(await listEntries(subject.local.files, subject.local.directory)).toEqual([]);
    });

    it('uploads a new file with createMode', async () => {
      subject.local.writeFile('file', 'hello');

      expect(await upload(0o600)).toBe(5);
      expect(subject.remote.readText('file')).toBe('hello');
      expect((await subject.remote.files.getAttributes(getRemotePath())).mode).toBe(0o600);
    });

    it('overwrites a remote file only without createMode', async () => {
      subject.local.writeFile('file', 'new');
      subject.remote.writeFile('file', 'old and longer');

      await expect(upload(0o644)).rejects.toMatchObject({ code: 'alreadyExists' });
      await upload(null);
      expect(subject.remote.readText('file')).toBe('new');
    });

    it('does not truncate a remote file when the source is missing', async () => {
      subject.remote.writeFile('file', 'old');

      await expect(upload(null)).rejects.toMatchObject({ code: 'notFound', side: 'local' });
      expect(subject.remote.readText('file')).toBe('old');
    });

    it('refuses to give a file to another user', async () => {
      subject.remote.writeFile('file', '');

      const change = subject.remote.files.setOwner(getRemotePath(), { userId: 0, groupId: 0 });

      await expect(change).rejects.toMatchObject({ code: 'permissionDenied' });
    });

    it('rejects with disconnected after close', async () => {
      subject.remote.files.close();

      await expect(download()).rejects.toMatchObject({ code: 'disconnected' });
    });

    it('reports the end of its connection', async () => {
      await subject.killServer();

      await subject.closed;
      await expect(download()).rejects.toMatchObject({ code: 'disconnected' });
    });
  });
}
