import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { connectionPrompts } from '@/sessions/connection/connection-prompts';
import { CertificateSheet } from './certificate-sheet';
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
  const trust = (): void => respond('trust');
  switch (request.type) {
    case 'hostKey':
      return <HostKeySheet key={id} request={request} onTrust={trust} onCancel={cancel} />;
    case 'certificate':
      return <CertificateSheet key={id} request={request} onTrust={trust} onCancel={cancel} />;
    case 'credential':
      return <CredentialSheet key={id} request={request} onSubmit={respond} onCancel={cancel} />;
  }
}
