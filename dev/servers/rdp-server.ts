import type { X509Certificate } from 'node:crypto';
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCmakeProject } from '../engine-host/cmake-project';
import { type Endpoint, findFreePort, LOOPBACK_ADDRESS } from './ports';
import { readCertificate, writeAccountFile, writeCertificate } from './rdp-credentials';
import { startServerProcess } from './server-process';
import { TEST_LOGIN } from './test-logins';

export interface RdpServerOptions {
  /** `tls` is a server without NLA. */
  security?: 'nla' | 'tls';
  /** False for an older server, which has neither resizing nor the graphics pipeline. */
  canResize?: boolean;
  isCaSigned?: boolean;
  username?: string;
}

export type RdpServerEvent =
  | { type: 'logon'; username: string; domain: string }
  /** The layout of the sign-in, then each that the client requests. */
  | { type: 'layout'; width: number; height: number; scalePercent: number }
  | { type: 'key'; scancode: number; isDown: boolean }
  | { type: 'unicode'; codeUnit: number; isDown: boolean }
  | { type: 'pointer'; flags: number; x: number; y: number }
  | { type: 'hidden'; isHidden: boolean }
  /** The client announced its clipboard. The first announcement completes the channel's set-up. */
  | { type: 'clipboardFormats'; formatCount: number }
  | { type: 'clipboard'; text: string }
  | { type: 'frameAcknowledged'; frameId: number }
  | { type: 'closed'; isByServer: boolean };

/** The `flags` of a pointer event (MS-RDPBCGR, section 2.2.8.1.1.3.1.1.3). */
export const POINTER_FLAGS = {
  wheel: 0x0200,
  horizontalWheel: 0x0400,
  move: 0x0800,
  left: 0x1000,
  right: 0x2000,
  middle: 0x4000,
  down: 0x8000,
} as const;

/** The reasons for `disconnect` (MS-RDPBCGR, section 2.2.5.1.1). */
export const DISCONNECT_REASONS = {
  administrator: 0x01,
  idleTimeout: 0x03,
  otherConnection: 0x05,
  insufficientPrivileges: 0x09,
  signOut: 0x0c,
} as const;

export type Area = [x: number, y: number, width: number, height: number];

type RdpServerCommand =
  | [name: 'fill', ...Area, rgbColor: number]
  /** One frame of text-like marks in the progressive codec. */
  | [name: 'drawText', ...Area, seed: number]
  | [name: 'resize', width: number, height: number]
  /** A 16 × 16 cursor: opaque orange above, transparent below. */
  | [name: 'setCursor', hotspotX: number, hotspotY: number]
  | [name: 'setSystemCursor', isVisible: 0 | 1]
  | [name: 'moveCursor', x: number, y: number]
  | [name: 'copyText', text: string]
  /** One heartbeat, which promises the next within `periodSeconds`. */
  | [name: 'sendHeartbeat', periodSeconds: number]
  | [name: 'redirect', address: string]
  | [name: 'disconnect', reason: number];

/** Shows four quadrants at the client's size: red and green above blue and white. */
export interface RdpServer extends Endpoint {
  username: string;
  password: string;
  /** The certificate of the authority, which exists if `isCaSigned`. */
  authorityPath: string;
  getCertificate(): X509Certificate;
  getFingerprint(): string;
  /** Later connections meet a new certificate. */
  replaceCertificate(): void;
  /** Returns the events of one type from all connections so far, oldest first. */
  getEvents<Type extends RdpServerEvent['type']>(
    type: Type,
  ): Extract<RdpServerEvent, { type: Type }>[];
  /** Every connected client's session runs the command. */
  sendCommand(...command: RdpServerCommand): void;
  kill(): Promise<void>;
  stop(): Promise<void>;
}

function formatCommand(command: RdpServerCommand): string {
  return command[0] === 'copyText'
    ? `copyText ${Buffer.from(command[1], 'utf16le').toString('hex')}`
    : command.join(' ');
}

function readEvents(logPath: string): RdpServerEvent[] {
  // The line break excludes a line that is still being written.
  const matches = readFileSync(logPath, 'utf8').matchAll(/^event (.*)\n/gm);
  return [...matches].map(([, json = '']) => JSON.parse(json) as RdpServerEvent);
}

/** Starts the server in rdp-fixture/, and builds it first if it has changed. */
export async function startRdpServer({
  security = 'nla',
  canResize = true,
  isCaSigned = false,
  username = TEST_LOGIN.username,
}: RdpServerOptions = {}): Promise<RdpServer> {
  const buildDirectory = buildCmakeProject(path.join(__dirname, 'rdp-fixture'), 'rdp-fixture');
  const directory = mkdtempSync(path.join(tmpdir(), 'fairlead-rdp-'));
  const logPath = path.join(directory, 'server.log');
  const commandsPath = path.join(directory, 'commands');
  writeFileSync(commandsPath, '');
  writeAccountFile(directory, username);
  const { certificatePath } = writeCertificate(directory, isCaSigned);

  const port = await findFreePort();
  const serverProcess = await startServerProcess(
    {
      command: path.join(buildDirectory, 'rdp-fixture'),
      commandArguments: [String(port), directory, security, canResize ? 'dynamic' : 'static'],
      environment: { HOME: directory, WLOG_LEVEL: 'OFF' },
      readyText: 'The fixture is listening.',
    },
    { logPath },
  );

  return {
    address: LOOPBACK_ADDRESS,
    port,
    username,
    password: TEST_LOGIN.password,
    authorityPath: path.join(directory, 'authority.pem'),
    getCertificate: () => readCertificate(certificatePath),
    getFingerprint: () => readCertificate(certificatePath).fingerprint256,
    replaceCertificate: () => void writeCertificate(directory, isCaSigned),
    getEvents: <Type extends RdpServerEvent['type']>(type: Type) =>
      readEvents(logPath).filter(
        (event): event is Extract<RdpServerEvent, { type: Type }> => event.type === type,
      ),
    sendCommand: (...command) => appendFileSync(commandsPath, `${formatCommand(command)}\n`),
    kill: () => serverProcess.kill(),
    async stop() {
      await serverProcess.kill();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
