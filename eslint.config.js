const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const tseslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'features', 'sessions', 'state', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];
const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  {
    target: toSourcePaths(['components', 'theme']),
    from: toSourcePaths(['app', 'features', 'sessions', 'state', 'services']),
  },
  { target: toSourcePaths(['sessions', 'state', 'services', 'domain']), from: './src/components' },
  {
    target: toSourcePaths([...LAYERS, 'components', 'theme']),
    from: ['./src/platform', './modules'],
  },
  { target: './terminal-page', from: './src', except: ['./domain'] },
  { target: ['./src', './modules', './terminal-page', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'build/',
    'dist/',
    'ios/',
    'screenshots/',
    'terminal-page/dist/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      // TypeScript reports these, and the plugin's versions parse every dependency.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,modules,terminal-page}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'modules/*/scripts/**', 'terminal-page/build*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'fetch', 'WebSocket', 'XMLHttpRequest'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'A native modal covers the lock. Use Sheet or useDialogs.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Shipped code has no browser branch. The dev entry hands stand-ins in.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|throwIfAborted|structuredClone)$/]',
          message: 'React Native does not provide this method.',
        },
      ],
    },
  },
]);
