import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { NURSERY_POSITION } from '../../dev/fakes/location';
import { openContacts } from './contacts';
import type { DevServer, InboxMessage } from './DevServer';
import type { Rider } from './Rider';

/** About 120 m from the Nursery stop. */
export const STREET_POINT = { ...NURSERY_POSITION, lat: 24.8618, accuracyM: 35, ageMs: 0 };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Raises an alert through the API, and resolves to it. */
export function createAlert(rider: Rider, location: object | null = STREET_POINT) {
  return rider.request('POST', '/alerts', { id: randomUUID(), ageMs: 0, location });
}

/** Taps Alert and lets the countdown finish. */
export async function raiseAlert(page: Page): Promise<void> {
  await getButton(page, 'Alert').click();
  await expect(getButton(page, "I'm safe")).toBeVisible({ timeout: 20_000 });
}

export async function resolveAlert(page: Page): Promise<void> {
  await getButton(page, "I'm safe").click();
  await getButton(page, "Yes, I'm safe").click();
}

export function isAuthorityRecordOf(rider: Rider, message: InboxMessage): boolean {
  return message.kind === 'authority' && JSON.stringify(message.data).includes(rider.phone);
}

export function waitForAuthorityRecord(server: DevServer, rider: Rider): Promise<InboxMessage> {
  return server.waitForMessage((message) => isAuthorityRecordOf(rider, message));
}

export async function openContactMap(page: Page): Promise<void> {
  await openContacts(page);
  await getButton(page, /^See her location/).click();
}
