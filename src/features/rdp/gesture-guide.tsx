import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import type { Point } from '@/domain/geometry';
import type { Settings } from '@/domain/settings';
import { useTheme } from '@/theme/theme-context';

const GLYPH_SIZE = { width: 64, height: 44 };

interface GestureTile {
  title: string;
  instruction: string;
  fingers: Point[];
  /** Draws a ring around each finger, for a tap or a hold. */
  hasRings?: boolean;
  /** SVG path data of the movement. */
  arrows?: string;
}

const CENTER = { x: 32, y: 22 };
const FOUR_ARROWS = 'M28 7l4-4 4 4M28 37l4 4 4-4M17 18l-4 4 4 4M47 18l4 4-4 4';

const RIGHT_CLICK: GestureTile = {
  title: 'Right-click',
  instruction: 'Hold, or tap with two fingers',
  fingers: [
    { x: 18, y: 22 },
    { x: 46, y: 22 },
  ],
  hasRings: true,
};
const DRAG: GestureTile = {
  title: 'Drag',
  instruction: 'Hold, then slide',
  fingers: [{ x: 19, y: 22 }],
  hasRings: true,
  arrows: 'M37 22h19M51 17l5 5-5 5',
};
const SCROLL: GestureTile = {
  title: 'Scroll',
  instruction: 'Slide with two fingers',
  fingers: [
    { x: 23, y: 22 },
    { x: 41, y: 22 },
  ],
  arrows: 'M27 8l5-5 5 5M27 36l5 5 5-5',
};
const ZOOM: GestureTile = {
  title: 'Zoom',
  instruction: 'Pinch in or out',
  fingers: [
    { x: 25, y: 28 },
    { x: 39, y: 16 },
  ],
  arrows: 'M43 4h7v7M21 40h-7v-7',
};

const TILES_BY_MODE: Record<Settings['rdpPointerMode'], GestureTile[]> = {
  touch: [
    { title: 'Click', instruction: 'Tap the item', fingers: [CENTER], hasRings: true },
    RIGHT_CLICK,
    DRAG,
    SCROLL,
    ZOOM,
    { title: 'Pan', instruction: 'Slide while zoomed in', fingers: [CENTER], arrows: FOUR_ARROWS },
  ],
  trackpad: [
    { title: 'Click', instruction: 'Tap anywhere', fingers: [CENTER], hasRings: true },
    RIGHT_CLICK,
    DRAG,
    SCROLL,
    ZOOM,
    { title: 'Point', instruction: 'Slide one finger', fingers: [CENTER], arrows: FOUR_ARROWS },
  ],
};

export function GestureGuide({ mode }: { mode: Settings['rdpPointerMode'] }): ReactElement {
  const { isShort } = useLayout();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES_BY_MODE[mode].map((tile) => (
        <View
          key={tile.title}
          accessible
          className={`grow basis-[30%] items-center rounded-card bg-card px-1.5 ${isShort ? 'py-1.5' : 'py-3'}`}
        >
          <GestureGlyph {...tile} />
          <Text variant="footnote" className="mt-1 text-center font-semibold">
            {tile.title}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {tile.instruction}
          </Text>
        </View>
      ))}
    </View>
  );
}

function GestureGlyph({ fingers, hasRings, arrows }: GestureTile): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...GLYPH_SIZE}>
      {fingers.map(({ x, y }) => (
        <G key={x} fill={colors.primary}>
          {hasRings && <Circle cx={x} cy={y} r={13} opacity={0.22} />}
          <Circle cx={x} cy={y} r={7} />
        </G>
      ))}
      {arrows !== undefined && (
        <Path
          d={arrows}
          fill="none"
          stroke={colors.muted}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
