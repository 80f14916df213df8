import './theme/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createStore, Provider as StoreProvider, useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ImageUrisContext } from './components/icons/image-tile';
import { AppFrame } from './features/shell/app-frame';
import { AppLayers } from './features/shell/app-layers';
import { RecoveryScreen } from './features/shell/recovery-screen';
import { getSystemColorScheme, useStartup } from './features/shell/use-startup';
import type { Services } from './services/services';
import { closeAllSessions } from './sessions/connection/session-lifecycle';
import { AppReactContext, useAppContext } from './state/app-context';
import { imageUrisAtom } from './state/custom-images';
import { settingsAtom } from './state/settings';
import { getTheme } from './theme/themes';

const routes = require.context('./app');

void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ store: createStore(), services }));
  // Android can destroy the activity and keep the process. The next Root has a new store, so
  // nothing could reach or close this one's connections.
  useEffect(() => () => closeAllSessions(context, { type: 'user' }), [context]);
  return (
    <AppReactContext value={context}>
      <StoreProvider store={context.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <App />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </AppReactContext>
  );
}

function App(): ReactElement | null {
  const { status, retry } = useStartup(useAppContext());
  const { uiThemeId } = useAtomValue(settingsAtom);
  const imageUris = useAtomValue(imageUrisAtom);

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <AppFrame theme={getTheme(`fairlead-${getSystemColorScheme()}`)}>
        <RecoveryScreen
          title="Couldn’t open your data"
          message="Fairlead couldn’t read this device’s storage. Nothing was changed. Free some space or restart the device, then try again."
          onRetry={retry}
        />
      </AppFrame>
    );
  }
  return (
    <AppFrame theme={getTheme(uiThemeId)}>
      <ImageUrisContext value={imageUris}>
        <AppLayers routes={routes} />
      </ImageUrisContext>
    </AppFrame>
  );
}
