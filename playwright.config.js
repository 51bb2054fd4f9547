const {defineConfig} = require('@playwright/test');
const which = require('which');

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
}

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: {executablePath, args: ['--disable-gpu']},
  },
});
