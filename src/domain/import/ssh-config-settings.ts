import { HostEntryError } from './host-file-error';
import { evaluateMatch, matchPatterns } from './ssh-config-conditions';
import { listCandidateSections, type SectionIndex } from './ssh-config-index';
import { CONNECTION_KEYWORDS } from './ssh-config-keywords';
import type { Directive } from './ssh-config-sections';

/** The effective directives by keyword. `ProxyJump` and `ProxyCommand` share the key `proxy`. */
export type Settings = Map<string, Directive>;

interface Resolution {
  settings: Settings;
  /** An uncertain section can apply to the host. */
  isUncertain: boolean;
}

/** Computes what `ssh -G alias` does: the first value of each keyword wins. */
export function resolveSettings(index: SectionIndex, alias: string): Resolution {
  const settings: Settings = new Map();
  const resolution = { settings, isUncertain: false };
  applySections(resolution, index, alias, alias);

  const canonicalize = settings.get('canonicalizehostname');
  if (canonicalize && /^(?:yes|true|always)$/i.test(canonicalize.text)) {
    const address = getAddress(settings, alias);
    if (settings.has('canonicaldomains') && !/[.:]/.test(address)) {
      throw new HostEntryError(
        'CanonicalizeHostname looks up its full name on your network. Give it a full HostName.',
        canonicalize.lineNumber,
      );
    }
    // OpenSSH reads the file again with the address as the name, and keeps that address.
    settings.set('hostname', settings.get('hostname') ?? { ...canonicalize, text: '%h' });
    applySections(resolution, index, alias, address);
  }
  return resolution;
}

export function getAddress(settings: Settings, alias: string): string {
  const address = expandTokens(settings.get('hostname')?.text ?? '%h', { h: alias });
  // An IPv6 zone is case-sensitive.
  return address.includes(':') ? address : address.toLowerCase();
}

/** Expands `%%` and the tokens in `values`. Any other token is kept. */
export function expandTokens(text: string, values: Record<string, string | undefined>): string {
  return text.replace(/%(.)/g, (token, name: string) =>
    name === '%' ? '%' : (values[name] ?? token),
  );
}

function applySections(
  resolution: Resolution,
  index: SectionIndex,
  alias: string,
  name: string,
): void {
  const { settings } = resolution;
  for (const { condition, directives, isUncertain } of listCandidateSections(index, name)) {
    const isMatch =
      condition.keyword === 'host'
        ? matchPatterns(condition.words, name)
        : evaluateMatch(condition, { host: getAddress(settings, alias), originalhost: alias });
    if (isMatch === false) {
      continue;
    }
    resolution.isUncertain ||= isUncertain;
    for (const directive of directives) {
      const settingKey = directive.keyword.startsWith('proxy') ? 'proxy' : directive.keyword;
      const setting = settings.get(settingKey);
      if (setting) {
        assertUnambiguousProxy(setting, directive);
        continue;
      }
      if (isMatch === true) {
        settings.set(settingKey, directive);
      } else if (CONNECTION_KEYWORDS.has(directive.keyword)) {
        throw new HostEntryError(
          'A Match block that can’t be evaluated here may change its address, user or route.',
          condition.lineNumber,
        );
      }
    }
  }
}

/** ssh_config(5) lets an earlier `ProxyJump none` win, but OpenSSH 9.2 runs the `ProxyCommand`. */
function assertUnambiguousProxy(earlier: Directive, later: Directive): void {
  const isJumpDisabled = earlier.keyword === 'proxyjump' && earlier.text.toLowerCase() === 'none';
  if (isJumpDisabled && later.keyword === 'proxycommand' && later.text.toLowerCase() !== 'none') {
    throw new HostEntryError(
      `“ProxyJump none” may not turn off the ProxyCommand on line ${later.lineNumber}. Write “ProxyCommand none” to connect directly, or remove this line.`,
      earlier.lineNumber,
    );
  }
}
