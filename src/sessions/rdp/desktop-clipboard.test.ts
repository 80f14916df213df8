import { openTestDesktop } from '../../../test/support/desktop-sessions';
import {
  copyRemoteClipboard,
  receiveRemoteClipboard,
  reportClipboardOverflow,
  sendDeviceClipboard,
} from './desktop-clipboard';

describe('the desktop clipboard', () => {
  it('copies remote text to the device while the desktop is visible', async () => {
    const { context, desktop } = await openTestDesktop();
    receiveRemoteClipboard(context, desktop.state, 'remote');
    expect(context.services.clipboard.text).toBe('remote');
  });

  it('holds the text of a hidden desktop until the user asks for it', async () => {
    const { context, desktop } = await openTestDesktop();
    desktop.setVisible(false);

    receiveRemoteClipboard(context, desktop.state, 'remote');
    expect(context.services.clipboard.text).toBe('');

    await copyRemoteClipboard(context, desktop.state);
    expect(context.services.clipboard.text).toBe('remote');
  });

  it('does not offer earlier text after an overflow', async () => {
    const { context, desktop } = await openTestDesktop();
    desktop.setVisible(false);
    receiveRemoteClipboard(context, desktop.state, 'earlier');

    reportClipboardOverflow(context, desktop.state);
    await copyRemoteClipboard(context, desktop.state);

    expect(context.services.clipboard.text).toBe('');
  });

  it('does not clear the remote clipboard with an empty one', async () => {
    const { context, desktop, connection } = await openTestDesktop();
    expect(await sendDeviceClipboard(context, desktop.state)).toBe('empty');
    expect(connection.inputs).toEqual([]);
  });
});
