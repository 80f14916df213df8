import { useAtomValue } from 'jotai';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { getScale } from '@/domain/desktop-viewport';
import type { Desktop } from '@/sessions/rdp/desktop';
import { useServices } from '@/state/app-context';
import { RemoteCursor } from './remote-cursor';

const CLOSED_OPACITY = 0.55;

interface DesktopSurfaceProps {
  desktop: Desktop;
  framebufferId: number;
  isOpen: boolean;
  isVisible: boolean;
  takesInput: boolean;
  capturesKeyboard: boolean;
}

/** The remote picture and cursor, under zoom and pan, with the gesture that reports touches. */
export function DesktopSurface(props: DesktopSurfaceProps): ReactElement {
  const { desktop, isOpen, takesInput } = props;

  const touchGesture = useMemo(() => {
    const { touchRecognizer } = desktop.pointer;
    // It never activates, which would cancel the mouse events that the picture's view receives.
    return Gesture.Pan()
      .manualActivation(true)
      .runOnJS(true)
      .enabled(takesInput)
      .onTouchesDown(({ pointerType, changedTouches }) => {
        if (pointerType !== PointerType.MOUSE) {
          touchRecognizer.addTouches(changedTouches);
        }
      })
      .onTouchesMove(({ changedTouches }) => touchRecognizer.moveTouches(changedTouches))
      .onTouchesUp(({ changedTouches }) => touchRecognizer.removeTouches(changedTouches))
      .onTouchesCancelled(() => touchRecognizer.cancelTouches());
  }, [desktop, takesInput]);

  useEffect(() => (takesInput ? () => desktop.releaseInput() : undefined), [desktop, takesInput]);

  return (
    <GestureDetector gesture={touchGesture}>
      <View
        collapsable={false}
        role="application"
        aria-label="Remote desktop"
        className="flex-1 overflow-hidden"
        style={{ opacity: isOpen ? 1 : CLOSED_OPACITY }}
        onLayout={({ nativeEvent: { layout } }) => desktop.screen.setArea(layout)}
      >
        <DesktopPicture {...props} />
        {isOpen && <RemoteCursor state={desktop.state} />}
      </View>
    </GestureDetector>
  );
}

function DesktopPicture({
  desktop: { state, keyboard, pointer },
  framebufferId,
  isOpen,
  isVisible,
  takesInput,
  capturesKeyboard,
}: DesktopSurfaceProps): ReactElement {
  const { RemoteDesktopView } = useServices();
  const viewport = useAtomValue(state.viewportAtom);
  const { desktop: size, origin, zoom } = viewport;
  const fitScale = getScale({ ...viewport, zoom: 1 });

  return (
    <RemoteDesktopView
      framebufferId={framebufferId}
      isPaused={!isVisible || !isOpen}
      capturesKeyboard={capturesKeyboard}
      // Zoom and pan are a transform, so that a gesture causes no layout.
      style={{
        position: 'absolute',
        width: size.width * fitScale,
        height: size.height * fitScale,
        transformOrigin: 'top left',
        transform: [{ translateX: origin.x }, { translateY: origin.y }, { scale: zoom }],
      }}
      onKey={(event) => capturesKeyboard && keyboard.handleHardwareKey(event)}
      onKeyboardBlur={() => keyboard.releaseAllKeys()}
      onMouse={(event) => takesInput && pointer.handleMouse(event)}
      onWheel={(event) => takesInput && pointer.handleWheel(event)}
    />
  );
}
