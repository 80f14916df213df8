import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Root } from '@/root';
import { ControlsPanel } from './controls/controls-panel';
import { startDevApp } from './start-dev-app';

const devAppPromise = startDevApp();

function DevRoot(): ReactElement {
  const { services, fakes, hasControls } = use(devAppPromise);
  return (
    <View className="flex-1">
      <Root services={services} />
      {hasControls && <ControlsPanel services={fakes} />}
    </View>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
