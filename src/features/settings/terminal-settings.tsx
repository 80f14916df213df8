import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { FONT_SIZE_RANGE, SCROLLBACK_RANGE } from '@/domain/settings';
import { SnippetsSettingsRow } from '../snippets/snippets-settings-row';
import { TerminalPreview } from './terminal-preview';
import { useSettings } from './use-settings';

const SCROLLBACK_CHOICES = [
  SCROLLBACK_RANGE.min,
  2_500,
  5_000,
  10_000,
  25_000,
  SCROLLBACK_RANGE.max,
];

function formatLineCount(lineCount: number): string {
  return `${lineCount.toLocaleString('en-GB')} lines`;
}

export function TerminalSettings(): ReactElement {
  const [settings, saveChanges] = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fontSize = settings.terminalFontSize;

  const stepper = (
    <View className="-my-1 flex-row items-center rounded-full bg-inset">
      <IconButton
        label="Smaller text"
        icon={Minus}
        disabled={fontSize <= FONT_SIZE_RANGE.min}
        onPress={() => saveChanges({ terminalFontSize: fontSize - 1 })}
      />
      <Text variant="label" aria-live="polite" className="min-w-11 text-center">
        {`${fontSize} pt`}
      </Text>
      <IconButton
        label="Larger text"
        icon={Plus}
        disabled={fontSize >= FONT_SIZE_RANGE.max}
        onPress={() => saveChanges({ terminalFontSize: fontSize + 1 })}
      />
    </View>
  );

  return (
    <>
      <Section title="Text" footer="You can also pinch in a terminal.">
        <Card hasDividers={false}>
          <Row title="Font size" trailing={stepper} className="pr-3 pt-3.5" />
          <TerminalPreview />
        </Card>
      </Section>
      <Section title="Sessions">
        <Card>
          <Row
            hasChevron
            title="Scrollback"
            value={formatLineCount(settings.scrollbackLines)}
            onPress={() => setIsPickerOpen(true)}
          />
          <SwitchRow
            title="Keep screen awake"
            subtitle="While a session is open"
            value={settings.keepScreenAwake}
            onValueChange={(keepScreenAwake) => saveChanges({ keepScreenAwake })}
          />
        </Card>
      </Section>
      <Section title="Commands">
        <Card>
          <SnippetsSettingsRow />
        </Card>
      </Section>
      <Section title="Hardware keyboard">
        <Card>
          <SwitchRow
            title="Option as Meta"
            subtitle="For Emacs and readline. Leave it off if your layout types @ or | with Option."
            value={settings.optionAsMeta}
            onValueChange={(optionAsMeta) => saveChanges({ optionAsMeta })}
          />
        </Card>
      </Section>
      {isPickerOpen && (
        <OptionSheet
          title="Scrollback"
          options={SCROLLBACK_CHOICES.map((value) => ({ value, title: formatLineCount(value) }))}
          value={settings.scrollbackLines}
          onSelect={(scrollbackLines) => saveChanges({ scrollbackLines })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
