import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HOST_LIST_WIDTH, useLayout } from './use-layout';

interface ListDetailProps {
  list: ReactElement;
  detail: ReactElement | null;
}

/** A tab's list beside its detail. In a compact window a detail replaces the list. */
export function ListDetail({ list, detail }: ListDetailProps): ReactElement {
  const { isCompact, insets } = useLayout();
  if (isCompact) {
    return detail ?? list;
  }
  return (
    <View className="flex-1 flex-row">
      <View style={{ width: HOST_LIST_WIDTH }}>{list}</View>
      <View className="w-px bg-border" style={{ marginTop: insets.top }} />
      <View className="flex-1 px-2">{detail}</View>
    </View>
  );
}
