import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { EdgeFade } from '@/components/edge-fade';
import { Text } from '@/components/ui/text';
import { listBreadcrumbs } from '@/domain/file-listing';
import { useTheme } from '@/theme/theme-context';
import { DOCUMENTS_TITLE } from './directory-title';
import type { FileBrowser } from './use-file-browser';

const LABEL_PADDING = 4;
/** In a narrow pane, a long host name leaves space for a path such as /home/deploy. */
const MAX_WIDTHS = { narrowTitle: 112, other: 220 };

interface BreadcrumbsProps {
  browser: FileBrowser;
  isWide: boolean;
}

/** The path of a pane, scrolled so that the current directory shows. */
export function Breadcrumbs({ browser, isWide }: BreadcrumbsProps): ReactElement {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { rootDirectory } = browser.operations;
  const breadcrumbs = [
    { name: browser.title, path: rootDirectory },
    ...(browser.side === 'local' ? [{ name: DOCUMENTS_TITLE, path: rootDirectory }] : []),
    ...listBreadcrumbs(rootDirectory, browser.directory ?? rootDirectory),
  ];
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View className="ml-1 flex-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > LABEL_PADDING)}
        contentContainerClassName="items-center"
      >
        {breadcrumbs.map(({ name, path }, index) => (
          <Fragment key={index}>
            {index > 0 && <ChevronRight size={14} color={colors.muted} />}
            <Pressable
              role="button"
              disabled={browser.directory === null}
              hitSlop={6}
              onPress={() => browser.openDirectory(path)}
              className="min-h-11 min-w-8 items-center justify-center active:opacity-60"
              style={{
                paddingHorizontal: LABEL_PADDING,
                maxWidth: index === 0 && !isWide ? MAX_WIDTHS.narrowTitle : MAX_WIDTHS.other,
              }}
            >
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                variant={index === 0 ? 'label' : 'body'}
                className={index === 0 ? 'max-w-full font-semibold' : 'max-w-full text-[14px]'}
              >
                {name}
              </Text>
            </Pressable>
          </Fragment>
        ))}
      </ScrollView>
      {isScrolled && <EdgeFade edge="left" color={colors.card} />}
    </View>
  );
}
