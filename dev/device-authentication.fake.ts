import type { BiometricKind, DeviceAuthentication } from '@/services/device-authentication';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  biometricKind: BiometricKind | null = 'face';
  acceptsBiometrics = false;
  acceptsOwner = true;
  biometricPromptCount = 0;

  async getBiometricKind(): Promise<BiometricKind | null> {
    return this.biometricKind;
  }

  async verifyBiometrics(): Promise<boolean> {
    this.biometricPromptCount += 1;
    return this.acceptsBiometrics;
  }

  async verifyOwner(): Promise<boolean> {
    return this.acceptsOwner;
  }
}
