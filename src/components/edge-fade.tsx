import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '@/theme/color';

export const EDGE_FADE_WIDTH = 16;

interface EdgeFadeProps {
  edge: 'left' | 'right';
  /** The colour behind the row. */
  color: string;
}

/** Fades one edge of a horizontal scroll view, its sibling, to show that more content follows. */
export function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const edgeX = edge === 'left' ? 0 : 1;
  return (
    <LinearGradient
      colors={[color, applyOpacity(color, 0)]}
      start={{ x: edgeX, y: 0 }}
      end={{ x: 1 - edgeX, y: 0 }}
      style={[styles.fade, { [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: EDGE_FADE_WIDTH, pointerEvents: 'none' },
});
