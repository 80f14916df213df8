import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Columns } from './columns';

const NAME_WIDTHS = ['38%', '56%', '30%', '48%', '62%'] as const;
const BAR_CLASSES = 'rounded-full bg-muted/15';

/** Stands for the rows of a directory that is loading. They fade towards the bottom. */
export function SkeletonRows({ columns }: { columns: Columns }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {NAME_WIDTHS.map((width, index) => (
        <View
          key={width}
          className="flex-row items-center gap-3 px-4"
          style={{ height: columns.rowHeight, opacity: 1 - index / (NAME_WIDTHS.length + 1) }}
        >
          <View className="h-5 w-5 rounded-md bg-muted/15" />
          <View className="flex-1 gap-2">
            <View className={`h-3 ${BAR_CLASSES}`} style={{ width }} />
            {!columns.hasDetailColumns && <View className={`h-2 w-20 ${BAR_CLASSES}`} />}
          </View>
          {columns.hasDetailColumns && <View className={`h-2 w-20 ${BAR_CLASSES}`} />}
        </View>
      ))}
    </View>
  );
}
