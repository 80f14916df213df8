import { readHostFile } from '@/domain/import/host-file';
import type { ParsedEntries, ParsedHost } from '@/domain/import/parsed-host';

/** Throws when `readHostFile` rejects `text`. */
export function parseHostFile(text: string): ParsedEntries {
  const result = readHostFile(text);
  if (result.status === 'problem') {
    throw new Error(`readHostFile rejected the text: ${result.message}`);
  }
  return result;
}

/** Throws when `readHostFile` accepts `text`. */
export function getProblemMessage(text: string): string {
  const result = readHostFile(text);
  if (result.status === 'parsed') {
    throw new Error(`readHostFile accepted the text as ${result.format}`);
  }
  return result.message;
}

/** Returns the jump hosts of `host` in connection order, then `host`. */
export function listRoute(host: ParsedHost, hosts: ParsedHost[]): ParsedHost[] {
  const jumpHost = hosts.find(({ key }) => key === host.jumpHostKey);
  return jumpHost ? [...listRoute(jumpHost, hosts), host] : [host];
}

/** Maps each label in `text` to its route, formatted as `user@address:port > user@address:port`. */
export function formatRoutes(text: string): Record<string, string> {
  const { hosts } = parseHostFile(text);
  return Object.fromEntries(
    hosts.map((host) => [
      host.label,
      listRoute(host, hosts)
        .map(({ username, address, port }) => `${username && `${username}@`}${address}:${port}`)
        .join(' > '),
    ]),
  );
}
