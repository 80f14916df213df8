import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Checkmark } from '@/components/ui/checkmark';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { FileEntry } from '@/domain/file-entry';
import {
  formatOctalMode,
  formatSymbolicMode,
  octalModeSchema,
  PERMISSION_BITS,
  PERMISSION_CLASSES,
} from '@/domain/file-mode';
import { getEntriesTitle } from './entry-text';

interface PermissionsSheetProps {
  entries: readonly FileEntry[];
  onAnswer: (mode: number | null) => void;
}

export function PermissionsSheet({ entries, onAnswer }: PermissionsSheetProps): ReactElement {
  const firstMode = entries[0]?.mode ?? null;
  const hasCommonMode = firstMode !== null && entries.every(({ mode }) => mode === firstMode);
  const [modeText, setModeText] = useState(hasCommonMode ? formatOctalMode(firstMode) : '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { data: mode, error } = octalModeSchema.safeParse(modeText);

  function submitMode(): void {
    setHasSubmitted(true);
    if (mode !== undefined) {
      onAnswer(mode);
    }
  }

  return (
    <Sheet
      title="Permissions"
      subtitle={getEntriesTitle(entries)}
      onClose={() => onAnswer(null)}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" onPress={() => onAnswer(null)} />
          <Button title="Save" onPress={submitMode} />
        </ButtonRow>
      }
    >
      <Card>
        <View aria-hidden className="flex-row py-2 pr-2">
          <View className="flex-1" />
          {Object.keys(PERMISSION_BITS).map((bitTitle) => (
            <Text key={bitTitle} variant="footnote" tone="muted" className="w-[22%] text-center">
              {bitTitle}
            </Text>
          ))}
        </View>
        {PERMISSION_CLASSES.map(({ title, shift }) => (
          <View key={title} className="flex-row items-center pr-2">
            <View className="flex-1">
              <Text variant="label" className="pl-4">
                {title}
              </Text>
            </View>
            {Object.entries(PERMISSION_BITS).map(([bitTitle, bit]) => (
              <PermissionBox
                key={bitTitle}
                label={`${title} ${bitTitle}`}
                isChecked={((mode ?? 0) & (bit << shift)) !== 0}
                onPress={() => setModeText(formatOctalMode((mode ?? 0) ^ (bit << shift)))}
              />
            ))}
          </View>
        ))}
        <TextField
          label="Octal"
          placeholder={hasCommonMode ? '644' : 'Mixed'}
          inputMode="numeric"
          maxLength={4}
          value={modeText}
          error={hasSubmitted ? error?.issues[0]?.message : undefined}
          className="font-mono"
          trailing={
            <Text variant="mono" tone="muted">
              {mode !== undefined && formatSymbolicMode(mode)}
            </Text>
          }
          onChangeText={setModeText}
          onSubmitEditing={submitMode}
        />
      </Card>
      {entries.some(({ type }) => type === 'directory') && (
        <Text variant="footnote" tone="muted" className="-mt-1 px-1">
          Items inside a folder keep their own permissions.
        </Text>
      )}
    </Sheet>
  );
}

interface PermissionBoxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function PermissionBox({ label, isChecked, onPress }: PermissionBoxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className="h-11 w-[22%] items-center justify-center active:opacity-70"
    >
      <Checkmark isChecked={isChecked} className="rounded-[7px]" />
    </Pressable>
  );
}
