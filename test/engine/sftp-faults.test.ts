import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { runInThisContext } from 'node:vm';

import { getSession } from '@/sessions/connection/session-atoms';
import { connectSession, removeSession } from '@/sessions/connection/session-lifecycle';
import { cancelTransfer, retryFailedTransfers } from '@/sessions/sftp/transfers';

import { waitUntil } from '../../dev/servers/wait-until';
import { getStates, TestSftpSession } from '../support/sftp-sessions';
import { connectToHost } from '../support/shell-sessions';
import { hashBytes, hashFile, MB } from './support/bytes';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { startSshServer, stopAfterTest } from './support/servers';
import { openLiveSftp, startServerWithSftpCommand } from './support/sftp';

const SLOW_LINK = { bytesPerSecond: 4 * MB };
const LARGE_CONTENT = randomBytes(16 * MB);

const readText = (path: string): string => readFileSync(path, 'utf8');

/** Makes this process's writes beyond `byteCount` in a file fail, as on a full disk. */
function limitLocalFileSize(byteCount: number): void {
  const setLimit = (limit: string): void =>
    void execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${limit}:`]);
  // Jest exits on SIGXFSZ unless the real process object, not the sandbox's, has another listener.
  const realProcess: NodeJS.Process = runInThisContext('process');
  const ignoreSignal = (): void => {};
  realProcess.on('SIGXFSZ', ignoreSignal);
  setLimit(String(byteCount));
  stopAfterTest(() => {
    setLimit('unlimited');
    realProcess.off('SIGXFSZ', ignoreSignal);
  });
}

/** Starts replacing the file `large`, which holds "old" at the destination. */
async function startReplacement(
  direction: 'up' | 'down',
  options: Parameters<typeof openLiveSftp>[0],
  prepare = (): void => {},
) {
  const live = await openLiveSftp(options);
  const isUpload = direction === 'up';
  (isUpload ? live.writeLocalFiles : live.writeRemoteFiles)({ large: LARGE_CONTENT, next: 'next' });
  (isUpload ? live.writeRemoteFiles : live.writeLocalFiles)({ large: 'old' });
  prepare();
  await live.sftp.enqueue(direction, 'large', 'next');
  await live.sftp.answerConflict('replace');
  const getDestinationPath = isUpload ? live.getRemotePath : live.getLocalPath;
  return {
    ...live,
    getDestinationPath,
    listDestination: () => readdirSync(getDestinationPath('')),
  };
}

/** With one channel, `next` waits until `large` has ended. */
const SLOW_SINGLE_CHANNEL = { link: SLOW_LINK, configLines: ['MaxSessions 1'] };

describe.each([
  ['down', 'The connection was lost. The partial file was kept.'],
  ['up', 'The connection was lost.'],
] as const)('when the link drops during a transfer %s', (direction, errorText) => {
  async function dropLinkDuringTransfer() {
    const live = await startReplacement(direction, SLOW_SINGLE_CHANNEL);
    await live.sftp.waitForProgress();
    live.proxy.cut();
    const failed = await live.sftp.waitForTransfer(({ state }) => state === 'failed');
    await waitUntil(() => getSession(live.context, live.sftp.id)?.state === 'closed');
    return { ...live, failed };
  }

  it('fails the transfer and keeps the old file', async () => {
    const { failed, getDestinationPath } = await dropLinkDuringTransfer();

    expect(failed.errorText).toBe(errorText);
    expect(readText(getDestinationPath('large'))).toBe('old');
  });

  it('runs the queued transfers after a reconnect', async () => {
    const { context, sftp, getDestinationPath } = await dropLinkDuringTransfer();

    connectSession(context, sftp.id);

    expect(getStates(await sftp.waitForIdleQueue())).toEqual({ large: 'failed', next: 'done' });
    expect(readText(getDestinationPath('large'))).toBe('old');
  });

  it('restarts on retry and leaves no partial file', async () => {
    const { context, sftp, getDestinationPath, listDestination } = await dropLinkDuringTransfer();
    expect(listDestination()).toContainEqual(expect.stringMatching(/large.*\.part$/));

    connectSession(context, sftp.id);
    retryFailedTransfers(context, sftp.id);
    await sftp.answerConflict('replace');
    await sftp.waitForIdleQueue();

    expect(hashFile(getDestinationPath('large'))).toBe(hashBytes(LARGE_CONTENT));
    expect(listDestination()).toEqual(['large', 'next']);
  });
});

it.each(['down', 'up'] as const)(
  'leaves the destination unchanged when a transfer %s is cancelled',
  async (direction) => {
    const live = await startReplacement(direction, SLOW_SINGLE_CHANNEL);

    cancelTransfer(live.context, live.sftp.id, (await live.sftp.waitForProgress()).id);

    const transfers = await live.sftp.waitForIdleQueue();
    expect(getStates(transfers)).toEqual({ large: 'cancelled', next: 'done' });
    expect(readText(live.getDestinationPath('large'))).toBe('old');
    expect(live.listDestination()).toEqual(['large', 'next']);
  },
);

it('reports a full device, and keeps the old file and the partial one', async () => {
  const live = await startReplacement('down', { configLines: ['MaxSessions 1'] }, () =>
    limitLocalFileSize(8 * MB),
  );

  expect(await live.sftp.waitForIdleQueue()).toMatchObject([
    { errorText: expect.stringMatching(/^Not enough space on this \w+\. The partial file/) },
    { state: 'done' },
  ]);
  expect(readText(live.getDestinationPath('large'))).toBe('old');
  expect(live.listDestination()).toEqual(['large', 'large.part', 'next']);
});

it('reports a full server, and keeps the old file', async () => {
  const server = await startServerWithSftpCommand(
    "trap '' XFSZ; ulimit -f 4096; exec $SFTP_SERVER",
  );
  const live = await startReplacement('up', { server });

  expect(await live.sftp.waitForIdleQueue()).toMatchObject([
    { errorText: 'The server couldn’t write the file. Its disk may be full.' },
    { state: 'done' },
  ]);
  expect(readText(live.getDestinationPath('large'))).toBe('old');
  expect(live.listDestination()).toEqual(['large', 'next']);
});

it('reports a denied write, and keeps the old file', async () => {
  const { sftp, server, writeLocalFiles, getRemotePath } = await openLiveSftp();
  server.runScript('cd work; mkdir etc; printf old > etc/file; chmod a-w etc/file etc');
  stopAfterTest(() => void server.runScript('chmod u+w work/etc'));
  writeLocalFiles({ 'etc/file': 'new', next: 'next' });

  await sftp.enqueue('up', 'etc', 'next');
  await sftp.answerConflict('replace');
  await sftp.answerConflict('replace');
  (await sftp.waitForOverwritePrompt()).respond({ choice: 'overwrite', appliesToAll: false });

  expect(await sftp.waitForIdleQueue()).toMatchObject([
    { name: 'next', state: 'done' },
    { name: 'etc/file', errorText: 'You don’t have permission for this on the server.' },
  ]);
  expect(readText(getRemotePath('etc/file'))).toBe('old');
});

describe('a server without SFTP fails the session and still serves terminals', () => {
  it.each([
    ['denies the subsystem', () => startSshServer({ configLines: ['Subsystem other true'] })],
    ['cannot start sftp-server', () => startServerWithSftpCommand('exec /missing/sftp-server')],
    ['prints text first', () => startServerWithSftpCommand('echo Welcome; exec $SFTP_SERVER')],
  ])('when it %s', async (_, startServer) => {
    const { context, host, sftp } = await openLiveSftp({ server: await startServer() });
    await connectToHost(context, host.id);

    connectSession(context, sftp.id);

    expect((await sftp.waitForOutcome()).failure?.code).toBe('sftpUnavailable');
    expect((await connectToHost(context, host.id)).state).toBe('open');
  });
});

it('closes only the SFTP session when sftp-server ends in the middle of a reply', async () => {
  const server = await startServerWithSftpCommand(
    'exec 3<&0; $SFTP_SERVER <&3 > >(stdbuf -o0 head -c 100000) & exec >&- 2>&-; wait',
  );
  const { context, host, sftp, writeRemoteFiles } = await openLiveSftp({ server });
  const terminal = await connectToHost(context, host.id);
  writeRemoteFiles({ large: LARGE_CONTENT });

  expect(getStates(await sftp.transfer('down', 'large'))).toEqual({ large: 'failed' });

  await waitUntil(() => getSession(context, sftp.id)?.state === 'closed');
  expect(getSession(context, terminal.id)?.state).toBe('open');
});

it('releases its threads and descriptors when a session is removed during a transfer', async () => {
  const { context, host, sftp, writeRemoteFiles } = await openLiveSftp({ link: SLOW_LINK });
  writeRemoteFiles({ large: LARGE_CONTENT });
  const baseline = getResourceCounts();
  const secondSftp = new TestSftpSession(context, host.id, sftp.remoteDirectory);
  await secondSftp.waitForOutcome();
  await secondSftp.enqueue('down', 'large');
  await secondSftp.waitForProgress();

  removeSession(context, secondSftp.id);

  await waitForResourceRelease(baseline);
  await waitUntil(() => readdirSync(sftp.localDirectory).length === 0);
  expect(await sftp.listEntries('remote', sftp.remoteDirectory)).toHaveLength(1);
});
