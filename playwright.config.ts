import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SMTP_PORT,
} from './e2e/support/addresses';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE, locale: 'en-GB', colorScheme: 'light' },
  dark: { viewport: PHONE, locale: 'en-GB', colorScheme: 'dark' },
  de: { viewport: SMALL_PHONE, locale: 'de-CH', colorScheme: 'light' },
  fr: { viewport: SMALL_PHONE, locale: 'fr-CH', colorScheme: 'light' },
  it: { viewport: SMALL_PHONE, locale: 'it-CH', colorScheme: 'light' },
} as const;

const outputDirectory = `out/e2e-${API_PORT}`;
const viteOptions = `--config dev/vite.config.mts --outDir ../${outputDirectory}/preview --logLevel warn`;

export default defineConfig({
  outputDir: `${outputDirectory}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      use: {
        ...options,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
  webServer: [
    {
      command: 'node scripts/dev-server.mjs --reset --no-seed',
      url: `${API_URL}/ready`,
      env: {
        DATABASE_NAME: `couvert_e2e_${API_PORT}`,
        API_PORT: String(API_PORT),
        SMTP_PORT: String(SMTP_PORT),
        PREVIEW_PORT: String(PREVIEW_PORT),
      },
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 8000 },
    },
    {
      command: `npx vite build ${viteOptions} --minify false && npx vite preview ${viteOptions}`,
      url: PREVIEW_URL,
      env: {
        API_URL,
        PREVIEW_PORT: String(PREVIEW_PORT),
        // A production build omits the checks of React and react-native-web that log errors.
        NODE_ENV: 'development',
      },
      timeout: 180_000,
    },
  ],
});
