import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Four solid panes, as on the key. */
export function WindowsKeyIcon({ size, color }: { size?: number; color?: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M2 2h9v9H2zM13 2h9v9h-9zM2 13h9v9H2zM13 13h9v9h-9z" fill={color} />
    </Svg>
  );
}
