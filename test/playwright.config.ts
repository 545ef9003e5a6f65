import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@arriero/dev/host/chromium';

const chromium = chromiumOptions();

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  globalSetup: './journeys/support/build.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { ...chromium, args: [...chromium.args, '--use-fake-device-for-media-stream'] },
  },
});
