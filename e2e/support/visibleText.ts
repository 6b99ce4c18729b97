import { expect, type Locator, type Page } from '@playwright/test';

import { captureScreen } from './capture';

/** Leaves out the screens below the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function captureOnceShown(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getVisibleText(page, text).last()).toBeVisible();
  await captureScreen(page, name);
}
