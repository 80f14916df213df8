import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { InputActivityContext } from '@/components/ui/input-activity';
import { OverlayHost } from '@/components/ui/overlay-host';
import { subscribeToInput } from '@/sessions/terminal/terminal-input';
import { useAppContext, type AppContext } from '@/state/app-context';
import { reportActivity, watchInactivity } from '@/state/lock/inactivity';
import { isLockedAtom, isLockEnabledAtom } from '@/state/lock/lock-record';
import { LockScreen } from './lock-screen';

function dismissSystemViews({ store, services }: AppContext): void {
  Keyboard.dismiss();
  if (store.get(isLockedAtom)) {
    services.screenPrivacy.dismissSystemViews();
  }
}

/** Times the user's inactivity in `children`, and covers them while the app is locked. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const context = useAppContext();
  const isEnabled = useAtomValue(isLockEnabledAtom);
  const isLocked = useAtomValue(isLockedAtom);
  // A new key discards the drafts and open sheets that were behind the lock.
  const [eraseCount, setEraseCount] = useState(0);
  const handleActivity = useCallback(() => reportActivity(context), [context]);

  useEffect(() => {
    context.services.screenPrivacy.setCoverEnabled(isEnabled);
    return isEnabled ? watchInactivity(context) : undefined;
  }, [context, isEnabled]);
  useEffect(() => subscribeToInput(context, handleActivity), [context, handleActivity]);
  // Before the Lock screen mounts, because a dismissal also takes the focus from its input.
  useEffect(() => context.store.sub(isLockedAtom, () => dismissSystemViews(context)), [context]);

  return (
    <>
      <View
        key={eraseCount}
        aria-hidden={isLocked}
        collapsable={false}
        onTouchStart={handleActivity}
        onPointerDown={handleActivity}
        className="flex-1"
      >
        <InputActivityContext value={handleActivity}>{children}</InputActivityContext>
      </View>
      {isLocked && (
        <View aria-modal role="dialog" aria-label="Lock screen" className="absolute inset-0">
          <OverlayHost>
            <LockScreen onErased={() => setEraseCount(eraseCount + 1)} />
          </OverlayHost>
        </View>
      )}
    </>
  );
}
