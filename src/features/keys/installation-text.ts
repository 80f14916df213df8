import { describeFailure } from '@/sessions/connection/failure-text';
import type { InstallationResult, InstallationStep } from '@/sessions/keys/install-key';

interface ResultText {
  tone: 'success' | 'warning' | 'destructive';
  title: string;
  message: string;
}

export const STEP_TITLES: Record<InstallationStep, string> = {
  signIn: 'Sign in as usual',
  authorize: 'Add the public key',
  verify: 'Check that the key works',
  switch: 'Use the key from now on',
};

/** What the host's authorized_keys holds when the installation stops at each step. */
const SERVER_STATE_TEXT: Record<InstallationStep, string> = {
  signIn: 'Nothing was changed.',
  authorize: 'The key may have been added, but the host signs in as before.',
  verify: 'The key was added, but the host signs in as before.',
  switch: 'The key was added, but the host signs in as before.',
};

export function describeInstallation(
  result: InstallationResult,
  step: InstallationStep,
  hostName: string,
): ResultText {
  switch (result.status) {
    case 'installed':
      return {
        tone: 'success',
        title: result.outcome === 'added' ? 'Key installed' : 'The key was already there',
        message: `${hostName} now signs in with this key.`,
      };
    case 'cancelled':
      return { tone: 'warning', title: 'Stopped', message: SERVER_STATE_TEXT[step] };
    case 'connectionFailed': {
      const { title, message } = describeFailure(result.failure, result.hosts);
      return { tone: 'destructive', title, message: `${message} ${SERVER_STATE_TEXT[step]}` };
    }
    case 'commandTimeout':
      return {
        tone: 'destructive',
        title: `${hostName} didn’t answer in time`,
        message: `${SERVER_STATE_TEXT[step]} Trying again won’t add it twice.`,
      };
    case 'commandFailed':
      return {
        tone: 'destructive',
        title: 'Couldn’t add the key',
        message: `This needs a Unix shell and permission to change ~/.ssh on ${hostName}. You can copy the public key and add it there by hand.`,
      };
    case 'keyNotAccepted':
      return {
        tone: 'destructive',
        title: `${hostName} didn’t accept the key`,
        message: `${SERVER_STATE_TEXT[step]} Check that the server allows this type of key, and that nobody else can write to your home folder.`,
      };
    case 'saveFailed':
      return {
        tone: 'destructive',
        title: 'Couldn’t save the host',
        message: 'The key works. Check the device’s free space and try again.',
      };
  }
}
