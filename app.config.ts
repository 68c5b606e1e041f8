import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NIGHT = '#081D2C';

const config: ExpoConfig = {
  name: 'Live Timing',
  slug: 'live-f1-timing',
  scheme: 'livetiming',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  ios: {
    bundleIdentifier: 'app.livetiming',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'The app reaches your relay on your home network.',
    },
  },
  android: {
    package: 'app.livetiming',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NIGHT },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // A home relay has no certificate, and Android cannot allow plain HTTP for a range of addresses only.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NIGHT }],
    'expo-localization',
  ],
};

export default config;
