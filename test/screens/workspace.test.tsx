import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { storeTrustedHost } from '../support/fake-hosts';
import { renderApp } from '../support/render-app';
import { pressButton, pressTab } from '../support/screen-actions';

/** Opens a terminal from Quick Access on Home. */
async function renderTerminal(device: 'phone' | 'tablet' = 'phone') {
  const services = await renderApp({
    device,
    prepare: (context) => storeTrustedHost(context, { id: 'web-01', pinned: true }),
  });
  await pressButton(/^web-01/);
  await screen.findByRole('tab', { name: 'web-01, Connected' });
  return services;
}

describe('workspace', () => {
  it('applies ctrl to the next character from the system keyboard only', async () => {
    await renderTerminal();

    await fireEventAsync.press(screen.getByRole('switch', { name: 'ctrl' }));
    await fireEventAsync.changeText(screen.getByLabelText('Terminal input'), 'c');
    await fireEventAsync.changeText(screen.getByLabelText('Terminal input'), 'c');

    expect(await screen.findByText(/\^C\s.*\$ c$/)).toBeOnTheScreen();
  });

  it('dismisses the keyboard of the host search when a session covers it', async () => {
    await renderApp({ prepare: (context) => storeTrustedHost(context, { id: 'web-01' }) });
    await pressTab('Hosts');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(/^web-01/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('plays a haptic for a key of the key bar', async () => {
    const { haptics } = await renderTerminal();

    await pressButton('esc');

    expect(haptics.playedEffects.at(-1)).toBe('selection');
  });

  it('releases a modifier when a hardware keyboard hides the key bar', async () => {
    const { hardwareKeyboard } = await renderTerminal();
    await fireEventAsync.press(screen.getByRole('switch', { name: 'ctrl' }));

    await act(async () => hardwareKeyboard.setConnected(true));
    await fireEventAsync.changeText(screen.getByLabelText('Terminal input'), 'x');

    expect(await screen.findByText(/\$ x$/)).toBeOnTheScreen();
  });

  it('keeps the session open behind the host list', async () => {
    const { ssh } = await renderTerminal();

    await pressButton('Back');

    expect(screen.queryByLabelText('Terminal input')).not.toBeOnTheScreen();
    expect(ssh.getOpenConnections()).toHaveLength(1);
  });

  it('asks before closing a tab with several live panes', async () => {
    const { ssh } = await renderTerminal('tablet');
    await pressButton('Split');
    await pressButton(/^Split vertically/);
    await screen.findByRole('tab', { name: 'web-01, 2 panes, Connected' });

    await pressButton('Close tab');
    await pressButton('Close 2 sessions');

    await screen.findByText('No open sessions');
    await waitFor(() => expect(ssh.getOpenConnections()).toEqual([]));
  });

  it('shows the reason when the background time ends', async () => {
    const { appLifecycle, backgroundTime } = await renderTerminal();

    await act(async () => {
      appLifecycle.setPhase('background');
      backgroundTime.expireTask();
      appLifecycle.setPhase('active');
    });

    expect(await screen.findByText(/in the background/)).toBeOnTheScreen();
  });
});
