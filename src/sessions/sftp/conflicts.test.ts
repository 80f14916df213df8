import { openFakeSftp, SLOW_LINK } from '../../../test/support/fake-sftp';
import { getStates } from '../../../test/support/sftp-sessions';
import { removeSession } from '../connection/session-lifecycle';
import { conflictPrompts } from './transfer-prompts';
import { cancelTransfer, retryTransfer } from './transfers';

/** Each name holds "new" on the server and "old" on the device. */
async function startConflictingDownloads(...names: string[]) {
  const setup = await openFakeSftp();
  for (const name of names) {
    setup.remote.writeFile(`/work/${name}`, 'new');
    setup.local.writeFile(`${setup.documents}/${name}`, 'old');
  }
  await setup.sftp.enqueue('down', ...new Set(names.map((name) => name.replace(/\/.*/, ''))));
  const readText = (name: string): string => setup.local.readText(`${setup.documents}/${name}`);
  return { ...setup, readText };
}

describe('a name conflict', () => {
  it('replaces the file on Replace', async () => {
    const { sftp, readText } = await startConflictingDownloads('a.txt');

    await sftp.answerConflict('replace');
    await sftp.waitForIdleQueue();

    expect(readText('a.txt')).toBe('new');
  });

  it('takes the first free number on Keep both', async () => {
    const { sftp, local, documents, readText } = await startConflictingDownloads('a.txt');
    local.writeFile(`${documents}/a 2.txt`, 'older');

    await sftp.answerConflict('keepBoth');

    expect(getStates(await sftp.waitForIdleQueue())).toEqual({ 'a 3.txt': 'done' });
    expect(['a.txt', 'a 2.txt', 'a 3.txt'].map(readText)).toEqual(['old', 'older', 'new']);
  });

  it('leaves the file on Skip', async () => {
    const { sftp, readText } = await startConflictingDownloads('a.txt');

    await sftp.answerConflict('skip');

    expect(await sftp.waitForIdleQueue()).toMatchObject([{ state: 'cancelled', isSkipped: true }]);
    expect(readText('a.txt')).toBe('old');
  });

  it('asks once when the answer applies to all', async () => {
    const { sftp, readText } = await startConflictingDownloads('a', 'b', 'c');

    expect((await sftp.answerConflict('replace', true)).hasMore).toBe(true);
    await sftp.waitForIdleQueue();

    expect(['a', 'b', 'c'].map(readText)).toEqual(['new', 'new', 'new']);
  });

  it('still asks about files after merging all directories', async () => {
    const { sftp } = await startConflictingDownloads('site/index.html');

    await sftp.answerConflict('replace', true);

    expect((await sftp.waitForConflictPrompt()).request.name).toBe('index.html');
  });

  it('still asks about files after discarding all .part files', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    ['a', 'b'].forEach((name) => remote.writeFile(`/work/${name}`, 'new'));
    ['a.part', 'b'].forEach((name) => local.writeFile(`${documents}/${name}`, 'old'));
    await sftp.enqueue('down', 'a', 'b');

    expect((await sftp.answerConflict('replace', true)).isPartFile).toBe(true);

    expect((await sftp.waitForConflictPrompt()).request.name).toBe('b');
  });

  it('asks again when a transfer is retried after skipping all', async () => {
    const { context, sftp } = await startConflictingDownloads('a', 'b');
    await sftp.answerConflict('skip', true);
    await sftp.waitForIdleQueue();
    const { id } = await sftp.waitForTransfer(({ name }) => name === 'b');

    retryTransfer(context, sftp.id, id);

    expect((await sftp.waitForConflictPrompt()).request.name).toBe('b');
  });

  it('cancels the rest of the batch when dismissed', async () => {
    const { sftp } = await startConflictingDownloads('a', 'b');

    (await sftp.waitForConflictPrompt()).respond(null);

    expect(getStates(await sftp.waitForIdleQueue())).toEqual({ a: 'cancelled', b: 'cancelled' });
  });

  it('closes its prompt when the session is removed', async () => {
    const { context, sftp } = await startConflictingDownloads('a');
    await sftp.waitForConflictPrompt();

    removeSession(context, sftp.id);

    expect(context.store.get(conflictPrompts.currentAtom)).toBeNull();
  });

  it('includes an unrelated .part file', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    remote.writeFile('/work/dump', 'new');
    local.writeFile(`${documents}/dump.part`, 'unrelated');
    await sftp.enqueue('down', 'dump');

    expect((await sftp.answerConflict('keepBoth')).isPartFile).toBe(true);
    await sftp.waitForIdleQueue();

    expect(local.readText(`${documents}/dump.part`)).toBe('unrelated');
  });

  it('includes a .part file that appears in a new directory while the queue runs', async () => {
    const setup = await openFakeSftp({ ...SLOW_LINK, maxSessions: 1 });
    const { context, sftp, local, remote, documents } = setup;
    ['a', 'b'].forEach((name) => remote.writeFile(`/work/tree/${name}`, { size: 10_000 }));
    await sftp.enqueue('down', 'tree');
    const { id } = await sftp.waitForProgress();

    local.writeFile(`${documents}/tree/b.part`, 'unrelated');
    cancelTransfer(context, sftp.id, id);

    const { request } = await sftp.waitForConflictPrompt();
    expect(request).toMatchObject({ name: 'b', isPartFile: true });
  });

  it('offers no Replace for a file against a directory', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp();
    remote.writeFile('/work/name', 'new');
    local.createDirectories(`${documents}/name`);

    await sftp.enqueue('down', 'name');

    expect((await sftp.waitForConflictPrompt()).request.canReplace).toBe(false);
  });

  it('arises between two downloads of one file only when the first has ended', async () => {
    const { sftp, remote } = await openFakeSftp({ transferBytesPerSecond: 50_000 });
    remote.writeFile('/work/file', { size: 10_000 });

    await sftp.enqueue('down', 'file');
    await sftp.enqueue('down', 'file');

    const { request } = await sftp.waitForConflictPrompt();
    expect(request).toMatchObject({ isPartFile: false, existing: { size: 10_000 } });
  });
});

