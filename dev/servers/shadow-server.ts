import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Endpoint, findFreePort, LOOPBACK_ADDRESS } from './ports';
import { writeAccountFile } from './rdp-credentials';
import { type ServerProcess, startServerProcess } from './server-process';
import { findCommand } from './system-packages';
import { TEST_LOGIN } from './test-logins';
import { startXDisplay } from './x-display';

export const SHADOW_DESKTOP_SIZE = { width: 800, height: 600 };

/** FreeRDP's own NLA server, on an X display whose left half is `xev`'s window. It cannot resize. */
export interface ShadowServer extends Endpoint {
  username: string;
  password: string;
  /** Fills the right half. `color` is `#rrggbb`. */
  setBackground(color: string): void;
  /** The events while the pointer was in the left half, such as `KeyPress Control_L` and `ButtonPress 1 at 10,20`. */
  getInputEvents(): string[];
  stop(): Promise<void>;
}

function parseInputEvents(xevOutput: string): string[] {
  const pattern =
    /^((?:Key|Button)(?:Press|Release)) .*\n.*root:\((\d+,\d+)\).*\n.*(?:keysym \w+, (\w+)|button (\d+))/gm;
  return [...xevOutput.matchAll(pattern)].map(([, type, position, keysym, button]) =>
    keysym ? `${type} ${keysym}` : `${type} ${button} at ${position}`,
  );
}

export async function startShadowServer(): Promise<ShadowServer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'fairlead-shadow-'));
  const xevLogPath = path.join(directory, 'xev.log');
  const { width, height } = SHADOW_DESKTOP_SIZE;
  const display = await startXDisplay(directory, SHADOW_DESKTOP_SIZE);
  const environment = { DISPLAY: display.name, HOME: directory };
  const processes: ServerProcess[] = [];
  const stop = async (): Promise<void> => {
    await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
    await display.stop();
    rmSync(directory, { recursive: true, force: true });
  };

  const port = await findFreePort();
  try {
    const xev = {
      command: findCommand('xev', 'x11-utils'),
      commandArguments: ['-geometry', `${width / 2}x${height}+0+0`, '-bw', '0'],
      environment,
      readyText: 'Expose event',
    };
    processes.push(await startServerProcess(xev, { logPath: xevLogPath }));
    const shadowServer = {
      // The server does not flush its log.
      command: findCommand('stdbuf', 'coreutils'),
      commandArguments: [
        ...['--output=L', findCommand('freerdp-shadow-cli3', 'freerdp3-shadow-x11')],
        ...[`/bind-address:${LOOPBACK_ADDRESS}`, `/port:${port}`, '/sec:nla'],
        `/sam-file:${writeAccountFile(directory, TEST_LOGIN.username)}`,
      ],
      environment,
      readyText: 'Listening on',
    };
    const logPath = path.join(directory, 'server.log');
    processes.push(await startServerProcess(shadowServer, { logPath }));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    address: LOOPBACK_ADDRESS,
    port,
    ...TEST_LOGIN,
    setBackground(color) {
      const command = findCommand('xsetroot', 'x11-xserver-utils');
      execFileSync(command, ['-display', display.name, '-solid', color]);
    },
    getInputEvents: () => parseInputEvents(readFileSync(xevLogPath, 'utf8')),
    stop,
  };
}
