import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './scripts/expoCli';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT, encoding: 'utf8' },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

const getGradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name)?.value;

it("selects AsyncStorage's Room backend on Android", () => {
  expect(getGradleProperty('AsyncStorage_useNextStorage')).toBe('true');
});

it("gives AsyncStorage a KSP version for React Native's Kotlin", () => {
  const versionsPath = `${ROOT_DIRECTORY}/node_modules/react-native/gradle/libs.versions.toml`;
  const [, expected] = readFileSync(versionsPath, 'utf8').match(/^kotlin = "(.+)"/m);
  expect(getGradleProperty('AsyncStorage_next_kspVersion').split('-')[0]).toBe(expected);
});

it('includes AsyncStorage in iOS backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it.each(['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'explains %s access on iOS',
  (name) => {
    expect(ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Plumbleaf /);
  },
);

it('declares high-rate sensors on Android', () => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.HIGH_SAMPLING_RATE_SENSORS' },
  });
});

it('declares no microphone access on iOS', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

it.each(['RECORD_AUDIO', 'ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE'])(
  'removes %s on Android',
  (name) => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': `android.permission.${name}`,
        'tools:node': 'remove',
      }),
    });
  },
);

it.each(['', '~ipad'])(
  'rotates to every orientation in UISupportedInterfaceOrientations%s',
  (suffix) => {
    expect(ios.infoPlist[`UISupportedInterfaceOrientations${suffix}`]).toHaveLength(4);
  },
);

it('offers to open PDFs on iOS', () => {
  expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['com.adobe.pdf']);
});

it('offers to open PDFs on Android', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(JSON.stringify(activity['intent-filter'])).toContain(
    '"android:mimeType":"application/pdf"',
  );
});
