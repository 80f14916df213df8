import { useState, type ReactElement } from 'react';
import { TerminalThemeSheet } from '@/components/terminal-theme-sheet';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { getTheme } from '@/theme/themes';
import { TerminalPreview } from './terminal-preview';
import { ThemeGrid } from './theme-grid';
import { useSettings } from './use-settings';

const MATCH_INTERFACE = 'Match interface';

export function AppearanceSettings(): ReactElement {
  const [{ uiThemeId, terminalThemeId, homeReduced }, saveChanges] = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Section title="Interface theme">
        <ThemeGrid themeId={uiThemeId} onSelect={(id) => saveChanges({ uiThemeId: id })} />
      </Section>
      <Section title="Terminal">
        <Card hasDividers={false}>
          <Row
            hasChevron
            title="Terminal theme"
            value={terminalThemeId === null ? MATCH_INTERFACE : getTheme(terminalThemeId).name}
            onPress={() => setIsPickerOpen(true)}
          />
          <TerminalPreview />
        </Card>
      </Section>
      <Section title="Home">
        <Card>
          <SwitchRow
            title="Reduce mode"
            subtitle="Keep the Home cards in one compact row"
            value={homeReduced}
            onValueChange={(value) => saveChanges({ homeReduced: value })}
          />
        </Card>
      </Section>
      {isPickerOpen && (
        <TerminalThemeSheet
          themeId={terminalThemeId}
          inheritedTitle={MATCH_INTERFACE}
          inheritedThemeId={uiThemeId}
          onSelect={(id) => saveChanges({ terminalThemeId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
