import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyBarColor } from '@/components/key-cap';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ARROW_KEYS, CONTROL_KEYS, KEY_PAGES } from './key-definitions';
import { InputKeys } from './terminal-keys';

const KEY_WIDTH = 48;
const SHEET_KEYS = [...CONTROL_KEYS, ...ARROW_KEYS, ...KEY_PAGES.functions];

interface SendKeySheetProps {
  sessionId: string;
  onClose: () => void;
}

/** The keys that a hardware keyboard may lack, for use while the key bar is hidden. */
export function SendKeySheet({ sessionId, onClose }: SendKeySheetProps): ReactElement {
  const backgroundColor = useKeyBarColor();

  return (
    <Sheet title="Send key" subtitle="Each key goes to the active pane." onClose={onClose}>
      <View
        className="flex-row flex-wrap justify-center gap-1 rounded-card p-2.5"
        style={{ backgroundColor }}
      >
        <InputKeys sessionId={sessionId} keys={SHEET_KEYS} keyWidth={KEY_WIDTH} />
      </View>
      <Button title="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
