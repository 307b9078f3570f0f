import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_WIDGET, APP_GROUP, APP_ID, NEW_TASK_LINK } from '../../platform/phone/appIds';
import { expo } from './expo';

const NEEDED_TO_PREBUILD = [
  'app',
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'platform',
  'plugins',
  'public',
  'targets',
  'tsconfig.json',
];

/** Stated apart from app.config.ts, so that no permission is added in passing. */
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

/** White space does not count. */
const assertHolds = (file: string, ...parts: string[]): void => {
  const squeezed = (text: string): string => text.replace(/\s/g, '');
  const text = squeezed(readFileSync(file, 'utf8'));
  for (const part of parts) assert.ok(text.includes(squeezed(part)), `${file} lacks ${part}`);
};

const plistArray = (key: string, value: string): string =>
  `<key>${key}</key><array><string>${value}</string></array>`;

const checkIos = (ios: string): void => {
  const appGroup = plistArray('com.apple.security.application-groups', APP_GROUP);
  const widgetEntitlements = '.targets/DayrondoWidget/generated.entitlements';
  assertHolds(
    join(ios, 'Dayrondo.xcodeproj/project.pbxproj'),
    'productType = "com.apple.product-type.app-extension";',
    'DayrondoWidget.appex in Embed Foundation Extensions',
    `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`,
    widgetEntitlements,
    'TARGETED_DEVICE_FAMILY = "1,2";',
    'BootSplash.storyboard in Resources',
  );
  assertHolds(join(ios, widgetEntitlements), appGroup);
  assertHolds(
    join(ios, 'Dayrondo/Dayrondo.entitlements'),
    appGroup,
    plistArray('com.apple.developer.icloud-services', 'CloudDocuments'),
    plistArray('com.apple.developer.ubiquity-container-identifiers', `iCloud.${APP_ID}`),
  );

  const info = join(ios, 'Dayrondo/Info.plist');
  assertHolds(
    info,
    '<string>dayrondo</string>',
    '<string>com.googleusercontent.apps.example</string>',
    '<key>NSUbiquitousContainerIsDocumentScopePublic</key><true/>',
    plistArray('UISupportedInterfaceOrientations', 'UIInterfaceOrientationPortrait'),
    '<key>UISupportedInterfaceOrientations~ipad</key>',
  );
  assert.deepEqual(readFileSync(info, 'utf8').match(/\w+UsageDescription/g), null);
};

const checkAndroid = async (android: string): Promise<void> => {
  const main = join(android, 'app/src/main');
  const manifestFile = join(main, 'AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestFile);
  const asked = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), PERMISSIONS);

  assertHolds(
    manifestFile,
    `<receiver android:name=".widget.${ANDROID_WIDGET}"`,
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android:scheme="dayrondo"',
    'RNWidgetImageProvider" tools:node="remove"',
  );
  const code = join(main, 'java', ...APP_ID.split('.'));
  assertHolds(join(code, `widget/${ANDROID_WIDGET}.java`), 'extends RNWidgetProvider');
  assertHolds(
    join(code, 'MainActivity.kt'),
    'RNBootSplash.init',
    'SCREEN_ORIENTATION_PORTRAIT',
    NEW_TASK_LINK,
  );
  assertHolds(join(main, 'res/values/styles.xml'), '@color/colorAccent');
  assertHolds(join(main, 'res/values/colors.xml'), '<color name="colorAccent">');
  assertHolds(join(android, 'gradle.properties'), '@notifee/react-native/android/libs');
  for (const file of [
    'assets/fonts/FamiljenGrotesk_500Medium.ttf',
    'res/drawable/today_preview.png',
    'res/drawable-xxxhdpi/notification_icon.png',
    'res/mipmap-anydpi-v26/new_task.xml',
  ]) {
    assert.ok(existsSync(join(main, file)), `The Android project lacks ${file}`);
  }
};

/** Works on a copy, so that a developer's own ios/ and android/ are never touched. */
export const checkProjects = async (): Promise<void> => {
  const copy = mkdtempSync(join(tmpdir(), 'dayrondo-'));
  for (const name of NEEDED_TO_PREBUILD) cpSync(name, join(copy, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], copy, {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'example.apps.googleusercontent.com',
  });

  // Expo makes no iOS project on Windows.
  if (process.platform !== 'win32') checkIos(join(copy, 'ios'));
  await checkAndroid(join(copy, 'android'));
  for (const file of ['package.json', 'public/index.html']) {
    assert.ok(
      readFileSync(file).equals(readFileSync(join(copy, file))),
      `Prebuild changed ${file}`,
    );
  }
  // After a failure the copy stays, to be looked at.
  rmSync(copy, { recursive: true });
};
