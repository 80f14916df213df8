import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from './class-names';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-inset px-px">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onValueChange(option.value)}
            className="min-h-11 flex-1 px-0.5 py-[3px] active:opacity-70"
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-tile px-1',
                isChecked ? 'bg-raised' : 'bg-inset',
              )}
            >
              <Text
                variant="footnote"
                tone={isChecked ? 'foreground' : 'muted'}
                className="text-center font-medium"
              >
                {option.title}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
