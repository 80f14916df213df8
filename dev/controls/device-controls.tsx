import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FakeServices } from '../fake-services';

export function DeviceControls({ services }: { services: FakeServices }): ReactElement {
  const { appLifecycle, backgroundTime, hardwareKeyboard, network } = services;
  const [hasKeyboard, setHasKeyboard] = useState(hardwareKeyboard.isConnected());

  function loseNetworkBriefly(): void {
    network.setHasInterface(false);
    network.setHasInterface(true);
  }

  function exhaustBackgroundTime(): void {
    appLifecycle.setPhase('background');
    backgroundTime.expireTask();
    appLifecycle.setPhase('active');
  }

  function leaveAppBriefly(): void {
    appLifecycle.setPhase('background');
    appLifecycle.setPhase('active');
  }

  return (
    <Section title="Device">
      <SwitchRow
        title="Hardware keyboard"
        value={hasKeyboard}
        onValueChange={(isConnected) => {
          setHasKeyboard(isConnected);
          hardwareKeyboard.setConnected(isConnected);
        }}
      />
      <Row title="Lose every network interface" onPress={loseNetworkBriefly} />
      <Row title="Leave the app and return" onPress={leaveAppBriefly} />
      <Row title="Return after the background time" onPress={exhaustBackgroundTime} />
    </Section>
  );
}