// The fake trees tell such names apart, so these tests check the order of writes and the prompts.
describe.each([
  ['case', 'Notes', 'notes'],
  ['Unicode normalization', 'caf\u00e9', 'cafe\u0301'],
])('two names that differ only in %s', (_difference, firstName, secondName) => {
  it('are not written at the same time', async () => {
    const { sftp, local, remote, documents } = await openFakeSftp(SLOW_LINK);
    [firstName, secondName].forEach((name) => remote.writeFile(`/work/${name}`, { size: 10_000 }));
    await sftp.enqueue('down', firstName, secondName);

    await sftp.waitForTransfer(({ bytesDone }) => bytesDone > 200);

    expect(local.listEntries(documents)).toHaveLength(1);
  });

  it('do not share the answer that applies to all', async () => {
    const { sftp } = await startConflictingDownloads(firstName, secondName);

    await sftp.answerConflict('replace', true);

    expect((await sftp.waitForConflictPrompt()).request.name).toBe(secondName);
  });
});

describe('replacing a remote file', () => {
  const OTHER_USER = { userId: 33, groupId: 33 };

  async function startReplacement(metadata: { mode: number; owner?: typeof OTHER_USER }) {
    const setup = await openFakeSftp({ transferBytesPerSecond: 10 });
    setup.remote.writeFile('/work/file', 'old', metadata);
    setup.local.writeFile(`${setup.documents}/file`, 'new');
    await setup.sftp.enqueue('up', 'file');
    await setup.sftp.answerConflict('replace');
    return setup;
  }

  it('writes a private sibling and leaves the file alone meanwhile', async () => {
    const { sftp, remote } = await startReplacement({ mode: 0o644 });

    await sftp.waitForProgress();

    expect(remote.readText('/work/file')).toBe('old');
    expect(remote.listEntries('/work')).toMatchObject([{ name: 'file' }, { mode: 0o600 }]);
  });

  it('restores the group and the mode', async () => {
    const metadata = { mode: 0o2750, owner: { userId: 1000, groupId: 33 } };
    const { sftp, remote } = await startReplacement(metadata);

    await sftp.waitForIdleQueue();

    expect(remote.listEntries('/work')).toMatchObject([{ name: 'file', ...metadata }]);
    expect(remote.readText('/work/file')).toBe('new');
  });

  it.each([
    ['overwrite', 'new'],
    ['skip', 'old'],
  ] as const)('asks when the owner cannot be restored, and obeys %s', async (choice, expected) => {
    const { sftp, remote } = await startReplacement({ mode: 0o666, owner: OTHER_USER });

    (await sftp.waitForOverwritePrompt()).respond({ choice, appliesToAll: false });
    await sftp.waitForIdleQueue();

    expect(remote.listEntries('/work')).toMatchObject([{ name: 'file', owner: OTHER_USER }]);
    expect(remote.readText('/work/file')).toBe(expected);
  });
});
