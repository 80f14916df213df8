import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#3f8cff" />
          <Stop offset="1" stopColor="#16b8a0" />
        </LinearGradient>
      </Defs>
      <Rect width={48} height={48} rx={13} fill={`url(#${gradientId})`} />
      <Path
        d="M14 15l11 9-11 9M27 33h8"
        fill="none"
        stroke="#ffffff"
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={15} r={3.4} fill="#ffffff" />
      <Circle cx={25} cy={24} r={3.4} fill="#ffffff" />
      <Circle cx={14} cy={33} r={3.4} fill="#ffffff" />
    </Svg>
  );
}
