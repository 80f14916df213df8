import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from './button-row';
import { useLayout } from './use-layout';

/** Stacks buttons with the main one first. A short window gets one row, with the main one last. */
export function ButtonStack({ children }: { children: ReactNode }): ReactElement {
  return useLayout().isShort ? (
    <ButtonRow>{Children.toArray(children).reverse()}</ButtonRow>
  ) : (
    <View className="gap-2.5">{children}</View>
  );
}
