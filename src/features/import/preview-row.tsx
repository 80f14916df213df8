import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HostRow } from '@/components/host-row';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { Checkmark } from '@/components/ui/checkmark';
import { mergeClasses } from '@/components/ui/class-names';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-text';
import { formatFolderPath } from '@/domain/folder-hierarchy';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { UNNAMED_KEY_NAME } from '@/domain/import/backup-contents';
import { toggleHost } from '@/domain/import/host-selection';
import { KeyPickerRow } from '../keys/key-picker-row';
import type { DetailContent, PreviewContent, PreviewItem } from './preview-items';
import type { ImportPreview } from './use-import-preview';

interface PreviewProps<Item> {
  item: Item;
  preview: ImportPreview;
}

export function PreviewRow({ item, preview }: PreviewProps<PreviewItem>): ReactElement {
  if (item.type !== 'heading') {
    return (
      <CardSegment index={item.index} rowCount={item.rowCount} className="overflow-hidden px-0">
        <RowContent item={item} preview={preview} />
      </CardSegment>
    );
  }
  const { plan, choices, updateChoices } = preview;
  const hasSelection = choices.hostIds.size > 0;
  return (
    <View className={mergeClasses('gap-1 px-1', item.isSelectable ? 'pt-2' : 'pb-2 pt-5')}>
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="overline" tone="muted" className="shrink">
          {item.title}
        </Text>
        {item.isSelectable && (
          <Button
            title={hasSelection ? 'Select none' : 'Select all'}
            variant="plain"
            size="small"
            className="-mr-2"
            onPress={() =>
              updateChoices({ hostIds: new Set(hasSelection ? [] : plan.newHosts.keys()) })
            }
          />
        )}
      </View>
      {item.note !== undefined && (
        <Text variant="footnote" tone="muted">
          {item.note}
        </Text>
      )}
    </View>
  );
}

function RowContent({ item, preview }: PreviewProps<PreviewContent>): ReactElement {
  const { plan, hosts, folders, choices, updateChoices } = preview;
  switch (item.type) {
    case 'newHost':
    case 'existingHost': {
      const { host } = item;
      const isSelected = choices.hostIds.has(host.id);
      const rowProps = {
        host,
        subtitle: getHostSubtitle(host, hosts),
        folderPath: formatFolderPath(host.folderId, folders),
      };
      return item.type === 'existingHost' ? (
        <HostRow {...rowProps} disabled />
      ) : (
        <HostRow
          {...rowProps}
          role="checkbox"
          aria-checked={isSelected}
          trailing={<Checkmark isChecked={isSelected} />}
          onPress={() =>
            updateChoices({ hostIds: toggleHost(choices.hostIds, host.id, plan.newHosts) })
          }
        />
      );
    }
    case 'key':
      return (
        <KeyPickerRow
          title={item.keyName === UNNAMED_KEY_NAME ? 'Hosts with no key' : item.keyName}
          subtitle={formatCount(item.hostCount, 'host')}
          keyId={choices.keyIdsByName.get(item.keyName) ?? null}
          onSelect={(keyId) =>
            updateChoices({ keyIdsByName: new Map(choices.keyIdsByName).set(item.keyName, keyId) })
          }
        />
      );
    case 'appearance':
      return (
        <SwitchRow
          title="Use the backup’s appearance"
          subtitle="Themes, font size and Reduce mode"
          value={choices.appliesAppearance}
          onValueChange={(appliesAppearance) => updateChoices({ appliesAppearance })}
        />
      );
    case 'detail':
      return <DetailRow content={item} />;
  }
}

function DetailRow({ content }: { content: DetailContent }): ReactElement {
  const { title, subtitle, code, badge } = content;
  return (
    <View className="gap-0.5 px-4 py-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      {subtitle !== undefined && (
        <Text variant="footnote" tone="muted">
          {subtitle}
        </Text>
      )}
      {code !== undefined && (
        <View className="mt-1 rounded-lg bg-inset px-2.5 py-1.5">
          <Text variant="mono">{code}</Text>
        </View>
      )}
    </View>
  );
}
