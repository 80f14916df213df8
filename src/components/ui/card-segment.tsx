import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './class-names';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
  className?: string;
}

/** One row of a virtualised list. Together, the rows look like one card. */
export function CardSegment({
  index,
  rowCount,
  children,
  className,
}: CardSegmentProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'bg-card px-1.5',
        index === 0 && 'rounded-t-card pt-1.5',
        index === rowCount - 1 && 'rounded-b-card pb-1.5',
        className,
      )}
    >
      {children}
    </View>
  );
}
