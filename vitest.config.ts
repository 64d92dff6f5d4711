import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
  test: {
    globalSetup: ['apps/server/src/testing/global-setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    unstubEnvs: true,
    maxWorkers: '75%',
    projects: [
      // These mock no module, and loading the server afresh for each file takes longer than most files do.
      {
        extends: true,
        test: { name: 'server', include: ['{packages,apps/server}/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'app', include: ['apps/mobile/**/*.node.test.ts'] } },
    ],
  },
});
