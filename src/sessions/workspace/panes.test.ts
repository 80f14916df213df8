import { listSessionIds } from '@/domain/split-layout';
import type { TestContext } from '../../../test/support/test-context';
import {
  createWorkspaceContext,
  getActiveTab,
  openTab,
} from '../../../test/support/workspace-context';
import { sessionsAtom } from '../connection/session-atoms';
import { activateAdjacentPane, closePane, splitPane, togglePaneMaximized } from './panes';
import { activeHostIdAtom, tabsAtom } from './workspace-state';

let context: TestContext;
let firstId: string;

beforeEach(async () => {
  context = await createWorkspaceContext();
  firstId = openTab(context, 'web').activeSessionId;
});

/** Splits the active pane and returns the id of the pane that is active afterwards. */
function addPane(hostId?: string): string {
  splitPane(context, getActiveTab(context).activeSessionId, 'vertical', hostId);
  return getActiveTab(context).activeSessionId;
}

describe('splitPane', () => {
  it('starts a separate session on the same host and activates it', () => {
    const secondId = addPane();

    expect(context.store.get(sessionsAtom)).toMatchObject([
      { id: firstId, hostId: 'web' },
      { id: secondId, hostId: 'web' },
    ]);
  });

  it('opens the given host', () => {
    addPane('db');

    expect(context.store.get(activeHostIdAtom)).toBe('db');
  });

  it('starts no session for a fifth pane', () => {
    Array.from({ length: 4 }, () => addPane());

    expect(context.store.get(sessionsAtom)).toHaveLength(4);
  });

  it('restores a maximised tab', () => {
    togglePaneMaximized(context, addPane());
    addPane();

    expect(getActiveTab(context).isMaximized).toBe(false);
  });
});

describe('closePane', () => {
  it('removes only that session', () => {
    const secondId = addPane();
    closePane(context, firstId);

    expect(listSessionIds(getActiveTab(context).layout)).toEqual([secondId]);
    expect(context.store.get(sessionsAtom)).toMatchObject([{ id: secondId }]);
  });

  it('activates the previous pane', () => {
    const secondId = addPane();
    closePane(context, addPane());

    expect(getActiveTab(context).activeSessionId).toBe(secondId);
  });

  it('closes the tab with its only pane', () => {
    closePane(context, firstId);

    expect(context.store.get(tabsAtom)).toEqual([]);
  });
});

describe('activateAdjacentPane', () => {
  it('wraps from the last pane to the first', () => {
    activateAdjacentPane(context, addPane(), 1);

    expect(getActiveTab(context).activeSessionId).toBe(firstId);
  });
});

describe('togglePaneMaximized', () => {
  it('ignores a tab with one pane', () => {
    togglePaneMaximized(context, firstId);

    expect(getActiveTab(context).isMaximized).toBe(false);
  });
});
