import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { isProAtom } from '@/state/entitlement';
import { searchSettings } from './search-settings';
import { LICENCE_SECTION, SETTINGS_SECTIONS, type SettingsSection } from './settings-sections';

const TILE_SIZE = 32;

interface SettingsListProps {
  query: string;
  selectedSection: SettingsSection | null;
  onSelect: (section: SettingsSection, rowTitle?: string) => void;
}

/** The sections, or the rows that match `query`. */
export function SettingsList({
  query,
  selectedSection,
  onSelect,
}: SettingsListProps): ReactElement {
  const isPro = useAtomValue(isProAtom);
  const getRowProps = (section: SettingsSection, rowTitle?: string) => ({
    hasChevron: true,
    leading: <IconTile icon={section.icon} color={section.color} size={TILE_SIZE} />,
    onPress: () => onSelect(section, rowTitle),
  });

  if (query === '') {
    return (
      <Card>
        {SETTINGS_SECTIONS.map((section) => (
          <Row
            key={section.title}
            title={section.title}
            isSelected={section === selectedSection}
            trailing={section === LICENCE_SECTION && isPro && <Badge title="PRO" />}
            {...getRowProps(section)}
          />
        ))}
      </Card>
    );
  }

  const results = searchSettings(SETTINGS_SECTIONS, query);
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No settings found"
        message="Try another word, such as theme, font or passcode."
      />
    );
  }
  return (
    <Card>
      {results.map(({ section, rowTitle }) => (
        <Row
          key={rowTitle}
          title={rowTitle}
          subtitle={section.title}
          {...getRowProps(section, rowTitle)}
        />
      ))}
    </Card>
  );
}
