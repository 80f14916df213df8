import { randomBytes } from 'node:crypto';
import { lstatSync, readdirSync, readFileSync, statSync } from 'node:fs';

import type { FileEntry } from '@/domain/file-entry';
import { enqueueTransfers } from '@/sessions/sftp/transfers';

import { connectToHost } from '../support/shell-sessions';
import { getStates } from '../support/sftp-sessions';
import { hashBytes, hashFile, MB } from './support/bytes';
import { startSshServer } from './support/servers';
import { openLiveSftp, startServerWithSftpCommand } from './support/sftp';

type LiveSftp = Awaited<ReturnType<typeof openLiveSftp>>;

/** libssh2's request, an SSH packet, the tail read-ahead, the first pipeline and both windows. */
const BUFFER_BOUNDARIES = [30_000, 32_768, 60_000, 64 * 1024, 256 * 1024, 2 * MB, 8 * MB];

const UNUSUAL_NAMES = [
  'two words.txt',
  ' leading and trailing ',
  `single'and"double`,
  '100%25 %s%n.txt',
  '#hash?.txt',
  '🚢 café.txt',
  '-rf',
  '$(touch pwned);*',
  'back\\slash',
  'line\nbreak',
  'n'.repeat(255),
];

function createRandomFiles(sizes: number[]): Record<string, Buffer> {
  return Object.fromEntries(sizes.map((size, index) => [`${index}-${size}`, randomBytes(size)]));
}

/** Uploads `files`, downloads the uploaded copies, and compares both with the originals. */
async function expectRoundTrip(live: LiveSftp, files: Record<string, Buffer>): Promise<void> {
  const { sftp, getLocalPath, getRemotePath } = live;
  const names = Object.keys(files);
  const expectedHashes = Object.values(files).map(hashBytes);
  expect(live.session.failure).toBeNull();
  live.writeLocalFiles(files);

  const uploads = await sftp.transfer('up', ...names);
  expect(uploads.filter(({ state }) => state !== 'done')).toEqual([]);
  expect(names.map(getRemotePath).map(hashFile)).toEqual(expectedHashes);

  await Promise.all(
    names.map((name) => sftp.getOperations('local').deleteEntry(getLocalPath(name))),
  );
  const transfers = await sftp.transfer('down', ...names);
  expect(transfers.filter(({ state }) => state !== 'done')).toEqual([]);
  expect(names.map(getLocalPath).map(hashFile)).toEqual(expectedHashes);
  expect(readdirSync(sftp.localDirectory)).toHaveLength(names.length);
  expect(readdirSync(sftp.remoteDirectory)).toHaveLength(names.length);
}

describe('a round trip is exact', () => {
  it('for sizes 0, 1 and around each buffer boundary', async () => {
    const sizes = [0, 1, ...BUFFER_BOUNDARIES.flatMap((size) => [size - 1, size, size + 1])];

    await expectRoundTrip(await openLiveSftp(), createRandomFiles(sizes));
  });

  it('for unusual names', async () => {
    const files = Object.fromEntries(UNUSUAL_NAMES.map((name) => [name, Buffer.from(name)]));

    await expectRoundTrip(await openLiveSftp(), files);
  });

  it('through three jump hosts', async () => {
    const live = await openLiveSftp({ jumpHostCount: 3 });

    await expectRoundTrip(live, createRandomFiles([0, 4096, 20 * MB]));
  });

  it('while the server rekeys', async () => {
    const live = await openLiveSftp({ configLines: ['RekeyLimit 256K'] });

    await expectRoundTrip(live, createRandomFiles([18 * MB, 2 * MB, 300_000, 300_000, 4096]));
  });

  it('on a server that allows one channel', async () => {
    const live = await openLiveSftp({ configLines: ['MaxSessions 1'] });

    await expectRoundTrip(live, createRandomFiles([1, 4096, 4096, 3 * MB]));
  });

  it('on Dropbear, whose window is smaller than a write request', async () => {
    const server = await startSshServer({ implementation: 'dropbear' });
    // Dropbear starts sftp-server through the shell, and it needs the account's environment.
    server.runScript('ln -s .bash_profile .bashrc');
    const live = await openLiveSftp({ server });

    await expectRoundTrip(live, createRandomFiles([0, 30_001, 3 * MB]));
  });
});

it('downloads a directory tree with its empty directories', async () => {
  const { sftp, server, writeRemoteFiles, getLocalPath } = await openLiveSftp();
  writeRemoteFiles({ 'site/index.html': 'home', 'site/css/main.css': 'style' });
  server.runScript('mkdir work/site/empty');

  await sftp.transfer('down', 'site');

  expect(readdirSync(getLocalPath('site'), { recursive: true }).sort()).toEqual([
    'css',
    'css/main.css',
    'empty',
    'index.html',
  ]);
});

