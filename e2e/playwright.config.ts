import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const APP_URL = 'http://localhost:8081';
const reuseExistingServer = !process.env.CI;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  webServer: [
    {
      command: 'npm run dev -w apps/api',
      cwd: '..',
      url: 'http://localhost:3000/health',
      env: { GOOGLE_MAPS_API_KEY: '', RATE_LIMIT_PER_MINUTE: '10000' },
      reuseExistingServer,
    },
    {
      command: 'npm run dev -w @hereabouts/mobile',
      cwd: '..',
      url: `${APP_URL}/status`,
      reuseExistingServer,
    },
  ],
});
