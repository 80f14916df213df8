import { getHostName } from '@/domain/host';
import type { CredentialRequest } from '@/sessions/connection/connection-prompts';
import { sanitizeServerText } from '@/sessions/connection/server-text';
import { formatRoute } from './route-text';

export interface CredentialForm {
  title: string;
  subtitle: string;
  /** The app's own explanation. */
  description: string | null;
  /** The server's banner and instructions. */
  serverText: string;
  fields: { label: string; isSecret: boolean }[];
  /** Null when the answer is never stored. */
  saveLabel: string | null;
  /** The error of the first field, until it is edited. */
  initialError: string | null;
  submitTitle: string;
}

export function getCredentialForm({ route, question, banner }: CredentialRequest): CredentialForm {
  const hostName = getHostName(route.host);
  const defaults = {
    title: `Sign in to ${hostName}`,
    subtitle: formatRoute(route),
    description: null,
    serverText: banner ?? '',
    saveLabel: null,
    initialError: null,
    submitTitle: 'Sign in',
  };

  switch (question.type) {
    case 'username':
      return {
        ...defaults,
        fields: [{ label: 'Username', isSecret: false }],
        submitTitle: 'Continue',
      };
    case 'password':
      return {
        ...defaults,
        subtitle: `${question.username}@${formatRoute(route)}`,
        fields: [{ label: 'Password', isSecret: true }],
        saveLabel: 'Save password',
      };
    case 'passphrase':
      return {
        ...defaults,
        description: `Enter the passphrase of ${question.keyName}. It unlocks the key on this device and isn’t sent to the server.`,
        fields: [{ label: 'Passphrase', isSecret: true }],
        saveLabel: 'Save passphrase',
        initialError: question.isRetry ? 'That passphrase doesn’t unlock this key.' : null,
      };
    case 'challenge': {
      const { name, instruction, prompts } = question.challenge;
      const texts = [banner ?? '', name, instruction].map(sanitizeServerText);
      return {
        ...defaults,
        serverText: texts.filter(Boolean).join('\n'),
        fields: prompts.map(({ text, echo }) => ({
          label: sanitizeServerText(text).trim().replace(/:$/, '') || 'Answer',
          isSecret: !echo,
        })),
      };
    }
  }
}
