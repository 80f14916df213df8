import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { Breadcrumbs } from './breadcrumbs';
import type { FileBrowser } from './use-file-browser';

/** How a pane shares the height when the panes are stacked. */
export interface PaneStacking {
  size: 'half' | 'maximized' | 'collapsed';
  onToggleMaximized: () => void;
}

interface PaneToolbarProps {
  browser: FileBrowser;
  /** Shows the most used actions of the More menu as buttons. */
  isWide: boolean;
  stacking: PaneStacking | null;
  onCreateDirectory: () => void;
  onShowMenu: () => void;
}

export function PaneToolbar(props: PaneToolbarProps): ReactElement {
  const { browser, isWide, stacking, onCreateDirectory, onShowMenu } = props;
  const { colors } = useTheme();
  const DeviceIcon = /phone/i.test(useServices().appInfo.deviceNoun) ? Smartphone : Tablet;
  const Icon = browser.side === 'local' ? DeviceIcon : Server;
  const hasActions = browser.directory !== null && stacking?.size !== 'collapsed';

  return (
    <View className="min-h-12 flex-row items-center pl-4 pr-1">
      <View>
        <Icon size={19} color={colors.muted} />
      </View>
      <Breadcrumbs browser={browser} isWide={isWide} />
      {hasActions && isWide && (
        <>
          <IconButton
            label="Filter"
            icon={ListFilter}
            iconSize={19}
            variant={browser.query === null ? 'plain' : 'selected'}
            onPress={() => browser.setQuery(browser.query === null ? '' : null)}
          />
          <IconButton
            label={browser.showsHidden ? 'Hide hidden files' : 'Show hidden files'}
            icon={browser.showsHidden ? Eye : EyeOff}
            iconSize={19}
            variant={browser.showsHidden ? 'selected' : 'plain'}
            onPress={browser.toggleHidden}
          />
          <IconButton
            label="New folder"
            icon={FolderPlus}
            iconSize={19}
            disabled={!browser.isAvailable}
            onPress={onCreateDirectory}
          />
        </>
      )}
      {hasActions && <IconButton label="More" icon={Ellipsis} onPress={onShowMenu} />}
      {stacking && (
        <IconButton
          label={stacking.size === 'maximized' ? 'Restore panes' : 'Maximise pane'}
          icon={stacking.size === 'maximized' ? Minimize2 : Maximize2}
          iconSize={17}
          onPress={stacking.onToggleMaximized}
        />
      )}
    </View>
  );
}
