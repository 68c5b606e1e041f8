import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { version } from './package.json';

const NIGHT = '#081D2C';
const TEXTS = join(__dirname, 'src/i18n/settings');
const LANGUAGES = readdirSync(TEXTS)
  .filter((file) => file.endsWith('.json'))
  .map((file) => parse(file).name);

function permissionPrompts(language: string): Record<string, string> {
  const { relay } = JSON.parse(readFileSync(join(TEXTS, `${language}.json`), 'utf8'));
  return { NSLocalNetworkUsageDescription: relay.networkPermission };
}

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

/** Routers give out these names, which iOS does not count as local. Nobody can register them. */
const HOME_DOMAINS = ['lan', 'home', 'home.arpa', 'internal'];
const PLAIN_HTTP = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

const config: ExpoConfig = {
  name: 'Live Timing',
  slug: 'live-f1-timing',
  scheme: 'livetiming',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionPrompts(language) }])),
  ios: {
    bundleIdentifier: 'app.livetiming',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(HOME_DOMAINS.map((domain) => [domain, PLAIN_HTTP])),
      },
      ...permissionPrompts('en'),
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
    ['expo-localization', { supportedLocales: LANGUAGES }],
  ],
};

export default config;
