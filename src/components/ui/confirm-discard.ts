import type { Dialogs } from './dialogs';

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
    isDestructive: true,
  });
}
