import type { CertificateVerdict, HostKeyVerdict } from '@/domain/trust';
import type { RdpCertificate } from '@/services/rdp-client';
import type { KeyboardInteractiveChallenge, SshHostKey } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { createPromptQueue } from '../prompt-queue';
import type { Route } from './route';

export interface HostKeyRequest {
  type: 'hostKey';
  route: Route;
  hostKey: SshHostKey;
  verdict: Exclude<HostKeyVerdict, { status: 'trusted' }>;
}

export interface CertificateRequest {
  type: 'certificate';
  route: Route;
  certificate: RdpCertificate;
  verdict: Exclude<CertificateVerdict, { status: 'trusted' }>;
}

export type CredentialQuestion =
  | { type: 'username' }
  | { type: 'password'; username: string }
  | { type: 'passphrase'; keyName: string; isRetry: boolean }
  | { type: 'challenge'; challenge: KeyboardInteractiveChallenge };

export interface CredentialRequest {
  type: 'credential';
  route: Route;
  question: CredentialQuestion;
  banner: string | null;
  /** The name of the key that the server rejected before it asked this question. */
  rejectedKeyName: string | null;
}

export interface CredentialAnswer {
  /** One value per field. */
  values: string[];
  shouldSave: boolean;
}

/** One queue for all types, so that a new prompt never replaces the one being answered. */
export const connectionPrompts = createPromptQueue<
  HostKeyRequest | CertificateRequest | CredentialRequest,
  'trust' | CredentialAnswer
>();

export async function requestHostKeyTrust(
  context: AppContext,
  request: Omit<HostKeyRequest, 'type'>,
  signal: AbortSignal,
): Promise<boolean> {
  const answer = await connectionPrompts.request(context, { type: 'hostKey', ...request }, signal);
  return answer === 'trust';
}

export async function requestCertificateTrust(
  context: AppContext,
  request: Omit<CertificateRequest, 'type'>,
  signal: AbortSignal,
): Promise<boolean> {
  const answer = await connectionPrompts.request(
    context,
    { type: 'certificate', ...request },
    signal,
  );
  return answer === 'trust';
}

export async function requestCredential(
  context: AppContext,
  request: Omit<CredentialRequest, 'type'>,
  signal: AbortSignal,
): Promise<CredentialAnswer | null> {
  const answer = await connectionPrompts.request(
    context,
    { type: 'credential', ...request },
    signal,
  );
  return answer === 'trust' ? null : answer;
}
