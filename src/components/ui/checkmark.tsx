import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';

interface CheckmarkProps {
  isChecked: boolean;
  className?: string;
}

/** The mark of a checkbox. The row or button around it has the role and takes the press. */
export function Checkmark({ isChecked, className }: CheckmarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
        isChecked ? 'border-primary bg-primary' : 'border-muted bg-transparent',
        className,
      )}
    >
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}
