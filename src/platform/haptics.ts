import * as ExpoHaptics from 'expo-haptics';
import type { HapticEffect, Haptics } from '@/services/haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    // A device without a vibrator rejects, and the action that asked for the effect must go on.
    EFFECTS[effect]().catch(() => undefined);
  },
};
