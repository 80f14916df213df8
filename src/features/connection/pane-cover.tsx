import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';

const COLUMN_CLASSES = 'w-full max-w-[460px] self-center px-5';

interface PaneCoverProps {
  /** Keeps the content visible above a bottom sheet. */
  isTopAligned?: boolean;
  /** The buttons. They stay visible when a small pane makes `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** Hides the pane behind one centred column. */
export function PaneCover({
  isTopAligned = false,
  footer,
  children,
}: PaneCoverProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'absolute inset-0 bg-inset',
        isTopAligned ? 'justify-start' : 'justify-center',
      )}
    >
      <ScrollView alwaysBounceVertical={false} className="grow-0">
        <View className={mergeClasses(COLUMN_CLASSES, 'gap-5 pb-3 pt-5')}>{children}</View>
      </ScrollView>
      <View className={mergeClasses(COLUMN_CLASSES, 'gap-1 py-2')}>{footer}</View>
    </View>
  );
}
