import type { Host } from '@/domain/host';
import { parseAppMessage, type PageMessage } from '@/domain/terminal-messages';
import { getSession } from '@/sessions/connection/session-atoms';
import { connectSession, removeSession } from '@/sessions/connection/session-lifecycle';
import { lockApp } from '@/state/lock/inactivity';
import { setPasscode } from '@/state/lock/passcode';
import { storeTrustedHost } from '../../../test/support/fake-hosts';
import { createTestContext } from '../../../test/support/test-context';
import { attachPage, handlePageMessage, takeCopyRequest } from './page-connection';
import { setStickyModifier, stickyModifiersAtom } from './sticky-modifiers';
import { copySelection, hideKeyboard, pasteText, restoreFocus } from './terminal-commands';
import { sendKey, sendText, subscribeToInput } from './terminal-input';
import { createTerminalSession } from './terminal-session';
import { getTerminal, overlaysAtom } from './terminal-state';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSession(hostFields: Partial<Host> = {}) {
  const context = createTestContext();
  const host = await storeTrustedHost(context, { id: 'web', ...hostFields });
  const sessionId = createTerminalSession(context, host.id);
  const page = { postMessage: jest.fn(), focus: jest.fn(), raiseKeyboard: jest.fn() };
  attachPage(context, sessionId, page);
  await jest.advanceTimersByTimeAsync(1);

  return {
    context,
    sessionId,
    page,
    getShell: () =>
      context.services.ssh.getOpenConnections().flatMap(({ shells }) => [...shells])[0],
    receive: (message: PageMessage) => handlePageMessage(context, sessionId, message),
    async disconnect() {
      context.services.ssh.dropNetwork();
      await jest.advanceTimersByTimeAsync(1);
    },
    async reconnect() {
      connectSession(context, sessionId);
      await jest.advanceTimersByTimeAsync(1);
    },
  };
}

describe('a terminal session', () => {
  it('resizes the PTY with the page', async () => {
    const { getShell, receive } = await openSession();
    receive({ type: 'resized', size: { columns: 50, rows: 20 } });
    expect(getShell()?.environment.size).toEqual({ columns: 50, rows: 20 });
  });

  it('closes with the exit status of the shell', async () => {
    const { context, sessionId } = await openSession();
    sendText(context, sessionId, 'exit\n');
    await jest.advanceTimersByTimeAsync(1);
    expect(getSession(context, sessionId)?.closeReason).toMatchObject({ exitStatus: 0 });
  });

  it('prints the sign-in banner as plain text before the output of the shell', async () => {
    const context = createTestContext();
    context.services.ssh.configureAllServers({ banner: '\x1b[2JAuthorised\nuse only\n' });
    const sessionId = createTerminalSession(context, (await storeTrustedHost(context, {})).id);
    const page = { postMessage: jest.fn(), focus: jest.fn(), raiseKeyboard: jest.fn() };
    attachPage(context, sessionId, page);

    await jest.advanceTimersByTimeAsync(1);

    expect(parseAppMessage(page.postMessage.mock.calls[0][0])).toMatchObject({
      data: btoa('Authorised\r\nuse only\r\n'),
    });
  });

  it('discards input while the app is locked', async () => {
    const { context, getShell, receive } = await openSession();
    jest.useRealTimers();
    await setPasscode(context, '135790');
    lockApp(context);
    receive({ type: 'input', input: { kind: 'text', text: 'reboot' } });
    expect(getShell()?.receivedText).toBe('');
  });

  it('releases its state when it is removed', async () => {
    const { context, sessionId } = await openSession();
    removeSession(context, sessionId);
    expect(getTerminal(context, sessionId)).toBeNull();
  });

  it('accepts one selection for each copy that the user asks for', async () => {
    const { context, sessionId } = await openSession();
    copySelection(context, sessionId);
    const results = [takeCopyRequest(context, sessionId), takeCopyRequest(context, sessionId)];
    expect(results).toEqual([true, false]);
  });
});

