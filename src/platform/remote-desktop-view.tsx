import type { ReactElement } from 'react';
import type { MouseButton } from '@/services/rdp-client';
import type { RemoteDesktopViewProps } from '@/services/remote-desktop-view';
import { RdpView } from '../../modules/rdp-view/src/native-view';

const BUTTONS_BY_BIT_INDEX: MouseButton[] = ['left', 'right', 'middle'];

function getButtons(buttonMask: number): MouseButton[] {
  return BUTTONS_BY_BIT_INDEX.filter((_, bitIndex) => (buttonMask & (1 << bitIndex)) !== 0);
}

export function NativeRemoteDesktopView({
  onKey,
  onKeyboardBlur,
  onMouse,
  onWheel,
  ...props
}: RemoteDesktopViewProps): ReactElement {
  return (
    <RdpView
      {...props}
      onRawKey={({ nativeEvent: { hidUsage, isDown } }) => onKey({ hidUsage, isDown })}
      onKeyboardBlur={() => onKeyboardBlur()}
      onRawMouse={({ nativeEvent: { xFraction, yFraction, buttonMask } }) =>
        onMouse({ xFraction, yFraction, buttons: getButtons(buttonMask) })
      }
      onRawWheel={({ nativeEvent: { deltaX, deltaY } }) => onWheel({ deltaX, deltaY })}
    />
  );
}
