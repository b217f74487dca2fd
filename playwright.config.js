const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  // A run empties its output directory, so each stack has its own.
  outputDir: `test-results/${process.env.DEV_PORT_OFFSET ?? 'default'}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The remaining CPU serves the emulators and the PDF printer.
  workers: '75%',
  // Generous, because these bound a hang; speed is measured by `npm run bench`.
  timeout: 180000,
  expect: { timeout: 20000 },
  use: { actionTimeout: 30000, screenshot: 'only-on-failure' },
});
