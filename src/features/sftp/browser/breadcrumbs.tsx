import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { listBreadcrumbs } from '@/domain/file-listing';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/theme-context';
import { DOCUMENTS_TITLE } from './pane-transfers';
import type { FileBrowser } from './use-file-browser';

/** The path of a pane, scrolled so that the current directory shows. */
export function Breadcrumbs({ browser }: { browser: FileBrowser }): ReactElement {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const { rootDirectory } = browser.operations;
  const breadcrumbs = [
    { name: browser.title, path: rootDirectory },
    ...(browser.side === 'local' ? [{ name: DOCUMENTS_TITLE, path: rootDirectory }] : []),
    ...listBreadcrumbs(rootDirectory, browser.directory ?? rootDirectory),
  ];
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        contentContainerClassName="items-center pl-1"
      >
        {breadcrumbs.map(({ name, path }, index) => (
          <Fragment key={index}>
            {index > 0 && <ChevronRight size={14} color={colors.muted} />}
            <Pressable
              role="button"
              disabled={browser.directory === null}
              hitSlop={6}
              onPress={() => browser.openDirectory(path)}
              className="min-h-11 min-w-8 max-w-[220px] items-center justify-center px-1.5 active:opacity-60"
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
      <LinearGradient
        colors={[colors.card, applyOpacity(colors.card, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Softens the edge where the start of a long path scrolls out of view.
  fade: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 10, pointerEvents: 'none' },
});
