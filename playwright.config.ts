import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
