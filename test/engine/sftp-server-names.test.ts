import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { SFTPWrapper } from 'ssh2';
import { trustNewHostKeys } from '../support/connection-prompts';

import { getStates, TestSftpSession } from '../support/sftp-sessions';
import { storeHost } from '../support/store-host';
import { createLiveContext } from './support/live-context';
import { startScriptedSshServer } from './support/scripted-ssh-server';
import { createLiveFileSystem } from './support/sftp';

const INVALID_NAMES = ['../outside', '../../outside', 'sub/../../outside', 'cut\0off'];
const STATUS = { ok: 0, endOfFile: 1 };

/** Serves `/tree`, whose empty files have names that OpenSSH would never list. */
function serveInvalidNames(sftp: SFTPWrapper): void {
  const createEntry = (filename: string, mode: number) => ({
    filename,
    longname: filename,
    attrs: { mode, size: 0, uid: 0, gid: 0, atime: 0, mtime: 0 },
  });
  const files = [...INVALID_NAMES, 'valid'].map((name) => createEntry(name, 0o100644));
  let unsentEntries = files;
  sftp.on('OPENDIR', (id, directory) => {
    unsentEntries = directory === '/' ? [createEntry('tree', 0o040755), ...files] : files;
    sftp.handle(id, Buffer.from('directory'));
  });
  sftp.on('READDIR', (id) => {
    if (unsentEntries.length > 0) {
      sftp.name(id, unsentEntries);
    } else {
      sftp.status(id, STATUS.endOfFile);
    }
    unsentEntries = [];
  });
  sftp.on('OPEN', (id) => sftp.handle(id, Buffer.from('file')));
  sftp.on('READ', (id) => sftp.status(id, STATUS.endOfFile));
  sftp.on('CLOSE', (id) => sftp.status(id, STATUS.ok));
}

async function openScriptedSftp(): Promise<TestSftpSession> {
  const endpoint = await startScriptedSshServer((client) => {
    client.on('authentication', (request) => request.accept());
    client.on('session', (acceptSession) =>
      acceptSession().on('sftp', (acceptSftp) => serveInvalidNames(acceptSftp())),
    );
  });
  const { store, services } = createLiveContext();
  const context = { store, services: { ...services, fileSystem: createLiveFileSystem() } };
  trustNewHostKeys(context);
  const host = await storeHost(context, { ...endpoint, username: 'tester', password: 'secret' });
  const sftp = new TestSftpSession(context, host.id, '/');
  await sftp.waitForOutcome();
  return sftp;
}

it('leaves names that are not one path segment out of a listing', async () => {
  const sftp = await openScriptedSftp();

  const entries = await sftp.listEntries('remote', '/');

  expect(entries.map(({ name }) => name)).toEqual(['tree', 'valid']);
});

it('writes nothing outside the chosen directory', async () => {
  const sftp = await openScriptedSftp();

  const transfers = await sftp.transfer('down', 'tree');

  expect(getStates(transfers)).toEqual({
    ...Object.fromEntries(INVALID_NAMES.map((name) => [`tree/${name}`, 'failed'])),
    'tree/valid': 'done',
  });
  expect(readdirSync(path.dirname(sftp.localDirectory), { recursive: true })).toEqual([
    'Documents',
    'Documents/tree',
    'Documents/tree/valid',
  ]);
});
