import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { EditTracker, PADDING } from '@/domain/edit-tracker';
import type { DesktopKeyboard } from '@/sessions/rdp/desktop-keyboard';
import { useTheme } from '@/theme/theme-context';

const END_OF_PADDING = { start: PADDING.length, end: PADDING.length };

/** An invisible field that holds the system keyboard open, and sends each edit to the desktop. */
export function TypingField({ keyboard }: { keyboard: DesktopKeyboard }): ReactElement {
  const { colorScheme } = useTheme();
  const trackerRef = useRef(new EditTracker());
  const [value, setValue] = useState(PADDING);

  function resetField(): void {
    trackerRef.current = new EditTracker();
    setValue(PADDING);
  }

  function handleEdit(text: string): void {
    for (const input of trackerRef.current.update(text)) {
      if (input.kind === 'key') {
        keyboard.pressKeys(input.key === 'Enter' ? 'Enter' : 'Backspace');
      } else {
        keyboard.typeText(input.text);
      }
    }
    if (trackerRef.current.needsReset) {
      resetField();
    } else {
      setValue(text);
    }
  }

  return (
    <TextInput
      aria-label="Remote desktop input"
      value={value}
      // Setting the selection during typing would end an input method's composition.
      selection={value === PADDING ? END_OF_PADDING : undefined}
      onChangeText={handleEdit}
      onSubmitEditing={() => {
        keyboard.pressKeys('Enter');
        resetField();
      }}
      submitBehavior="submit"
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      caretHidden
      contextMenuHidden
      keyboardAppearance={colorScheme}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
