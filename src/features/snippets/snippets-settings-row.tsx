import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { sortedSnippetsAtom } from '@/state/snippets';
import { SnippetsSheet } from './snippets-sheet';

export function SnippetsSettingsRow(): ReactElement {
  const snippetCount = useAtomValue(sortedSnippetsAtom).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        hasChevron
        title="Snippets"
        subtitle="Saved commands to run on any host"
        value={snippetCount === 0 ? 'None' : String(snippetCount)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SnippetsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
