import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getRetryDelayMs } from '@/domain/lock';
import { useAppContext } from '@/state/app-context';
import { lockAtom } from '@/state/lock/lock-record';
import { verifyPasscode } from '@/state/lock/passcode';
import { PasscodeEntry, type PasscodeEntryProps } from './passcode-entry';

const COUNTDOWN_INTERVAL_MS = 250;

function useRetryDelaySeconds(): number {
  const { store, services } = useAppContext();
  const [delaySeconds, setDelaySeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      const lock = store.get(lockAtom);
      const delayMs = lock ? getRetryDelayMs(lock, services.clock.getUptimeMs()) : 0;
      setDelaySeconds(Math.ceil(delayMs / 1_000));
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, services]);

  return delaySeconds;
}

type PasscodeCheckProps = Pick<PasscodeEntryProps, 'title' | 'extraAction' | 'footer'> & {
  onVerified: () => void;
};

/** Asks for the current passcode, and counts down after too many wrong ones. */
export function PasscodeCheck({ onVerified, ...props }: PasscodeCheckProps): ReactElement {
  const context = useAppContext();
  const isUnreadable = useAtomValue(lockAtom) === null;
  const delaySeconds = useRetryDelaySeconds();
  const [attemptError, setAttemptError] = useState<string | null>(null);

  function reportError(message: string): void {
    setAttemptError(message);
    // VoiceOver has no live regions, and TalkBack does not repeat an unchanged one.
    AccessibilityInfo.announceForAccessibility(message);
    context.services.haptics.playEffect('error');
  }

  async function checkPasscode(passcode: string): Promise<void> {
    try {
      if (await verifyPasscode(context, passcode)) {
        onVerified();
      } else {
        reportError('Wrong passcode. Try again.');
      }
    } catch {
      reportError('Couldn’t check the passcode. Free some space or restart this device.');
    }
  }

  function getError(): string | null {
    if (isUnreadable) {
      return 'Couldn’t read the stored passcode. Restart this device, then open Fairlead again.';
    }
    return delaySeconds > 0 ? `Too many tries. Try again in ${delaySeconds} s.` : attemptError;
  }

  return (
    <PasscodeEntry
      {...props}
      message="Enter your passcode"
      error={getError()}
      disabled={isUnreadable || delaySeconds > 0}
      onComplete={checkPasscode}
    />
  );
}
