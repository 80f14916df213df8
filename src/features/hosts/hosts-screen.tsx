import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FreeHostCount } from '@/components/free-host-count';
import { useDialogs } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useLayout } from '@/components/ui/use-layout';
import { requestProUpgrade } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { isProAtom } from '@/state/entitlement';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import { visibleRowsAtom } from '@/state/host-lists';
import { FirstHostButtons } from './first-host-buttons';
import { NoResults } from './no-results';
import { HostTree } from './tree/host-tree';
import { useAddActions } from './tree/use-add-actions';
import { UnreadableRecordsNotice } from './unreadable-records-notice';

export function HostsScreen(): ReactElement {
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const addActions = useAddActions(null);
  const isEmpty = useAtomValue(visibleRowsAtom).length === 0;
  const [query, setQuery] = useState('');

  return (
    <Screen
      title="Hosts"
      titleVariant={isCompact ? 'display' : 'title'}
      isScrollable={false}
      actions={
        <IconButton
          label="Add"
          icon={Plus}
          variant={isCompact ? 'primary' : 'card'}
          onPress={() => dialogs.showActions({ title: 'Add', actions: addActions })}
        />
      }
    >
      {(!isEmpty || query !== '') && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          className={isCompact ? 'mx-4 mb-3.5' : 'mx-3 mb-2'}
        />
      )}
      <HostTree
        query={query}
        header={<UnreadableRecordsNotice />}
        footer={<FreeTierFooter />}
        emptyState={query.trim() === '' ? <NoHosts /> : <NoResults onClear={() => setQuery('')} />}
      />
    </Screen>
  );
}

function FreeTierFooter(): ReactElement | null {
  const context = useAppContext();
  const isPro = useAtomValue(isProAtom);
  const hostCount = useAtomValue(hostsAtom).size;
  if (isPro || hostCount === 0) {
    return null;
  }
  return (
    <View className="pt-3">
      <FreeHostCount
        hostCount={hostCount}
        hostLimit={FREE_HOST_LIMIT}
        onPress={() => void requestProUpgrade(context, 'browsing')}
      />
    </View>
  );
}

function NoHosts(): ReactElement {
  return (
    <EmptyState
      icon={Server}
      title="No hosts yet"
      message="Save a server or a Windows PC once, then connect with one tap."
      className="rounded-card bg-card"
    >
      <FirstHostButtons addTitle="Add a host" />
    </EmptyState>
  );
}
