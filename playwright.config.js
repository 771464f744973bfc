import { defineConfig } from '@playwright/test';
import { WORKER_COUNT } from './scripts/processes.js';
import { launchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.js',
    globalSetup: './test/browser/support/start_services.js',
    fullyParallel: true,
    workers: WORKER_COUNT,
    forbidOnly: Boolean(process.env.CI),
    // Generous, because they only bound a failure: a slow machine must not cause one.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
