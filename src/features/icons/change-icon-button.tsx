import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useAppContext } from '@/state/app-context';
import { retainImages } from '@/state/custom-images';
import { IconPickerSheet } from './icon-picker-sheet';

type ChangeIconButtonProps = Omit<ComponentProps<typeof IconPickerSheet>, 'onClose'>;

/** Mount it for as long as the draft exists: unused images are deleted when it unmounts. */
export function ChangeIconButton(props: ChangeIconButtonProps): ReactElement {
  const context = useAppContext();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const releaseImages = retainImages(context);
    return () => void releaseImages();
  }, [context]);

  return (
    <>
      <Button title="Change icon" variant="plain" size="small" onPress={() => setIsOpen(true)} />
      {isOpen && <IconPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
