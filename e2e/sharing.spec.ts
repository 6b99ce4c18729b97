import type { Page } from '@playwright/test';

import { getButton, getHeading, openContactMap, STREET_POINT } from './support/alerts';
import { listOpenedLinks } from './support/device';
import { expect, test as base } from './support/test';
import type { Rider } from './support/Rider';

const UPDATE_TIMEOUT_MS = 30_000;

const test = base.extend<{ riders: { sana: Rider; amna: Rider } }>({
  riders: async ({ createRider }, provide) => {
    const sana = await createRider();
    const amna = await createRider({ name: 'Amna' });
    await sana.linkTo(amna);
    await provide({ sana, amna });
  },
});

async function expectPoint(page: Page): Promise<void> {
  await expect(page.getByTestId('map-marker-contact')).toBeVisible({ timeout: UPDATE_TIMEOUT_MS });
}

async function expectNoPoint(page: Page): Promise<void> {
  await expect(getHeading(page, 'Location not shared')).toBeVisible({ timeout: UPDATE_TIMEOUT_MS });
  await expect(page.getByTestId('map-marker-contact')).toBeHidden();
}

test("AC02 sharing for 1 h shows her point on the contact's map", async ({
  riders: { sana, amna },
  openApp,
}) => {
  const amnaPage = await openApp(amna);
  await openContactMap(amnaPage);
  const sanaPage = await openApp(sana, { position: { lat: 24.87, lng: 67.07, accuracyM: 20 } });

  await getButton(sanaPage, 'Share my location').click();
  await sanaPage.getByRole('radio', { name: '1 hour' }).click();
  await getButton(sanaPage, 'Start sharing').click();

  await expectPoint(amnaPage);
  await getButton(amnaPage, 'Open in maps').click();
  expect(await listOpenedLinks(amnaPage)).toEqual([{ kind: 'maps', lat: 24.87, lng: 67.07 }]);
  const [share] = await sana.request('GET', '/shares/outgoing');
  expect(Math.round((Date.parse(share.expiresAt) - Date.parse(share.startedAt)) / 60_000)).toBe(60);
});

test('AC03 turning sharing off shows "Location not shared"', async ({
  riders: { sana, amna },
  openApp,
}) => {
  await sana.request('PUT', `/shares/${amna.id}`, { expiresInS: 3600 });
  const amnaPage = await openApp(amna);
  await openContactMap(amnaPage);
  const sanaPage = await openApp(sana);
  await expectPoint(amnaPage);

  await getButton(sanaPage, 'Stop sharing my location').click();

  await expectNoPoint(amnaPage);
});

test('blocking ends a share at once', async ({ riders: { sana, amna }, openApp }) => {
  await sana.request('PUT', `/shares/${amna.id}`, { expiresInS: 3600 });
  await sana.request('POST', '/points', STREET_POINT);
  const page = await openApp(amna);
  await openContactMap(page);
  await expectPoint(page);
  const [contact] = await sana.request('GET', '/contacts');

  await sana.request('POST', `/contacts/${contact.id}/block`);

  await expectNoPoint(page);
});
