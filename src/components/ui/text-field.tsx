import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {
  startTransition,
  use,
  useOptimistic,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { InputActivityContext } from './input-activity';
import { useInputFocusReport } from './input-focus';
import { MAX_FONT_SCALE, Text } from './text';
import { useAnnouncement } from './use-announcement';

/** iOS makes the selection colour translucent itself. Android draws it as given, behind the text. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare themed input. Autocorrect, capitals and smart punctuation are off unless overridden. */
export function Input({
  value,
  onChangeText,
  onFocus,
  onBlur,
  className,
  ...props
}: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const reportActivity = use(InputActivityContext);
  const reportFocus = useInputFocusReport();
  // A sheet's portal delivers a new `value` one commit late. React Native would write the old one
  // back to the native field, which moves the caret and ends an input method's composition.
  const [shownValue, showTypedText] = useOptimistic(value);

  function handleChangeText(text: string): void {
    startTransition(() => showTypedText(text));
    onChangeText?.(text);
  }

  return (
    <TextInput
      value={shownValue}
      onChangeText={handleChangeText}
      onChange={reportActivity}
      onFocus={(event) => {
        reportFocus(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        reportFocus(false);
        onBlur?.(event);
      }}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.muted}
      selectionColor={applyOpacity(colors.primary, SELECTION_OPACITY)}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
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
  useAnnouncement(error);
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
