import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';

// Only native code is replaced. The entry, the adapters and the screens are the shipped ones.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const createModule = (methods) =>
    new Proxy(methods, { get: (target, name) => target[name] ?? (async () => undefined) });
  const addListener = () => ({ remove: () => undefined });
  const localModule = createModule({
    addListener,
    getUptimeMs: () => 0,
    isHardwareKeyboardConnected: () => false,
  });
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name.startsWith('Fairlead') ? localModule : expo.requireNativeModule(name),
  };
});
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ createLocalFiles: () => ({}) }) },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => items.set(name, value),
    deleteItemAsync: async (name) => items.delete(name),
  };
});

describe('the production entry', () => {
  it('renders Home on the device adapters', async () => {
    const [App] = jest.mocked(registerRootComponent).mock.calls[0];
    await renderAsync(<App />);
    expect(await screen.findByRole('button', { name: 'Add your first host' })).toBeOnTheScreen();
  });
});
