import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import english from './src/i18n/settings/en.json';
import french from './src/i18n/settings/fr.json';

const NIGHT = '#081D2C';
const LANGUAGES = { en: english, fr: french };

/** The template and the libraries ask for these; the app uses none. */
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'ACCESS_WIFI_STATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Live Timing',
  slug: 'live-f1-timing',
  scheme: 'livetiming',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  locales: Object.fromEntries(
    Object.entries(LANGUAGES).map(([language, { relay }]) => [
      language,
      { ios: { NSLocalNetworkUsageDescription: relay.networkPermission } },
    ]),
  ),
  ios: {
    bundleIdentifier: 'app.livetiming',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: english.relay.networkPermission,
    },
  },
  android: {
    package: 'app.livetiming',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NIGHT },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // A home relay has no certificate, and Android cannot allow plain HTTP for a range of addresses only.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NIGHT }],
    ['expo-localization', { supportedLocales: Object.keys(LANGUAGES) }],
  ],
};

export default config;
