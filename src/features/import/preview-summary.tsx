import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { mergeClasses } from '@/components/ui/class-names';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text, type TextTone } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { formatCount } from '@/domain/count-text';
import type { ImportPlan } from '@/domain/import/import-plan';
import type { ImportFile } from '@/state/read-import';
import { IMPORT_FORMATS } from './import-formats';
import { countSkippedItems } from './preview-items';

interface PreviewSummaryProps {
  file: ImportFile;
  plan: ImportPlan;
  /** Notices under the card. */
  children: ReactNode;
}

export function PreviewSummary({ file, plan, children }: PreviewSummaryProps): ReactElement {
  const { isShort } = useLayout();
  const { title, icon, color } = IMPORT_FORMATS[file.format];
  const uncertainCount = [...file.uncertainHostIds].filter((id) => plan.newHosts.has(id)).length;
  return (
    <View className="gap-3">
      <Card hasDividers={!isShort} className={isShort ? 'flex-row items-center' : undefined}>
        <Row
          title={file.fileName ?? 'From the clipboard'}
          subtitle={title}
          leading={<IconTile icon={icon} color={color} />}
          className={isShort ? 'flex-1' : undefined}
        />
        <View className={mergeClasses('flex-row px-2 py-3', isShort && 'flex-1')}>
          <Total
            title={plan.newHosts.size === 1 ? 'New host' : 'New hosts'}
            count={plan.newHosts.size}
            tone="success"
          />
          <Total title="Already here" count={plan.existingHosts.length} tone="foreground" />
          <Total title="Skipped" count={countSkippedItems(plan, file.skipped)} tone="warning" />
        </View>
      </Card>
      {uncertainCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(uncertainCount, 'host')} may be incomplete`}
          message="An Include or another skipped line may change a host’s jump host, address, user or port, so those hosts start unticked. Fix the lines under Skipped and import again, or tick the hosts that look right."
        />
      )}
      {children}
    </View>
  );
}

interface TotalProps {
  title: string;
  count: number;
  tone: TextTone;
}

function Total({ title, count, tone }: TotalProps): ReactElement {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="title" tone={count > 0 ? tone : 'muted'}>
        {count.toLocaleString('en-GB')}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {title}
      </Text>
    </View>
  );
}
