import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import type { IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-context';

const DIGIT_ROWS = ['123', '456', '789'];

export interface KeypadAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

interface PasscodeKeypadProps {
  keySize: number;
  disabled: boolean;
  /** Takes the bottom left position. */
  extraAction?: KeypadAction;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PasscodeKeypad({
  keySize,
  disabled,
  extraAction,
  onDigit,
  onDelete,
}: PasscodeKeypadProps): ReactElement {
  const { colors } = useTheme();
  const keyStyle = { width: keySize, height: keySize };
  const rowStyle = { gap: keySize / 3 };
  const keyClasses = 'items-center justify-center rounded-full active:bg-primary/25';

  const renderDigit = (digit: string): ReactElement => (
    <Pressable
      key={digit}
      role="button"
      disabled={disabled}
      onPress={() => onDigit(digit)}
      className={mergeClasses(keyClasses, 'bg-card', disabled && 'opacity-40')}
      style={keyStyle}
    >
      <Text allowFontScaling={false} className="text-[28px] leading-[34px]">
        {digit}
      </Text>
    </Pressable>
  );
  const renderAction = (
    { label, icon: Icon, onPress }: KeypadAction,
    isDisabled = false,
  ): ReactElement => (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClasses(keyClasses, isDisabled && 'opacity-40')}
      style={keyStyle}
    >
      <Icon size={26} color={colors.muted} />
    </Pressable>
  );

  return (
    <View style={{ gap: keySize / 5 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row" style={rowStyle}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row" style={rowStyle}>
        {extraAction ? renderAction(extraAction) : <View style={keyStyle} />}
        {renderDigit('0')}
        {renderAction({ label: 'Delete', icon: Delete, onPress: onDelete }, disabled)}
      </View>
    </View>
  );
}
