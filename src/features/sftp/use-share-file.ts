import { useToast } from '@/components/ui/toast';
import { useAppContext } from '@/state/app-context';
import { runWithLockGrace } from '@/state/lock/inactivity';

export function useShareFile(): (path: string) => void {
  const context = useAppContext();
  const toast = useToast();
  return (path) => {
    runWithLockGrace(context, () => context.services.sharing.shareFile(path)).catch(() =>
      toast.showError('This file couldn’t be shared. It may have been moved or deleted.'),
    );
  };
}
