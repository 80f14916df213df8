import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useDialogs } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useToast } from '@/components/ui/toast';
import { useLayout } from '@/components/ui/use-layout';
import { useAppContext } from '@/state/app-context';
import { removeKnownHost, removeRdpCertPin } from '@/state/trust';
import { trustedHostEntriesAtom } from './trusted-host-atoms';
import { filterTrustedHostEntries, type TrustedHostEntry } from './trusted-host-entries';
import { TrustedHostItem } from './trusted-host-item';
import { UnreadableTrustNotice } from './unreadable-trust-notice';

/** `onBack` is set when this screen covers the key list. */
export function TrustedHostsScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const { contentBottomPadding } = useLayout();
  const entries = useAtomValue(trustedHostEntriesAtom);
  const [query, setQuery] = useState('');

  async function askToRemove(entry: TrustedHostEntry): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Stop trusting ${entry.hostPort}?`,
      message: 'You’ll be asked to check its fingerprint the next time you connect.',
      detail: entry.fingerprintSha256,
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const removeRecord = entry.protocol === 'ssh' ? removeKnownHost : removeRdpCertPin;
      await removeRecord(context, entry.id).then(
        () => toast.showSuccess('Trusted host removed'),
        () => toast.showError(`Couldn’t remove ${entry.hostPort}. Try again.`),
      );
    }
  }

  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        icon={ShieldCheck}
        title="No trusted hosts"
        message="The first time you connect to a server, you check its fingerprint. The ones you trust are listed here."
        className="rounded-card bg-card"
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No matches"
        message="Search by name, address, jump host or fingerprint."
      />
    );

  return (
    <Screen title="Trusted hosts" titleVariant="title" isScrollable={false} onBack={onBack}>
      {entries.length > 0 && (
        <SearchField value={query} className="mx-4 mb-3.5" onChangeText={setQuery} />
      )}
      <FlashList
        automaticallyAdjustKeyboardInsets
        data={filterTrustedHostEntries(entries, query)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <TrustedHostItem entry={item} onRemove={() => void askToRemove(item)} />
        )}
        ListHeaderComponent={UnreadableTrustNotice}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: contentBottomPadding }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
