import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { HopStateIcon } from './hop-list';
import type { HopRow } from './hop-rows';

interface PaneSummaryProps {
  /** Its state and status are shown. The pane's header names the host. */
  row: HopRow | undefined;
  /** Small buttons. They stack in a narrow pane. */
  children: ReactNode;
}

/** The state of a connection in one line, for a pane that is too small for the route. */
export function PaneSummary({ row, children }: PaneSummaryProps): ReactElement {
  return (
    <View className="w-full max-w-[340px] gap-2 self-center px-3">
      {row && (
        <View aria-live="polite" className="flex-row items-center justify-center gap-2">
          <View aria-hidden>
            <HopStateIcon state={row.state} />
          </View>
          <Text variant="label" numberOfLines={3} className="shrink">
            {row.status}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap justify-center gap-2">{children}</View>
    </View>
  );
}
