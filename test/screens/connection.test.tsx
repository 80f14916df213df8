import { act, fireEventAsync, screen } from '@testing-library/react-native';
import type { FakeServerConfig } from '../../dev/ssh-server.fake';
import { storeTrustedHost } from '../support/fake-hosts';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';

const CONNECTED_TAB = { name: 'web, Connected' };

/** Opens web, behind bastion, from Quick Access. Both are trusted and have a saved password. */
async function connectToWeb(server: 'bastion' | 'web', config: Partial<FakeServerConfig>) {
  const services = await renderApp({
    prepare: async (context) => {
      const bastion = await storeTrustedHost(context, { id: 'bastion' });
      await storeTrustedHost(context, { id: 'web', pinned: true }, [bastion]);
      context.services.ssh.configureServer(`${server}.example.com`, config);
    },
  });
  await pressButton(/^web/);
  return services;
}

describe('connecting', () => {
  it('opens the session after the stored key is replaced', async () => {
    await connectToWeb('web', { hostKeyVersion: 1 });

    await pressButton('Replace stored key');

    expect(await screen.findByRole('tab', CONNECTED_TAB)).toBeOnTheScreen();
  });

  it('names the jump host that refuses forwarding', async () => {
    await connectToWeb('bastion', { allowsForwarding: false });

    expect(await screen.findByText(/^bastion doesn’t allow forwarding/)).toBeOnTheScreen();
  });

  it('asks for the password of the hop that rejected the saved one', async () => {
    await connectToWeb('bastion', { password: 'rotated' });

    await pressButton('Enter password');
    await fireEventAsync.changeText(await screen.findByLabelText('Password'), 'rotated');
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', CONNECTED_TAB)).toBeOnTheScreen();
  });

  it('offers the typed username again after a wrong password', async () => {
    await renderApp({
      prepare: async (context) => {
        await storeTrustedHost(context, { id: 'web', username: '', pinned: true });
        context.services.ssh.configureAllServers({ password: 'rotated' });
      },
    });
    await pressButton(/^web/);
    await fireEventAsync.changeText(await screen.findByLabelText('Username'), 'root');
    await pressButton('Continue');

    await pressButton('Enter password');

    expect(await screen.findByLabelText('Username')).toHaveDisplayValue('root');
  });

  it('does not send an empty password', async () => {
    await connectToWeb('web', { password: 'rotated' });

    await pressButton('Enter password');
    await pressButton('Sign in');

    expect(await screen.findByText('Enter the password.')).toBeOnTheScreen();
  });

  it('closes every hop on Cancel', async () => {
    const { ssh } = await connectToWeb('web', { fault: 'timeout' });
    await screen.findByText('Signed in with a password');

    await pressButton('Cancel');

    expect(ssh.getOpenConnections()).toEqual([]);
  });

  it('closes every hop when the app unmounts', async () => {
    const { ssh } = await connectToWeb('web', {});
    await screen.findByRole('tab', CONNECTED_TAB);

    await screen.unmountAsync();

    expect(ssh.getOpenConnections()).toEqual([]);
  });

  it('reconnects from the closed banner', async () => {
    const { ssh } = await connectToWeb('web', {});
    await screen.findByRole('tab', CONNECTED_TAB);
    await act(async () => ssh.dropNetwork());
    expect(screen.getByText('bastion stopped answering.')).toBeOnTheScreen();

    await pressButton('Reconnect');

    expect(await screen.findByRole('tab', CONNECTED_TAB)).toBeOnTheScreen();
  });
});
