import type { CommandResult, TerminalSize } from '@/services/ssh-client';

export interface ShellEnvironment {
  username: string;
  address: string;
  /** Null without a PTY. */
  size: TerminalSize | null;
}

const SGR_CODES = { red: '31', green: '32', yellow: '33', blue: '34' } as const;
const MAX_SEQUENCE_LENGTH = 200_000;

export function colorText(color: keyof typeof SGR_CODES, text: string): string {
  return `\x1b[${SGR_CODES[color]}m${text}\x1b[0m`;
}

/** `web-01.example.com` gives `web-01`, and `10.0.4.11` gives `ip-10-0-4-11`. */
export function getShortHostname(address: string): string {
  return /^[\d.]+$|:/.test(address)
    ? `ip-${address.replace(/[.:]+/g, '-')}`
    : (address.split('.')[0] ?? address);
}

/** Each command returns its output lines. */
const COMMANDS = new Map<string, (words: string[], environment: ShellEnvironment) => string[]>(
  Object.entries({
    echo: (words: string[]) => [words.join(' ')],
    whoami: (_: string[], { username }: ShellEnvironment) => [username],
    hostname: (_: string[], { address }: ShellEnvironment) => [getShortHostname(address)],
    pwd: (_: string[], { username }: ShellEnvironment) => [`/home/${username}`],
    stty: (_: string[], { size }: ShellEnvironment) => [`${size?.rows ?? 0} ${size?.columns ?? 0}`],
    seq: (words: string[]) => {
      const length = Math.min(Number(words.at(-1)) || 0, MAX_SEQUENCE_LENGTH);
      return Array.from({ length }, (_, index) => String(index + 1));
    },
    uptime: () => [' 09:41:07 up 41 days,  load average: 0.08, 0.12'],
    ls: () => [
      [
        ...['config', 'logs', 'releases'].map((name) => colorText('blue', name)),
        colorText('green', 'deploy.sh'),
        'app.env',
      ].join('  '),
    ],
    df: () => ['Filesystem  Size  Used Avail Use%', '/dev/vda1    80G   31G   46G  41%'],
    git: () => [
      `${colorText('yellow', '9f2c1ab')} Raise upstream timeout`,
      `${colorText('yellow', '41be07d')} Rotate access logs daily`,
      `${colorText('yellow', 'c07a9e3')} Add health check`,
    ],
    systemctl: () => [
      `${colorText('green', '*')} nginx.service - web server`,
      `   Loaded: loaded (nginx.service; ${colorText('green', 'enabled')})`,
      `   Active: ${colorText('green', 'active (running)')} since 08:12`,
      ' Main PID: 1184 (nginx)',
      '    Tasks: 5 (limit: 9387)',
      '   Memory: 18.4M',
    ],
    tail: () => [
      '09:38:02 query[A] example.com',
      `09:38:02 ${colorText('green', 'cached')} example.com`,
      '09:38:07 query[A] ads.example.net',
      `09:38:07 ${colorText('red', 'blocked')} ads.example.net`,
    ],
    help: (): string[] => [[...COMMANDS.keys(), 'cat', 'clear', 'exit'].sort().join(' ')],
  }),
);

export function splitWords(line: string): string[] {
  return [...line.matchAll(/"([^"]*)"|'([^']*)'|(\S+)/g)].map(
    (match) => match[1] ?? match[2] ?? match[0],
  );
}

export function runShellCommand(
  line: string,
  environment: ShellEnvironment,
  input = '',
): CommandResult {
  const [name = '', ...words] = splitWords(line);
  if (name === '' || name === 'exit') {
    return { exitStatus: Number(words[0]) || 0, stdout: '', stderr: '' };
  }
  if (name === 'cat') {
    return { exitStatus: 0, stdout: input, stderr: '' };
  }
  const lines = COMMANDS.get(name)?.(words, environment);
  if (!lines) {
    return { exitStatus: 127, stdout: '', stderr: `sh: ${name}: command not found\n` };
  }
  return { exitStatus: 0, stdout: lines.map((text) => `${text}\n`).join(''), stderr: '' };
}
