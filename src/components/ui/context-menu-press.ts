import type { PressableProps } from 'react-native';

/**
 * For a Pressable inside a context menu. Without an `onLongPress`, it calls `onPress` when the
 * press that opened the menu ends. The delay is shorter than that of either system's menu.
 */
export const CONTEXT_MENU_PRESS_PROPS = {
  delayLongPress: 380,
  onLongPress: () => undefined,
} satisfies PressableProps;
