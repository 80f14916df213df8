import type { SystemAppearance } from '@/services/system-appearance';

export class FakeSystemAppearance implements SystemAppearance {
  colorScheme: 'dark' | 'light' | null = null;

  setColorScheme(colorScheme: 'dark' | 'light'): void {
    this.colorScheme = colorScheme;
  }
}
