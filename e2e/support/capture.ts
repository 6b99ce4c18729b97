import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { LANGUAGES } from '@/i18n/language';

import { PROJECT_DIRECTORY } from '../../scripts/environment';
import { setLanguage, updateDevice } from './device';
import { PHONE_SIZES } from './phoneSizes';

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MAX_SCREENSHOT_ATTEMPTS = 3;
const LARGE_FONT_SCALE = 2;

/** Retakes the screenshot until two in a row are equal, so that layout and motion have settled. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
  let previousImage = await page.screenshot();
  for (let attempt = 1; attempt <= MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // A phone scrolls by touch or by a screen reader's gesture, so a scroll view needs no tab stop.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([]);
}

function isScreenshotRun(): boolean {
  return test.info().project.name === 'screenshots';
}

/** Checks the page's accessibility. `npm run screenshots` checks and saves it at both phone sizes. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  if (!isScreenshotRun()) return checkAccessibility(page, name);

  for (const size of [PHONE_SIZES.small, PHONE_SIZES.regular]) {
    await page.setViewportSize(size);
    await saveScreenshot(page, `${name}.${size.width}`);
    await checkAccessibility(page, `${name}.${size.width}`);
  }
}

async function saveLargeTextScreenshot(page: Page, name: string): Promise<void> {
  await updateDevice(page, { fontScale: LARGE_FONT_SCALE });
  await saveScreenshot(page, `${name}.large-text`);
  await updateDevice(page, { fontScale: 1 });
}

/**
 * Saves screenshots/<name>.<language>.<width>.png and <name>.en.large-text.png, and leaves the app
 * in its current language.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const initialLanguage = await page.evaluate(() => window.preview.getLanguage());
  // A toast keeps the language that it was created in.
  if (isScreenshotRun()) await expect(page.getByRole('status')).toBeHidden();

  for (const language of LANGUAGES) {
    await setLanguage(page, language);
    await captureWebPage(page, `${name}.${language}`);
    if (isScreenshotRun() && language === 'en') await saveLargeTextScreenshot(page, `${name}.en`);
  }
  await setLanguage(page, initialLanguage);
}
