import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export const TILE_RADIUS_RATIO = 0.29;

interface TileProps {
  color: string;
  size: number;
  children: ReactNode;
}

/** A decorative rounded square with `children` in its centre. */
export function Tile({ color, size, children }: TileProps): ReactElement {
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
      {children}
    </View>
  );
}
