import type { BackgroundTime } from '@/services/background-time';
import { deviceModule } from '../../modules/device/src/device-module';

export const deviceBackgroundTime: BackgroundTime = {
  beginTask: () => void deviceModule.beginBackgroundTask(),
  endTask: () => void deviceModule.endBackgroundTask(),
  addExpiryListener(listener) {
    const subscription = deviceModule.addListener('onBackgroundTaskExpire', listener);
    return () => subscription.remove();
  },
};
