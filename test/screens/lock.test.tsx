import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setPasscode, updateLockOptions } from '@/state/lock/passcode';
import { renderApp } from '../support/render-app';

function renderLockedApp({ requirePasscode = false, ...authentication } = {}) {
  return renderApp({
    prepare: async (context) => {
      Object.assign(context.services.deviceAuthentication, authentication);
      await setPasscode(context, '135790');
      await updateLockOptions(context, { requirePasscode });
    },
  });
}

async function leaveApp({ appLifecycle, clock }, durationMs) {
  await act(async () => {
    appLifecycle.setPhase('background');
    clock.advanceTime(durationMs);
    appLifecycle.setPhase('active');
  });
}

async function unlockWithPasscode() {
  await fireEventAsync.changeText(screen.getByLabelText('Passcode'), '135790');
  await waitFor(() => expect(screen.queryByText('Fairlead is locked')).not.toBeOnTheScreen());
}

const findHome = () => screen.findByRole('button', { name: 'Add your first host' });

describe('Lock screen', () => {
  it('unlocks when biometrics succeed', async () => {
    await renderLockedApp({ acceptsBiometrics: true });
    expect(await findHome()).toBeOnTheScreen();
  });

  it('falls back to the passcode when biometrics are denied', async () => {
    const services = await renderLockedApp();
    await waitFor(() => expect(services.deviceAuthentication.biometricPromptCount).toBe(1));
    await fireEventAsync.changeText(screen.getByLabelText('Passcode'), '135790');
    expect(await findHome()).toBeOnTheScreen();
  });

  it('does not prompt for biometrics when the passcode is required', async () => {
    const services = await renderLockedApp({ requirePasscode: true, acceptsBiometrics: true });
    await screen.findByText('Fairlead is locked');
    expect(services.deviceAuthentication.biometricPromptCount).toBe(0);
  });

  it('enables the app switcher cover', async () => {
    const services = await renderLockedApp();
    await waitFor(() => expect(services.screenPrivacy.isCoverEnabled).toBe(true));
  });

  it('dismisses system sheets and menus when it covers the app', async () => {
    const services = await renderLockedApp({ requirePasscode: true });
    await unlockWithPasscode();
    await leaveApp(services, 120_000);
    expect(services.screenPrivacy.dismissalCount).toBe(1);
  });
});
