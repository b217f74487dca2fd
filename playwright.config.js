const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');

// All workers share one set of emulators and one PDF printer, which need a CPU too.
const MAX_WORKER_COUNT = 4;
const spareCpuCount = Math.max(availableParallelism() - 1, 1);

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  // A run empties its output directory, so each stack has its own.
  outputDir: `test-results/${process.env.DEV_PORT_OFFSET ?? 'default'}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Math.min(spareCpuCount, MAX_WORKER_COUNT),
  // Generous, because these bound a hang; speed is measured by `npm run bench`.
  timeout: 180000,
  // One step can wait for a print and for cold starts of the Functions emulator.
  expect: { timeout: 60000 },
  use: { actionTimeout: 60000, screenshot: 'only-on-failure' },
});
