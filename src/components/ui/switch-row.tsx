import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/theme/tokens';
import { mergeClasses } from './class-names';
import { Row } from './row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row that is a switch as a whole, so that the touch target is the full row. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const track = (
    <View
      className={mergeClasses(
        'h-[31px] w-[51px] items-start rounded-full p-0.5',
        value ? 'bg-primary' : 'bg-muted/40',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[27px] w-[27px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="active:bg-foreground/10"
    >
      <Row title={title} subtitle={subtitle} trailing={track} disabled={disabled} />
    </Pressable>
  );
}
