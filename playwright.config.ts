import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/web/chromium';

const PORT = process.env.PORT ?? '8191';
const url = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'tests/browser',
  // The models use every core, so parallel tests would only slow each other down.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: url,
    locale: 'en-US',
    viewport: { width: 1194, height: 834 },
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: 'tsx tools/web/start.ts', url, env: { PORT }, timeout: 900_000 },
});
