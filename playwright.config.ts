import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { PHONE_SIZES } from './e2e/support/phoneSizes';
import { PYTHON_PATH } from './scripts/environment';

// Runs that share a work tree need distinct names.
const runName = process.env.E2E_RUN_NAME ?? 'default';
const previewDirectory = `dist/${runName}`;

const REDUCED_MOTION = { contextOptions: { reducedMotion: 'reduce' } } as const;

const exportedPreviewServer = {
  command: [
    `npx expo export --platform web --no-minify --output-dir ${previewDirectory} dev/preview`,
    `"${PYTHON_PATH}" -u -m http.server 0 --bind 127.0.0.1 -d dev/preview/${previewDirectory} 2>&1`,
  ].join(' && '),
  // Playwright stores the named group in process.env.E2E_PREVIEW_URL.
  wait: { stdout: /Serving HTTP .*\((?<e2e_preview_url>http:\S+)\)/ },
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${runName}`,
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: process.env.E2E_PREVIEW_URL ? undefined : exportedPreviewServer,
  use: {
    navigationTimeout: 120_000,
    actionTimeout: 30_000,
    viewport: PHONE_SIZES.regular,
    timezoneId: 'Asia/Karachi',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    // The same scenarios twice: saving images takes most of their time, so the tests skip it.
    { name: 'accessibility', testMatch: '*.screens.ts', use: REDUCED_MOTION },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      use: { ...REDUCED_MOTION, deviceScaleFactor: 2 },
    },
  ],
});
