import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { EditTracker, PADDING } from '@/domain/edit-tracker';
import type { DesktopKeyboard } from '@/sessions/rdp/desktop-keyboard';
import { useTheme } from '@/theme/theme-context';

const END_OF_PADDING = { start: PADDING.length, end: PADDING.length };

/**
 * React Native ignores a new `value` if the user has typed in the meantime. `text` then still
 * continues `previousText`, which a new tracker would send a second time.
 */
function isResetIgnored(previousText: string, text: string): boolean {
  return previousText.length > PADDING.length && text.startsWith(previousText.slice(0, -1));
}

/** An invisible field that holds the system keyboard open, and sends each edit to the desktop. */
export function TypingField({ keyboard }: { keyboard: DesktopKeyboard }): ReactElement {
  const { colorScheme } = useTheme();
  const trackerRef = useRef(new EditTracker());
  const previousTextRef = useRef(PADDING);
  const [value, setValue] = useState(PADDING);

  function handleEdit(text: string): void {
    if (trackerRef.current.needsReset && !isResetIgnored(previousTextRef.current, text)) {
      trackerRef.current = new EditTracker();
    }
    previousTextRef.current = text;
    for (const input of trackerRef.current.update(text)) {
      if (input.kind === 'key') {
        keyboard.pressKeys(input.key === 'Enter' ? 'Enter' : 'Backspace');
      } else {
        keyboard.typeText(input.text);
      }
    }
    setValue(trackerRef.current.needsReset ? PADDING : text);
  }

  return (
    <TextInput
      aria-label="Remote desktop input"
      value={value}
      // Setting the selection during typing would end an input method's composition.
      selection={value === PADDING ? END_OF_PADDING : undefined}
      onChangeText={handleEdit}
      // Enter is then an edit like any other, and needs no reset of the field.
      multiline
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
