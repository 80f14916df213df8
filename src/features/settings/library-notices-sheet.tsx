import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { CardSegment } from '@/components/ui/card-segment';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { LicenceNotice } from '@/domain/licence-notice';
import notices from '@/generated/notices.json';

export function LibraryNoticesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
  return (
    <>
      <EditorSheet title="Libraries and fonts" isScrollable={false} onClose={onClose}>
        <FlashList
          data={notices}
          keyExtractor={(notice) => notice.name}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          renderItem={({ item, index }) => (
            <CardSegment index={index} rowCount={notices.length}>
              <Row
                hasChevron
                title={item.name}
                subtitle={item.licence}
                onPress={() => setOpenNotice(item)}
                className="rounded-button px-2.5"
              />
            </CardSegment>
          )}
        />
      </EditorSheet>
      {openNotice && (
        <EditorSheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text selectable variant="footnote">
            {openNotice.text}
          </Text>
        </EditorSheet>
      )}
    </>
  );
}
