import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useLayout } from './use-layout';

interface ScreenProps {
  title: string;
  /** `title` suits a narrow column or a detail pane. */
  titleVariant?: 'display' | 'title';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Adds a Back button before the title. */
  onBack?: () => void;
  /**
   * True wraps `children` in a padded scroll view. False is for a screen with its own list, which
   * pads itself with `useLayout().contentBottomPadding`.
   */
  isScrollable?: boolean;
  children: ReactNode;
  className?: string;
}

/** A tab's screen or one of its columns: a large title below the status bar, then the content. */
export function Screen({
  title,
  titleVariant = 'display',
  actions,
  onBack,
  isScrollable = true,
  children,
  className,
}: ScreenProps): ReactElement {
  const { insets, isShort, contentBottomPadding } = useLayout();
  return (
    <View className={mergeClasses('flex-1', className)} style={{ paddingTop: insets.top }}>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2.5 px-4',
          isShort ? 'min-h-14 py-1.5' : 'min-h-[70px] pb-3.5 pt-3',
        )}
      >
        {onBack && <IconButton label="Back" icon={ChevronLeft} variant="card" onPress={onBack} />}
        <Text
          role="heading"
          variant={isShort ? 'title' : titleVariant}
          numberOfLines={1}
          className="flex-1 pl-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-5 px-4" style={{ paddingBottom: contentBottomPadding }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