describe('restoreFocus', () => {
  it('does not raise a keyboard that the user hid', async () => {
    const { context, sessionId, page } = await openSession();
    hideKeyboard(context, sessionId);
    restoreFocus(context, sessionId);
    expect(page.focus).not.toHaveBeenCalled();
  });

  it('focuses the page after the user raised the keyboard again', async () => {
    const { context, sessionId, page, receive } = await openSession();
    hideKeyboard(context, sessionId);
    receive({ type: 'keyboardNeeded' });
    restoreFocus(context, sessionId);
    expect(page.focus).toHaveBeenCalledTimes(1);
  });
});

describe('a reconnect', () => {
  it('opens the PTY at the size that the page took meanwhile', async () => {
    const { getShell, receive, disconnect, reconnect } = await openSession();
    await disconnect();
    receive({ type: 'resized', size: { columns: 50, rows: 20 } });
    await reconnect();
    expect(getShell()?.environment.size).toEqual({ columns: 50, rows: 20 });
  });

  it('does not send what was typed while disconnected', async () => {
    const { context, sessionId, getShell, disconnect, reconnect } = await openSession();
    await disconnect();
    sendText(context, sessionId, 'reboot\n');
    await reconnect();
    expect(getShell()?.receivedText).toBe('');
  });

  it('ends application cursor mode', async () => {
    const { context, sessionId, getShell, receive, disconnect, reconnect } = await openSession();
    receive({ type: 'modesChanged', privateModes: [1] });
    await disconnect();
    await reconnect();
    sendKey(context, sessionId, 'ArrowUp');
    expect(getShell()?.receivedText).toBe('\x1b[A');
  });
});

describe('the startup command', () => {
  it('is sent once', async () => {
    const { getShell } = await openSession({ startupCommand: 'pwd' });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getShell()?.receivedText).toBe('pwd\r');
  });

  it('precedes early typing', async () => {
    const { context, sessionId, getShell } = await openSession({ startupCommand: 'pwd' });
    sendText(context, sessionId, 'l');
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getShell()?.receivedText).toBe('pwd\rl');
  });

  it('is sent again after a reconnect', async () => {
    const { getShell, disconnect, reconnect } = await openSession({ startupCommand: 'pwd' });
    await disconnect();
    await reconnect();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getShell()?.receivedText).toBe('pwd\r');
  });
});

describe('sticky modifiers', () => {
  it('apply once', async () => {
    const { context, sessionId, getShell } = await openSession();
    setStickyModifier(context, 'ctrl', 'once');
    sendText(context, sessionId, 'a');
    sendText(context, sessionId, 'a');
    expect(getShell()?.receivedText).toBe('\x01a');
  });

  it('apply to every key while locked', async () => {
    const { context, sessionId, getShell } = await openSession();
    setStickyModifier(context, 'alt', 'locked');
    sendText(context, sessionId, 'b');
    sendKey(context, sessionId, 'ArrowLeft');
    expect(getShell()?.receivedText).toBe('\x1bb\x1b[1;3D');
  });

  it('are not consumed by a paste', async () => {
    const { context, sessionId } = await openSession();
    setStickyModifier(context, 'ctrl', 'once');
    pasteText(context, sessionId, 'c');
    expect(context.store.get(stickyModifiersAtom).ctrl).toBe('once');
  });
});

describe('a multi-line paste', () => {
  it('waits for confirmation without bracketed paste', async () => {
    const { context, sessionId, getShell } = await openSession();
    pasteText(context, sessionId, 'a\nb');
    expect(getShell()?.receivedText).toBe('');
    expect(context.store.get(overlaysAtom)[sessionId]?.pendingPaste).toBe('a\nb');
  });

  it('is sent at once with bracketed paste', async () => {
    const { context, sessionId, getShell, receive } = await openSession();
    receive({ type: 'modesChanged', privateModes: [2004] });
    pasteText(context, sessionId, 'a\nb');
    expect(getShell()?.receivedText).toBe('\x1b[200~a\rb\x1b[201~');
  });
});

describe('subscribeToInput', () => {
  it('observes typing and not replies', async () => {
    const { context, sessionId, receive } = await openSession();
    const listener = jest.fn();
    subscribeToInput(context, listener);
    receive({ type: 'reply', data: btoa('\x1b[1;1R') });
    receive({ type: 'input', input: { kind: 'text', text: 'a' } });
    expect(listener.mock.calls).toEqual([[sessionId, { kind: 'text', text: 'a' }]]);
  });
});
