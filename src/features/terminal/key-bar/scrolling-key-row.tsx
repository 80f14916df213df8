import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyBarColor } from '@/components/key-cap';
import { applyOpacity } from '@/theme/color';

const FADE_WIDTH = 16;

/** A row of keys whose right edge fades out, to show that more keys follow. */
export function ScrollingKeyRow({ children }: { children: ReactNode }): ReactElement {
  const barColor = useKeyBarColor();

  return (
    <View className="flex-1">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <LinearGradient
        colors={[applyOpacity(barColor, 0), barColor]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingRight: FADE_WIDTH },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
