import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useLayout } from '@/components/ui/use-layout';
import { requestHostEditor } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { OpenSessions } from './open-sessions';
import { ProtocolCards } from './protocol-cards';
import { QuickAccess } from './quick-access';
import { SearchResults } from './search-results';

const GUTTER = 16;

export function HomeScreen(): ReactElement {
  const context = useAppContext();
  const { width, insets, railEnd, isCompact } = useLayout();
  const hasSearch = useAtomValue(hostsAtom).size > 0 && !isCompact;
  const [query, setQuery] = useState('');
  const contentWidth = width - Math.max(railEnd, insets.left) - insets.right - 2 * GUTTER;

  const actions = (
    <>
      {hasSearch && (
        <SearchField
          placeholder="Search hosts"
          value={query}
          onChangeText={setQuery}
          className="w-[280px]"
        />
      )}
      <IconButton
        label="Add"
        icon={Plus}
        variant="primary"
        onPress={() => void requestHostEditor(context, { mode: 'new' })}
      />
    </>
  );

  return (
    <Screen title="Home" actions={actions}>
      {hasSearch && query.trim() !== '' ? (
        <SearchResults query={query} contentWidth={contentWidth} onClear={() => setQuery('')} />
      ) : (
        <>
          <ProtocolCards contentWidth={contentWidth} />
          <QuickAccess contentWidth={contentWidth} />
          <OpenSessions contentWidth={contentWidth} />
        </>
      )}
    </Screen>
  );
}
