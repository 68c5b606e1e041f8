import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { devDependencies } from '../package.json';

let android, ios;
beforeAll(() => {
  // Runs the same plugins as `expo prebuild`, and writes nothing.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { modResults } = JSON.parse(execSync('npx expo config --type introspect --json', { env }).toString())._internal;
  [android, ios] = [modResults.android.manifest.manifest, modResults.ios.infoPlist];
});

it('asks Android for the network and for sound, and allows a plain-HTTP relay', () => {
  const own = android['uses-permission'].map(({ $ }) => $);
  const removed = own.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  // The build merges in what each library asks for.
  const merged = Object.keys(devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const asked = [...own.map((entry) => entry['android:name']), ...merged].filter((name) => !removed.includes(name));
  expect(new Set(asked.map((name) => name.split('.').at(-1)))).toEqual(
    new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'MODIFY_AUDIO_SETTINGS']),
  );
  expect(android.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

it('asks iOS for the local network alone, and allows plain HTTP only there', () => {
  expect(Object.keys(ios).filter((key) => /Usage|BackgroundModes/.test(key))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  const { NSExceptionDomains, ...general } = ios.NSAppTransportSecurity;
  expect(general).toEqual({ NSAllowsLocalNetworking: true });
  expect(Object.keys(NSExceptionDomains)).toEqual(['lan', 'home', 'home.arpa', 'internal']);
});
