import type { Directive } from './ssh-config-sections';

interface MatchCriterion {
  name: string;
  isNegated: boolean;
  argument: string;
}

export const WILDCARD_PATTERN = /[*?]/;

export function isAlias(pattern: string): boolean {
  return !pattern.startsWith('!') && !WILDCARD_PATTERN.test(pattern);
}

/** False when the `Match` line has a criterion other than `all`, `host` and `originalhost`. */
export function canEvaluateMatch(condition: Directive): boolean {
  return parseCriteria(condition).every(({ name }) => /^(?:all|host|originalhost)$/.test(name));
}

export function evaluateMatch(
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
export function matchPatterns(patterns: string[], name: string): boolean {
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
