import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// docs/store-release.md describes the release settings.
const appId = process.env.FAIRLEAD_APP_ID ?? 'com.example.fairlead';
const buildNumber = process.env.FAIRLEAD_BUILD_NUMBER ?? '1';

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`FAIRLEAD_BUILD_NUMBER must be 1 to 999999999, received "${buildNumber}"`);
}

const config: ExpoConfig = {
  name: 'Fairlead',
  slug: 'fairlead',
  scheme: 'fairlead',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: true,
      UIFileSharingEnabled: true,
      UIApplicationSupportsIndirectInputEvents: true,
      NSLocalNetworkUsageDescription: 'Fairlead connects to your hosts on the local network.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        ['FileTimestamp', 'C617.1'],
        ['DiskSpace', 'E174.1'],
        ['SystemBootTime', '35F9.1'],
        ['UserDefaults', 'CA92.1'],
      ].map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [`${reason}`],
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#eef0f4',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#1a1e26' },
      },
    ],
    [
      'expo-build-properties',
      {
        // The engine's native libraries are built for API level 28.
        android: { minSdkVersion: 28 },
        // An app that is built with the iOS 27 SDK aborts at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks Fairlead.' }],
    './plugins/with-keyboard-attachment',
    './plugins/with-storage-size',
  ],
  extra: {
    appStoreId: process.env.FAIRLEAD_APP_STORE_ID ?? '',
    playLicenceKey: process.env.FAIRLEAD_PLAY_LICENCE_KEY ?? '',
    supportEmail: process.env.FAIRLEAD_SUPPORT_EMAIL ?? '',
  },
};

export default config;
