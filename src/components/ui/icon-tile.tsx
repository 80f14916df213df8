import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconComponent } from './icon';

export const TILE_RADIUS_RATIO = 0.29;
const GLYPH_RATIO = 0.56;

interface IconTileProps {
  icon: IconComponent;
  /** The background, usually one of `TILE_COLORS`. The glyph is white. */
  color: string;
  size?: number;
}

export function IconTile({ icon: Icon, color, size = 38 }: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * TILE_RADIUS_RATIO,
        backgroundColor: color,
      }}
    >
      <Icon size={Math.round(size * GLYPH_RATIO)} color="#ffffff" />
    </View>
  );
}
