import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

interface HideableViewProps {
  isVisible: boolean;
  style: ViewStyle;
  children: ReactNode;
}

/**
 * Hides its children from sight, touch and screen readers while they stay mounted at their size.
 * `display: 'none'` and view flattening would both destroy the WebViews among them.
 */
export function HideableView({ isVisible, style, children }: HideableViewProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={!isVisible} style={[style, !isVisible && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
