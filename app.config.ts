// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_NAME } from './app/Constants/strings/common';
import { WIDGET } from './app/Constants/strings/widget';
import { DARK_THEME, FIXED_COLORS } from './app/Constants/theme';
import { ANDROID_WIDGET, APP_GROUP, APP_ID } from './platform/phone/appIds';

/** Raise it for every upload to a store. */
const BUILD = 1;

const FONTS = './node_modules/@expo-google-fonts/familjen-grotesk';

const androidWidgets = {
  fonts: ['500Medium', '600SemiBold'].map((cut) => `${FONTS}/${cut}/FamiljenGrotesk_${cut}.ttf`),
  widgets: [
    {
      name: ANDROID_WIDGET,
      label: WIDGET.name,
      description: WIDGET.description,
      previewImage: './assets/widget-preview.png',
      minWidth: '150dp',
      minHeight: '150dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 1_800_000,
    },
  ],
};

const newTaskIcon = {
  foregroundImage: './assets/shortcut-new-task.png',
  backgroundColor: FIXED_COLORS.accent,
};

const googleSignIn = (clientId?: string): [string, object][] =>
  clientId
    ? [
        [
          '@react-native-google-signin/google-signin',
          { iosUrlScheme: clientId.split('.').reverse().join('.') },
        ],
      ]
    : [];

const config: ExpoConfig = {
  name: APP_NAME,
  // Also the name of the app's folder in iCloud Drive.
  slug: APP_NAME,
  version: '1.0.0',
  scheme: 'dayrondo',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_THEME.background,
  primaryColor: FIXED_COLORS.accent,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    // Expo gives iPads all four.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_THEME.background,
    },
    permissions: [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    // Expo's template and the libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './public/icons/icon-192.png' },
  plugins: [
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    // The app is in English, and mirrored rows would no longer line up with its charts.
    ['expo-localization', { supportsRTL: false }],
    ['expo-quick-actions', { androidIcons: { new_task: newTaskIcon } }],
    ['react-native-android-widget', androidWidgets],
    'react-native-cloud-storage',
    ...googleSignIn(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    './plugins/withAndroidAccent.ts',
    './plugins/withNotificationIcon.ts',
    './plugins/withPhoneSplash.ts',
    './plugins/withPrivateWidgetPictures.ts',
    './plugins/withShortcutLink.ts',
    './plugins/withUprightPhones.ts',
    '@bacons/apple-targets',
    ['./plugins/withAndroidModel.ts', { enabled: process.env.DAYRONDO_ANDROID_AI === '1' }],
  ],
};

export default config;
