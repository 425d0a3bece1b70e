import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const backend = {
  command: 'npm run -s manage -- prepare_database --reset && npx concurrently -k "npm:serve:*"',
  env: { DJANGO_SETTINGS_MODULE: 'dev.e2e_settings', UVICORN_LOG_LEVEL: 'warning', API_PORT },
  url: `${API_URL}/health`,
  timeout: 180_000,
};

const exportedPreview = {
  command: `npm run -s preview:export && npx serve --single dev/dist -l tcp://127.0.0.1:${PREVIEW_PORT}`,
  env: { NO_UPDATE_CHECK: '1' },
  url: PREVIEW_URL,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  // Every test resets the one database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.E2E_PREVIEW_URL ? [backend] : [backend, exportedPreview],
});
