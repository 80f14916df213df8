const { withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android by default, which 10,000 hosts or many images exceed. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (propertiesConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    propertiesConfig.modResults = [
      ...propertiesConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return propertiesConfig;
  });
};
