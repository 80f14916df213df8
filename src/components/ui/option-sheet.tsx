import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { Card } from './card';
import { Row } from './row';
import { Sheet } from './sheet';

interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Called before `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** Picks one of a few options. The list is not virtualised. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title="Cancel" variant="secondary" onPress={onClose} />}
    >
      {options.length > 0 && (
        <Card>
          {options.map(({ value: optionValue, ...rowProps }) => (
            <Row
              key={String(optionValue)}
              {...rowProps}
              isChecked={optionValue === value}
              onPress={() => {
                onSelect(optionValue);
                onClose();
              }}
            />
          ))}
        </Card>
      )}
      {children}
    </Sheet>
  );
}
