import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';

interface PaneCoverProps {
  /** Keeps the content visible above a bottom sheet. */
  isTopAligned?: boolean;
  children: ReactNode;
}

/** Hides the pane behind one centred column, which scrolls in a small split. */
export function PaneCover({ isTopAligned = false, children }: PaneCoverProps): ReactElement {
  return (
    <View className="absolute inset-0 bg-inset">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View
          className={mergeClasses(
            'grow items-center px-5 py-6',
            isTopAligned ? 'justify-start' : 'justify-center',
          )}
        >
          <View className="w-full max-w-[420px] gap-5">{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}
