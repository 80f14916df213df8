import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { useLayout } from '@/components/ui/use-layout';
import { PASSCODE_LENGTH } from '@/domain/lock';
import { useServices } from '@/state/app-context';
import { PasscodeKeypad, type KeypadAction } from './passcode-keypad';

const DOT_INDEXES = Array.from({ length: PASSCODE_LENGTH }, (_, index) => index);
const TALL_WINDOW_HEIGHT = 760;

export interface PasscodeEntryProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  error?: string | null;
  disabled?: boolean;
  extraAction?: KeypadAction;
  footer?: ReactNode;
  /** The digits stay until the promise settles. */
  onComplete: (passcode: string) => Promise<void>;
}

export function PasscodeEntry({
  title,
  message,
  error,
  disabled = false,
  extraAction,
  footer,
  onComplete,
}: PasscodeEntryProps): ReactElement {
  const { haptics } = useServices();
  const { isShort, height } = useLayout();
  const [digits, setDigits] = useState('');
  const isTall = height >= TALL_WINDOW_HEIGHT;

  function changeDigits(text: string): void {
    if (disabled || digits.length === PASSCODE_LENGTH) {
      return;
    }
    const newDigits = text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
    haptics.playEffect('selection');
    setDigits(newDigits);
    if (newDigits.length === PASSCODE_LENGTH) {
      void onComplete(newDigits).finally(() => setDigits(''));
    }
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="grow justify-center p-4"
    >
      <View
        className={mergeClasses(
          'items-center justify-center',
          isShort ? 'flex-row gap-6' : isTall ? 'gap-10' : 'gap-6',
        )}
      >
        <View className="w-full max-w-[300px] shrink items-center">
          <Logo size={isTall ? 64 : 48} />
          <Text role="heading" variant="title" className="mt-4 text-center">
            {title}
          </Text>
          <Text
            aria-live="polite"
            tone={error ? 'destructive' : 'muted'}
            className="mt-1 text-center"
          >
            {error ?? message}
          </Text>
          <View className="mt-5 h-11 flex-row items-center gap-4">
            {DOT_INDEXES.map((index) => (
              <View
                key={index}
                className={mergeClasses(
                  'h-[13px] w-[13px] rounded-full border',
                  index < digits.length
                    ? 'border-primary bg-primary'
                    : 'border-muted bg-transparent',
                )}
              />
            ))}
            {/* Takes digits from a hardware keyboard. */}
            <Input
              autoFocus
              caretHidden
              contextMenuHidden
              secureTextEntry
              aria-label="Passcode"
              inputMode="none"
              submitBehavior="submit"
              showSoftInputOnFocus={false}
              value={digits}
              onChangeText={changeDigits}
              className="absolute inset-0 opacity-0"
            />
          </View>
          {isShort && footer}
        </View>
        <PasscodeKeypad
          keySize={isShort ? 58 : isTall ? 76 : 64}
          disabled={disabled}
          extraAction={extraAction}
          onDigit={(digit) => changeDigits(digits + digit)}
          onDelete={() => changeDigits(digits.slice(0, -1))}
        />
      </View>
      {!isShort && <View className="mt-4 items-center">{footer}</View>}
    </ScrollView>
  );
}
