import { useAtomValue } from 'jotai';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import type { BiometricKind } from '@/services/device-authentication';
import { useAppContext, type AppContext } from '@/state/app-context';
import { unlockApp } from '@/state/lock/inactivity';
import { lockAtom } from '@/state/lock/lock-record';
import { clearFailedAttempts } from '@/state/lock/passcode';
import type { KeypadAction } from './passcode-keypad';

const BUTTONS = {
  face: { label: 'Unlock with your face', icon: ScanFace },
  fingerprint: { label: 'Unlock with your fingerprint', icon: FingerprintPattern },
};

async function unlockWithBiometrics(context: AppContext): Promise<void> {
  const { deviceAuthentication } = context.services;
  if (await deviceAuthentication.verifyBiometrics('Unlock Fairlead').catch(() => false)) {
    unlockApp(context);
    // If this fails, the next correct passcode clears the count.
    await clearFailedAttempts(context).catch(() => undefined);
  }
}

/** Prompts for biometrics once, and returns the keypad button that prompts again. */
export function useBiometricUnlock(): KeypadAction | undefined {
  const context = useAppContext();
  const isAllowed = useAtomValue(lockAtom)?.requirePasscode === false;
  const [kind, setKind] = useState<BiometricKind | null>(null);

  useEffect(() => {
    if (isAllowed) {
      context.services.deviceAuthentication.getBiometricKind().then(setKind, () => setKind(null));
    }
  }, [context, isAllowed]);

  useEffect(() => {
    const { appLifecycle } = context.services;
    if (kind === null) {
      return undefined;
    }
    if (appLifecycle.getPhase() === 'active') {
      void unlockWithBiometrics(context);
      return undefined;
    }
    // The prompt itself makes the app inactive and then active, so it must not listen twice.
    const removeListener = appLifecycle.addPhaseListener((phase) => {
      if (phase === 'active') {
        removeListener();
        void unlockWithBiometrics(context);
      }
    });
    return removeListener;
  }, [context, kind]);

  return kind ? { ...BUTTONS[kind], onPress: () => void unlockWithBiometrics(context) } : undefined;
}
