import { AUTHORIZE_COMMAND, AUTHORIZE_MARKERS } from '@/domain/authorized-keys';
import {
  SshError,
  type CommandResult,
  type ShellChannel,
  type ShellListener,
  type SshAuthStatus,
  type SshConnection,
  type SshConnectionOptions,
  type SshConnectOptions,
  type SshCredential,
  type SshErrorCode,
  type SshHostKey,
  type TerminalSize,
} from '@/services/ssh-client';
import { EchoShell } from './echo-shell';
import { runShellCommand } from './echo-shell-commands';
import { addSampleHomeFiles } from './sample-files';
import { FakeSftpChannel } from './sftp-channel.fake';
import type { FakeSshClient } from './ssh-client.fake';
import { getFakeHostKey, REJECTED_PASSWORD, type FakeServerConfig } from './ssh-server.fake';

export class FakeSshConnection implements SshConnection {
  address = '';
  jumpConnection: SshConnection | null = null;
  preferredKeyType: string | null = null;
  /** The open shells. */
  readonly shells = new Set<EchoShell>();
  /** The open SFTP channels. */
  readonly sftpChannels = new Set<FakeSftpChannel>();
  private hostKey: SshHostKey | null = null;
  private username = '';
  private passedAuthStepCount = 0;
  private isAuthenticated = false;
  private endCode: SshErrorCode | null = null;
  private readonly pendingRejections = new Set<(error: SshError) => void>();

  constructor(
    private readonly client: FakeSshClient,
    private readonly options: SshConnectionOptions,
  ) {}

  isOpen(): boolean {
    return this.hostKey !== null && this.endCode === null;
  }

  allowsForwarding(): boolean {
    return this.getConfig().allowsForwarding;
  }

  async connect({
    address,
    port,
    jumpConnection,
    preferredKeyType,
  }: SshConnectOptions): Promise<void> {
    this.address = address;
    this.jumpConnection = jumpConnection;
    this.preferredKeyType = preferredKeyType;
    const { fault } = this.getConfig();
    const isSilent = fault === 'timeout' || fault === 'noBanner';
    await this.waitForStep(isSilent ? this.options.stepTimeoutMs : 0);

    if (jumpConnection instanceof FakeSshConnection) {
      jumpConnection.assertAuthenticated();
      if (!jumpConnection.allowsForwarding()) {
        throw new SshError('forwardingRefused');
      }
      if (fault === 'refused' || fault === 'nameNotResolved' || fault === 'unreachable') {
        throw new SshError('forwardingFailed');
      }
    }
    if (fault) {
      throw new SshError(fault);
    }
    this.hostKey = getFakeHostKey(address, port, this.getConfig());
  }

  async verify(): Promise<SshHostKey> {
    await this.waitForStep();
    if (!this.hostKey) {
      throw new SshError('protocolError', 'verify requires a completed connect');
    }
    return this.hostKey;
  }

  async listAuthMethods(username: string): Promise<SshAuthStatus> {
    await this.waitForStep();
    this.client.authAttempts.push({ address: this.address, username, method: 'none' });
    return this.getAuthStatus(false);
  }

  async authenticate(username: string, credential: SshCredential): Promise<SshAuthStatus> {
    await this.waitForStep();
    const { method } = credential;
    this.username = username;
    this.client.authAttempts.push({ address: this.address, username, method });
    const isOffered = this.getConfig().authSteps[this.passedAuthStepCount]?.includes(method);
    const isAccepted = isOffered === true && (await this.checkCredential(credential));
    if (isAccepted) {
      this.passedAuthStepCount += 1;
    }
    return this.getAuthStatus(isAccepted);
  }

  async openShell(size: TerminalSize, listener: ShellListener): Promise<ShellChannel> {
    await this.waitForStep();
    this.assertChannelAvailable();
    const { username, address } = this;
    const shell = new EchoShell({ username, address, size }, listener, () => {
      this.shells.delete(shell);
    });
    this.shells.add(shell);
    return shell;
  }

  async openSftp(onClosed: () => void): Promise<FakeSftpChannel> {
    await this.waitForStep();
    this.assertChannelAvailable();
    if (!this.getConfig().hasSftp) {
      throw new SshError('sftpUnavailable');
    }
    const remoteTree = this.client.getFileTree(this.address);
    const homeDirectory = `/home/${this.username}`;
    if (!remoteTree.hasEntry(homeDirectory)) {
      addSampleHomeFiles(remoteTree, homeDirectory);
    }
    const channel = new FakeSftpChannel({
      remoteTree,
      localTree: this.client.localTree,
      homeDirectory,
      getConfig: () => this.getConfig(),
      onEnded: (isDropped) => {
        this.sftpChannels.delete(channel);
        if (isDropped) {
          onClosed();
        }
      },
    });
    this.sftpChannels.add(channel);
    return channel;
  }

