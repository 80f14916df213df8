import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { computeGeometry, type Frame } from '@/domain/split-layout';
import { sessionsAtom } from '@/sessions/connection/session-atoms';
import { resizeSplit } from '@/sessions/workspace/panes';
import type { Tab } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { HideableView } from './hideable-view';
import { getSessionView } from './session-views';
import { SplitDivider } from './split-divider';
import { PANE_GAP } from './workspace-geometry';

interface TabPanesProps {
  tab: Tab;
  area: Frame;
  isActiveTab: boolean;
  isWorkspaceShown: boolean;
}

/** A tab's panes as flat siblings keyed by session id, so that no layout change remounts one. */
export function TabPanes({
  tab,
  area,
  isActiveTab,
  isWorkspaceShown,
}: TabPanesProps): ReactElement {
  const context = useAppContext();
  const sessions = useAtomValue(sessionsAtom);
  const { Pane } = getSessionView(tab.kind);
  const { panes, dividers } = computeGeometry(tab.layout, area, PANE_GAP);

  // In creation order, which never changes: moving a mounted view can reload its page.
  const orderedPanes = sessions.flatMap(({ id }) => panes.filter((pane) => pane.sessionId === id));

  return (
    <>
      {orderedPanes.map(({ sessionId, frame }) => {
        const isActivePane = sessionId === tab.activeSessionId;
        return (
          <HideableView
            key={sessionId}
            isVisible={isActiveTab && (isActivePane || !tab.isMaximized)}
            style={{ position: 'absolute', ...(isActivePane && tab.isMaximized ? area : frame) }}
          >
            <Pane
              sessionId={sessionId}
              tab={tab}
              isActive={isWorkspaceShown && isActiveTab && isActivePane}
            />
          </HideableView>
        );
      })}
      {isActiveTab &&
        !tab.isMaximized &&
        dividers.map((divider) => (
          <SplitDivider
            key={divider.path.join()}
            divider={divider}
            onRatioChange={(ratio) => resizeSplit(context, tab.id, divider.path, ratio)}
          />
        ))}
    </>
  );
}
