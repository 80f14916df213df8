import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { SshAuthMethod } from '../../src/services/ssh-client';
import type { SshImplementation } from './ssh-implementation';
import { findCommand } from './system-packages';

function getAuthArguments(authMethods: SshAuthMethod[] | null): string[] {
  switch (authMethods?.join(',')) {
    case undefined:
    case 'password': // Dropbear cannot disable keys.
      return [];
    case 'key':
      return ['-s'];
    case 'key,password':
      return ['-t'];
    default:
      throw new Error(`Dropbear does not support authMethods ${JSON.stringify(authMethods)}`);
  }
}

function convertHostKey(openSshPath: string): string {
  const dropbearPath = `${openSshPath}.dropbear`;
  execFileSync(
    findCommand('dropbearconvert', 'dropbear-bin'),
    ['openssh', 'dropbear', openSshPath, dropbearPath],
    { stdio: 'pipe' },
  );
  return dropbearPath;
}

export const dropbear: SshImplementation = {
  // Dropbear logs a username only once the client has sent it in an authentication request.
  authRequestPattern: /auth succeeded|Bad password attempt|nonexistent user|\(user '/g,

  configure({ account, address, port, authMethods, hostKeyPaths, bannerPath, configLines }) {
    return {
      command: findCommand('dropbear', 'dropbear-bin'),
      commandArguments: [
        ...['-F', '-E', '-m', '-p', `[${address}]:${port}`],
        ...['-P', path.join(account.rootDirectory, 'dropbear.pid')],
        ...hostKeyPaths.flatMap((hostKeyPath) => ['-r', convertHostKey(hostKeyPath)]),
        ...(bannerPath === null ? [] : ['-b', bannerPath]),
        ...getAuthArguments(authMethods),
        ...configLines.flatMap((line) => line.split(' ')),
      ],
      environment: account.environment,
      readyText: 'Not backgrounding',
    };
  },
};
