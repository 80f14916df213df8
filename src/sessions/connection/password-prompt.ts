import type { KeyboardInteractiveChallenge } from '@/services/ssh-client';

// An allowlist, so that "One-time password:" and "New password:" never match. It covers Linux-PAM
// ("Password:"), FreeBSD ("Password for user@host:") and appliances ("user@host's password:").
const PASSWORD_PROMPT_PATTERN =
  /^(enter (your )?|\S+'s |(ldap|unix|kerberos) )?password( for \S+?)?\s*:?$/i;
const ONE_TIME_CODE_PATTERN = /\b(one[- ]time|[th]?otp|(pass)?code|token)\b/i;

/** Returns the index of the prompt that asks for the account password, or -1. */
export function findPasswordPromptIndex(challenge: KeyboardInteractiveChallenge): number {
  const { name, instruction, prompts } = challenge;
  // Some token servers label their only field "Password:" and describe the code above it.
  if (prompts.length === 1 && ONE_TIME_CODE_PATTERN.test(`${name} ${instruction}`)) {
    return -1;
  }
  return prompts.findIndex(({ text, echo }) => !echo && PASSWORD_PROMPT_PATTERN.test(text.trim()));
}
