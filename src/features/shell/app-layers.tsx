import { ExpoRoot, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayHost } from '@/components/ui/overlay-host';
import { ConnectionPromptLayer } from '../connection/connection-prompt-layer';
import { HostEditorLayer } from '../hosts/host-editor-layer';
import { HostPickerLayer } from '../hosts/host-picker-layer';
import { NewKeyLayer } from '../keys/new-key-layer';
import { PaywallLayer } from '../paywall/paywall-layer';
import { workspaceCoverageAtom } from '../workspace/workspace-coverage';
import { WorkspaceLayer } from '../workspace/workspace-layer';
import { currentRouteNameAtom } from './app-tabs';

interface AppLayersProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** From the bottom: the navigator, the workspace, then sheets in the order that they open. */
export function AppLayers({ routes }: AppLayersProps): ReactElement {
  const isHostsTab = useAtomValue(currentRouteNameAtom) === 'hosts';
  const isNavigatorCovered = useAtomValue(workspaceCoverageAtom) === 'navigator';

  return (
    <OverlayHost>
      <View aria-hidden={isNavigatorCovered} collapsable={false} className="flex-1">
        <ExpoRoot context={routes} />
      </View>
      <WorkspaceLayer isHostsTab={isHostsTab} onShowHostsTab={() => router.navigate('/hosts')} />
      <ConnectionPromptLayer />
      <HostEditorLayer />
      <HostPickerLayer />
      <NewKeyLayer />
      <PaywallLayer />
    </OverlayHost>
  );
}