it('downloads all of a file that answers with short reads', async () => {
  const { context, sftp, getLocalPath } = await openLiveSftp();
  const entries = (await sftp.listEntries('remote', '/proc')).filter(
    ({ name }) => name === 'crypto',
  );

  enqueueTransfers(context, sftp.id, {
    direction: 'down',
    sourceDirectory: '/proc',
    entries,
    destinationDirectory: sftp.localDirectory,
  });
  await sftp.waitForIdleQueue();

  const countLines = (path: string): number => readFileSync(path, 'utf8').split('\n').length;
  expect(countLines(getLocalPath('crypto'))).toBe(countLines('/proc/crypto'));
});

it('refuses a named pipe and keeps the channel usable', async () => {
  const { sftp, server } = await openLiveSftp();
  server.runScript('mkfifo work/pipe; echo text > work/text');

  const transfers = await sftp.transfer('down', 'pipe', 'text');

  expect(getStates(transfers)).toEqual({ pipe: 'failed', text: 'done' });
});

it('replaces the target of a symlink atomically and keeps its mode', async () => {
  const { sftp, server, writeLocalFiles, getRemotePath } = await openLiveSftp();
  server.runScript('cd work; echo old > target; chmod 750 target; ln -s target link');
  const oldInode = statSync(getRemotePath('target')).ino;
  writeLocalFiles({ link: 'new' });

  await sftp.enqueue('up', 'link');
  await sftp.answerConflict('replace');
  await sftp.waitForIdleQueue();

  expect(lstatSync(getRemotePath('link')).isSymbolicLink()).toBe(true);
  expect(readFileSync(getRemotePath('target'), 'utf8')).toBe('new');
  expect(statSync(getRemotePath('target')).mode & 0o777).toBe(0o750);
  expect(statSync(getRemotePath('target')).ino).not.toBe(oldInode);
});

it('asks before overwriting in place when the server lacks posix-rename', async () => {
  const server = await startServerWithSftpCommand('exec $SFTP_SERVER -P posix-rename');
  const { sftp, writeLocalFiles, writeRemoteFiles, getRemotePath } = await openLiveSftp({ server });
  writeRemoteFiles({ file: 'old' });
  writeLocalFiles({ file: 'new' });

  await sftp.enqueue('up', 'file');
  await sftp.answerConflict('replace');
  const prompt = await sftp.waitForOverwritePrompt();
  expect(readFileSync(getRemotePath('file'), 'utf8')).toBe('old');
  prompt.respond({ choice: 'overwrite', appliesToAll: false });
  await sftp.waitForIdleQueue();

  expect(readFileSync(getRemotePath('file'), 'utf8')).toBe('new');
  expect(readdirSync(sftp.remoteDirectory)).toEqual(['file']);
});

it('uploads to a server that forbids renames', async () => {
  const server = await startServerWithSftpCommand('exec $SFTP_SERVER -P rename,posix-rename');
  const { sftp, writeLocalFiles } = await openLiveSftp({ server });
  writeLocalFiles({ file: 'new' });

  await sftp.transfer('up', 'file');

  expect(readdirSync(sftp.remoteDirectory)).toEqual(['file']);
});

describe.each(['down', 'up'] as const)('during a transfer %s on a slow link', (direction) => {
  async function startSlowTransfer(): Promise<LiveSftp> {
    const live = await openLiveSftp({
      configLines: ['MaxSessions 1'],
      link: { bytesPerSecond: MB },
    });
    const writeFiles = direction === 'up' ? live.writeLocalFiles : live.writeRemoteFiles;
    writeFiles({ large: Buffer.alloc(200 * MB) });
    await live.sftp.enqueue(direction, 'large');
    await live.sftp.waitForProgress();
    return live;
  }

  it('the only channel still lists directories', async () => {
    const { sftp, server } = await startSlowTransfer();

    const entries = await sftp.listEntries('remote', server.homeDirectory);

    expect(entries.map(({ name }) => name)).toContain('work');
  });

  it('a terminal still opens', async () => {
    const { context, host } = await startSlowTransfer();

    expect((await connectToHost(context, host.id)).state).toBe('open');
  });
});

it('lists 20,000 entries in batches as they arrive', async () => {
  const { sftp, server } = await openLiveSftp();
  server.runScript('cd work; seq 20000 | xargs touch');
  const batches: FileEntry[][] = [];

  await sftp
    .getOperations('remote')
    .listDirectory(sftp.remoteDirectory, (entries) => batches.push(entries));

  expect(batches.length).toBeGreaterThan(1);
  expect(new Set(batches.flat().map(({ name }) => name)).size).toBe(20_000);
});

it('deletes a tree without following its symlinks', async () => {
  const { sftp, server, getRemotePath } = await openLiveSftp();
  server.runScript(
    'cd work; mkdir -p tree/sub kept; touch kept/file; ln -s ../../kept tree/sub/link',
  );

  await sftp.getOperations('remote').deleteEntry(getRemotePath('tree'));

  expect(readdirSync(sftp.remoteDirectory, { recursive: true })).toEqual(['kept', 'kept/file']);
});
