import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { ButtonStack } from './button-stack';
import { Sheet } from './sheet';
import { Text } from './text';

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  /** Text that is shown verbatim in a monospaced block, such as a URL or a command. */
  detail?: string;
  choices: readonly { value: Value; title: string; isDestructive?: boolean }[];
  cancelTitle?: string;
}

interface ChoiceSheetProps<Value> extends ChoiceRequest<Value> {
  onAnswer: (value: Value | null) => void;
}

export function ChoiceSheet<Value>({
  title,
  message,
  detail,
  choices,
  cancelTitle = 'Cancel',
  onAnswer,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(null)}
      footer={
        <ButtonStack>
          {choices.map((choice, index) => (
            <Button
              key={choice.title}
              title={choice.title}
              variant={choice.isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
              onPress={() => onAnswer(choice.value)}
            />
          ))}
          <Button title={cancelTitle} variant="secondary" onPress={() => onAnswer(null)} />
        </ButtonStack>
      }
    >
      {message !== undefined && (
        <Text tone="muted" className="-mt-2">
          {message}
        </Text>
      )}
      {detail !== undefined && (
        <View className="rounded-button bg-card px-4 py-3">
          <Text variant="mono">{detail}</Text>
        </View>
      )}
    </Sheet>
  );
}
