import { removeSession } from '@/sessions/connection/session-lifecycle';
import type { FakeServerConfig } from '../../dev/ssh-server.fake';
import { trustNewHostKeys } from './connection-prompts';
import { TestSftpSession } from './sftp-sessions';
import { storeHost } from './store-host';
import { createTestContext } from './test-context';

const ADDRESS = 'files.example.com';

/** At this rate a file of 10,000 bytes runs long enough for a test to interrupt it. */
export const SLOW_LINK = { transferBytesPerSecond: 1000 };

const sessions: TestSftpSession[] = [];

afterEach(() => sessions.splice(0).forEach(({ context, id }) => removeSession(context, id)));

/** Connects a session, with /work as its remote directory, that is removed after the test. */
export async function openFakeSftp(config: Partial<FakeServerConfig> = {}) {
  const context = createTestContext();
  const { ssh, fileSystem } = context.services;
  const configureServer = (changes: Partial<FakeServerConfig>): void =>
    ssh.configureServer(ADDRESS, changes);
  configureServer({ transferBytesPerSecond: Infinity, ...config });
  const remote = ssh.getFileTree(ADDRESS);
  remote.createDirectories('/work');
  trustNewHostKeys(context);
  const host = await storeHost(context, { address: ADDRESS, username: 'ops', password: 'secret' });
  const sftp = new TestSftpSession(context, host.id, '/work');
  sessions.push(sftp);
  const session = await sftp.waitForOutcome();
  const documents = fileSystem.documentsDirectory;
  return {
    context,
    host,
    sftp,
    session,
    remote,
    local: fileSystem.tree,
    documents,
    configureServer,
  };
}
