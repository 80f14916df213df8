import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/section';
import { searchHosts } from '@/domain/host-search';
import { searchIndexAtom } from '@/state/host-lists';
import { NoResults } from '../hosts/no-results';
import { HostColumns } from './host-columns';

/** Home's list is not virtualised. The Hosts tab lists every match. */
const RESULT_LIMIT = 20;

interface SearchResultsProps {
  query: string;
  contentWidth: number;
  onClear: () => void;
}

export function SearchResults({ query, contentWidth, onClear }: SearchResultsProps): ReactElement {
  const results = searchHosts(useAtomValue(searchIndexAtom), query);
  if (results.length === 0) {
    return <NoResults onClear={onClear} />;
  }
  const hosts = results.slice(0, RESULT_LIMIT).map((entry) => entry.host);
  const footer = `Showing ${hosts.length} of ${results.length}. Keep typing to narrow it down.`;
  return (
    <Section title="Results" footer={results.length > hosts.length ? footer : undefined}>
      <HostColumns hosts={hosts} contentWidth={contentWidth} />
    </Section>
  );
}
