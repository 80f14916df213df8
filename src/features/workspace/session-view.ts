import type { ComponentType } from 'react';
import type { SheetAction } from '@/components/ui/action-sheet';
import type { Dialogs } from '@/components/ui/dialogs';
import type { IconComponent } from '@/components/ui/icon';
import type { Toast } from '@/components/ui/toast';
import type { Tab } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';

export interface PaneProps {
  sessionId: string;
  tab: Tab;
  /** This is the active pane of the visible tab, and no other screen covers it. */
  isActive: boolean;
}

/** What an action uses to ask or tell the user. */
export interface Overlays {
  dialogs: Dialogs;
  toast: Toast;
}

export interface SessionAction extends SheetAction {
  icon: IconComponent;
  /** A wide tab strip shows the action as a button. The More menu always lists it. */
  isInToolbar?: boolean;
}

/** How the workspace presents one kind of session. */
export interface SessionView {
  icon: IconComponent;
  /** Fills the pane's frame, and includes the `ConnectionOverlay`. */
  Pane: ComponentType<PaneProps>;
  isSplittable: boolean;
  hasKeyBar: boolean;
  /** While the workspace is in front, the pane covers the navigator and the tab strip. */
  isFullScreen: boolean;
  listActions: (context: AppContext, overlays: Overlays, sessionId: string) => SessionAction[];
  /** Asks the user if closing would lose work, and resolves false to keep the tab. */
  confirmClose?: (context: AppContext, dialogs: Dialogs, sessionId: string) => Promise<boolean>;
}
