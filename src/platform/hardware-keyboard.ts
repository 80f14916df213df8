import type { HardwareKeyboard } from '@/services/hardware-keyboard';
import { deviceModule } from '../../modules/device/src/device-module';

export const deviceHardwareKeyboard: HardwareKeyboard = {
  isConnected: () => deviceModule.isHardwareKeyboardConnected(),
  addConnectionListener(listener) {
    const subscription = deviceModule.addListener('onHardwareKeyboardChange', (event) =>
      listener(event.isConnected),
    );
    return () => subscription.remove();
  },
};
