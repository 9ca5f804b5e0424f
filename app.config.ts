import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

/** A placeholder until the first store build; see docs/release.md. */
const APPLICATION_ID = 'com.example.rentalphotolog';

// The `background` and `text` tokens of src/components/theme.ts, which a Node.js config file cannot import.
const LIGHT_BACKGROUND = '#F6F5F1';
const DARK_BACKGROUND = '#0F1113';
const ICON_BACKGROUND = '#171A1F';

const config: ExpoConfig = {
  name: englishLocale.android.app_name,
  slug: 'rental-photo-log',
  scheme: 'rentalphotolog',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', ja: './assets/locales/ja.json' },
  experiments: { reactCompiler: true },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    // The required-reason APIs that React Native and the Expo modules declare in their own manifests.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
        NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
        NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
        NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
      }).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND,
    },
    allowBackup: false,
    // Declared by the project template or by a library's manifest. The app requests none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-camera',
      {
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Excludes ML Kit, together with `expo.autolinking.android.buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        // Never shown, because the app requests no library access. App Store Connect requires it (ITMS-90683).
        photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/with-data-extraction-rules',
  ],
};

export default config;
