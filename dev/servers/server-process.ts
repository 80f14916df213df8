import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readdirSync, readFileSync } from 'node:fs';

import { waitUntil } from './wait-until';

export interface ServerCommand {
  command: string;
  commandArguments: string[];
  environment: Record<string, string>;
  /** The text that the server logs once it accepts connections. */
  readyText: string;
}

export interface ServerProcess {
  /** Sends SIGKILL to the server and its descendants, so that no client gets a disconnect message. */
  kill(): Promise<void>;
}

function readParentPid(pid: number): number | null {
  try {
    return Number(/^PPid:\s*(\d+)/m.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]);
  } catch {
    return null; // The process has exited since /proc was listed.
  }
}

/** Lists `rootPid` and its descendants, parents first. A process group would miss sessions. */
function listProcessTree(rootPid: number): number[] {
  const processes = readdirSync('/proc')
    .map(Number)
    .filter(Number.isInteger)
    .map((pid) => ({ pid, parentPid: readParentPid(pid) }));
  const listSubtree = (pid: number): number[] => [
    pid,
    ...processes
      .filter((child) => child.parentPid === pid)
      .flatMap((child) => listSubtree(child.pid)),
  ];
  return listSubtree(rootPid);
}

function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

/** Starts a server that appends its output to `logPath`, and waits until it is ready. */
export async function startServerProcess(
  { command, commandArguments, environment, readyText }: ServerCommand,
  { logPath, uid, gid }: { logPath: string; uid?: number; gid?: number },
): Promise<ServerProcess> {
  const logDescriptor = openSync(logPath, 'a');
  const logOffset = readFileSync(logPath, 'utf8').length;
  const readNewLog = (): string => readFileSync(logPath, 'utf8').slice(logOffset);
  const child = spawn(command, commandArguments, {
    cwd: '/',
    env: environment as NodeJS.ProcessEnv,
    stdio: ['ignore', logDescriptor, logDescriptor],
    uid,
    gid,
  });
  closeSync(logDescriptor);
  await once(child, 'spawn');

  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  const kill = async (): Promise<void> => {
    if (child.pid !== undefined && !hasExited()) {
      listProcessTree(child.pid).forEach(killProcess);
      await once(child, 'exit');
    }
  };

  try {
    await waitUntil(() => hasExited() || readNewLog().includes(readyText), {
      describeTimeout: () => `${command} did not log "${readyText}":\n${readNewLog()}`,
    });
  } catch (error) {
    await kill();
    throw error;
  }
  if (hasExited()) {
    throw new Error(`${command} exited with status ${child.exitCode}:\n${readNewLog()}`);
  }
  return { kill };
}
