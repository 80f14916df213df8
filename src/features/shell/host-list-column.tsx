import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HOST_LIST_WIDTH, useLayout } from '@/components/ui/use-layout';
import { HostsScreen } from '../hosts/hosts-screen';
import { workspaceCoverageAtom } from '../workspace/workspace-coverage';

/** The navigator's part of the Hosts tab. The workspace layer draws the rest. */
export function HostListColumn(): ReactElement {
  const { isCompact } = useLayout();
  const isCovered = useAtomValue(workspaceCoverageAtom) !== 'none';
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      className="flex-1"
      style={{ width: isCompact ? '100%' : HOST_LIST_WIDTH }}
    >
      <HostsScreen />
    </View>
  );
}
