import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/state/app-context';
import { getLegalDocument, type LegalPage } from './legal-text';

interface LegalSheetProps {
  page: LegalPage;
  onClose: () => void;
}

export function LegalSheet({ page, onClose }: LegalSheetProps): ReactElement {
  const { title, summary, sections } = getLegalDocument(page, useServices().billing.storeId);
  return (
    <EditorSheet title={title} onClose={onClose}>
      <Text variant="label" className="px-1 leading-[22px]">
        {summary}
      </Text>
      {sections.map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <Card className="px-4 py-3">
            <Text selectable className="leading-[22px]">
              {body}
            </Text>
          </Card>
        </Section>
      ))}
    </EditorSheet>
  );
}
