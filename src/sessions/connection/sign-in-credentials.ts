import type { SshKey } from '@/domain/ssh-key';
import type { KeyboardInteractiveChallenge } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { saveHostPassword } from '@/state/hosts';
import { readKeyPassphrase, readPrivateKey, saveKeyPassphrase } from '@/state/keys';
import { readSecret } from '@/state/secrets';
import { ConnectionError } from './connection-failure';
import {
  requestCredential,
  type CredentialAnswer,
  type CredentialQuestion,
} from './connection-prompts';
import { findPasswordPromptIndex } from './password-prompt';
import type { Route } from './route';
import { sanitizeServerText } from './server-text';
import type { AcceptedCredential } from './session';

export interface CredentialOptions {
  signal: AbortSignal;
  /** Asks for the password even when one is saved. */
  shouldAskPassword: boolean;
  onBanner?: (banner: string) => void;
}

/** Supplies the credentials of one sign-in, from the keychain or from the user. */
export class SignInCredentials {
  /** Shown in each later prompt. */
  rejectedKeyName: string | null = null;
  private readonly serverMessages = new Set<string>();
  private hasSuppliedPassword = false;
  private readonly pendingSaves: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly context: AppContext,
    private readonly route: Route,
    private readonly options: CredentialOptions,
  ) {}

  /** Adds `text` to the banner that the progress view and each later prompt show. */
  showServerMessage(text: string): void {
    const message = sanitizeServerText(text);
    if (message !== '' && !this.serverMessages.has(message)) {
      this.serverMessages.add(message);
      this.options.onBanner?.(this.getBanner());
    }
  }

  async getUsername(): Promise<string> {
    if (this.route.host.username) {
      return this.route.host.username;
    }
    const { values } = await this.askQuestion({ type: 'username' });
    return (values[0] ?? '').trim();
  }

  async getPassword(username: string): Promise<string> {
    const savedPassword = this.options.shouldAskPassword
      ? null
      : await readSecret(this.context, this.route.host.secretRef);
    this.hasSuppliedPassword = true;
    if (savedPassword !== null) {
      return savedPassword;
    }
    const { values, shouldSave } = await this.askQuestion({ type: 'password', username });
    const password = values[0] ?? '';
    if (shouldSave) {
      this.pendingSaves.push(() => saveHostPassword(this.context, this.route.host.id, password));
    }
    return password;
  }

  async getPrivateKey(key: SshKey): Promise<{ privateKey: string; passphrase: string | null }> {
    const privateKey = await readPrivateKey(this.context, key);
    if (privateKey === null) {
      throw new ConnectionError('keyUnreadable');
    }
    if (!key.hasPassphrase) {
      return { privateKey, passphrase: null };
    }
    const savedPassphrase = await readKeyPassphrase(this.context, key);
    return {
      privateKey,
      passphrase: savedPassphrase ?? (await this.askPassphrase(key, privateKey)),
    };
  }

  /** The password answers one prompt per sign-in. The user answers every other prompt. */
  async answerChallenge(
    username: string,
    challenge: KeyboardInteractiveChallenge,
  ): Promise<{ answers: string[]; sent: AcceptedCredential[] }> {
    const passwordIndex = this.hasSuppliedPassword ? -1 : findPasswordPromptIndex(challenge);
    const prompts = challenge.prompts.filter((_, index) => index !== passwordIndex);
    if (prompts.length === 0) {
      // No challenge sheet will show this text, such as "Approve the request on your phone".
      this.showServerMessage(`${challenge.name}\n${challenge.instruction}`);
    }

    const answers: string[] = [];
    const sent: AcceptedCredential[] = [];
    const password = passwordIndex === -1 ? null : await this.getPassword(username);
    if (prompts.length > 0) {
      const question = { type: 'challenge', challenge: { ...challenge, prompts } } as const;
      answers.push(...(await this.askQuestion(question)).values);
      sent.push({ type: 'code' });
    }
    if (password !== null) {
      answers.splice(passwordIndex, 0, password);
      sent.unshift({ type: 'password' });
    }
    return { answers, sent };
  }

  /** Call after the server has accepted the sign-in. Resolves with false when a write fails. */
  async saveTypedSecrets(): Promise<boolean> {
    const results = await Promise.allSettled(this.pendingSaves.map((save) => save()));
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** The passphrase is checked offline, so a typing mistake costs no attempt on the server. */
  private async askPassphrase(key: SshKey, privateKey: string): Promise<string> {
    for (let isRetry = false; ; isRetry = true) {
      const { values, shouldSave } = await this.askQuestion({
        type: 'passphrase',
        keyName: key.name,
        isRetry,
      });
      const passphrase = values[0] ?? '';
      const { status } = await this.context.services.keyTool.inspectKey(privateKey, passphrase);
      if (status === 'valid') {
        if (shouldSave) {
          this.pendingSaves.push(() => saveKeyPassphrase(this.context, key.id, passphrase));
        }
        return passphrase;
      }
      if (status !== 'wrongPassphrase' && status !== 'passphraseRequired') {
        throw new ConnectionError('keyUnusable');
      }
    }
  }

  private async askQuestion(question: CredentialQuestion): Promise<CredentialAnswer> {
    const { route, rejectedKeyName } = this;
    const request = { route, question, banner: this.getBanner() || null, rejectedKeyName };
    const answer = await requestCredential(this.context, request, this.options.signal);
    if (!answer) {
      throw new ConnectionError(rejectedKeyName === null ? 'cancelled' : 'keyRejected');
    }
    return answer;
  }

  private getBanner(): string {
    return [...this.serverMessages].join('\n\n');
  }
}
