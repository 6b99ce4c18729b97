import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture';
import { updateDevice } from '../support/device';
import { expect, test as base } from '../support/test';

const test = base.extend({
  sana: async ({ createRider }, provide) =>
    provide(await createRider({ emergencyNote: 'Asthma. Inhaler is in my bag.' })),
  settings: async ({ sana, openApp }, provide) => {
    const page = await openApp(sana);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('button', { name: /Sana.*Karachi/ })).toBeVisible();
    await provide(page);
  },
});

test('Settings and its choices', async ({ settings: page }) => {
  await captureScreen(page, 'settings/settings');

  await page.getByRole('button', { name: 'Share my location for' }).click();
  await captureScreen(page, 'settings/share-duration');
  await page.getByRole('radio', { name: 'Until off' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen(page, 'settings/language');
});

test('What we keep', async ({ settings: page }) => {
  await page.getByRole('button', { name: 'What we keep' }).click();
  await captureScreen(page, 'settings/privacy');
});

test('Edit Profile', async ({ settings: page }) => {
  await page.getByRole('button', { name: /Sana/ }).click();
  await captureScreen(page, 'settings/profile');

  await page.getByLabel('Your name').fill('Syeda Mahnoor Fatima Zehra Rizvi Hashmi');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'settings/profile-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await updateDevice(page, { isAirplaneMode: true });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Waiting/ })).toBeVisible();
  await captureScreen(page, 'settings/profile-waiting');
});

test('sign-out and deletion', async ({ settings: page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings/sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings/delete');

  await updateDevice(page, { isAirplaneMode: true });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings/delete-offline');
});

test('sign-out during an open alert', async ({ sana, openApp }) => {
  await sana.request('POST', '/alerts', { id: randomUUID(), ageMs: 0, location: null });
  const page = await openApp(sana);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Go to my alert' })).toBeVisible();
  await captureScreen(page, 'settings/open-alert');
});
