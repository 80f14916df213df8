import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';
import { useLayout } from './use-layout';

/** Leaves a field's error line visible above the keyboard. */
const KEYBOARD_CLEARANCE = 40;
const HEADER_HEIGHT = 72;
const FOOTER_HEIGHT = 75;
/** Fits an empty state with its button. */
const MIN_HEIGHT = 420;

interface EditorSheetProps {
  title: string;
  /** Called by Close, the backdrop and Android's Back. The sheet is open while mounted. */
  onClose: () => void;
  /** Adds the round Save button. */
  onSave?: () => void;
  isSaving?: boolean;
  /** Takes the Save button's position. */
  action?: ReactNode;
  /** True wraps `children` in a padded scroll view; false is for a sheet with its own list. */
  isScrollable?: boolean;
  /** The estimated height of a short list, so that the sheet is not mostly empty. */
  contentHeight?: number;
  /** Stays visible under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form or a long list: full height in a compact window, centred in a regular one. */
export function EditorSheet({
  title,
  onClose,
  onSave,
  isSaving,
  action,
  isScrollable = true,
  contentHeight = Infinity,
  footer,
  children,
}: EditorSheetProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <SheetFrame
      label={title}
      variant="editor"
      maxHeight={Math.max(MIN_HEIGHT, contentHeight + HEADER_HEIGHT + (footer ? FOOTER_HEIGHT : 0))}
      avoidsKeyboard={!isScrollable}
      onClose={onClose}
    >
      <View
        className={mergeClasses('flex-row items-center gap-3 px-4', isShort ? 'py-2' : 'py-3.5')}
      >
        <IconButton label="Close" icon={X} variant="card" onPress={onClose} />
        <Text role="heading" variant="headline" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-11 items-end">
          {onSave && (
            <IconButton
              label="Save"
              icon={Check}
              variant="primary"
              isBusy={isSaving}
              onPress={onSave}
            />
          )}
          {action}
        </View>
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-5 px-4 pb-6">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
    </SheetFrame>
  );
}
