export type BiometricKind = 'face' | 'fingerprint';

export interface DeviceAuthentication {
  /** Null when no face or fingerprint is enrolled. */
  getBiometricKind(): Promise<BiometricKind | null>;
  /** Accepts a face or a fingerprint, and never the device's PIN. */
  verifyBiometrics(reason: string): Promise<boolean>;
  /** Accepts whatever unlocks the device. Resolves with true on a device without a screen lock. */
  verifyOwner(reason: string): Promise<boolean>;
}
