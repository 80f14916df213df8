import { ExpoRoot, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayHost } from '@/components/ui/overlay-host';
import { isLockedAtom } from '@/state/lock/lock-record';
import { ConnectionPromptLayer } from '../connection/connection-prompt-layer';
import { HostEditorLayer } from '../hosts/host-editor-layer';
import { HostPickerLayer } from '../hosts/host-picker-layer';
import { InstallKeyLayer } from '../keys/install-key-layer';
import { ImportLayer } from '../import/import-layer';
import { NewKeyLayer } from '../keys/new-key-layer';
import { LockGate } from '../lock/lock-gate';
import { PaywallLayer } from '../paywall/paywall-layer';
import { TransferPromptLayer } from '../sftp/transfer-prompt-layer';
import { workspaceCoverageAtom } from '../workspace/workspace-coverage';
import { WorkspaceLayer } from '../workspace/workspace-layer';
import { currentRouteNameAtom } from './app-tabs';

// ExpoRoot rebuilds its route tree on each render.
const Navigator = memo(ExpoRoot);

interface AppLayersProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** From the bottom: the navigator, the workspace, sheets in the order that they open, the lock. */
export function AppLayers({ routes }: AppLayersProps): ReactElement {
  const isLocked = useAtomValue(isLockedAtom);
  const isHostsTab = useAtomValue(currentRouteNameAtom) === 'hosts';
  const isNavigatorCovered = useAtomValue(workspaceCoverageAtom) === 'navigator';

  return (
    <LockGate>
      <OverlayHost areOverlaysHidden={isLocked}>
        <View
          aria-hidden={isNavigatorCovered}
          collapsable={false}
          style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}
        >
          <Navigator context={routes} />
        </View>
        <WorkspaceLayer
          isHostsTab={isHostsTab && !isLocked}
          onShowHostsTab={() => router.navigate('/hosts')}
        />
        <ConnectionPromptLayer />
        <TransferPromptLayer />
        <HostEditorLayer />
        <HostPickerLayer />
        <ImportLayer />
        <NewKeyLayer />
        <InstallKeyLayer />
        <PaywallLayer />
      </OverlayHost>
    </LockGate>
  );
}
