import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { InputActivityContext } from './input-activity';
import { MAX_FONT_SCALE, Text } from './text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare themed input. Autocorrect, capitals and smart punctuation are off unless overridden. */
export function Input({ className, ...props }: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const reportActivity = use(InputActivityContext);
  return (
    <TextInput
      onChange={reportActivity}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(
        'min-w-0 p-0 font-normal text-[15px] text-foreground outline-none',
        className,
      )}
      {...props}
    />
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  /** `inline` puts the label before the input, `stacked` above it. */
  layout?: 'inline' | 'stacked';
  /** Masks the text and adds a Show button. */
  isSecret?: boolean;
  trailing?: ReactNode;
}

/** A labelled input that fills one row of a `Card`. */
export function TextField({
  label,
  error,
  layout = 'inline',
  isSecret = false,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const isInline = layout === 'inline';
  const labelText = (
    <Text
      aria-hidden
      variant={isInline ? 'body' : 'footnote'}
      tone={error === undefined ? 'muted' : 'destructive'}
      className={isInline ? 'min-w-[100px] pr-3' : '-mb-2 pt-2.5'}
    >
      {label}
    </Text>
  );

  return (
    <View className="px-4">
      {!isInline && labelText}
      <View className="flex-row items-center">
        {isInline && labelText}
        <Input
          aria-label={label}
          accessibilityHint={error}
          secureTextEntry={isSecret && !isRevealed}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={mergeClasses('flex-1 py-3', isInline ? 'min-h-12' : 'min-h-11', className)}
          {...props}
        />
        {isSecret && (
          <IconButton
            label={isRevealed ? 'Hide' : 'Show'}
            icon={isRevealed ? EyeOff : Eye}
            iconSize={18}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-2.5"
          />
        )}
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="footnote" tone="destructive" className="-mt-1 pb-2.5">
          {error}
        </Text>
      )}
    </View>
  );
}
