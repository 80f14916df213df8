import { WILDCARD_PATTERN } from './ssh-config-conditions';
import type { Section } from './ssh-config-sections';

/** Maps `name`, `prefix*` and `*suffix` to the sections that can match such a name. */
export type SectionIndex = Map<string, Section[]>;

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
export function listCandidateSections(index: SectionIndex, name: string): Section[] {
  const indexKeys = [name, '*'];
  for (let length = 1; length <= name.length; length += 1) {
    indexKeys.push(`${name.slice(0, length)}*`, `*${name.slice(-length)}`);
  }
  const sections = new Set(indexKeys.flatMap((indexKey) => index.get(indexKey) ?? []));
  return [...sections].sort((a, b) => a.condition.lineNumber - b.condition.lineNumber);
}
