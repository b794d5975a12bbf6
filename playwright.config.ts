import { defineConfig } from '@playwright/test'
import { launchOptions } from './scripts/chromium'

const PORT = 4173

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './scripts/installChromium.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: [
    {
      command: `sirv dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
      port: PORT,
    },
    {
      command: `npm start -- --localhost --port ${PORT + 1}`,
      port: PORT + 1,
      env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
      timeout: 180_000,
    },
  ],
})
