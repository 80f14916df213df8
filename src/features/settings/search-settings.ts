import type { SettingsSection } from './settings-sections';

type SearchableSection = Pick<SettingsSection, 'title' | 'rowKeywords'>;

/** Returns the rows whose title, keywords or section title contain every word of `query`. */
export function searchSettings<Section extends SearchableSection>(
  sections: Section[],
  query: string,
): { section: Section; rowTitle: string }[] {
  const words = query.toLowerCase().split(/\s+/);
  return sections.flatMap((section) =>
    Object.entries(section.rowKeywords)
      .filter(([rowTitle, keywords]) => {
        const text = `${section.title} ${rowTitle} ${keywords}`.toLowerCase();
        return words.every((word) => text.includes(word));
      })
      .map(([rowTitle]) => ({ section, rowTitle })),
  );
}
