const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['build', 'dist', 'screenshots', 'test-results'].map(
    (directory) => new RegExp(`^${path.join(repositoryRoot, directory)}/`),
  ),
];

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
