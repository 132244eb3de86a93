const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/scripts/chromium.mjs');

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
