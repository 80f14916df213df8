import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
