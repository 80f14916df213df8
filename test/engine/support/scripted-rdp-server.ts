import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TLSSocket } from 'node:tls';

import { type Endpoint, listenOnFreePort, LOOPBACK_ADDRESS } from '../../../dev/servers/ports';
import { writeCertificate } from '../../../dev/servers/rdp-credentials';
import { stopAfterTest } from './servers';

/** MS-RDPBCGR, section 2.2.1.2.1. */
export const SECURITY_PROTOCOLS = { legacy: 0, tls: 1, nla: 2, rdstls: 4 } as const;

interface Script {
  protocol?: number;
  /** The step at which the server stops answering. */
  stallsAt?: 'negotiation' | 'tls' | 'nla';
  /** The NTSTATUS that answers the first NLA message, as Windows reports an account's state. */
  logonStatus?: number;
}

interface ScriptedRdpServer extends Endpoint {
  /** The negotiation request of each connection. */
  cleartextMessages: Buffer[];
  /** What arrived inside TLS. */
  decryptedMessages: Buffer[];
  hasStalled(): boolean;
  countOpenSockets(): number;
  replaceCertificate(): void;
}

/** An X.224 Connection Confirm with a negotiation response. */
function encodeConnectionConfirm(protocol: number): Buffer {
  const message = Buffer.from('030000130ed000000000000200080000000000', 'hex');
  message.writeUInt32LE(protocol, message.length - 4);
  return message;
}

/** A TSRequest of version 6 with only an error code (MS-CSSP, section 2.2.1). */
function encodeLogonError(status: number): Buffer {
  const message = Buffer.from('300da003020106a406020400000000', 'hex');
  message.writeUInt32BE(status, message.length - 4);
  return message;
}

/** Starts a server that speaks RDP up to the first NLA message, and records every byte. */
export async function startScriptedRdpServer({
  protocol = SECURITY_PROTOCOLS.nla,
  stallsAt,
  logonStatus,
}: Script = {}): Promise<ScriptedRdpServer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'fairlead-rdp-'));
  const { certificatePath, keyPath } = writeCertificate(directory);
  const cleartextMessages: Buffer[] = [];
  const decryptedMessages: Buffer[] = [];
  const sockets = new Set<Socket>();
  let hasStalled = false;

  const serveTls = (socket: Socket): void => {
    const identity = { cert: readFileSync(certificatePath), key: readFileSync(keyPath) };
    const tlsSocket = new TLSSocket(socket, { isServer: true, ...identity });
    tlsSocket.on('error', () => socket.destroy());
    tlsSocket.on('data', (message: Buffer) => {
      decryptedMessages.push(message);
      hasStalled = stallsAt === 'nla';
      if (logonStatus !== undefined) {
        tlsSocket.end(encodeLogonError(logonStatus));
      }
    });
  };

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.once('data', (request: Buffer) => {
      cleartextMessages.push(request);
      if (stallsAt === 'negotiation') {
        hasStalled = true;
        return;
      }
      socket.write(encodeConnectionConfirm(protocol));
      if (stallsAt === 'tls') {
        socket.once('data', () => (hasStalled = true));
      } else {
        serveTls(socket);
      }
    });
  });
  stopAfterTest(() => {
    sockets.forEach((socket) => socket.destroy());
    server.close();
    rmSync(directory, { recursive: true, force: true });
  });

  return {
    address: LOOPBACK_ADDRESS,
    port: await listenOnFreePort(server),
    cleartextMessages,
    decryptedMessages,
    hasStalled: () => hasStalled,
    countOpenSockets: () => sockets.size,
    replaceCertificate: () => void writeCertificate(directory),
  };
}
