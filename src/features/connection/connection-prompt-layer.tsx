import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { connectionPrompts } from '@/sessions/connection/connection-prompts';
import { CredentialSheet } from './credential-sheet';
import { HostKeySheet } from './host-key-sheet';

/** Shows the oldest trust or sign-in prompt of any connection. */
export function ConnectionPromptLayer(): ReactElement | null {
  const prompt = useAtomValue(connectionPrompts.currentAtom);
  if (!prompt) {
    return null;
  }
  const { id, request, respond } = prompt;
  const cancel = (): void => respond(null);
  return request.type === 'hostKey' ? (
    <HostKeySheet key={id} request={request} onTrust={() => respond('trust')} onCancel={cancel} />
  ) : (
    <CredentialSheet key={id} request={request} onSubmit={respond} onCancel={cancel} />
  );
}
