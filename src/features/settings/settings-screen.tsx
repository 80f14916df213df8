import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { SettingsList } from './settings-list';
import { APPEARANCE_SECTION, type SettingsSection } from './settings-sections';

export function SettingsScreen(): ReactElement {
  const { isCompact } = useLayout();
  const [query, setQuery] = useState('');
  const [openSection, setOpenSection] = useState<SettingsSection | null>(null);
  const [highlightedTitle, setHighlightedTitle] = useState<string>();
  const section = openSection ?? (isCompact ? null : APPEARANCE_SECTION);
  const closeSection = (): void => setOpenSection(null);
  const clearHighlight = (): void => setHighlightedTitle(undefined);
  useBackHandler(closeSection, useIsFocused() && isCompact && openSection !== null);

  function showSection(selectedSection: SettingsSection, rowTitle?: string): void {
    Keyboard.dismiss();
    setOpenSection(selectedSection);
    setHighlightedTitle(rowTitle);
  }

  const list = (
    <Screen title="Settings">
      <View className="gap-4">
        <SearchField placeholder="Search settings" value={query} onChangeText={setQuery} />
        <SettingsList query={query.trim()} selectedSection={section} onSelect={showSection} />
      </View>
    </Screen>
  );
  const detail = section && (
    <View
      key={section.title}
      onTouchStart={clearHighlight}
      onPointerDown={clearHighlight}
      className="flex-1"
    >
      <Screen
        title={section.title}
        titleVariant="title"
        highlightedTitle={highlightedTitle}
        onBack={isCompact ? closeSection : undefined}
      >
        <section.Content />
      </Screen>
    </View>
  );

  return <ListDetail list={list} detail={detail} />;
}
