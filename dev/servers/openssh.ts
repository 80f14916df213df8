import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SshAuthMethod } from '../../src/services/ssh-client';
import type { ServerAccount } from './server-account';
import type { SshImplementation, SshServerSettings } from './ssh-implementation';
import { findCommand, findLibrary } from './system-packages';

const METHOD_NAMES: Record<SshAuthMethod, string> = {
  key: 'publickey',
  password: 'password',
  keyboardInteractive: 'keyboard-interactive',
};

/** Gives sshd a private PAM stack that asks for the account's password. Returns its variables. */
function configurePam(account: ServerAccount): Record<string, string> {
  const serviceDirectory = path.join(account.rootDirectory, 'pam.d');
  const databasePath = path.join(account.rootDirectory, 'passdb');
  const modulePath = findLibrary('pam_wrapper/pam_matrix.so', 'libpam-wrapper');
  mkdirSync(serviceDirectory, { recursive: true });
  writeFileSync(databasePath, `${account.username}:${account.password}:sshd\n`);
  writeFileSync(
    path.join(serviceDirectory, 'sshd'),
    ['auth', 'account', 'session']
      .map((type) => `${type} required ${modulePath} passdb=${databasePath}\n`)
      .join(''),
  );
  const wrapperPath = findLibrary('libpam_wrapper.so', 'libpam-wrapper');
  return {
    LD_PRELOAD: `${wrapperPath}:${account.environment.LD_PRELOAD}`,
    PAM_WRAPPER: '1',
    PAM_WRAPPER_SERVICE_DIR: serviceDirectory,
  };
}

function isPamCopyOf(account: ServerAccount, directory: string): boolean {
  try {
    return readFileSync(path.join(directory, 'sshd'), 'utf8').includes(account.rootDirectory);
  } catch {
    return false; // Another user's directory, or one that its process has just removed.
  }
}

/** pam_wrapper copies the stack to /tmp/pam.* for each process, and a killed one leaves its copy. */
function removePamCopies(account: ServerAccount): void {
  readdirSync('/tmp')
    .filter((name) => name.startsWith('pam.'))
    .map((name) => path.join('/tmp', name))
    .filter((directory) => isPamCopyOf(account, directory))
    .forEach((directory) => rmSync(directory, { recursive: true, force: true }));
}

function formatConfig(settings: SshServerSettings, usesPam: boolean): string {
  const { address, port, authMethods, hostKeyPaths, bannerPath, configLines } = settings;
  const methods = authMethods?.map((method) => METHOD_NAMES[method]).join(',');
  const hasSubsystem = configLines.some((line) => line.startsWith('Subsystem '));
  return [
    // sshd uses the first value of each keyword, so these lines override the rest.
    ...configLines,
    `ListenAddress [${address}]:${port}`,
    ...hostKeyPaths.map((hostKeyPath) => `HostKey ${hostKeyPath}`),
    `AuthenticationMethods ${methods ?? 'publickey password'}`,
    `KbdInteractiveAuthentication ${usesPam ? 'yes' : 'no'}`,
    `UsePAM ${usesPam ? 'yes' : 'no'}`,
    `Banner ${bannerPath ?? 'none'}`,
    // The lowest level that logs authentication requests and forwarded connections.
    'LogLevel DEBUG1',
    'MaxStartups 100',
    'PidFile none',
    'PrintLastLog no',
    'PrintMotd no',
    ...(hasSubsystem ? [] : ['Subsystem sftp internal-sftp']),
    '',
  ].join('\n');
}

export const openSsh: SshImplementation = {
  authRequestPattern: /userauth-request for user/g,
  removeTemporaryFiles: removePamCopies,

  configure(settings) {
    const { account, authMethods, logPath } = settings;
    const usesPam = authMethods?.includes('keyboardInteractive') ?? false;
    const configPath = path.join(account.rootDirectory, 'sshd_config');
    writeFileSync(configPath, formatConfig(settings, usesPam));
    return {
      command: findCommand('sshd', 'openssh-server'),
      commandArguments: ['-D', '-f', configPath, '-E', logPath],
      environment: { ...account.environment, ...(usesPam && configurePam(account)) },
      readyText: 'Server listening on',
    };
  },
};
