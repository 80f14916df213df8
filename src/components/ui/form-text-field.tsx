import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof TextField>,
  'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onBlur?: () => void;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={() => {
        onBlur?.();
        markTouched();
      }}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