  async runCommand(command: string, input: string): Promise<CommandResult> {
    await this.waitForStep();
    this.assertChannelAvailable();
    if (command === AUTHORIZE_COMMAND) {
      return this.authorizeKey(input.trim());
    }
    const { username, address } = this;
    return runShellCommand(command, { username, address, size: null }, input);
  }

  close(): void {
    if (this.endCode === null) {
      this.end('cancelled');
    }
  }

  /** Ends the connection from the remote side. */
  drop(code: SshErrorCode): void {
    if (this.isOpen()) {
      this.endCode = code;
      this.options.onClosed(code);
      this.end(code);
    }
  }

  private end(code: SshErrorCode): void {
    this.endCode = code;
    this.shells.forEach((shell) => shell.end({ reason: 'error', code }));
    this.sftpChannels.forEach((channel) => channel.drop());
    this.pendingRejections.forEach((reject) => reject(new SshError(code)));
    for (const connection of this.client.getOpenConnections()) {
      if (connection.jumpConnection === this) {
        connection.drop('connectionLost');
      }
    }
  }

  private async authorizeKey(line: string): Promise<CommandResult> {
    const { keyInstallation } = this.getConfig();
    if (keyInstallation === 'unanswered') {
      return this.rejectOnEnd(new Promise<never>(() => undefined));
    }
    if (keyInstallation === 'denied') {
      const stderr = "touch: cannot touch '.ssh/authorized_keys': Permission denied\n";
      return { exitStatus: 1, stdout: '', stderr };
    }
    const lines = this.client.authorizedKeysByAddress.get(this.address) ?? [];
    const isPresent = lines.some((other) => other.split(' ')[1] === line.split(' ')[1]);
    this.client.authorizedKeysByAddress.set(this.address, isPresent ? lines : [...lines, line]);
    const marker = AUTHORIZE_MARKERS[isPresent ? 'present' : 'added'];
    return { exitStatus: 0, stdout: `${marker}\n`, stderr: '' };
  }

  private getConfig(): FakeServerConfig {
    return this.client.getServerConfig(this.address);
  }

  private getAuthStatus(isAccepted: boolean): SshAuthStatus {
    const { authSteps, banner } = this.getConfig();
    this.isAuthenticated = this.passedAuthStepCount >= authSteps.length;
    return {
      isAuthenticated: this.isAuthenticated,
      methods: authSteps[this.passedAuthStepCount] ?? [],
      isPartialSuccess: isAccepted && !this.isAuthenticated,
      banner,
    };
  }

  private async checkCredential(credential: SshCredential): Promise<boolean> {
    const { acceptsKeys, password, challengeRounds } = this.getConfig();
    switch (credential.method) {
      case 'key':
        if (!credential.privateKey.includes('PRIVATE KEY')) {
          throw new SshError('keyUnusable');
        }
        return acceptsKeys;
      case 'password':
        return password === null
          ? credential.password !== REJECTED_PASSWORD
          : credential.password === password;
      case 'keyboardInteractive': {
        // Like PAM, it asks every round before it gives a result.
        let isCorrect = challengeRounds.length > 0;
        for (const { challenge, expectedAnswers } of challengeRounds) {
          const reply = credential.answerChallenge(challenge).catch(() => this.close());
          const answers = await this.rejectOnEnd(reply);
          isCorrect &&= JSON.stringify(answers) === JSON.stringify(expectedAnswers);
        }
        return isCorrect;
      }
    }
  }

  private assertAuthenticated(): void {
    if (!this.isAuthenticated || !this.isOpen()) {
      throw new SshError('connectionLost', `Connection to ${this.address} is not authenticated`);
    }
  }

  private assertChannelAvailable(): void {
    this.assertAuthenticated();
    if (this.shells.size + this.sftpChannels.size >= this.getConfig().maxSessions) {
      throw new SshError('channelRefused');
    }
  }

  private async waitForStep(delayMs = 0): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const delay = new Promise<void>((resolve) => {
      if (delayMs === 0) {
        resolve();
      } else {
        timer = setTimeout(resolve, delayMs);
      }
    });
    await this.rejectOnEnd(delay).finally(() => clearTimeout(timer));
    if (this.endCode !== null) {
      throw new SshError(this.endCode);
    }
  }

  private rejectOnEnd<Value>(promise: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      if (this.endCode !== null) {
        reject(new SshError(this.endCode));
        return;
      }
      this.pendingRejections.add(reject);
      void promise.then(resolve, reject).finally(() => this.pendingRejections.delete(reject));
    });
  }
}
