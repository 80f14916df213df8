import {
  connectionPrompts,
  type CertificateRequest,
  type CredentialRequest,
  type HostKeyRequest,
} from '@/sessions/connection/connection-prompts';
import type { AppContext } from '@/state/app-context';
import { waitForAtom } from './wait-for-state';

/** Answers Trust to every first-use prompt from now on. Returns the list of those prompts. */
export function trustNewHostKeys({ store }: AppContext): HostKeyRequest[] {
  const requests: HostKeyRequest[] = [];
  store.sub(connectionPrompts.currentAtom, () => {
    const prompt = store.get(connectionPrompts.currentAtom);
    if (prompt?.request.type === 'hostKey' && prompt.request.verdict.status === 'unknown') {
      requests.push(prompt.request);
      queueMicrotask(() => prompt.respond('trust'));
    }
  });
  return requests;
}

async function waitForPrompt<Request extends { type: string }>(
  context: AppContext,
  type: Request['type'],
) {
  const { request, respond } = await waitForAtom(
    context,
    connectionPrompts.currentAtom,
    (prompt) => prompt.request.type === type,
  );
  return {
    ...(request as typeof request & Request),
    trust: () => respond('trust'),
    answer: (...values: string[]) => respond({ values, shouldSave: false }),
    answerAndSave: (...values: string[]) => respond({ values, shouldSave: true }),
    cancel: () => respond(null),
  };
}

export function waitForHostKeyPrompt(context: AppContext) {
  return waitForPrompt<HostKeyRequest>(context, 'hostKey');
}

export function waitForCertificatePrompt(context: AppContext) {
  return waitForPrompt<CertificateRequest>(context, 'certificate');
}

export function waitForCredentialPrompt(context: AppContext) {
  return waitForPrompt<CredentialRequest>(context, 'credential');
}
