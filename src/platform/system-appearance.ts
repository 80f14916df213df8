import { Appearance } from 'react-native';
import type { SystemAppearance } from '@/services/system-appearance';

export const deviceSystemAppearance: SystemAppearance = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
