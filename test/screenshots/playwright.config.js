import { defineConfig } from '@playwright/test';
import browserTests from '../e2e/playwright.config.js';

export default defineConfig(browserTests, {
  testMatch: '*.shots.js',
  globalSetup: '../e2e/support/exportApps.js',
});
