import { fireEventAsync, screen } from '@testing-library/react-native';
import { setPasscode } from '@/state/lock/passcode';
import { updateSettings } from '@/state/settings';
import { renderApp } from '../support/render-app';
import { pressButton, pressTab } from '../support/screen-actions';

async function openSettings(prepare?) {
  const services = await renderApp({ prepare });
  await pressTab('Settings');
  await screen.findByLabelText('Search settings');
  return services;
}

describe('Settings', () => {
  it('outlines the row of a search result', async () => {
    await openSettings();
    await fireEventAsync.changeText(screen.getByLabelText('Search settings'), 'history');
    await pressButton(/^Scrollback/);
    expect(await screen.findByTestId('highlight:Scrollback')).toBeOnTheScreen();
  });

  it('gives system views the colour scheme of the theme', async () => {
    const { systemAppearance } = await renderApp({
      prepare: (context) => updateSettings(context, { uiThemeId: 'solarized-light' }),
    });
    expect(systemAppearance.colorScheme).toBe('light');
  });

  it('stops the font size at 24', async () => {
    await openSettings((context) => updateSettings(context, { terminalFontSize: 23 }));
    await pressButton('Terminal');
    await pressButton('Larger text');
    await screen.findByText('24 pt');
    expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
  });

  it('reports a failed write and keeps the old value', async () => {
    const services = await openSettings();
    await pressButton('Appearance');
    services.keyValueStore.isFailing = true;
    await fireEventAsync.press(screen.getByRole('switch', { name: 'Reduce mode' }));
    await screen.findByText(/^Couldn’t save this setting/);
    expect(screen.getByRole('switch', { name: 'Reduce mode' })).not.toBeChecked();
  });

  it('keeps the lock on when turning it off gets a wrong passcode', async () => {
    await openSettings((context) => {
      context.services.deviceAuthentication.acceptsBiometrics = true;
      return setPasscode(context, '135790');
    });
    await pressButton('Security');
    await fireEventAsync.press(screen.getByRole('switch', { name: 'App lock' }));
    await fireEventAsync.changeText(await screen.findByLabelText('Passcode'), '000000');
    await screen.findByText('Wrong passcode. Try again.');
    await pressButton('Close');
    expect(await screen.findByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it('copies the address and version when there is no mail account', async () => {
    const { appInfo, clipboard } = await openSettings();
    await pressButton('Report a problem');
    await pressButton('Write an email');
    await pressButton('Copy address and version');
    await screen.findByText('Copied');
    expect(await clipboard.readText()).toBe(
      `${appInfo.supportEmail}\nFairlead ${appInfo.version} on ${appInfo.systemName}`,
    );
  });
});
