// Adds to the exported web build the service worker with which it starts offline.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

const folder = process.argv[2] ?? fileURLToPath(new URL('../../../dist/web', import.meta.url));

const { warnings } = await generateSW({
  swDest: join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default would skip Expo's fonts and WebAssembly, which lie under a node_modules path.
  globIgnores: ['**/*.{br,gz,map}', 'metadata.json'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  navigateFallback: 'index.html',
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A warning means that a file was left out, and the app would not start offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
