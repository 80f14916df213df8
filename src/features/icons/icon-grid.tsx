import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import type { IconChoice, IconGroup } from './icon-choices';

type GridRow = { heading: string } | { choices: IconChoice[] };

function listGridRows(groups: IconGroup[], columnCount: number): GridRow[] {
  return groups.flatMap(({ title, choices }) => [
    { heading: title },
    ...Array.from({ length: Math.ceil(choices.length / columnCount) }, (_, rowIndex) => ({
      choices: choices.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  ]);
}

interface IconGridProps {
  groups: IconGroup[];
  currentIconRef: string | null;
  renderIcon: (iconRef: string) => ReactElement;
  header: ReactElement | null;
  emptyState: ReactElement;
  onSelect: (iconRef: string) => void;
}

export function IconGrid({
  groups,
  currentIconRef,
  renderIcon,
  header,
  emptyState,
  onSelect,
}: IconGridProps): ReactElement {
  const columnCount = useLayout().isCompact ? 4 : 6;

  const renderChoice = ({ iconRef, title }: IconChoice): ReactElement => (
    <Pressable
      key={iconRef}
      role="radio"
      aria-label={title}
      aria-checked={iconRef === currentIconRef}
      onPress={() => onSelect(iconRef)}
      className={mergeClasses(
        'items-center gap-1.5 rounded-button border-2 px-0.5 py-2 active:bg-foreground/10',
        iconRef === currentIconRef ? 'border-primary' : 'border-transparent',
      )}
      style={{ width: `${100 / columnCount}%` }}
    >
      {renderIcon(iconRef)}
      <Text variant="caption" tone="muted" numberOfLines={2} className="text-center">
        {title}
      </Text>
    </Pressable>
  );

  return (
    <FlashList
      data={listGridRows(groups, columnCount)}
      getItemType={(row) => ('heading' in row ? 'heading' : 'choices')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) =>
        'heading' in item ? (
          <Text role="heading" variant="overline" tone="muted" className="px-1 pb-1.5 pt-4">
            {item.heading}
          </Text>
        ) : (
          <View className="flex-row">{item.choices.map(renderChoice)}</View>
        )
      }
    />
  );
}
