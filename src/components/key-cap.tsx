import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './ui/class-names';
import type { IconComponent } from './ui/icon';
import { Text } from './ui/text';

export const KEY_CAP_SIZE = 44;

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

/** The colour behind key caps. In a light theme `card` is as light as the caps themselves. */
export function useKeyBarColor(): string {
  const { colorScheme, colors } = useTheme();
  return colorScheme === 'dark' ? colors.card : colors.inset;
}

interface KeyCapProps {
  /** The accessible name, and the visible text when there is no `icon`. */
  label: string;
  icon?: IconComponent;
  /** Makes the key a toggle. `locked` adds a bar below the label. */
  toggleState?: 'off' | 'on' | 'locked';
  width?: number;
  onPress: () => void;
  /** Runs at the repeat rate while the key is held. */
  onRepeat?: () => void;
}

/** A key of an on-screen key bar. It never takes focus, so the system keyboard stays open. */
export function KeyCap({
  label,
  icon: Icon,
  toggleState,
  width = KEY_CAP_SIZE,
  onPress,
  onRepeat,
}: KeyCapProps): ReactElement {
  const { colors } = useTheme();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatKey = useEffectEvent(() => onRepeat?.());
  const isOn = toggleState === 'on' || toggleState === 'locked';
  const tone = isOn ? 'onPrimary' : 'foreground';

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    const timer = setInterval(() => repeatKey(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  function startRepeating(): void {
    onPress();
    setIsRepeating(true);
  }

  return (
    <Pressable
      role={toggleState ? 'switch' : 'button'}
      aria-label={toggleState === 'locked' ? `${label}, locked` : label}
      aria-checked={toggleState && isOn}
      tabIndex={-1}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={onRepeat && startRepeating}
      onPressOut={() => setIsRepeating(false)}
      className={mergeClasses(
        'select-none items-center justify-center rounded-key active:opacity-60',
        isOn ? 'bg-primary' : 'bg-raised',
      )}
      style={{ width, height: KEY_CAP_SIZE }}
    >
      {Icon ? (
        <Icon size={18} color={colors[tone]} />
      ) : (
        <Text
          variant="mono"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className={label.length > 4 ? 'text-[12px]' : 'text-[14px]'}
        >
          {label}
        </Text>
      )}
      {toggleState === 'locked' && (
        <View className="absolute bottom-1.5 h-0.5 w-5 rounded-full bg-onPrimary" />
      )}
    </Pressable>
  );
}
