import type { Page } from '@playwright/test';

import type { Language } from '@/i18n/language';

import type { OpenedLink } from '../../dev/fakes/linking';
import type { DeviceState } from '../../dev/preview/types';

export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => window.preview, null, { timeout: 120_000 });
}

/** Kills and reopens the app. Its storage and the phone's state remain. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

export function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate((value) => window.preview.updateDeviceState(value), changes);
}

export function setLanguage(page: Page, language: Language): Promise<void> {
  return page.evaluate((value) => window.preview.setLanguage(value), language);
}

/** Keeps each later `setTimeout` of exactly `delayMs` from firing. A paused clock would stop axe. */
export function suppressTimeouts(page: Page, delayMs: number): Promise<void> {
  return page.evaluate((suppressedDelayMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback, timeoutMs, ...args) =>
        timeoutMs === suppressedDelayMs ? 0 : setTimeout(callback, timeoutMs, ...args),
    });
  }, delayMs);
}

export function tapNotification(page: Page, data: object): Promise<void> {
  return page.evaluate((value) => window.preview.device.notifications.tapNotification(value), data);
}

/** Lists what the app handed to the dialer, the messaging app, maps or the phone's settings. */
export function listOpenedLinks(page: Page): Promise<OpenedLink[]> {
  return page.evaluate(() => window.preview.device.linking.openedLinks);
}
