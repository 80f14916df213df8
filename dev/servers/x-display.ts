import { readFileSync } from 'node:fs';
import path from 'node:path';

import { startServerProcess } from './server-process';
import { findCommand } from './system-packages';

export interface XDisplay {
  /** The value for DISPLAY. */
  name: string;
  stop(): Promise<void>;
}

/** Starts a virtual X server on a free display number. Its log is written in `directory`. */
export async function startXDisplay(
  directory: string,
  { width, height }: { width: number; height: number },
): Promise<XDisplay> {
  const logPath = path.join(directory, 'xvfb.log');
  const serverProcess = await startServerProcess(
    {
      // Once it is ready, Xvfb prints its display number. Its warnings are dropped.
      command: findCommand('sh', 'dash'),
      commandArguments: [
        '-c',
        'exec "$@" 2>/dev/null',
        'sh',
        findCommand('Xvfb', 'xvfb'),
        ...['-displayfd', '1', '-screen', '0', `${width}x${height}x24`],
        ...['-nolisten', 'tcp', '-noreset'],
      ],
      environment: {},
      readyText: '\n',
    },
    { logPath },
  );
  return { name: `:${readFileSync(logPath, 'utf8').trim()}`, stop: () => serverProcess.kill() };
}
