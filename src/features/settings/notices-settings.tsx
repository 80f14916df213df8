import { useState, type ReactElement } from 'react';
import { LOGOS } from '@/components/icons/logos';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { THEMES } from '@/theme/themes';
import { LibraryNoticesSheet } from './library-notices-sheet';

export function NoticesSettings(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card>
        <Row
          hasChevron
          title="Libraries and fonts"
          subtitle="libssh2, FreeRDP, OpenSSL, xterm.js, React Native and more"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <Section title="Themes" footer="Some colours were adjusted for contrast.">
        <Card>
          {THEMES.map(
            ({ id, name, credit }) => credit && <Row key={id} title={name} value={credit} />,
          )}
        </Card>
      </Section>
      <Section
        title="Logos"
        footer="Logos come from Simple Icons (CC0) and Devicon (MIT), are drawn in one colour, and are trademarks of their owners. Those listed have their own licence."
      >
        <Card>
          {LOGOS.map(
            ({ slug, title, licence }) =>
              licence && <Row key={slug} title={title} value={licence} />,
          )}
        </Card>
      </Section>
      {isSheetOpen && <LibraryNoticesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
