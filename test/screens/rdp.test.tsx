import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PADDING } from '@/domain/edit-tracker';
import { SCANCODES } from '@/domain/scancodes';
import { updateSettings } from '@/state/settings';
import { storePinnedHost } from '../support/desktop-sessions';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';

/** Opens a desktop from Quick Access on Home. */
async function renderDesktop({ rdpGuideDismissed = true } = {}) {
  const services = await renderApp({
    prepare: async (context) => {
      await updateSettings(context, { rdpGuideDismissed });
      await storePinnedHost(context, { pinned: true });
    },
  });
  await pressButton(/^reception/);
  await screen.findByText('Recycle Bin', { includeHiddenElements: true });
  return { services, connection: services.rdp.connections[0] };
}

describe('remote desktop', () => {
  it('shows the gesture guide only once', async () => {
    await renderDesktop({ rdpGuideDismissed: false });
    await pressButton('Got it');
    await pressButton('Disconnect');
    await pressButton('Reconnect');

    await screen.findByRole('button', { name: 'Disconnect' });
    expect(screen.queryByText('Got it')).not.toBeOnTheScreen();
  });

  it('shows the security screen after Ctrl+Alt+Del', async () => {
    await renderDesktop();
    await pressButton('Ctrl+Alt+Del');
    expect(await screen.findByText('Task Manager')).toBeOnTheScreen();
  });

  it('sends the edits of the system keyboard', async () => {
    const { connection } = await renderDesktop();
    await pressButton('Keyboard');

    await fireEventAsync.changeText(screen.getByLabelText('Remote desktop input'), `${PADDING}é`);
    await fireEventAsync.changeText(screen.getByLabelText('Remote desktop input'), PADDING);

    expect(connection?.inputs).toEqual([
      { type: 'text', text: 'é' },
      { type: 'key', scancode: SCANCODES.Backspace, isDown: true },
      { type: 'key', scancode: SCANCODES.Backspace, isDown: false },
    ]);
  });

  it('does not repeat earlier text when typing overtakes a reset of the field', async () => {
    const { connection } = await renderDesktop();
    await pressButton('Keyboard');
    const longText = 'a'.repeat(3_000);

    await fireEventAsync.changeText(
      screen.getByLabelText('Remote desktop input'),
      `${PADDING}${longText}`,
    );
    await fireEventAsync.changeText(
      screen.getByLabelText('Remote desktop input'),
      `${PADDING}${longText}b`,
    );

    expect(connection?.inputs).toEqual([
      { type: 'text', text: longText },
      { type: 'text', text: 'b' },
    ]);
  });

  it('says when copied text is too long for the device', async () => {
    const { connection } = await renderDesktop();
    await act(async () => connection?.simulateClipboardOverflow());
    expect(await screen.findByText(/too long to copy/)).toBeOnTheScreen();
  });

  it('stops the picture while the app is in the background', async () => {
    const { services, connection } = await renderDesktop();
    await waitFor(() => expect(connection?.isHidden).toBe(false));

    await act(async () => services.appLifecycle.setPhase('background'));

    expect(connection?.isHidden).toBe(true);
  });
});
