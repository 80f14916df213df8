import { PRIVATE_MODES } from '@/domain/terminal-messages';
import { storeTrustedHost } from '../../../test/support/fake-hosts';
import { createTestContext, type TestContext } from '../../../test/support/test-context';
import { getActiveTab, openTab } from '../../../test/support/workspace-context';
import { handlePageMessage } from '../terminal/page-connection';
import { setStickyModifier } from '../terminal/sticky-modifiers';
import { pasteText } from '../terminal/terminal-commands';
import { sendCommand, sendKey, sendText } from '../terminal/terminal-input';
import { overlaysAtom } from '../terminal/terminal-state';
import { toggleBroadcast } from './input-broadcast';
import { closePane, splitPane, togglePaneMaximized } from './panes';

let context: TestContext;
let firstId: string;
let secondId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  context = createTestContext();
  await storeTrustedHost(context, { id: 'web' });
  firstId = openTab(context, 'web').activeSessionId;
  await jest.advanceTimersByTimeAsync(1);
  splitPane(context, firstId, 'vertical');
  secondId = getActiveTab(context).activeSessionId;
  await jest.advanceTimersByTimeAsync(1);
  toggleBroadcast(context, firstId);
});
afterEach(() => jest.useRealTimers());

/** Returns the input of each shell, in the order that they opened. */
function listReceivedTexts(): string[] {
  return context.services.ssh
    .getOpenConnections()
    .flatMap(({ shells }) => [...shells].map((shell) => shell.receivedText));
}

function setPrivateMode(sessionId: string, privateMode: number): void {
  handlePageMessage(context, sessionId, { type: 'modesChanged', privateModes: [privateMode] });
}

describe('the input broadcast', () => {
  it('reaches each pane of the tab once, and no other tab', async () => {
    openTab(context, 'web', { newTab: true });
    await jest.advanceTimersByTimeAsync(1);
    sendText(context, secondId, 'ls');
    expect(listReceivedTexts()).toEqual(['ls', 'ls', '']);
  });

  it('stops when it is toggled again', () => {
    toggleBroadcast(context, firstId);
    sendText(context, firstId, 'ls');
    expect(listReceivedTexts()).toEqual(['ls', '']);
  });

  it('encodes a key for the modes of each pane', () => {
    setPrivateMode(secondId, PRIVATE_MODES.applicationCursor);
    sendKey(context, firstId, 'ArrowUp');
    expect(listReceivedTexts()).toEqual(['\x1b[A', '\x1bOA']);
  });

  it('applies a one-shot modifier in every pane', () => {
    setStickyModifier(context, 'ctrl', 'once');
    sendText(context, firstId, 'c');
    expect(listReceivedTexts()).toEqual(['\x03', '\x03']);
  });

  it('excludes terminal replies', () => {
    handlePageMessage(context, firstId, { type: 'reply', data: btoa('\x1b[1;1R') });
    expect(listReceivedTexts()).toEqual(['\x1b[1;1R', '']);
  });

  it('holds a paste for one confirmation when any pane lacks bracketed paste', () => {
    setPrivateMode(firstId, PRIVATE_MODES.bracketedPaste);
    pasteText(context, firstId, 'a\nb');
    expect(listReceivedTexts()).toEqual(['', '']);
    expect(context.store.get(overlaysAtom)).toMatchObject({
      [firstId]: { pendingPaste: 'a\nb' },
      [secondId]: { pendingPaste: null },
    });
  });

  it('is suspended while a pane is maximised', () => {
    togglePaneMaximized(context, firstId);
    sendText(context, firstId, 'ls');
    expect(listReceivedTexts()).toEqual(['ls', '']);
  });

  it('is disabled when one pane remains', () => {
    closePane(context, secondId);
    expect(getActiveTab(context).isBroadcastEnabled).toBe(false);
  });
});

describe('sendCommand', () => {
  it('sends Enter after the paste bracket', () => {
    setPrivateMode(firstId, PRIVATE_MODES.bracketedPaste);
    sendCommand(context, firstId, 'a\nb');
    expect(listReceivedTexts()).toEqual(['\x1b[200~a\rb\x1b[201~\r', 'a\rb\r']);
  });

  it('ignores sticky modifiers', () => {
    setStickyModifier(context, 'alt', 'locked');
    sendCommand(context, firstId, 'ls');
    expect(listReceivedTexts()).toEqual(['ls\r', 'ls\r']);
  });
});
