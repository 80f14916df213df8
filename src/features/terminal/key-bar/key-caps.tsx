import { useRef, type ReactElement } from 'react';
import { KeyCap } from '@/components/key-cap';
import type { StickyState } from '@/sessions/terminal/sticky-modifiers';
import { useServices } from '@/state/app-context';
import type { KeyDefinition } from './key-definitions';
import { getStateAfterTap } from './modifier-tap';

interface KeyCapsProps<Key extends string> {
  keys: readonly KeyDefinition<Key>[];
  keyWidth: number;
  onKey: (key: Key) => void;
}

export function KeyCaps<Key extends string>({
  keys,
  keyWidth,
  onKey,
}: KeyCapsProps<Key>): ReactElement[] {
  const { haptics } = useServices();

  return keys.map(({ key, label, icon, isRepeatable }) => (
    <KeyCap
      key={key}
      label={label}
      icon={icon}
      width={keyWidth}
      onPress={() => {
        haptics.playEffect('selection');
        onKey(key);
      }}
      onRepeat={isRepeatable ? () => onKey(key) : undefined}
    />
  ));
}

interface ModifierKeyCapProps {
  label: string;
  state: StickyState;
  keyWidth: number;
  onStateChange: (state: StickyState) => void;
}

export function ModifierKeyCap({
  label,
  state,
  keyWidth,
  onStateChange,
}: ModifierKeyCapProps): ReactElement {
  const { clock, haptics } = useServices();
  const lastTapMsRef = useRef(-Infinity);

  function handlePress(): void {
    const uptimeMs = clock.getUptimeMs();
    const nextState = getStateAfterTap(state, uptimeMs - lastTapMsRef.current);
    lastTapMsRef.current = uptimeMs;
    haptics.playEffect(nextState === 'locked' ? 'impact' : 'selection');
    onStateChange(nextState);
  }

  return (
    <KeyCap
      label={label}
      toggleState={state === 'once' ? 'on' : state}
      width={keyWidth}
      onPress={handlePress}
    />
  );
}
