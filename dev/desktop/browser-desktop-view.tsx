import { useEffect, useRef, type KeyboardEvent, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MouseButton } from '@/services/rdp-client';
import type { RemoteDesktopViewProps } from '@/services/remote-desktop-view';
import { useServices } from '@/state/app-context';
import { FakeRemoteDesktopView } from '../remote-desktop-view.fake';
import { FrameCanvas } from './frame-canvas';
import { FrameSourceRdpClient } from './frame-source';
import { HID_USAGES_BY_CODE } from './hid-usages';

/** In the order of the bits of `PointerEvent.buttons`. */
const MOUSE_BUTTONS: MouseButton[] = ['left', 'right', 'middle'];
const PIXELS_PER_WHEEL_NOTCH = 100;

/** On a device a tap never moves the keyboard focus to a key, a toolbar or the desktop. */
function keepFocus(event: MouseEvent): void {
  if (
    event.target instanceof Element &&
    event.target.closest('[role=toolbar], [role=application]')
  ) {
    event.preventDefault();
  }
}

/** Shows the real engine or the stand-in, and reports the browser's keyboard and mouse. */
export function BrowserDesktopView(props: RemoteDesktopViewProps): ReactElement {
  const { framebufferId, isPaused, capturesKeyboard, style } = props;
  const { rdp } = useServices();
  const elementRef = useRef<HTMLDivElement>(null);
  const liveConnection =
    rdp instanceof FrameSourceRdpClient && rdp.connectionsByFramebufferId.get(framebufferId);

  useEffect(() => {
    const element = elementRef.current;
    if (capturesKeyboard) {
      element?.focus({ preventScroll: true });
    } else {
      element?.blur();
    }
    const controller = new AbortController();
    document.addEventListener('mousedown', (event) => keepFocus(event), controller);
    return () => controller.abort();
  }, [capturesKeyboard]);

  function reportKey(event: KeyboardEvent): void {
    const hidUsage = HID_USAGES_BY_CODE.get(event.code);
    if (hidUsage !== undefined) {
      event.preventDefault();
      props.onKey({ hidUsage, isDown: event.type === 'keydown' });
    }
  }

  function reportMouse(event: PointerEvent): void {
    if (event.pointerType === 'mouse') {
      const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
      props.onMouse({
        xFraction: (event.clientX - left) / width,
        yFraction: (event.clientY - top) / height,
        buttons: MOUSE_BUTTONS.filter((_, bitIndex) => event.buttons & (1 << bitIndex)),
      });
    }
  }

  return (
    <View style={style}>
      {liveConnection ? (
        <FrameCanvas key={framebufferId} connection={liveConnection} isPaused={isPaused} />
      ) : (
        <FakeRemoteDesktopView framebufferId={framebufferId} style={StyleSheet.absoluteFill} />
      )}
      <div
        ref={elementRef}
        tabIndex={-1}
        style={{
          position: 'absolute',
          inset: 0,
          outline: 'none',
          cursor: isPaused ? 'auto' : 'none',
        }}
        onKeyDown={reportKey}
        onKeyUp={reportKey}
        onBlur={() => props.onKeyboardBlur()}
        onPointerDown={reportMouse}
        onPointerMove={reportMouse}
        onPointerUp={reportMouse}
        onContextMenu={(event) => event.preventDefault()}
        onWheel={({ deltaX, deltaY }) =>
          props.onWheel({
            deltaX: deltaX / PIXELS_PER_WHEEL_NOTCH,
            deltaY: deltaY / PIXELS_PER_WHEEL_NOTCH,
          })
        }
      />
    </View>
  );
}
