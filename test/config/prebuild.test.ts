import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { listLinkedModules } from './linked-modules';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

let projectDirectory;
let infoPlist;
let appManifest;

const readProjectFile = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');

/** The app's manifest, and those that Gradle merges into it. */
async function readAllManifests() {
  const libraryPaths = listLinkedModules('android')
    .map(({ androidDirectory }) => `${androidDirectory}/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  const libraryManifests = await Promise.all(
    libraryPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return [appManifest, ...libraryManifests];
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'fairlead-prebuild-'));
  for (const file of ['app.config.ts', 'package.json']) {
    copyFileSync(file, path.join(projectDirectory, file));
  }
  for (const directory of ['assets', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(path.resolve(directory), path.join(projectDirectory, directory));
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      FAIRLEAD_BUILD_NUMBER: '42',
    },
    stdio: 'pipe',
  });
  infoPlist = plist.parse(readProjectFile('ios/Fairlead/Info.plist'));
  appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the iOS project', () => {
  it('asks only for Face ID and the local network', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  it('exposes the documents directory to Files', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists four orientations in %s',
    (key) => expect(infoPlist[key]).toHaveLength(4),
  );

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
    });
  });

  it('takes its build number from FAIRLEAD_BUILD_NUMBER', () => {
    expect(infoPlist.CFBundleVersion).toBe('42');
  });

  it('allows split view', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
  });

  it('excludes the records from iCloud backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile('ios/Fairlead/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the Android project', () => {
  it('requests only the permissions that the app uses', async () => {
    const entries = (await readAllManifests()).flatMap(
      ({ manifest }) => manifest?.['uses-permission'] ?? [],
    );
    const getName = (entry) => entry.$['android:name'].replace('android.permission.', '');
    const removedNames = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(getName);
    const names = new Set(entries.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...names].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('exposes the documents directory through a provider that only Files can call', async () => {
    const providers = (await readAllManifests())
      .flatMap(({ manifest }) => manifest?.application?.[0].provider ?? [])
      .filter((provider) => JSON.stringify(provider).includes('action.DOCUMENTS_PROVIDER'));

    expect(providers.map((provider) => provider.$)).toEqual([
      expect.objectContaining({
        'android:exported': 'true',
        'android:permission': 'android.permission.MANAGE_DOCUMENTS',
      }),
    ]);
  });

  it('turns backup off', () => {
    expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
  });

  it('excludes its data from a transfer to a new device', async () => {
    const ruleNames = (await readAllManifests()).flatMap(
      ({ manifest }) => manifest?.application?.[0].$?.['android:dataExtractionRules'] ?? [],
    );
    expect(ruleNames).toEqual(['@xml/fairlead_data_extraction_rules']);

    const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
      path: 'modules/device/android/src/main/res/xml/fairlead_data_extraction_rules.xml',
    });
    const excludedDomains = rules['device-transfer'][0].exclude.map((rule) => rule.$.domain);
    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref']);
  });

  it('takes its version code from FAIRLEAD_BUILD_NUMBER', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(/versionCode 42$/m);
  });

  it('follows the device’s orientation', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:screenOrientation']).toBe('unspecified');
  });

  it('keeps the activity when a keyboard is attached', () => {
    const changes = getMainActivityOrThrow(appManifest).$['android:configChanges'].split('|');
    expect(changes).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
  });

  it('keeps the activity when a theme changes the colour scheme', () => {
    const changes = getMainActivityOrThrow(appManifest).$['android:configChanges'].split('|');
    expect(changes).toContain('uiMode');
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=');
  });
});
