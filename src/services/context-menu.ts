import type { ReactNode } from 'react';

export interface ContextMenuAction {
  title: string;
  /** The SF Symbol shown on iOS. */
  symbolName: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

/** The props of the view that opens the system's menu when `children` is long-pressed. */
export interface ContextMenuProps {
  title: string;
  actions: ContextMenuAction[];
  children: ReactNode;
}
