import { splitAddress } from '../host-address';
import { quoteText, type HostFields } from './host-fields';
import { HostEntryError } from './host-file-error';
import { CONNECTION_KEYWORDS } from './ssh-config-keywords';
import type { Directive } from './ssh-config-sections';
import { expandTokens } from './ssh-config-settings';

const SSH_PROGRAM_PATTERN = /(?:^|[/\\])ssh(?:\.exe)?$/i;
/** Expansions and operators that only a shell can evaluate, and an unexpanded `%r`. */
const SHELL_SYNTAX_PATTERN = /[$`|;&]|%r/;
/** Flags that do not affect the route, then at most one option that takes an argument. */
const OPTION_PATTERN = /^-[46AaCKkNqTtvXxY]*(?:([WJilop])(.*))?$/;

/** A name given to `ssh`, with the values that override its configuration. */
export interface Destination {
  alias: string;
  lineNumber: number;
  username?: string;
  port?: string;
  identityFile?: string;
}

/** Returns the jump hosts that `proxy` names for `target`, in connection order. */
export function parseProxy(proxy: Directive, target: HostFields): Destination[] {
  if (proxy.text.toLowerCase() === 'none') {
    return [];
  }
  const { address, port, label, username } = target;
  const tokens = { h: address, p: String(port), n: label, r: username || undefined };
  const words = proxy.words.map((word) => expandTokens(word, tokens));
  const destinations =
    proxy.keyword === 'proxyjump'
      ? parseJumpList(words.join(' '), proxy.lineNumber)
      : parseSshCommand(words, target, proxy.lineNumber);
  if (!destinations) {
    throw new HostEntryError(
      'Its ProxyCommand runs a program that can’t run here. Only “ssh -W %h:%p” and ProxyJump can be imported.',
      proxy.lineNumber,
    );
  }
  return destinations;
}

function parseJumpList(list: string, lineNumber: number): Destination[] {
  return list.split(',').map((text) => parseDestination(text, lineNumber));
}

function parseDestination(text: string, lineNumber: number): Destination {
  const { address, username, port, password } = splitAddress(text);
  if (address === '' || password !== undefined || username?.includes('%')) {
    throw new HostEntryError(
      `The jump host ${quoteText(address)} isn’t written as user@host:port.`,
      lineNumber,
    );
  }
  return { alias: address, username, port, lineNumber };
}

/** Returns null unless `words` is an `ssh -W` command that forwards to `target`. */
function parseSshCommand(
  words: string[],
  target: HostFields,
  lineNumber: number,
): Destination[] | null {
  const [program = '', ...commandArguments] = words[0] === 'exec' ? words.slice(1) : words;
  if (!SSH_PROGRAM_PATTERN.test(program) || SHELL_SYNTAX_PATTERN.test(words.join(' '))) {
    return null;
  }

  // As in ssh, the first value of an option wins, and `user@host` counts as `-l user`.
  const options: Record<string, string | undefined> = {};
  let alias: string | undefined;
  for (let word = commandArguments.shift(); word; word = commandArguments.shift()) {
    const [option, letter, attachedValue] = OPTION_PATTERN.exec(word) ?? [];
    if (letter) {
      const value = attachedValue || commandArguments.shift() || '';
      if (letter === 'o' && CONNECTION_KEYWORDS.has(value.toLowerCase().replace(/[ =].*/, ''))) {
        return null;
      }
      options[letter] ??= value;
    } else if (!option) {
      // An unknown option, or a remote command after the destination.
      if (word.startsWith('-') || alias !== undefined) {
        return null;
      }
      const destination = parseDestination(word, lineNumber);
      alias = destination.alias;
      options.l ??= destination.username;
      options.p ??= destination.port;
    }
  }

  const forwardTarget = options.W?.replace(/[[\]]/g, '');
  if (alias === undefined || forwardTarget !== `${target.address}:${target.port}`) {
    return null;
  }
  return [
    ...(options.J ? parseJumpList(options.J, lineNumber) : []),
    { alias, lineNumber, username: options.l, port: options.p, identityFile: options.i },
  ];
}
