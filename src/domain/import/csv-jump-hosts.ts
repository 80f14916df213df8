import { getHostName } from '../host';
import { JUMP_CHAIN_MESSAGES, MAX_JUMP_HOST_COUNT } from '../jump-chain';
import { quoteText } from './host-fields';
import { catchEntryError, HostEntryError } from './host-file-error';
import type { ParsedEntries, ParsedHost, SkippedEntry } from './parsed-host';

export interface HostRow {
  lineNumber: number;
  host: ParsedHost;
  jumpHostName: string | undefined;
}

/** Resolves each Jump host cell to the row with that label or address. */
export function linkJumpHosts(hostRows: HostRow[]): ParsedEntries {
  const rowsByName = new Map<string, HostRow | 'ambiguous'>();
  for (const row of hostRows) {
    for (const name of new Set([row.host.label.toLowerCase(), row.host.address.toLowerCase()])) {
      rowsByName.set(name, rowsByName.has(name) ? 'ambiguous' : row);
    }
  }

  const hostsByKey = new Map<string, ParsedHost>();
  const skipped: SkippedEntry[] = [];
  for (const row of hostRows) {
    const route = catchEntryError(() => resolveRoute(row, rowsByName));
    if (route instanceof HostEntryError) {
      const { lineNumber, message } = route;
      skipped.push({ lineNumber, name: getHostName(row.host), reason: message });
      continue;
    }
    route.forEach(({ host }, hopIndex) => {
      hostsByKey.set(host.key, { ...host, jumpHostKey: route[hopIndex - 1]?.host.key ?? null });
    });
  }
  return { hosts: [...hostsByKey.values()], skipped };
}

/** Returns the rows in connection order, ending with `target`. */
function resolveRoute(target: HostRow, rowsByName: Map<string, HostRow | 'ambiguous'>): HostRow[] {
  const createError = (reason: string): Error => new HostEntryError(reason, target.lineNumber);
  const route = [target];
  let name = target.jumpHostName;
  while (name !== undefined) {
    const jumpRow = rowsByName.get(name.toLowerCase());
    if (!jumpRow) {
      throw createError(`Its jump host ${quoteText(name)} needs a valid row in this file.`);
    }
    if (jumpRow === 'ambiguous') {
      throw createError(`Its jump host ${quoteText(name)} matches more than one row.`);
    }
    if (jumpRow.host.protocol !== 'ssh') {
      throw createError(`${JUMP_CHAIN_MESSAGES.notSsh}.`);
    }
    if (route.includes(jumpRow)) {
      throw createError(`Its jump hosts loop back to ${quoteText(name)}.`);
    }
    if (route.length > MAX_JUMP_HOST_COUNT) {
      throw createError(`${JUMP_CHAIN_MESSAGES.tooLong}.`);
    }
    route.unshift(jumpRow);
    name = jumpRow.jumpHostName;
  }
  return route;
}
