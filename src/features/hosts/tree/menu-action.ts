import type { IconComponent } from '@/components/ui/icon';
import type { ContextMenuAction } from '@/services/context-menu';

/** An entry of both the native long-press menu and the sheet behind the More button. */
export interface MenuAction extends ContextMenuAction {
  icon: IconComponent;
}
