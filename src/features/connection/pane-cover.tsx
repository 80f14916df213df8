import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { useLayout } from '@/components/ui/use-layout';
import { useViewSize } from '@/components/ui/use-view-size';

const TWO_COLUMN_MIN_WIDTH = 640;
const TWO_COLUMN_MAX_HEIGHT = 500;

/** A pane that is narrower or lower than this shows `summary`. */
const FULL_CONTENT_MIN_SIZE = 240;

interface PaneCoverProps {
  /** Keeps the content visible above a sheet. */
  isTopAligned?: boolean;
  children: ReactNode;
  /** Follows `children`, or lies beside them in a wide, low pane. */
  details: ReactNode;
  /** The buttons. They stay visible while the content scrolls. */
  footer: ReactNode;
  /** Replaces all the rest in a small pane. */
  summary: ReactNode;
}

/** Hides the pane behind centred content. */
export function PaneCover({
  isTopAligned = false,
  children,
  details,
  footer,
  summary,
}: PaneCoverProps): ReactElement {
  const windowSize = useLayout();
  const [paneSize, handleLayout] = useViewSize();
  const { width, height } = paneSize ?? windowSize;
  const hasTwoColumns =
    details !== null && width >= TWO_COLUMN_MIN_WIDTH && height < TWO_COLUMN_MAX_HEIGHT;
  const columnClasses = mergeClasses(
    'max-w-[460px] flex-1',
    isTopAligned ? 'justify-start' : 'justify-center',
  );

  if (Math.min(width, height) < FULL_CONTENT_MIN_SIZE) {
    return (
      <View className="absolute inset-0 justify-center bg-inset" onLayout={handleLayout}>
        {summary}
      </View>
    );
  }
  return (
    <View
      className={mergeClasses(
        'absolute inset-0 flex-row justify-center bg-inset',
        hasTwoColumns && 'px-3',
      )}
      onLayout={handleLayout}
    >
      <View className={columnClasses}>
        <ScrollView alwaysBounceVertical={false} className="grow-0">
          <View className="gap-5 px-5 pb-3 pt-5">
            {children}
            {!hasTwoColumns && details}
          </View>
        </ScrollView>
        <View className="gap-1 px-5 py-2">{footer}</View>
      </View>
      {hasTwoColumns && (
        <View className={columnClasses}>
          <ScrollView alwaysBounceVertical={false} className="grow-0">
            <View className="gap-3 py-3 pr-5">{details}</View>
          </ScrollView>
        </View>
      )}
    </View>
  );
}
