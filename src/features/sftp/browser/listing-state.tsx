import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-text';
import { getParentPath } from '@/domain/file-path';
import { hasFileErrorCode } from '@/services/file-system';
import { getFileErrorText } from '@/sessions/sftp/file-error-text';
import { useAppContext } from '@/state/app-context';
import type { Columns } from './columns';
import { SkeletonRows } from './skeleton-rows';
import type { FileBrowser } from './use-file-browser';

const EMPTY_MESSAGES = {
  local: 'Drag files here to download them. They also show in the Files app, under Fairlead.',
  remote: 'Drag files here to upload them.',
};

interface ListingStateProps {
  browser: FileBrowser;
  columns: Columns;
  /** A short pane has no space for the icon. */
  isShort: boolean;
}

/** What a pane shows instead of rows. */
export function ListingState({ browser, columns, isShort }: ListingStateProps): ReactElement {
  const context = useAppContext();
  const { listing, query, operations } = browser;
  const renderState = (icon: IconComponent, title: string, message: string, action?: ReactNode) => (
    <StateMessage icon={icon} title={title} message={message} isShort={isShort} action={action} />
  );
  const renderAction = (title: string, onPress: () => void): ReactElement => (
    <Button title={title} variant="tinted" size="small" onPress={onPress} />
  );

  if (!listing || listing.status === 'partial') {
    return browser.isAvailable ? (
      <SkeletonRows columns={columns} />
    ) : (
      renderState(Unplug, 'Not connected', 'Reconnect to see this folder.')
    );
  }
  if (listing.status === 'failed') {
    const isDenied = hasFileErrorCode(listing.error, 'permissionDenied');
    return renderState(
      isDenied ? FolderLock : FolderX,
      isDenied ? 'Permission denied' : 'Can’t open this folder',
      isDenied ? 'Your account can’t read this folder.' : getFileErrorText(context, listing.error),
      <>
        {listing.directory !== operations.rootDirectory &&
          renderAction('Go up', () => browser.openDirectory(getParentPath(listing.directory)))}
        {renderAction('Try again', browser.refresh)}
      </>,
    );
  }
  if (query?.trim()) {
    const action = renderAction('Clear filter', () => browser.setQuery(null));
    return renderState(SearchX, 'No matches', `No name here contains “${query.trim()}”.`, action);
  }
  if (listing.entries.length > 0) {
    const message = `This folder has ${formatCount(listing.entries.length, 'hidden item')}.`;
    const action = renderAction('Show hidden files', browser.toggleHidden);
    return renderState(FolderOpen, 'Only hidden files', message, action);
  }
  return renderState(FolderOpen, 'This folder is empty', EMPTY_MESSAGES[browser.side]);
}

interface StateMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
  action: ReactNode;
  isShort: boolean;
}

function StateMessage({ icon, title, message, action, isShort }: StateMessageProps): ReactElement {
  const buttons = action ? <View className="flex-row justify-center gap-2">{action}</View> : null;
  return isShort ? (
    <View className="grow items-center justify-center gap-1 px-5 py-3">
      <Text role="heading" variant="label" className="text-center font-semibold">
        {title}
      </Text>
      <Text variant="footnote" tone="muted" className="mb-2 max-w-[300px] text-center">
        {message}
      </Text>
      {buttons}
    </View>
  ) : (
    <EmptyState icon={icon} title={title} message={message} className="grow">
      {buttons}
    </EmptyState>
  );
}
