import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@arriero/core/language';
import { version } from './package.json';

/** The app config, and the manifest and plist that its plugins generate. */
function introspectConfig(environment: Record<string, string>) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, plist: ios.infoPlist };
}

const readAppFile = (path: string) => readFileSync(new URL(path, import.meta.url));

const { config, manifest, plist } = introspectConfig({
  APP_ID: 'com.example.haulier',
  BUILD_NUMBER: '7',
  GOOGLE_MAPS_ANDROID_KEY: 'test-maps-key',
});

describe('the Android manifest', () => {
  const [application] = manifest.application;
  const listPermissions = ({ removed }: { removed: boolean }) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('requests only the permissions that the app uses', () => {
    expect(listPermissions({ removed: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION', 'RECORD_AUDIO'])(
    'removes %s, should a library declare it',
    (permission) => expect(listPermissions({ removed: true })).toContain(permission),
  );

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('contains GOOGLE_MAPS_ANDROID_KEY', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-maps-key' },
    });
  });
});

describe('the iOS plist', () => {
  const usageKeys = Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  test('has no Always-location, microphone or motion key', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has only the background modes of the outbox task', () => {
    expect(plist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'processing']);
  });

  test.each(LANGUAGES)('has every permission text in %s', (language) => {
    const { ios: texts } = JSON.parse(readAppFile(config.locales[language]).toString());
    expect(Object.keys(texts).sort()).toEqual(usageKeys);
  });

  test('allows the landscape orientation of the signature pad', () => {
    expect(plist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

test('both systems take their identifier from APP_ID', () => {
  expect(config.android.package).toBe('com.example.haulier');
  expect(config.ios.bundleIdentifier).toBe('com.example.haulier');
});

test('both systems take their build number from BUILD_NUMBER', () => {
  expect(config.android.versionCode).toBe(7);
  expect(plist.CFBundleVersion).toBe('7');
});

test('the version is that of package.json', () => {
  expect(plist.CFBundleShortVersionString).toBe(version);
});

test.each([config.icon, config.android.adaptiveIcon.foregroundImage])(
  '%s is 1024 pixels square',
  (path) => {
    const { width, height } = PNG.sync.read(readAppFile(path));
    expect([width, height]).toEqual([1024, 1024]);
  },
);
