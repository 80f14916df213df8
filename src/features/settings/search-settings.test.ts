import { searchSettings } from './search-settings';

const sections = [
  { title: 'Terminal', rowKeywords: { 'Font size': 'zoom', Scrollback: 'history' } },
  { title: 'Appearance', rowKeywords: { 'Reduce mode': 'compact' } },
];

function findRowTitles(query) {
  return searchSettings(sections, query).map((result) => result.rowTitle);
}

describe('searchSettings', () => {
  it('matches a row title in any case', () => {
    expect(findRowTitles('FONT')).toEqual(['Font size']);
  });

  it('matches a keyword', () => {
    expect(findRowTitles('history')).toEqual(['Scrollback']);
  });

  it('returns every row of a matching section', () => {
    expect(findRowTitles('terminal')).toEqual(['Font size', 'Scrollback']);
  });

  it('requires every word of the query', () => {
    expect(findRowTitles('terminal compact')).toEqual([]);
  });
});
