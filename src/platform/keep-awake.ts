import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '@/services/keep-awake';

const KEEP_AWAKE_TAG = 'open-sessions';

export const deviceKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while no activity exists, and then there is no screen to keep awake.
    request(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
