import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dayrondo',
  slug: 'Dayrondo',
  version: '1.0.0',
  scheme: 'dayrondo',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.dayrondo', supportsTablet: true },
  android: { package: 'app.dayrondo' },
  web: { output: 'single', favicon: './public/icons/icon-192.png' },
};

export default config;
