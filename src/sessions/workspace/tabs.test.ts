import { deleteHost } from '@/state/hosts';
import type { TestContext } from '../../../test/support/test-context';
import {
  createWorkspaceContext,
  getActiveTab,
  openTab,
} from '../../../test/support/workspace-context';
import { getSession, sessionsAtom } from '../connection/session-atoms';
import { closeSession } from '../connection/session-lifecycle';
import { splitPane } from './panes';
import { closeTab, countLivePanes, renameTab, showAdjacentTab } from './tabs';
import {
  activeHostIdAtom,
  isHostListCollapsedAtom,
  isWorkspaceInFrontAtom,
  tabsAtom,
  tabSummariesAtom,
} from './workspace-state';

let context: TestContext;

beforeEach(async () => {
  context = await createWorkspaceContext();
});

function getTitles(): string[] {
  return context.store.get(tabSummariesAtom).map((tab) => tab.title);
}

describe('openHost', () => {
  it("opens a tab of the host's protocol", () => {
    const tab = openTab(context, 'web');

    expect(getSession(context, tab.activeSessionId)).toMatchObject({ hostId: 'web', kind: 'ssh' });
  });

  it('brings the workspace to the front', () => {
    openTab(context, 'web');

    expect(context.store.get(isWorkspaceInFrontAtom)).toBe(true);
  });

  it('shows the open tab of a connected host', () => {
    const webTab = openTab(context, 'web');
    openTab(context, 'db');

    expect(openTab(context, 'web').id).toBe(webTab.id);
    expect(getTitles()).toEqual(['web', 'db']);
  });

  it('opens another tab when newTab is set', () => {
    openTab(context, 'web');
    openTab(context, 'web', { newTab: true });

    expect(getTitles()).toEqual(['web', 'web']);
  });

  it("activates the host's pane inside a split tab", () => {
    splitPane(context, openTab(context, 'web').activeSessionId, 'vertical', 'db');
    openTab(context, 'web');

    expect(context.store.get(activeHostIdAtom)).toBe('web');
    expect(context.store.get(tabsAtom)).toHaveLength(1);
  });

  it('reconnects a closed session in its own pane', () => {
    const { activeSessionId } = openTab(context, 'web');
    closeSession(context, activeSessionId, { type: 'networkLost' });
    openTab(context, 'web');

    expect(context.store.get(sessionsAtom)).toMatchObject([
      { id: activeSessionId, state: 'connecting' },
    ]);
  });

  it('prefers a live session to a closed one', () => {
    const liveTab = openTab(context, 'web');
    const closedTab = openTab(context, 'web', { newTab: true });
    closeSession(context, closedTab.activeSessionId, { type: 'user' });

    expect(openTab(context, 'web').id).toBe(liveTab.id);
  });
});

describe('closeTab', () => {
  it('removes the session of every pane', () => {
    const tab = openTab(context, 'web');
    splitPane(context, tab.activeSessionId, 'vertical');
    closeTab(context, tab.id);

    expect(context.store.get(sessionsAtom)).toEqual([]);
  });

  it('activates the next tab', () => {
    const firstTab = openTab(context, 'web');
    const secondTab = openTab(context, 'db');
    openTab(context, 'db', { newTab: true });
    openTab(context, 'web');
    closeTab(context, firstTab.id);

    expect(getActiveTab(context).id).toBe(secondTab.id);
  });

  it('shows the host list after the last tab', () => {
    const tab = openTab(context, 'web');
    context.store.set(isHostListCollapsedAtom, true);
    closeTab(context, tab.id);

    expect(context.store.get(isWorkspaceInFrontAtom)).toBe(false);
    expect(context.store.get(isHostListCollapsedAtom)).toBe(false);
  });
});

describe('showAdjacentTab', () => {
  it('wraps around in both directions', () => {
    const firstTab = openTab(context, 'web');
    const lastTab = openTab(context, 'db');

    showAdjacentTab(context, 1);
    expect(getActiveTab(context).id).toBe(firstTab.id);
    showAdjacentTab(context, -1);
    expect(getActiveTab(context).id).toBe(lastTab.id);
  });
});

describe('countLivePanes', () => {
  it('excludes closed panes', () => {
    const tab = openTab(context, 'web');
    splitPane(context, tab.activeSessionId, 'vertical');
    closeSession(context, tab.activeSessionId, { type: 'user' });

    expect(countLivePanes(context, tab.id)).toBe(1);
  });
});

describe('tab titles', () => {
  it('uses the trimmed custom title', () => {
    renameTab(context, openTab(context, 'web').id, ' logs ');

    expect(getTitles()).toEqual(['logs']);
  });

  it("returns to the host's name for a blank title", () => {
    const tab = openTab(context, 'web');
    renameTab(context, tab.id, 'logs');
    renameTab(context, tab.id, ' ');

    expect(getTitles()).toEqual(['web']);
  });

  it('keeps the name of a deleted host', async () => {
    openTab(context, 'web');
    await deleteHost(context, 'web');

    expect(getTitles()).toEqual(['web']);
  });
});
