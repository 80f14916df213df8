const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Attaching a keyboard changes `navigation`, which would restart the activity and its sessions. */
module.exports = function withKeyboardAttachment(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
