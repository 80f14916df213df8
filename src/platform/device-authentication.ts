import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { DeviceAuthentication } from '@/services/device-authentication';

export const deviceAuthentication: DeviceAuthentication = {
  async getBiometricKind() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) {
      return null;
    }
    const types = await supportedAuthenticationTypesAsync();
    // Android lists its hardware, not what is enrolled, and most of its face sensors are weak.
    const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  async verifyBiometrics(reason) {
    const result = await authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
      cancelLabel: 'Use passcode',
      fallbackLabel: '',
    });
    return result.success;
  },

  async verifyOwner(reason) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return true;
    }
    return (await authenticateAsync({ promptMessage: reason })).success;
  },
};
