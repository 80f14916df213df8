import { useState, type ReactElement } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Card } from './card';
import { Sheet } from './sheet';
import { TextField } from './text-field';

export interface TextRequest {
  title: string;
  subtitle?: string;
  label: string;
  initialValue?: string;
  /** Shown until `initialValue` is edited. It does not prevent another submission. */
  initialError?: string;
  placeholder?: string;
  confirmTitle: string;
  /** Returns the message that keeps the sheet open, or null when `text` is acceptable. */
  getError?: (text: string) => string | null;
}

export function TextPromptSheet({
  title,
  subtitle,
  label,
  initialValue = '',
  initialError,
  placeholder,
  confirmTitle,
  getError,
  onAnswer,
}: TextRequest & { onAnswer: (text: string | null) => void }): ReactElement {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getError?.(text) ?? undefined;
  const uneditedError = text === initialValue ? initialError : undefined;

  function submitText(): void {
    setHasSubmitted(true);
    if (error === undefined) {
      onAnswer(text);
    }
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => onAnswer(null)}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" onPress={() => onAnswer(null)} />
          <Button title={confirmTitle} onPress={submitText} />
        </ButtonRow>
      }
    >
      <Card>
        <TextField
          autoFocus
          selectTextOnFocus
          layout="stacked"
          label={label}
          placeholder={placeholder}
          value={text}
          error={hasSubmitted ? error : uneditedError}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      </Card>
    </Sheet>
  );
}
