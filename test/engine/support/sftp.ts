import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FileSystem } from '@/services/file-system';
import { removeSession } from '@/sessions/connection/session-lifecycle';

import { NodeDocuments } from '../../../dev/bridge/node-documents';
import { loadEngine } from '../../../dev/engine-host/load-engine';
import type { SshServer, SshServerOptions } from '../../../dev/servers/ssh-server';
import type { TcpProxyOptions } from '../../../dev/servers/tcp-proxy';
import { createFileSystem } from '../../../modules/remote-engine/src/file-system';
import { TestSftpSession } from '../../support/sftp-sessions';
import { createLiveContext } from './live-context';
import { storeServerHost } from './server-hosts';
import { startSshServer, startTcpProxy, stopAfterTest } from './servers';

/** The shipped adapter on a temporary directory that is deleted after the current test. */
export function createLiveFileSystem(): FileSystem {
  const documents = new NodeDocuments();
  stopAfterTest(() => documents.stop());
  const { documentsDirectory } = documents;
  return createFileSystem(loadEngine(), { documentsDirectory, pickFiles: async () => [] });
}

/** Starts OpenSSH with a separate sftp-server, which `command` runs as `$SFTP_SERVER`. */
export async function startServerWithSftpCommand(command: string): Promise<SshServer> {
  const server = await startSshServer({ configLines: ['Subsystem sftp bash sftp-command'] });
  const script = `. .bash_profile\nSFTP_SERVER=/usr/lib/openssh/sftp-server\n${command}\n`;
  server.runScript('cat > sftp-command', script);
  return server;
}

interface LiveSftpOptions extends SshServerOptions {
  /** A running server to use instead of a new one. */
  server?: SshServer;
  link?: Omit<TcpProxyOptions, 'target'>;
  jumpHostCount?: number;
}

/** Connects a session on the real engine, through a proxy, to the directory ~/work of a server. */
export async function openLiveSftp({ link, jumpHostCount = 0, ...options }: LiveSftpOptions = {}) {
  const liveContext = createLiveContext();
  const services = { ...liveContext.services, fileSystem: createLiveFileSystem() };
  const context = { ...liveContext, services };
  const jumpHosts = [];
  for (let index = 0; index < jumpHostCount; index += 1) {
    const jumpServer = await startSshServer({ name: `jump${index + 1}` });
    jumpHosts.push(await storeServerHost(context, jumpServer, { jumpHosts: [...jumpHosts] }));
  }
  const server = options.server ?? (await startSshServer(options));
  server.runScript('mkdir work');
  const proxy = await startTcpProxy({ target: server, ...link });
  const host = await storeServerHost(context, server, { port: proxy.port, jumpHosts });
  const sftp = new TestSftpSession(context, host.id, path.join(server.homeDirectory, 'work'));
  stopAfterTest(() => removeSession(context, sftp.id));
  const session = await sftp.waitForOutcome();

  const getLocalPath = (name: string): string => path.join(sftp.localDirectory, name);
  const getRemotePath = (name: string): string => path.join(sftp.remoteDirectory, name);
  return {
    ...{ context, server, proxy, host, sftp, session, getLocalPath, getRemotePath },
    writeLocalFiles: (files: Files) => writeFiles(sftp.localDirectory, files),
    writeRemoteFiles: (files: Files) => {
      writeFiles(sftp.remoteDirectory, files);
      server.setHomeOwnership();
    },
  };
}

type Files = Record<string, string | Uint8Array>;

function writeFiles(directory: string, files: Files): void {
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}
