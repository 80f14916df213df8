import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KEY_CAP_SIZE, useKeyBarColor } from '@/components/key-cap';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useLayout } from '@/components/ui/use-layout';
import { useViewSize } from '@/components/ui/use-view-size';
import { sendKey } from '@/sessions/terminal/terminal-input';
import { useAppContext } from '@/state/app-context';
import { KEY_GAP } from './key-bar-frame';
import { KeyCaps } from './key-caps';
import {
  ARROW_KEYS,
  CONTROL_KEYS,
  DELETE_KEY,
  FUNCTION_KEYS,
  INSERT_KEY,
  NAVIGATION_KEYS,
} from './key-definitions';

/** The order keeps related keys together in rows of 6 and of 12. */
const SHEET_KEYS = [
  ...CONTROL_KEYS,
  ...ARROW_KEYS,
  INSERT_KEY,
  DELETE_KEY,
  ...NAVIGATION_KEYS,
  ...FUNCTION_KEYS,
];

interface SendKeySheetProps {
  sessionId: string;
  onClose: () => void;
}

/** The keys that a hardware keyboard may lack, for use while the key bar is hidden. */
export function SendKeySheet({ sessionId, onClose }: SendKeySheetProps): ReactElement {
  const context = useAppContext();
  const backgroundColor = useKeyBarColor();
  const columnCount = useLayout().isShort ? 12 : 6;
  const [gridSize, handleGridLayout] = useViewSize();
  const keyWidth = gridSize
    ? Math.floor((gridSize.width + KEY_GAP) / columnCount - KEY_GAP)
    : KEY_CAP_SIZE;

  return (
    <Sheet
      title="Send key"
      subtitle="Each key goes to the active pane."
      onClose={onClose}
      footer={<Button title="Done" variant="secondary" onPress={onClose} />}
    >
      <View className="rounded-card p-2" style={{ backgroundColor }}>
        <View className="flex-row flex-wrap justify-center gap-1" onLayout={handleGridLayout}>
          <KeyCaps
            keys={SHEET_KEYS}
            keyWidth={keyWidth}
            onKey={(key) => sendKey(context, sessionId, key)}
          />
        </View>
      </View>
    </Sheet>
  );
}
