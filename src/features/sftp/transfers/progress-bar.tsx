import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';

interface ProgressBarProps {
  label: string;
  bytesDone: number;
  bytesTotal: number;
  className?: string;
}

export function ProgressBar(props: ProgressBarProps): ReactElement {
  const { label, bytesDone, bytesTotal, className } = props;
  const percent = bytesTotal > 0 ? Math.min((100 * bytesDone) / bytesTotal, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={mergeClasses('h-[5px] overflow-hidden rounded-full bg-muted/20', className)}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
