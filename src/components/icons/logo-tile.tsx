import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { parseHexColor } from '@/theme/color';
import { Tile } from '../ui/tile';
import type { Logo } from './logo';

const MARK_RATIO = 0.6;
/** Perceived brightness, 0 to 255, above which a white mark is hard to see. */
const LIGHT_TILE_BRIGHTNESS = 170;

export function LogoTile({ logo, size }: { logo: Logo; size: number }): ReactElement {
  const [red, green, blue] = parseHexColor(logo.color);
  const isLight = 0.299 * red + 0.587 * green + 0.114 * blue > LIGHT_TILE_BRIGHTNESS;
  const markSize = Math.round(size * MARK_RATIO);

  return (
    <Tile color={logo.color} size={size}>
      <Svg
        width={markSize}
        height={markSize}
        viewBox={`0 0 ${logo.viewBoxSize} ${logo.viewBoxSize}`}
      >
        {logo.paths.map((path, index) => (
          <Path key={index} d={path} fill={isLight ? '#14171e' : '#ffffff'} />
        ))}
      </Svg>
    </Tile>
  );
}
