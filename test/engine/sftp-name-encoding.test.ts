import { readdirSync, readFileSync } from 'node:fs';

import { openLiveSftp } from './support/sftp';

/** "café" in Latin-1, as printf writes it and as the engine lists it. */
const LATIN1_NAME = { printfFormat: 'caf\\351', listed: 'caf\uefe9' };

/** Returns the names in `directory`, with one character per byte. */
const listRawNames = (directory: string): string[] => readdirSync(directory, 'latin1').sort();

async function openWithRemoteFile(printfFormat: string) {
  const live = await openLiveSftp();
  live.server.runScript(`printf content > "work/$(printf '${printfFormat}')"`);
  return live;
}

describe('a remote name', () => {
  it.each([
    ['in UTF-8', 'é日😀', 'é日😀'],
    ['in Latin-1', 'caf\\351.txt', 'caf\uefe9.txt'],
    ['with a truncated sequence', 'a\\346\\227', 'a\uefe6\uef97'],
    ['with an overlong slash', 'a\\300\\257', 'a\uefc0\uefaf'],
    ['with an overlong three-byte sequence', '\\340\\200\\257', '\uefe0\uef80\uefaf'],
    ['with a surrogate', '\\355\\240\\200', '\uefed\uefa0\uef80'],
    ['with a code point above U+10FFFF', '\\364\\220\\200\\200', '\ueff4\uef90\uef80\uef80'],
    ['that contains an escape character', '\\356\\277\\251', '\uefee\uefbf\uefa9'],
  ])('%s is listed by a name that identifies the file', async (_, printfFormat, name) => {
    const { sftp, getRemotePath } = await openWithRemoteFile(printfFormat);

    expect(await sftp.listEntries('remote', sftp.remoteDirectory)).toMatchObject([{ name }]);
    expect(await sftp.getOperations('remote').getSymlinkTarget(getRemotePath(name))).toMatchObject({
      path: getRemotePath(name),
    });
  });
});

describe('a remote file whose name is not UTF-8', () => {
  it('downloads', async () => {
    const { sftp, getLocalPath } = await openWithRemoteFile(LATIN1_NAME.printfFormat);

    await sftp.transfer('down', LATIN1_NAME.listed);

    expect(readFileSync(getLocalPath(LATIN1_NAME.listed), 'utf8')).toBe('content');
  });

  it('is replaced by an upload of its downloaded copy', async () => {
    const { sftp, server, writeLocalFiles } = await openWithRemoteFile(LATIN1_NAME.printfFormat);
    writeLocalFiles({ [LATIN1_NAME.listed]: 'edited' });

    await sftp.enqueue('up', LATIN1_NAME.listed);
    await sftp.answerConflict('replace');
    await sftp.waitForIdleQueue();

    expect(listRawNames(sftp.remoteDirectory)).toEqual(['café']);
    expect(server.runScript('cat work/*')).toBe('edited');
  });

  it('fails to download with a name error when its escaped name exceeds NAME_MAX', async () => {
    const { sftp } = await openWithRemoteFile('\\351'.repeat(100));

    expect(await sftp.transfer('down', '\uefe9'.repeat(100))).toMatchObject([
      { state: 'failed', errorText: expect.stringContaining('This name can’t be used') },
    ]);
  });

  it('can be renamed', async () => {
    const { sftp } = await openWithRemoteFile(LATIN1_NAME.printfFormat);

    await sftp.getOperations('remote').renameEntry(sftp.remoteDirectory, LATIN1_NAME.listed, 'new');

    expect(listRawNames(sftp.remoteDirectory)).toEqual(['new']);
  });

  it('is deleted instead of the file whose name is its valid prefix', async () => {
    const live = await openWithRemoteFile(LATIN1_NAME.printfFormat);
    live.writeRemoteFiles({ caf: 'other' });

    await live.sftp.getOperations('remote').deleteEntry(live.getRemotePath(LATIN1_NAME.listed));

    expect(listRawNames(live.sftp.remoteDirectory)).toEqual(['caf']);
  });
});

it('restores every name of a directory that is downloaded and uploaded again', async () => {
  const { sftp, server } = await openLiveSftp();
  const listPaths = (): string => server.runScript('find work | LC_ALL=C sort | od -An -tx1');
  // The byte 0xE9, the character U+EFE9 that escapes it, and a UTF-8 "é".
  server.runScript(`mkdir "work/$(printf '${LATIN1_NAME.printfFormat}')" && cd work/* &&
    touch "$(printf '\\351')" "$(printf '\\356\\277\\251')" é`);
  const expectedPaths = listPaths();

  await sftp.transfer('down', LATIN1_NAME.listed);
  server.runScript('rm -r work/*');
  await sftp.transfer('up', LATIN1_NAME.listed);

  expect(listPaths()).toBe(expectedPaths);
});
