import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SshAuthMethod, SshHostKey } from '../../src/services/ssh-client';
import { dropbear } from './dropbear';
import { generateKeyFile, type KeyAlgorithm, type KeyFile } from './key-files';
import { openSsh } from './openssh';
import { type Endpoint, findFreePort, LOOPBACK_ADDRESS } from './ports';
import { createServerAccount, type ServerAccount, setAccountOwnership } from './server-account';
import { type ServerProcess, startServerProcess } from './server-process';
import type { SshImplementation } from './ssh-implementation';
import { TEST_LOGIN } from './test-logins';

export interface SshServerOptions {
  implementation?: 'openssh' | 'dropbear';
  /** Appears in the shell prompt. */
  name?: string;
  address?: '127.0.0.1' | '::1';
  /** Default: a free port. */
  port?: number;
  username?: string;
  /** Also the answer to the keyboard-interactive prompt. */
  password?: string;
  /** All required, in this order. By default either a key or the password signs in. */
  authMethods?: SshAuthMethod[];
  /** Public keys to accept besides `SshServer.publicKey`. */
  authorizedKeys?: string[];
  /** Default: Ed25519 only. */
  hostKeyTypes?: KeyAlgorithm[];
  banner?: string;
  /** sshd_config lines that override the defaults, or command-line options for Dropbear. */
  configLines?: string[];
}

/** A real SSH server on loopback, with one unprivileged account and a temporary home directory. */
export class SshServer implements Endpoint {
  readonly name: string;
  readonly username: string;
  readonly password: string;
  /** The shell's whole prompt: `tester@name$ `. */
  readonly prompt: string;
  readonly homeDirectory: string;
  /** A client key that the server accepts. */
  readonly privateKey: string;
  readonly privateKeyPath: string;
  readonly publicKey: string;

  private readonly account: ServerAccount;
  private readonly implementation: SshImplementation;
  private readonly logPath: string;
  private hostKeys: KeyFile[];
  private process: ServerProcess | null = null;

  constructor(
    readonly address: string,
    readonly port: number,
    private readonly options: SshServerOptions,
  ) {
    this.name = options.name ?? 'server';
    this.username = options.username ?? TEST_LOGIN.username;
    this.password = options.password ?? TEST_LOGIN.password;
    this.prompt = `${this.username}@${this.name}$ `;
    this.implementation = options.implementation === 'dropbear' ? dropbear : openSsh;
    this.account = createServerAccount(this);
    this.homeDirectory = this.account.homeDirectory;
    this.logPath = this.resolvePath('server.log');
    writeFileSync(this.logPath, '');
    this.hostKeys = this.generateHostKeys(options.hostKeyTypes ?? ['ed25519']);

    // Outside the account's directory, because ssh refuses a key file that has another owner.
    const clientKey = generateKeyFile(`${this.account.rootDirectory}.key`);
    this.privateKey = clientKey.privateKey;
    this.privateKeyPath = clientKey.path;
    this.publicKey = clientKey.publicKey;
    [clientKey.publicKey, ...(options.authorizedKeys ?? [])].forEach((key) =>
      this.authorizeKey(key),
    );
  }

  /** Returns the host key of `hostKeyTypes[index]`. */
  getHostKey(index = 0): SshHostKey {
    const hostKey = this.hostKeys[index];
    if (hostKey === undefined) {
      throw new Error(`index must be below ${this.hostKeys.length}, received ${index}`);
    }
    return { keyType: hostKey.keyType, fingerprintSha256: hostKey.fingerprintSha256 };
  }

  /** Returns the server's lines for an OpenSSH known_hosts file, under the name `hostPattern`. */
  formatKnownHosts(hostPattern: string): string {
    return this.hostKeys.map(({ publicKey }) => `${hostPattern} ${publicKey}\n`).join('');
  }

  authorizeKey(publicKey: string): void {
    appendFileSync(path.join(this.homeDirectory, '.ssh/authorized_keys'), `${publicKey.trim()}\n`);
  }

  /** Returns everything logged so far, across restarts. */
  readLog(): string {
    return readFileSync(this.logPath, 'utf8');
  }

  /** Counts the logged authentication requests, including the query for methods. */
  countAuthRequests(): number {
    return this.readLog().match(this.implementation.authRequestPattern)?.length ?? 0;
  }

  /** Lists the targets of the direct-tcpip channels that clients asked for. OpenSSH only. */
  listForwardedTargets(): Endpoint[] {
    const requests = this.readLog().matchAll(/request_direct_tcpip: .* target (\S+) port (\d+)/g);
    return [...requests].map(([, address = '', port]) => ({ address, port: Number(port) }));
  }

  /** Runs bash as the account in its home directory, without SSH, and returns standard output. */
  runScript(script: string, input?: string | Uint8Array): string {
    const { uid, gid, environment, homeDirectory } = this.account;
    return execFileSync('bash', ['-ec', script], {
      cwd: homeDirectory,
      env: { ...environment, HOME: homeDirectory } as Record<string, string> as NodeJS.ProcessEnv,
      encoding: 'utf8',
      input,
      uid,
      gid,
    });
  }

  /** Gives the account the files that a test running as root wrote into `homeDirectory`. */
  setHomeOwnership(): void {
    setAccountOwnership(this.account);
  }

  /** Restarts the server on the same port with new host keys. */
  async replaceHostKey(hostKeyTypes = this.options.hostKeyTypes ?? ['ed25519']): Promise<void> {
    await this.kill();
    this.hostKeys = this.generateHostKeys(hostKeyTypes);
    await this.start();
  }

  /** Starts the server, or starts it again after `kill`. */
  async start(): Promise<void> {
    const { account, address, port, logPath, options } = this;
    const bannerPath = this.resolvePath('banner');
    writeFileSync(bannerPath, options.banner ?? '');
    const command = this.implementation.configure({
      account,
      address,
      port,
      logPath,
      authMethods: options.authMethods ?? null,
      hostKeyPaths: this.hostKeys.map((hostKey) => hostKey.path),
      bannerPath: options.banner === undefined ? null : bannerPath,
      configLines: options.configLines ?? [],
    });
    setAccountOwnership(account);
    this.process = await startServerProcess(command, {
      logPath,
      uid: account.uid,
      gid: account.gid,
    });
  }

  /** Ends the server and its connections as a crash would. Its files stay. */
  async kill(): Promise<void> {
    await this.process?.kill();
    this.process = null;
    this.implementation.removeTemporaryFiles?.(this.account);
  }

  /** Ends the server and deletes its files. */
  async stop(): Promise<void> {
    await this.kill();
    for (const filePath of [
      this.account.rootDirectory,
      this.privateKeyPath,
      `${this.privateKeyPath}.pub`,
    ]) {
      rmSync(filePath, { recursive: true, force: true, maxRetries: 3 });
    }
  }

  private resolvePath(fileName: string): string {
    return path.join(this.account.rootDirectory, fileName);
  }

  private generateHostKeys(algorithms: KeyAlgorithm[]): KeyFile[] {
    return algorithms.map((algorithm) =>
      generateKeyFile(this.resolvePath(`host_${algorithm}_key`), algorithm),
    );
  }
}

export async function startSshServer(options: SshServerOptions = {}): Promise<SshServer> {
  const address = options.address ?? LOOPBACK_ADDRESS;
  const server = new SshServer(address, options.port ?? (await findFreePort(address)), options);
  try {
    await server.start();
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
