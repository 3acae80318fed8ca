import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#040709';

const config: ExpoConfig = {
  name: 'Ampdeck',
  slug: 'ampdeck',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  android: {
    package: 'app.ampdeck.player',
    // Version 1.2.3 has the code 10203.
    versionCode: version.split('.').reduce((code, part) => code * 100 + Number(part), 0),
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/icon-background.png',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    // docs/privacy.md lists every permission of the release build, with those that libraries add.
    permissions: [
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.WRITE_SETTINGS',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 29,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          // The libraries ship their own keep rules. The track player's version of Guava refers to
          // annotations that it does not include, which R8 reports as an error.
          extraProguardRules: '-dontwarn com.google.j2objc.annotations.**',
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'pt-BR', 'fr', 'de'] }],
    ['expo-media-library', { granularPermissions: ['audio'] }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 288, backgroundColor: BACKGROUND_COLOR },
    ],
    './plugins/withOfflineRelease.ts',
    './plugins/withReleaseSigning.ts',
  ],
};

export default config;
