import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { mergeClasses } from '@/components/ui/class-names';
import { useLayout } from '@/components/ui/use-layout';

interface ReplaceButtonsProps {
  replaceTitle: string;
  onReplace: () => void;
  onCancel: () => void;
}

/** The answers to a changed key or certificate. A short window has space for only one row. */
export function ReplaceButtons({
  replaceTitle,
  onReplace,
  onCancel,
}: ReplaceButtonsProps): ReactElement {
  const { isShort } = useLayout();
  const buttonClasses = isShort ? 'flex-1' : undefined;
  return (
    <View className={mergeClasses('gap-3', isShort && 'flex-row')}>
      <Button title="Cancel" onPress={onCancel} className={buttonClasses} />
      <Button
        title={replaceTitle}
        variant="destructive"
        onPress={onReplace}
        className={buttonClasses}
      />
    </View>
  );
}
