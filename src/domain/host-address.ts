import { z } from 'zod';
import type { Protocol } from './host';

/** The fields that the text of the Address field supplies. An absent part is undefined. */
export interface AddressParts {
  address: string;
  port?: string;
  username?: string;
  password?: string;
  protocol?: Protocol;
}

const URL_PATTERN = /^(ssh|sftp|rdp):\/\/([^/]*)/i;
const SSH_COMMAND_PATTERN = /^ssh\s+(?:-p\s*(\d+)\s+)?([^\s-]\S*)(?:\s+-p\s*(\d+))?$/;
/** A bracketed IPv6 address or a name, then an optional port. A bare IPv6 address does not match. */
const ENDPOINT_PATTERN = /^(?:\[([^\]]+)\]|([^:]+))(?::(\d+))?$/;
const HOSTNAME_PATTERN = /^\w[\w-]{0,62}(?:\.\w[\w-]{0,62})*\.?$/;
const MAX_HOSTNAME_LENGTH = 253;

/** Splits `user@host:port`, `[::1]:22`, an ssh, sftp or rdp URL, or `ssh user@host -p port`. */
export function splitAddress(input: string): AddressParts {
  const text = input.trim();

  const [, scheme, authority] = URL_PATTERN.exec(text) ?? [];
  if (scheme && authority) {
    const parts = splitAuthority(authority);
    return {
      ...parts,
      username: decodeUrlPart(parts.username),
      password: decodeUrlPart(parts.password),
      protocol: scheme.toLowerCase() === 'rdp' ? 'rdp' : 'ssh',
    };
  }

  const [, leadingPort, destination, trailingPort] = SSH_COMMAND_PATTERN.exec(text) ?? [];
  if (destination) {
    const parts = splitAuthority(destination);
    return { ...parts, port: leadingPort ?? trailingPort ?? parts.port, protocol: 'ssh' };
  }

  // Any other URL or command stays whole, so that validation rejects it.
  return /\s|:\/\//.test(text) ? { address: text } : splitAuthority(text);
}

function splitAuthority(authority: string): AddressParts {
  // A username can contain `@`, so the last one is the separator.
  const separatorIndex = authority.lastIndexOf('@');
  const endpoint = authority.slice(separatorIndex + 1);
  const [username, ...passwordParts] = authority.slice(0, Math.max(separatorIndex, 0)).split(':');
  const [, bracketedAddress, name, port] = ENDPOINT_PATTERN.exec(endpoint) ?? [];
  return {
    address: bracketedAddress ?? name ?? endpoint,
    port,
    username: username || undefined,
    password: passwordParts.join(':') || undefined,
  };
}

function decodeUrlPart(part: string | undefined): string | undefined {
  try {
    return part && decodeURIComponent(part);
  } catch {
    // The text has a literal percent sign.
    return part;
  }
}

/** Accepts a hostname, an IPv4 address, or an IPv6 address with an optional zone. */
export function isValidAddress(address: string): boolean {
  if (address.includes(':')) {
    const hexadecimalAddress = address
      .replace(/%[\w.-]+$/, '')
      .replace(/[^:]+$/, (lastGroup) => (z.regexes.ipv4.test(lastGroup) ? '0:0' : lastGroup));
    return z.regexes.ipv6.test(hexadecimalAddress);
  }
  // getaddrinfo reads `10.0.4` and `010.0.0.1` as other addresses than the user means.
  if (/^[\d.]+$/.test(address)) {
    return z.regexes.ipv4.test(address);
  }
  return address.length <= MAX_HOSTNAME_LENGTH && HOSTNAME_PATTERN.test(address);
}
