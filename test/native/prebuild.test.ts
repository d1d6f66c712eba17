import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/lib/constants/languages';

import { createTemporaryDirectory, runExpo, runNodeScript } from '../../scripts/expoCli';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.halora.planner'] };

const projectDirectory = createTemporaryDirectory();
const readGenerated = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readGenerated(filePath));

// A copy is prebuilt, so a developer's own ios/ and android/ stay untouched.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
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

  it('adopts scenes, without which it stops at launch', () => {
    const { UISceneConfigurations } = readPlist('ios/Halora/Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }
    ]);
  });

  it('is entitled to time-sensitive alerts', () => {
    expect(readPlist('ios/Halora/Halora.entitlements')).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true
    });
  });

  it('asks for calendars, and not for reminders', () => {
    const keys = Object.keys(readPlist('ios/Halora/Info.plist'));
    expect(keys.filter((key) => /^NS(Calendars|Reminders)/.test(key)).sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription'
    ]);
  });

  it.each(LANGUAGES)('explains calendar access in %s', (language) => {
    expect(readGenerated(`ios/Halora/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      /^NSCalendarsFullAccessUsageDescription = "[^"]+";$/m
    );
  });
});

describe('the iOS widget extension', () => {
  it('declares why it reads user defaults', () => {
    expect(readPlist('ios/ExpoWidgetsTarget/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [{ NSPrivacyAccessedAPITypeReasons: ['1C8F.1'] }]
    });
  });

  it.each(LANGUAGES)('translates each gallery name and description to %s', (language) => {
    const source = ['DialWidget', 'NextWidget']
      .map((name) => readGenerated(`ios/ExpoWidgetsTarget/${name}.swift`))
      .join('');
    const strings = readGenerated(`ios/ExpoWidgetsTarget/${language}.lproj/Localizable.strings`);
    expect(strings.match(/^".+"(?= = )/gm)).toEqual(
      source.match(/(?<=\.(configurationDisplayName|description)\()".+"/g)
    );
  });

  it('bundles the manifest and the translations', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'));
    const filePaths = files.map(
      ({ value }) =>
        project.pbxFileReferenceSection()[project.pbxBuildFileSection()[value].fileRef].path
    );
    expect(filePaths).toEqual([
      '"ExpoWidgetsTarget/PrivacyInfo.xcprivacy"',
      ...LANGUAGES.map((language) => `"ExpoWidgetsTarget/${language}.lproj/Localizable.strings"`)
    ]);
  });
});

describe('Android', () => {
  const alertsManifest = readFileSync(
    'modules/device-alerts/android/src/main/AndroidManifest.xml',
    'utf8'
  );
  const readWidgetLibrary = (filePath) =>
    readFileSync(`node_modules/react-native-android-widget/android/src/main/${filePath}`, 'utf8');

  it('compiles release bytecode without function names', () => {
    expect(readGenerated('android/app/build.gradle')).toMatch(
      /^ +hermesFlags = \["-O","-output-source-map","-fstrip-function-names"\]$/m
    );
  });

  it('requests only the permissions in use', () => {
    const manifests = readGenerated('android/app/src/main/AndroidManifest.xml') + alertsManifest;
    const permissions = [
      ...manifests.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g)
    ].map(([, name]) => name);
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'POST_PROMOTED_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE'
    ]);
  });

  it.each([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED'
  ])('receives %s', (action) => {
    expect(alertsManifest).toContain(`<action android:name="${action}" />`);
  });

  it('declares every receiver of the alerts module, and exports none', () => {
    const directory = 'modules/device-alerts/android/src/main/java/app/halora/devicealerts';
    const source = readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name)))
      .join('');
    expect(alertsManifest.match(/\w+(?=" android:exported="false")/g).sort()).toEqual(
      source.match(/\w+(?= : BroadcastReceiver)/g).sort()
    );
  });

  it.each(['AndroidManifest.xml', 'AndroidManifestNew.xml'])(
    "exports nothing in the widget library's %s",
    (fileName) => {
      expect(readWidgetLibrary(fileName).match(/exported="\w+"/g)).toEqual(['exported="false"']);
    }
  );

  it('draws the widget without its image provider', () => {
    expect(readWidgetLibrary('java/com/reactnativeandroidwidget/RNWidget.java')).not.toContain(
      'getImageUri'
    );
  });

  it.each(LANGUAGES)('describes the widget in %s', (language) => {
    const [, name] = readGenerated(
      'android/app/src/main/res/xml/widgetprovider_dialwidget.xml'
    ).match(/description="@string\/(\w+)"/);
    expect(
      readGenerated(`android/app/src/main/res/values-b+${language.replace('-', '+')}/strings.xml`)
    ).toContain(`name="${name}"`);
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

function resolveModules(platform) {
  return runNodeScript('node_modules/.bin/expo-modules-autolinking', [
    'resolve',
    '--json',
    '--platform',
    platform
  ]);
}

it.each([
  ['apple', ['@expo/ui', 'expo-widgets']],
  ['android', []]
])("links iOS's widget libraries for %s: %j", (platform, expected) => {
  const packageNames = JSON.parse(resolveModules(platform)).modules.map(
    ({ packageName }) => packageName
  );
  expect(['@expo/ui', 'expo-widgets'].filter((name) => packageNames.includes(name))).toEqual(
    expected
  );
});

it.each([
  [
    'apple',
    [
      'BackgroundTimeModule',
      'CloudKitModule',
      'CloudKitPushModule',
      'CloudKitPushSubscriber',
      'StoreKitModule',
      'KeyCommandsModule'
    ]
  ],
  [
    'android',
    [
      'BackgroundTimeModule',
      'DriveAuthModule',
      'PlayBillingModule',
      'DeviceAlertsModule',
      'KeyCommandsModule'
    ]
  ]
])('discovers the local modules for %s', (platform, classNames) => {
  const resolution = resolveModules(platform);
  expect(classNames.filter((className) => !resolution.includes(className))).toEqual([]);
});
