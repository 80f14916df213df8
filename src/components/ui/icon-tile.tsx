import type { ReactElement } from 'react';
import type { IconComponent } from './icon';
import { Tile } from './tile';

const GLYPH_RATIO = 0.56;

interface IconTileProps {
  icon: IconComponent;
  /** The background, usually one of `TILE_COLORS`. The glyph is white. */
  color: string;
  size?: number;
}

export function IconTile({ icon: Icon, color, size = 38 }: IconTileProps): ReactElement {
  return (
    <Tile color={color} size={size}>
      <Icon size={Math.round(size * GLYPH_RATIO)} color="#ffffff" />
    </Tile>
  );
}
