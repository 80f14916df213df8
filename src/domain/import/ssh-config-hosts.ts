import { JUMP_CHAIN_MESSAGES, MAX_JUMP_HOST_COUNT } from '../jump-chain';
import { parseHostFields, quoteText, truncateText, type HostFields } from './host-fields';
import { assertHostCount, catchEntryError, HostEntryError } from './host-file-error';
import type { ParsedEntries, ParsedHost, SkippedEntry } from './parsed-host';
import { canEvaluateMatch, isAlias } from './ssh-config-conditions';
import { createSectionIndex, type SectionIndex } from './ssh-config-index';
import { parseProxy, type Destination } from './ssh-config-proxy';
import { parseSections, type Section } from './ssh-config-sections';
import { expandTokens, getAddress, resolveSettings, type Settings } from './ssh-config-settings';

interface ResolvedHost {
  /** Equal for two hosts with the same alias, user, port, identity file and route. */
  key: string;
  destination: Destination;
  fields: HostFields;
  identityFile: string | null;
  jumpHost: ResolvedHost | null;
  isUncertain: boolean;
}

export function parseSshConfigHosts(text: string): ParsedEntries {
  const { sections, skipped } = parseSections(text);
  const destinations = listDestinations(sections);
  assertHostCount(destinations.length);

  const index = createSectionIndex(sections);
  const declaredHosts: ResolvedHost[] = [];
  for (const destination of destinations) {
    const result = catchEntryError(() => resolveHost(index, destination, [], []));
    if (result instanceof HostEntryError) {
      const { lineNumber, message } = result;
      skipped.push({ lineNumber, name: truncateText(destination.alias), reason: message });
    } else {
      declaredHosts.push(result);
    }
  }

  const hosts = flattenRoutes(declaredHosts);
  assertHostCount(hosts.length);
  return { hosts, skipped: [...skipped, ...listUnevaluatedMatches(sections)] };
}

/** Lists each name on a Host line that is not a pattern, once. */
function listDestinations(sections: Section[]): Destination[] {
  const destinations = new Map<string, Destination>();
  for (const { keyword, words, lineNumber } of sections.map((section) => section.condition)) {
    for (const alias of keyword === 'host' ? words.filter(isAlias) : []) {
      destinations.set(alias, destinations.get(alias) ?? { alias, lineNumber });
    }
  }
  return [...destinations.values()];
}

function listUnevaluatedMatches(sections: Section[]): SkippedEntry[] {
  return sections
    .filter(({ condition }) => condition.keyword === 'match' && !canEvaluateMatch(condition))
    .map(({ condition }) => ({
      lineNumber: condition.lineNumber,
      name: truncateText(`Match ${condition.text}`),
      reason: 'This Match block can’t be evaluated here, so its settings aren’t imported.',
    }));
}

/**
 * `precedingHops` replaces the configured route of `destination` when it is not empty, as `ssh -J`
 * does. `dependentAliases` lists the hosts that connect through `destination`.
 */
function resolveHost(
  index: SectionIndex,
  destination: Destination,
  precedingHops: Destination[],
  dependentAliases: string[],
): ResolvedHost {
  const { alias, lineNumber } = destination;
  const { settings, isUncertain } = resolveSettings(index, alias);
  const fields = resolveFields(destination, settings);
  const identityFile = resolveIdentityFile(destination, settings, fields);

  const proxy = settings.get('proxy');
  const hops = proxy && precedingHops.length === 0 ? parseProxy(proxy, fields) : precedingHops;
  const lastHop = hops.at(-1);
  let jumpHost: ResolvedHost | null = null;
  if (lastHop) {
    if (precedingHops.length === 0 && dependentAliases.includes(alias)) {
      throw new HostEntryError(`Its jump hosts loop back to ${quoteText(alias)}.`, lineNumber);
    }
    if (dependentAliases.length === MAX_JUMP_HOST_COUNT) {
      throw new HostEntryError(`${JUMP_CHAIN_MESSAGES.tooLong}.`, lastHop.lineNumber);
    }
    jumpHost = resolveHost(index, lastHop, hops.slice(0, -1), [...dependentAliases, alias]);
  }

  const key = [alias, fields.username, fields.port, identityFile, jumpHost?.key].join('\n');
  return {
    key,
    destination,
    fields,
    identityFile,
    jumpHost,
    isUncertain: isUncertain || jumpHost?.isUncertain === true,
  };
}

function resolveFields(destination: Destination, settings: Settings): HostFields {
  const { alias, username, port, lineNumber } = destination;
  return parseHostFields('ssh', {
    label: { text: alias, lineNumber },
    address: {
      text: getAddress(settings, alias),
      lineNumber: settings.get('hostname')?.lineNumber ?? lineNumber,
    },
    port: port ? { text: port, lineNumber } : settings.get('port'),
    username: username ? { text: username, lineNumber } : settings.get('user'),
  });
}

function resolveIdentityFile(
  destination: Destination,
  settings: Settings,
  { address, label, username }: HostFields,
): string | null {
  const path = destination.identityFile ?? settings.get('identityfile')?.text;
  return path === undefined || path.toLowerCase() === 'none'
    ? null
    : expandTokens(path, { d: '~', h: address, n: label, r: username || undefined });
}

/** Lists `declaredHosts` and their jump hosts once each, with a jump host before its dependents. */
function flattenRoutes(declaredHosts: ResolvedHost[]): ParsedHost[] {
  const declaredKeys = new Set(declaredHosts.map((host) => host.key));
  const hostsByKey = new Map<string, ParsedHost>();

  function addHost(host: ResolvedHost): void {
    const { key, fields, identityFile, jumpHost, isUncertain } = host;
    if (hostsByKey.has(key)) {
      return;
    }
    if (jumpHost) {
      addHost(jumpHost);
    }
    const label = declaredKeys.has(key) ? fields.label : formatJumpHostLabel(host);
    const jumpHostKey = jumpHost?.key ?? null;
    hostsByKey.set(key, {
      ...fields,
      key,
      label,
      folderPath: [],
      jumpHostKey,
      identityFile,
      isUncertain,
    });
  }

  declaredHosts.forEach(addHost);
  return [...hostsByKey.values()];
}

/** Distinguishes a jump host from the declared host with the same alias: `ops@inner via edge`. */
function formatJumpHostLabel({ destination, jumpHost }: ResolvedHost): string {
  const { alias, username, port } = destination;
  const name = `${username ? `${username}@` : ''}${alias}${port ? `:${port}` : ''}`;
  return truncateText(jumpHost ? `${name} via ${jumpHost.destination.alias}` : name);
}
