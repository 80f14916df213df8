import { useAtomValue } from 'jotai';
import { useEffect, useRef, type ReactElement } from 'react';
import { KeyCap } from '@/components/key-cap';
import {
  setStickyModifier,
  stickyModifiersAtom,
  type StickyModifier,
} from '@/sessions/terminal/sticky-modifiers';
import { sendKey } from '@/sessions/terminal/terminal-input';
import { useAppContext } from '@/state/app-context';
import type { KeyDefinition } from './key-definitions';
import { getStateAfterTap } from './modifier-tap';

interface InputKeysProps {
  sessionId: string;
  keys: KeyDefinition[];
  keyWidth?: number;
}

export function InputKeys({ sessionId, keys, keyWidth }: InputKeysProps): ReactElement[] {
  const context = useAppContext();

  return keys.map(({ key, label, icon, isRepeatable }) => (
    <KeyCap
      key={key}
      label={label}
      icon={icon}
      width={keyWidth}
      onPress={() => {
        context.services.haptics.playEffect('selection');
        sendKey(context, sessionId, key);
      }}
      onRepeat={isRepeatable ? () => sendKey(context, sessionId, key) : undefined}
    />
  ));
}

interface ModifierKeyProps {
  modifier: StickyModifier;
  keyWidth?: number;
}

export function ModifierKey({ modifier, keyWidth }: ModifierKeyProps): ReactElement {
  const context = useAppContext();
  const state = useAtomValue(stickyModifiersAtom)[modifier];
  const lastTapTime = useRef(0);

  // A modifier that stayed on without its key would change typing with nothing to show why.
  useEffect(() => () => setStickyModifier(context, modifier, 'off'), [context, modifier]);

  function handlePress(): void {
    const tapTime = Date.now();
    const nextState = getStateAfterTap(state, tapTime - lastTapTime.current);
    lastTapTime.current = tapTime;
    context.services.haptics.playEffect(nextState === 'locked' ? 'impact' : 'selection');
    setStickyModifier(context, modifier, nextState);
  }

  return (
    <KeyCap
      label={modifier}
      toggleState={state === 'once' ? 'on' : state}
      width={keyWidth}
      onPress={handlePress}
    />
  );
}
