import { useToast } from './toast';

/** Returns a function that runs `action` and shows a toast if it rejects. */
export function useFailureToast(): (action: () => Promise<unknown>) => Promise<void> {
  const toast = useToast();
  return async (action) => {
    try {
      await action();
    } catch {
      toast.showError(
        'That couldn’t be saved, so nothing changed. Check the device’s free space and try again.',
      );
    }
  };
}
