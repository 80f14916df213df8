import type { ScreenPrivacy } from '@/services/screen-privacy';
import { deviceModule } from '../../modules/device/src/device-module';

export const deviceScreenPrivacy: ScreenPrivacy = {
  setCoverEnabled: (isEnabled) => void deviceModule.setAppSwitcherCoverEnabled(isEnabled),
  dismissSystemViews: () => void deviceModule.dismissSystemViews(),
  addBackgroundTickListener(listener) {
    const subscription = deviceModule.addListener('onBackgroundTick', listener);
    return () => subscription.remove();
  },
};
