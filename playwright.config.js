import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.js',
    globalSetup: './test/browser/support/start_services.js',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    // Generous, because they only bound a failure: a slow machine must not cause one.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
