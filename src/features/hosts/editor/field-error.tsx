import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" variant="footnote" tone="destructive" className="px-1">
      {message}
    </Text>
  );
}
