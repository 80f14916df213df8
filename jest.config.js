const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@noble',
  '@scure',
  'uuid',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackages.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    // Timers then fire only while a test waits, inside act, and none outlives its test file.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '\\.css$': '<rootDir>/test/support/empty-module.js',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          plugins: ['require-context-hook'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
      '\\.mjs$': 'babel-jest',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{src,modules,terminal-page,dev,plugins,scripts}/**/*.test.ts',
        '<rootDir>/test/{contract,config}/**/*.test.ts',
      ],
      transform: { '\\.m?[jt]sx?$': '<rootDir>/test/support/esbuild-transform.js' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
