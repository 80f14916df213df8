import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

function findFile(directories: string[], fileName: string, packageName: string): string {
  const filePath = directories.map((directory) => path.join(directory, fileName)).find(existsSync);
  if (filePath === undefined) {
    throw new Error(
      `${fileName} was not found. Install the Debian package "${packageName}" (see docs/testing.md).`,
    );
  }
  return filePath;
}

/** Returns the absolute path of `command`, or throws an error that names `packageName`. */
export function findCommand(command: string, packageName: string): string {
  // Servers are in /usr/sbin, which is not on an unprivileged user's PATH.
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return findFile(directories.filter(path.isAbsolute), command, packageName);
}

/** Returns the absolute path of a shared library, or throws an error that names `packageName`. */
export function findLibrary(fileName: string, packageName: string): string {
  const multiarchDirectories = readdirSync('/usr/lib')
    .filter((name) => name.endsWith('-linux-gnu'))
    .map((name) => path.join('/usr/lib', name));
  return findFile([...multiarchDirectories, '/usr/lib64', '/usr/lib'], fileName, packageName);
}

/** Returns FAIRLEAD_CHROMIUM_PATH, or else the absolute path of Chromium's headless shell. */
export function findChromium(): string {
  const command = 'chromium-headless-shell';
  return process.env.FAIRLEAD_CHROMIUM_PATH ?? findCommand(command, command);
}
