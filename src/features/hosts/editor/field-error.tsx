import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="footnote" tone="destructive" className="px-1">
      {message}
    </Text>
  );
}
