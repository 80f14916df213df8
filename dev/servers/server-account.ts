import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { findCommand, findLibrary } from './system-packages';

/** In Debian's reserved range, so that no real account has it. */
const UNPRIVILEGED_ID = 64_123;

/** A login that exists only for processes started with `environment`, through nss_wrapper. */
export interface ServerAccount {
  username: string;
  password: string;
  uid: number;
  gid: number;
  /** A temporary directory for the server's files. It contains `homeDirectory`. */
  rootDirectory: string;
  homeDirectory: string;
  environment: Record<string, string> & { LD_PRELOAD: string };
}

/** Gives the account every file under its root directory. */
export function setAccountOwnership({ uid, gid, rootDirectory }: ServerAccount): void {
  execFileSync('chown', ['-R', `${uid}:${gid}`, rootDirectory]);
}

export function createServerAccount(options: {
  username: string;
  password: string;
  prompt: string;
}): ServerAccount {
  const { username, password, prompt } = options;
  const { uid, gid } =
    userInfo().uid === 0 ? { uid: UNPRIVILEGED_ID, gid: UNPRIVILEGED_ID } : userInfo();
  const rootDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'fairlead-server-')));
  const homeDirectory = path.join(rootDirectory, 'home');
  const environment = {
    PATH: '/usr/local/bin:/usr/bin:/bin',
    LANG: 'C.UTF-8',
    LD_PRELOAD: findLibrary('libnss_wrapper.so', 'libnss-wrapper'),
    NSS_WRAPPER_PASSWD: path.join(rootDirectory, 'passwd'),
    NSS_WRAPPER_GROUP: path.join(rootDirectory, 'group'),
  };

  const passwordHash = execFileSync(findCommand('openssl', 'openssl'), ['passwd', '-6', '-stdin'], {
    input: password,
    encoding: 'utf8',
  }).trim();
  writeFileSync(
    environment.NSS_WRAPPER_PASSWD,
    `${username}:${passwordHash}:${uid}:${gid}::${homeDirectory}:/bin/bash\n`,
  );
  writeFileSync(environment.NSS_WRAPPER_GROUP, `${username}:x:${gid}:\n`);

  mkdirSync(path.join(homeDirectory, '.ssh'), { recursive: true, mode: 0o700 });
  writeFileSync(path.join(homeDirectory, '.ssh/authorized_keys'), '', { mode: 0o600 });
  writeFileSync(path.join(homeDirectory, '.hushlogin'), '');
  // Servers start the shell with a clean environment, in which the account would have no name.
  const exportLines = Object.entries(environment).map(
    ([name, value]) => `export ${name}='${value}'`,
  );
  writeFileSync(
    path.join(homeDirectory, '.bash_profile'),
    [...exportLines, 'export TMUX_TMPDIR="$HOME/.."', `PS1='${prompt}'`, ''].join('\n'),
  );
  return { username, password, uid, gid, rootDirectory, homeDirectory, environment };
}
