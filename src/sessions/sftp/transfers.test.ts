import { getSecondsLeft } from '@/domain/transfer';
import { openFakeSftp, SLOW_LINK } from '../../../test/support/fake-sftp';
import { getStates } from '../../../test/support/sftp-sessions';
import { connectToHost } from '../../../test/support/shell-sessions';
import { getSession } from '../connection/session-atoms';
import { closeSession, connectSession } from '../connection/session-lifecycle';
import {
  cancelAllTransfers,
  clearFinishedTransfers,
  getTransfersAtom,
  retryTransfer,
  stopTransfers,
} from './transfers';

const SLOW_FILE = { size: 10_000 };

function createNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `file${index}`);
}

describe('the queue', () => {
  it('replaces a directory’s row with those of its files and empty directories', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    local.writeFile(`${documents}/site/css/main.css`, 'style');
    local.createDirectories(`${documents}/site/empty`);

    const transfers = await sftp.transfer('up', 'site');

    expect(getStates(transfers)).toEqual({ 'site/css/main.css': 'done', 'site/empty': 'done' });
    expect(remote.readText('/work/site/css/main.css')).toBe('style');
  });

  it('copies the target of a chosen symlink to a directory', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    remote.writeFile('/releases/2/app.js', 'code');
    remote.createSymlink('/work/current', '/releases/2');

    await sftp.transfer('down', 'current');

    expect(local.readText(`${documents}/current/app.js`)).toBe('code');
  });

  it('does not follow a symlink to a directory inside a directory', async () => {
    const { sftp, remote } = await openFakeSftp();
    remote.createSymlink('/work/tree/loop', '..');

    expect(await sftp.transfer('down', 'tree')).toMatchObject([
      { name: 'tree/loop', errorText: expect.stringContaining('wasn’t followed') },
    ]);
  });

  it('downloads a file beside its namesake with .part', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    remote.writeFile('/work/tree/a.part', 'second');
    remote.writeFile('/work/tree/a', 'first');

    await sftp.transfer('down', 'tree');

    expect(local.readText(`${documents}/tree/a`)).toBe('first');
    expect(local.readText(`${documents}/tree/a.part`)).toBe('second');
  });

  it('refuses to upload a name that leaves the directory on a Windows server', async () => {
    const { sftp, local, documents } = await openFakeSftp();
    local.writeFile(`${documents}/..\\startup.bat`, 'text');

    expect(await sftp.transfer('up', '..\\startup.bat')).toMatchObject([
      { state: 'failed', errorText: 'This name can’t be used on the server.' },
    ]);
  });

  it('reports the rate and the time left', async () => {
    const { sftp, remote } = await openFakeSftp(SLOW_LINK);
    remote.writeFile('/work/file', SLOW_FILE);
    await sftp.enqueue('down', 'file');

    const transfer = await sftp.waitForTransfer(({ bytesPerSecond }) => bytesPerSecond !== null);

    expect(getSecondsLeft(transfer)).toBeGreaterThan(0);
  });

  it('publishes far less often than it finishes files', async () => {
    const { context, sftp, remote } = await openFakeSftp();
    createNames(2000).forEach((name) => remote.writeFile(`/work/tree/${name}`, name));
    const onChange = jest.fn();
    context.store.sub(getTransfersAtom(context, sftp.id), onChange);

    expect(await sftp.transfer('down', 'tree')).toHaveLength(2000);
    expect(onChange.mock.calls.length).toBeLessThan(100);
  });

  it('cancels running and queued transfers, and removes their partial files', async () => {
    const { context, sftp, local, remote, documents } = await openFakeSftp(SLOW_LINK);
    const names = createNames(8);
    names.forEach((name) => remote.writeFile(`/work/${name}`, SLOW_FILE));
    await sftp.enqueue('down', ...names);
    await sftp.waitForProgress();

    cancelAllTransfers(context, sftp.id);

    const states = (await sftp.waitForIdleQueue()).map(({ state }) => state);
    expect(states).toEqual(names.map(() => 'cancelled'));
    expect(local.listEntries(documents)).toEqual([]);
  });

  it('has removed an upload’s temporary file when stopTransfers resolves', async () => {
    const { context, sftp, local, remote, documents } = await openFakeSftp(SLOW_LINK);
    local.writeFile(`${documents}/file`, SLOW_FILE);
    await sftp.enqueue('up', 'file');
    await sftp.waitForProgress();

    await stopTransfers(context, sftp.id);

    expect(remote.listEntries('/work')).toEqual([]);
  });

  it('clears finished rows only', async () => {
    const { context, sftp, remote } = await openFakeSftp(SLOW_LINK);
    remote.writeFile('/work/small', 'x');
    remote.writeFile('/work/large', SLOW_FILE);
    await sftp.enqueue('down', 'small', 'large');
    await sftp.waitForTransfer(({ state }) => state === 'done');

    clearFinishedTransfers(context, sftp.id);

    const transfers = context.store.get(getTransfersAtom(context, sftp.id));
    expect(getStates(transfers)).toEqual({ large: 'running' });
  });

  it('holds a transfer enqueued while disconnected until the reconnect', async () => {
    const { context, sftp, local, documents } = await openFakeSftp();
    local.writeFile(`${documents}/file`, 'text');
    closeSession(context, sftp.id, { type: 'networkLost' });
    await sftp.enqueue('up', 'file');

    connectSession(context, sftp.id);

    expect(getStates(await sftp.waitForIdleQueue())).toEqual({ file: 'done' });
  });
});

