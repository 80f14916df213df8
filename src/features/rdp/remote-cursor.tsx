import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getScale, toAreaPoint } from '@/domain/desktop-viewport';
import { encodePngDataUri } from '@/domain/png';
import type { RdpCursor } from '@/services/rdp-client';
import type { DesktopState } from '@/sessions/rdp/desktop-state';

const ARROW = { width: 14, height: 21, hotspot: { x: 1, y: 1 } };
/** In points. A large desktop that is scaled to fit would otherwise lose its cursor. */
const MIN_CURSOR_HEIGHT = 18;

/** Drawn on the device, so that it follows a finger without waiting for the server. */
export function RemoteCursor({ state }: { state: DesktopState }): ReactElement | null {
  const cursor = useAtomValue(state.cursorAtom);
  const viewport = useAtomValue(state.viewportAtom);
  const { x, y } = toAreaPoint(viewport, useAtomValue(state.pointerPositionAtom));
  if (cursor.kind === 'hidden') {
    return null;
  }
  const { width, height, hotspot } = cursor.kind === 'image' ? cursor : ARROW;
  const scale =
    cursor.kind === 'image' ? Math.max(getScale(viewport), MIN_CURSOR_HEIGHT / height) : 1;

  return (
    <View
      aria-hidden
      testID="remote-cursor"
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        width: width * scale,
        height: height * scale,
        transform: [{ translateX: x - hotspot.x * scale }, { translateY: y - hotspot.y * scale }],
      }}
    >
      <CursorShape cursor={cursor} />
    </View>
  );
}

/** Memoised, so that an image is encoded once and not on each move. */
const CursorShape = memo(function CursorShape({ cursor }: { cursor: RdpCursor }): ReactElement {
  if (cursor.kind === 'image') {
    const uri = encodePngDataUri(cursor, cursor.pixels);
    return <Image source={{ uri }} fadeDuration={0} resizeMode="stretch" style={{ flex: 1 }} />;
  }
  return (
    <Svg width={ARROW.width} height={ARROW.height}>
      <Path
        d="M1 1v16l4-3.6 2.7 6.3 2.6-1.1-2.7-6.2H13z"
        fill="#ffffff"
        stroke="#000000"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
