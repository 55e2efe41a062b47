import { defineConfig } from '@playwright/test';
import { launchOptions } from './chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../.cache/playwright',
  globalSetup: './startServer.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 780 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
