// Makes Expo's export an app that starts offline and can be put on any static host.
import { copyFileSync, rmSync } from 'node:fs';

import { generateSW } from 'workbox-build';

rmSync('dist/metadata.json');

// Hosts without a single-page setting answer every unknown address with this file.
copyFileSync('dist/index.html', 'dist/404.html');

void generateSW({
  swDest: 'dist/service-worker.js',
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // The default leaves out anything under a node_modules, which is where Expo puts the fonts.
  globIgnores: ['404.html'],
  maximumFileSizeToCacheInBytes: 5_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  navigateFallback: '/index.html',
  importScripts: ['/reminder-taps.js'],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
