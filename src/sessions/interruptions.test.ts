import { updateSettings } from '@/state/settings';
import type { TestContext } from '../../test/support/test-context';
import { createWorkspaceContext, openTab } from '../../test/support/workspace-context';
import { getSession } from './connection/session-atoms';
import { closeSession } from './connection/session-lifecycle';
import { watchInterruptions } from './interruptions';

let context: TestContext;
let sessionId: string;

beforeEach(async () => {
  context = await createWorkspaceContext();
  watchInterruptions(context);
  sessionId = openTab(context, 'web').activeSessionId;
});

function getCloseReason(): string | undefined {
  return getSession(context, sessionId)?.closeReason?.type;
}

describe('network', () => {
  it('closes sessions when no interface remains', () => {
    context.services.network.setHasInterface(false);

    expect(getCloseReason()).toBe('networkLost');
  });

  it('keeps sessions on a change to another network', () => {
    context.services.network.setHasInterface(true);

    expect(getCloseReason()).toBeUndefined();
  });

  it('does not reconnect when the network returns', () => {
    context.services.network.setHasInterface(false);
    context.services.network.setHasInterface(true);

    expect(getSession(context, sessionId)?.state).toBe('closed');
  });
});

describe('background time', () => {
  it('closes sessions when the task expires', () => {
    context.services.appLifecycle.setPhase('background');
    context.services.backgroundTime.expireTask();

    expect(getCloseReason()).toBe('backgroundTimeEnded');
  });

  it('keeps sessions when the app returns in time', () => {
    context.services.appLifecycle.setPhase('background');
    context.services.appLifecycle.setPhase('active');

    expect(getCloseReason()).toBeUndefined();
  });

  it('ends the task when the app returns', () => {
    context.services.appLifecycle.setPhase('background');
    context.services.appLifecycle.setPhase('active');

    expect(context.services.backgroundTime.isTaskRunning).toBe(false);
  });

  it('begins no task without a live session', () => {
    closeSession(context, sessionId, { type: 'user' });
    context.services.appLifecycle.setPhase('background');

    expect(context.services.backgroundTime.isTaskRunning).toBe(false);
  });

  it('ends the task when the last session closes', () => {
    context.services.appLifecycle.setPhase('background');
    closeSession(context, sessionId, { type: 'user' });

    expect(context.services.backgroundTime.isTaskRunning).toBe(false);
  });
});

describe('keep awake', () => {
  it('is off by default', () => {
    expect(context.services.keepAwake.isEnabled).toBe(false);
  });

  it('is on with keepScreenAwake until the last session closes', async () => {
    await updateSettings(context, { keepScreenAwake: true });
    expect(context.services.keepAwake.isEnabled).toBe(true);

    closeSession(context, sessionId, { type: 'user' });
    expect(context.services.keepAwake.isEnabled).toBe(false);
  });
});
