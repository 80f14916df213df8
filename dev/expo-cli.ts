import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

/** Runs the Expo CLI on the dev entry's project, without network access. */
export function spawnExpo(expoArguments: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio,
  });
}
