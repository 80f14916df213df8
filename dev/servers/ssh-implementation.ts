import type { SshAuthMethod } from '../../src/services/ssh-client';
import type { Endpoint } from './ports';
import type { ServerAccount } from './server-account';
import type { ServerCommand } from './server-process';

export interface SshServerSettings extends Endpoint {
  account: ServerAccount;
  /** All required, in this order. Null accepts either a key or a password. */
  authMethods: SshAuthMethod[] | null;
  hostKeyPaths: string[];
  bannerPath: string | null;
  configLines: string[];
  logPath: string;
}

export interface SshImplementation {
  /** Writes the server's configuration under the account's root directory. */
  configure(settings: SshServerSettings): ServerCommand;
  /** A global pattern that matches the log at least once for each authentication request. */
  authRequestPattern: RegExp;
  /** Removes what the killed server left outside the account's root directory. */
  removeTemporaryFiles?(account: ServerAccount): void;
}
