import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The app's own import prefix, as in mobile/tsconfig.json.
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    // Jest takes *.test.tsx, under the iOS and Android presets, and Playwright takes *.spec.ts.
    include: ['{core,server,mobile,panel,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/buildServer.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
