import type { ScreenPrivacy } from '@/services/screen-privacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isCoverEnabled = false;
  dismissalCount = 0;

  setCoverEnabled(isEnabled: boolean): void {
    this.isCoverEnabled = isEnabled;
  }

  dismissSystemViews(): void {
    this.dismissalCount += 1;
  }
}
