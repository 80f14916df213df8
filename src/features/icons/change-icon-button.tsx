import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { IconPickerSheet } from './icon-picker-sheet';

type ChangeIconButtonProps = Omit<ComponentProps<typeof IconPickerSheet>, 'onClose'>;

export function ChangeIconButton(props: ChangeIconButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Change icon" variant="plain" size="small" onPress={() => setIsOpen(true)} />
      {isOpen && <IconPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
