import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Divider } from '@/components/ui/card';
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
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <Row
              hasChevron
              title={item.name}
              value={item.licence}
              onPress={() => setOpenNotice(item)}
            />
          )}
        />
      </EditorSheet>
      {openNotice && (
        <EditorSheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text selectable variant="footnote">
            {openNotice.text || `Licensed under ${openNotice.licence}.`}
          </Text>
        </EditorSheet>
      )}
    </>
  );
}
