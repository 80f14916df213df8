import { HostEntryError } from './host-file-error';
import { CONNECTION_KEYWORDS } from './ssh-config-keywords';
import type { Directive, Section } from './ssh-config-sections';

/** The effective directives by keyword. `ProxyJump` and `ProxyCommand` share the key `proxy`. */
export type Settings = Map<string, Directive>;

interface Resolution {
  settings: Settings;
  /** An uncertain section can apply to the host. */
  isUncertain: boolean;
}

/** Maps `name`, `prefix*` and `*suffix` to the sections that can match such a name. */
export type SectionIndex = Map<string, Section[]>;

interface MatchCriterion {
  name: string;
  isNegated: boolean;
  argument: string;
}

const WILDCARD_PATTERN = /[*?]/;

export function isAlias(pattern: string): boolean {
  return !pattern.startsWith('!') && !WILDCARD_PATTERN.test(pattern);
}

export function createSectionIndex(sections: Section[]): SectionIndex {
  const index: SectionIndex = new Map();
  const effectiveSections = sections.filter(
    ({ directives, isUncertain }) => directives.length > 0 || isUncertain,
  );
  for (const section of effectiveSections) {
    const { keyword, words } = section.condition;
    const patterns = keyword === 'match' ? ['*'] : words.filter((word) => !word.startsWith('!'));
    for (const indexKey of patterns.map(getIndexKey)) {
      const indexedSections = index.get(indexKey) ?? [];
      indexedSections.push(section);
      index.set(indexKey, indexedSections);
    }
  }
  return index;
}

function getIndexKey(pattern: string): string {
  const [prefix = '', ...otherLiterals] = pattern.split(WILDCARD_PATTERN);
  const suffix = otherLiterals.at(-1);
  if (suffix === undefined) {
    return pattern;
  }
  return prefix.length >= suffix.length ? `${prefix}*` : `*${suffix}`;
}

/** Returns the sections that can match `name`, in file order. */
function listCandidateSections(index: SectionIndex, name: string): Section[] {
  const indexKeys = [name, '*'];
  for (let length = 1; length <= name.length; length += 1) {
    indexKeys.push(`${name.slice(0, length)}*`, `*${name.slice(-length)}`);
  }
  const sections = new Set(indexKeys.flatMap((indexKey) => index.get(indexKey) ?? []));
  return [...sections].sort((a, b) => a.condition.lineNumber - b.condition.lineNumber);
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
          "A Match block that can't be evaluated here may change its address, user or route.",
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

/** False when the `Match` line has a criterion other than `all`, `host` and `originalhost`. */
export function canEvaluateMatch(condition: Directive): boolean {
  return parseCriteria(condition).every(({ name }) => /^(?:all|host|originalhost)$/.test(name));
}

function evaluateMatch(
  condition: Directive,
  names: Record<'host' | 'originalhost', string>,
): boolean | 'unknown' {
  const isExcluded = parseCriteria(condition).some(({ name, isNegated, argument }) =>
    name === 'host' || name === 'originalhost'
      ? matchPatterns(argument.split(','), names[name].toLowerCase()) === isNegated
      : name === 'all' && isNegated,
  );
  return !isExcluded && (canEvaluateMatch(condition) || 'unknown');
}

function parseCriteria({ text }: Directive): MatchCriterion[] {
  const criteria = text
    .toLowerCase()
    .matchAll(/(!?)(?:(all|canonical|final)\b|(\w+)[ =]*(?:"([^"]*)"|'([^']*)'|(\S*)))/g);
  return Array.from(criteria, ([, negation, flag, name, ...argumentForms]) => ({
    name: flag ?? name ?? '',
    isNegated: negation === '!',
    argument: argumentForms.join(''),
  }));
}

/** A matching negated pattern excludes `name`, whatever the other patterns say. */
function matchPatterns(patterns: string[], name: string): boolean {
  const matches = patterns.filter((pattern) => matchPattern(pattern.replace(/^!/, ''), name));
  return matches.length > 0 && !matches.some((pattern) => pattern.startsWith('!'));
}

function matchPattern(pattern: string, name: string): boolean {
  if (!WILDCARD_PATTERN.test(pattern)) {
    return pattern === name;
  }
  const source = pattern
    .replace(/[.+^${}()|[\]\\]/g, '\\$&')
    .replace(/\?/g, '.')
    .replace(/\*+/g, '.*');
  return new RegExp(`^${source}$`).test(name);
}
