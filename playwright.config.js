const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./scripts/lib/chromium');

const { CI, PREVIEW_URL } = process.env;
const PORT = 4183;
const BUILD_URL = `http://127.0.0.1:${PORT}`;

// A development build keeps React's warnings and loads as one bundle.
const buildServer = {
  command:
    'vite build --mode development && ' +
    `vite preview --mode development --port ${PORT} --strictPort`,
  env: { NODE_ENV: 'development' },
  url: BUILD_URL,
  timeout: 240000,
};

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  outputDir: `test-results/${new URL(PREVIEW_URL ?? BUILD_URL).port}`,
  forbidOnly: Boolean(CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  webServer: PREVIEW_URL ? undefined : buildServer,
  use: {
    baseURL: PREVIEW_URL ?? BUILD_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20000,
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    // The panel is not mounted at this width, so locators match only the phone.
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
