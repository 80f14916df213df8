import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { useDialogs } from '@/components/ui/dialogs';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/components/ui/toast';
import { LOCK_DELAYS_SECONDS, type Lock } from '@/domain/lock';
import { useAppContext } from '@/state/app-context';
import { lockApp } from '@/state/lock/inactivity';
import { lockAtom } from '@/state/lock/lock-record';
import { removeLock, setPasscode, updateLockOptions } from '@/state/lock/passcode';
import { NewPasscodeEntry } from './new-passcode-entry';
import { PasscodeCheck } from './passcode-check';

const DELAY_TITLES: Record<Lock['lockAfterSeconds'], string> = {
  0: 'On leaving the app',
  60: 'After 1 minute',
  300: 'After 5 minutes',
  900: 'After 15 minutes',
};

export function SecuritySettings(): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const lock = useAtomValue(lockAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function reportFailure(change: Promise<void>): void {
    change.catch(() => toast.showError('Couldn’t save to the keychain. The lock is unchanged.'));
  }

  function askCurrentPasscode(title: string): Promise<true | null> {
    return dialogs.showSheet((onAnswer) => (
      <EditorSheet title={title} isScrollable={false} onClose={() => onAnswer(null)}>
        <PasscodeCheck title="Current passcode" onVerified={() => onAnswer(true)} />
      </EditorSheet>
    ));
  }

  async function chooseNewPasscode(title: string, successText: string): Promise<void> {
    const passcode = await dialogs.showSheet<string>((onAnswer) => (
      <EditorSheet title={title} isScrollable={false} onClose={() => onAnswer(null)}>
        <NewPasscodeEntry onChosen={onAnswer} />
      </EditorSheet>
    ));
    if (passcode !== null) {
      await setPasscode(context, passcode);
      toast.showSuccess(successText);
    }
  }

  async function toggleLock(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      await chooseNewPasscode('Turn On App Lock', 'App lock is on');
    } else if (await askCurrentPasscode('Turn Off App Lock')) {
      await removeLock(context);
      toast.showSuccess('App lock is off');
    }
  }

  async function changePasscode(): Promise<void> {
    if (await askCurrentPasscode('Change Passcode')) {
      await chooseNewPasscode('Change Passcode', 'Passcode changed');
    }
  }

  return (
    <>
      <Section footer="The lock hides Fairlead in the app switcher too. Open sessions keep running behind it.">
        <Card>
          <SwitchRow
            title="App lock"
            subtitle="Unlock with your face, fingerprint or a passcode"
            value={lock !== null}
            onValueChange={(isEnabled) => reportFailure(toggleLock(isEnabled))}
          />
        </Card>
      </Section>
      <Card>
        <Row
          hasChevron
          title="Lock delay"
          value={lock ? DELAY_TITLES[lock.lockAfterSeconds] : undefined}
          disabled={!lock}
          onPress={() => setIsPickerOpen(true)}
        />
        <SwitchRow
          title="Require passcode"
          subtitle="Never unlock with a face or fingerprint"
          value={lock?.requirePasscode ?? false}
          disabled={!lock}
          onValueChange={(requirePasscode) =>
            reportFailure(updateLockOptions(context, { requirePasscode }))
          }
        />
        <Row
          hasChevron
          title="Change passcode"
          disabled={!lock}
          onPress={() => reportFailure(changePasscode())}
        />
        <Row title="Lock now" tone="primary" disabled={!lock} onPress={() => lockApp(context)} />
      </Card>
      <Section title="Your data">
        <Card>
          <Row
            title="Passwords and keys"
            subtitle="Kept in the system keychain, and left out of device backups"
          />
          <Row title="Network" subtitle="Fairlead contacts only your hosts and the store" />
        </Card>
      </Section>
      {lock && isPickerOpen && (
        <OptionSheet
          title="Lock delay"
          options={LOCK_DELAYS_SECONDS.map((value) => ({ value, title: DELAY_TITLES[value] }))}
          value={lock.lockAfterSeconds}
          onSelect={(lockAfterSeconds) =>
            reportFailure(updateLockOptions(context, { lockAfterSeconds }))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
