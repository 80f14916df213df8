import { useAtomValue } from 'jotai';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { KeyCap } from '@/components/key-cap';
import { useLayout } from '@/components/ui/use-layout';
import {
  setStickyModifier,
  stickyModifiersAtom,
  type StickyModifier,
} from '@/sessions/terminal/sticky-modifiers';
import { hideKeyboard, showKeyboard } from '@/sessions/terminal/terminal-commands';
import { sendKey } from '@/sessions/terminal/terminal-input';
import { useAppContext } from '@/state/app-context';
import { getKeyBarMetrics, KeyBarFrame } from './key-bar-frame';
import { KeyCaps, ModifierKeyCap } from './key-caps';
import { ARROW_KEYS, CONTROL_KEYS, KEY_PAGES, type KeyPage } from './key-definitions';

/** The keys that a terminal needs and the system keyboard lacks. */
export function KeyBar({ sessionId }: { sessionId: string }): ReactElement {
  const context = useAppContext();
  const { keyWidth } = getKeyBarMetrics(useLayout());
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [page, setPage] = useState<KeyPage>('symbols');
  const keyProps = { keyWidth, onKey: (key: string) => sendKey(context, sessionId, key) };

  function renderPageKey(label: string, keyPage: KeyPage): ReactElement {
    return (
      <KeyCap
        label={label}
        toggleState={page === keyPage ? 'on' : 'off'}
        width={keyWidth}
        onPress={() => {
          context.services.haptics.playEffect('selection');
          setPage(page === keyPage ? 'symbols' : keyPage);
        }}
      />
    );
  }

  return (
    <KeyBarFrame
      label="Key bar"
      firstKeys={
        <>
          <KeyCaps keys={CONTROL_KEYS} {...keyProps} />
          <ModifierKey modifier="ctrl" keyWidth={keyWidth} />
          <ModifierKey modifier="alt" keyWidth={keyWidth} />
        </>
      }
      secondKeys={<KeyCaps keys={ARROW_KEYS} {...keyProps} />}
      scrollingKeys={<KeyCaps keys={KEY_PAGES[page]} {...keyProps} />}
      scrollResetKey={page}
      trailingKeys={
        <>
          {renderPageKey('123', 'digits')}
          {renderPageKey('fn', 'functions')}
          <KeyCap
            label={isKeyboardVisible ? 'Hide keyboard' : 'Show keyboard'}
            icon={isKeyboardVisible ? KeyboardOff : Keyboard}
            width={keyWidth}
            onPress={() => (isKeyboardVisible ? hideKeyboard : showKeyboard)(context, sessionId)}
          />
        </>
      }
    />
  );
}

function ModifierKey({
  modifier,
  keyWidth,
}: {
  modifier: StickyModifier;
  keyWidth: number;
}): ReactElement {
  const context = useAppContext();
  const state = useAtomValue(stickyModifiersAtom)[modifier];

  // A modifier that stayed on without its key would change typing with nothing to show why.
  useEffect(() => () => setStickyModifier(context, modifier, 'off'), [context, modifier]);

  return (
    <ModifierKeyCap
      label={modifier}
      state={state}
      keyWidth={keyWidth}
      onStateChange={(nextState) => setStickyModifier(context, modifier, nextState)}
    />
  );
}
