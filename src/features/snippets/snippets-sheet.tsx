import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import Braces from 'lucide-react-native/icons/braces';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { searchSnippets, type Snippet } from '@/domain/snippet';
import { sortedSnippetsAtom } from '@/state/snippets';
import { SnippetEditor } from './snippet-editor';
import { SnippetRow } from './snippet-row';

/** The search field, a warning and the list's padding. */
const FIXED_HEIGHT = 130;
/** Estimated, since a row previews one to three lines of its command. */
const ROW_HEIGHT = 84;

interface SnippetsSheetProps {
  /** Shown above the list. */
  warning?: string;
  renderButtons?: (snippet: Snippet) => ReactNode;
  onClose: () => void;
}

/** Lists, searches, adds and edits snippets. */
export function SnippetsSheet({
  warning,
  renderButtons,
  onClose,
}: SnippetsSheetProps): ReactElement {
  const snippets = useAtomValue(sortedSnippetsAtom);
  const [query, setQuery] = useState('');
  const [editorTarget, setEditorTarget] = useState<Snippet | 'new' | null>(null);
  const addSnippet = (): void => setEditorTarget('new');

  const emptyState =
    snippets.length === 0 ? (
      <EmptyState
        icon={Braces}
        title="No snippets yet"
        message="Save a command that you often type, then run it on any host."
        className="pt-12"
      >
        <Button title="Add a snippet" icon={Plus} onPress={addSnippet} />
      </EmptyState>
    ) : (
      <EmptyState icon={SearchX} title="No matching snippets" message="Try a name or a command.">
        <Button title="Clear search" variant="tinted" onPress={() => setQuery('')} />
      </EmptyState>
    );

  return (
    <>
      <EditorSheet
        title="Snippets"
        isScrollable={false}
        contentHeight={FIXED_HEIGHT + snippets.length * ROW_HEIGHT}
        onClose={onClose}
        action={<IconButton label="New snippet" icon={Plus} variant="card" onPress={addSnippet} />}
      >
        {snippets.length > 0 && (
          <SearchField value={query} onChangeText={setQuery} className="mx-4 mb-3.5" />
        )}
        {snippets.length > 0 && warning !== undefined && (
          <Notice tone="warning" message={warning} className="mx-4 mb-3.5" />
        )}
        <FlashList
          data={searchSnippets(snippets, query)}
          keyExtractor={(snippet) => snippet.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          ListEmptyComponent={emptyState}
          renderItem={({ item: snippet }) => (
            <SnippetRow
              snippet={snippet}
              buttons={renderButtons?.(snippet) ?? null}
              onEdit={() => setEditorTarget(snippet)}
            />
          )}
        />
      </EditorSheet>
      {editorTarget && (
        <SnippetEditor
          snippet={editorTarget === 'new' ? null : editorTarget}
          onSaved={() => setQuery('')}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </>
  );
}
