// Lets the exported web app load with no network. Calls to the relay are left to the app's own cache.
import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*.{html,js,ttf,svg,png,webmanifest}'],
  globIgnores: [],
  swDest: 'dist/web/service-worker.js',
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api\/|healthz)/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});