describe('retrying a failed download', () => {
  async function failDownload() {
    const setup = await openFakeSftp();
    setup.remote.writeFile('/work/file', 'complete');
    setup.local.freeByteCount = 3;
    await setup.sftp.enqueue('down', 'file');
    const { id } = await setup.sftp.waitForTransfer(({ state }) => state === 'failed');
    setup.local.freeByteCount = Infinity;
    return { ...setup, retry: () => retryTransfer(setup.context, setup.sftp.id, id) };
  }

  it('replaces its own partial file without asking', async () => {
    const { sftp, local, documents, retry } = await failDownload();
    expect(local.readText(`${documents}/file.part`)).toBe('com');

    retry();
    await sftp.waitForIdleQueue();

    expect(local.listEntries(documents)).toMatchObject([{ name: 'file', size: 8 }]);
  });

  it('asks when another file has taken the partial file’s name', async () => {
    const { sftp, local, documents, retry } = await failDownload();
    local.writeFile(`${documents}/file.part`, 'unrelated');

    retry();

    expect((await sftp.waitForConflictPrompt()).request.isPartFile).toBe(true);
  });
});

describe('the channels', () => {
  async function startManyDownloads(maxSessions: number) {
    const setup = await openFakeSftp({ transferBytesPerSecond: 50_000, maxSessions });
    const names = createNames(12);
    names.forEach((name) => setup.remote.writeFile(`/work/${name}`, SLOW_FILE));
    await setup.sftp.enqueue('down', ...names);
    const countChannels = (): number | undefined =>
      setup.context.services.ssh.connections[0]?.sftpChannels.size;
    return { ...setup, countChannels };
  }

  it('number six during small transfers, and one afterwards', async () => {
    const { sftp, countChannels } = await startManyDownloads(10);
    await sftp.waitForProgress();
    expect(countChannels()).toBe(6);

    await sftp.waitForIdleQueue();

    expect(countChannels()).toBe(1);
  });

  it('leave room for a terminal on a server that allows few', async () => {
    const { context, host, sftp } = await startManyDownloads(3);
    await sftp.waitForTransfer(({ state }) => state === 'done');

    expect((await connectToHost(context, host.id)).state).toBe('open');
    expect(context.services.ssh.connections).toHaveLength(1);
  });

  it('close the session when the server has closed the last one', async () => {
    const { context, sftp } = await openFakeSftp();

    context.services.ssh.connections[0]?.sftpChannels.forEach((channel) => channel.drop());

    expect(getSession(context, sftp.id)?.state).toBe('closed');
  });
});
