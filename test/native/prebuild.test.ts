import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { createTemporaryDirectory, runExpo, runNodeScript } from './expoCli';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.halora.planner'] };

const projectDirectory = createTemporaryDirectory();
const readGenerated = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readGenerated(filePath));

// A copy is prebuilt, so a developer's own ios/ and android/ stay untouched.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--clean'], projectDirectory);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  it('has a widget extension target', () => {
    expect(readGenerated('ios/Halora.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.halora\.planner\.widgets/
    );
  });

  it.each(['DialWidget', 'NextWidget', 'WidgetLiveActivity'])(
    'lists %s in the widget bundle',
    (name) => {
      expect(readGenerated('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    }
  );

  it.each(['Halora/Halora', 'ExpoWidgetsTarget/ExpoWidgetsTarget'])(
    'gives %s the App Group',
    (target) => {
      expect(readPlist(`ios/${target}.entitlements`)).toMatchObject(APP_GROUP);
    }
  );

  it('is entitled to CloudKit and its pushes', () => {
    expect(readPlist('ios/Halora/Halora.entitlements')).toMatchObject({
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.halora.planner'],
      'aps-environment': expect.any(String)
    });
  });

  it('declares live activities and background modes', () => {
    expect(readPlist('ios/Halora/Info.plist')).toMatchObject({
      NSSupportsLiveActivities: true,
      UIBackgroundModes: expect.arrayContaining(['processing', 'remote-notification'])
    });
  });

  it("has no AppGroupIdentifier, which would move MMKV's directory", () => {
    expect(Object.keys(readPlist('ios/Halora/Info.plist'))).not.toContain('AppGroupIdentifier');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Halora/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: []
    });
  });
});

describe('Android', () => {
  it('requests only the permissions in use', () => {
    const manifests =
      readGenerated('android/app/src/main/AndroidManifest.xml') +
      readFileSync('modules/device-alerts/android/src/main/AndroidManifest.xml');
    const permissions = [
      ...manifests.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g)
    ].map(([, name]) => name);
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE'
    ]);
  });

  it('registers the widget provider', () => {
    expect(readGenerated('android/app/src/main/AndroidManifest.xml')).toMatch(
      /<receiver android:name="[\w.]*\.widget\.DialWidget"/
    );
  });

  it.each([
    'java/app/halora/planner/widget/DialWidget.java',
    'res/drawable-mdpi/notification_icon.png'
  ])('generates %s, which the Kotlin refers to by name', (filePath) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main', filePath))).toBe(true);
  });
});

it.each([
  ['apple', ['CloudKitModule', 'CloudKitPushSubscriber', 'StoreKitModule', 'KeyCommandsModule']],
  ['android', ['DriveAuthModule', 'PlayBillingModule', 'DeviceAlertsModule', 'KeyCommandsModule']]
])('discovers the local modules for %s', (platform, classNames) => {
  const resolution = runNodeScript('node_modules/.bin/expo-modules-autolinking', [
    'resolve',
    '--json',
    '--platform',
    platform
  ]);
  expect(classNames.filter((className) => !resolution.includes(className))).toEqual([]);
});
