import type { ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useDialogs } from '@/components/ui/dialogs';
import { useToast } from '@/components/ui/toast';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { eraseApp } from '@/sessions/erase-app';
import { useAppContext } from '@/state/app-context';
import { unlockApp } from '@/state/lock/inactivity';
import { PasscodeCheck } from './passcode-check';
import { useBiometricUnlock } from './use-biometric-unlock';

export function LockScreen({ onErased }: { onErased: () => void }): ReactElement {
  const context = useAppContext();
  const { deviceAuthentication } = context.services;
  const dialogs = useDialogs();
  const toast = useToast();
  const { insets } = useLayout();
  const biometricAction = useBiometricUnlock();

  useBackHandler(() => BackHandler.exitApp());

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Erase Fairlead and start again?',
      message:
        'A passcode can’t be recovered. Erasing deletes every host, key, saved password and downloaded file on this device, and can’t be undone. Your Pro purchase stays with your store account.',
      confirmTitle: 'Erase everything',
      isDestructive: true,
    });
    if (isConfirmed && (await deviceAuthentication.verifyOwner('Erase all Fairlead data'))) {
      await eraseApp(context);
      onErased();
    }
  }

  function handleForgotPasscode(): void {
    confirmAndErase().catch(() =>
      toast.showError('Couldn’t erase everything. Restart this device and try again.'),
    );
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <PasscodeCheck
        title="Fairlead is locked"
        extraAction={biometricAction}
        footer={
          <Button
            title="Forgot passcode"
            variant="plain"
            size="small"
            onPress={handleForgotPasscode}
          />
        }
        onVerified={() => unlockApp(context)}
      />
    </View>
  );
}
