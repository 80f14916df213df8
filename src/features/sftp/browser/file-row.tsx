import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Checkmark } from '@/components/ui/checkmark';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import type { FileEntry } from '@/domain/file-entry';
import { formatSymbolicMode } from '@/domain/file-mode';
import { formatByteCount, formatModifiedAt } from '@/domain/file-text';
import { DRAG_DELAY_MS } from '../drag/use-drag-gesture';
import type { Columns } from './columns';
import { describeEntry } from './entry-text';
import { FileIcon } from './file-icon';

interface FileRowProps {
  entry: FileEntry;
  columns: Columns;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** The row is being dragged, or a drag is over it. */
  isHighlighted: boolean;
  onPress: () => void;
}

/** A long press belongs to the list's drag gesture. A handler keeps it from ending as a press. */
function ignoreLongPress(): void {}

export function FileRow(props: FileRowProps): ReactElement {
  const { entry, columns, isSelected, isHighlighted, onPress } = props;
  const { name, type, size, mode, modifiedAt } = entry;
  const details = describeEntry(entry);

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={`${name}, ${details}`}
      aria-checked={isSelected}
      delayLongPress={DRAG_DELAY_MS}
      onPress={onPress}
      onLongPress={ignoreLongPress}
      className={mergeClasses(
        'flex-row items-center px-4',
        isSelected || isHighlighted
          ? 'bg-primary/10 active:bg-primary/15'
          : 'bg-transparent active:bg-foreground/10',
      )}
      style={{ height: columns.rowHeight }}
    >
      {isSelected !== undefined && <Checkmark isChecked={isSelected} className="mr-3" />}
      <FileIcon name={name} type={type} />
      <View className="flex-1 pl-3">
        <Text
          tone={name.startsWith('.') ? 'muted' : 'foreground'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        {!columns.hasDetailColumns && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
      {columns.mode > 0 && (
        <Cell variant="mono" width={columns.mode}>
          {mode !== null && formatSymbolicMode(mode)}
        </Cell>
      )}
      {columns.hasDetailColumns && (
        <>
          <Cell width={columns.size}>{type === 'file' && formatByteCount(size)}</Cell>
          <Cell width={columns.modifiedAt}>
            {modifiedAt !== null && formatModifiedAt(modifiedAt)}
          </Cell>
        </>
      )}
    </Pressable>
  );
}

interface CellProps {
  width: number;
  variant?: 'footnote' | 'mono';
  children: string | false;
}

function Cell({ width, variant = 'footnote', children }: CellProps): ReactElement {
  return (
    <Text variant={variant} tone="muted" numberOfLines={1} className="text-right" style={{ width }}>
      {children}
    </Text>
  );
}
