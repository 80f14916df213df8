import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import registerRequireContext from 'babel-plugin-require-context-hook/register';
import { setUpTests } from 'react-native-reanimated';

// Hermes has no Buffer, and libraries choose their code path by it.
Reflect.deleteProperty(globalThis, 'Buffer');
registerRequireContext();
setUpTests();
configure({ asyncUtilTimeout: 15_000 });

const consoleMessages: string[] = [];
for (const methodName of ['error', 'warn'] as const) {
  jest.spyOn(console, methodName).mockImplementation((...values) => {
    consoleMessages.push(new Error(format(...values)).stack ?? '');
  });
}

afterEach(() => {
  jest.clearAllTimers();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${messages.join('\n\n')}`);
  }
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList measures native views, which have no size in Jest.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));
// A build embeds the app config. The router reads its URL scheme.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config').default;
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, executionEnvironment: 'bare', expoConfig },
  };
});
