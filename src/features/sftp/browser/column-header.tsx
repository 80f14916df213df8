import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import type { SortKey, SortOrder } from '@/domain/file-listing';
import { useTheme } from '@/theme/theme-context';
import { SORT_TITLES, type Columns } from './columns';

/** Brings the low row's touch targets to 44 points. */
const HIT_SLOP = { top: 4, bottom: 8 };

interface ColumnHeaderProps {
  columns: Columns;
  sortOrder: SortOrder;
  onSort: (key: SortKey) => void;
}

export function ColumnHeader({ columns, sortOrder, onSort }: ColumnHeaderProps): ReactElement {
  const { colors } = useTheme();
  const Arrow = sortOrder.isDescending ? ArrowDown : ArrowUp;
  const orderText = sortOrder.isDescending ? 'descending' : 'ascending';

  const renderTitle = (key: SortKey): ReactElement => (
    <Pressable
      role="button"
      aria-label={key === sortOrder.key ? `${SORT_TITLES[key]}, ${orderText}` : SORT_TITLES[key]}
      hitSlop={HIT_SLOP}
      onPress={() => onSort(key)}
      className={mergeClasses(
        'min-h-8 flex-row items-center gap-1 active:opacity-70',
        key === 'name' ? 'flex-1' : 'justify-end',
      )}
      style={key === 'name' ? undefined : { width: columns[key] }}
    >
      <Text variant="caption" tone="muted">
        {SORT_TITLES[key]}
      </Text>
      {key === sortOrder.key && <Arrow size={12} color={colors.muted} />}
    </Pressable>
  );

  return (
    <View className="flex-row items-center px-4">
      {renderTitle('name')}
      {columns.mode > 0 && (
        <Text variant="caption" tone="muted" className="text-right" style={{ width: columns.mode }}>
          Permissions
        </Text>
      )}
      {renderTitle('size')}
      {renderTitle('modifiedAt')}
    </View>
  );
}
