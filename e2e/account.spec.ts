import type { Page } from '@playwright/test';

import { restartApp } from './support/device';
import { createPhoneNumber } from './support/Rider';
import { requestCode, signUp } from './support/signUp';
import { expect, test } from './support/test';

async function isHomeTabLeftOfSettings(page: Page): Promise<boolean> {
  const homeBox = await page.getByRole('tab').first().boundingBox();
  const settingsBox = await page.getByRole('tab').last().boundingBox();
  return homeBox.x < settingsBox.x;
}

test('a new rider signs up and is still signed in after a restart', async ({ server, openApp }) => {
  const page = await openApp(null);

  await signUp(page, server, { phone: createPhoneNumber(), name: 'Mehwish' });
  await restartApp(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: /Mehwish.*Karachi/ })).toBeVisible();
});

test('a number and a code in Urdu digits sign her in', async ({ server, openApp }) => {
  const toUrduDigits = (text: string) => text.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  const phone = createPhoneNumber();
  const page = await openApp(null);

  await requestCode(page, toUrduDigits(phone.replace('+92', '0')));
  await page.getByLabel('6-digit code').fill(toUrduDigits(await server.waitForCode(phone)));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('Urdu mirrors the layout without a restart', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  await page.getByRole('tab', { name: 'Settings' }).click();
  expect(await isHomeTabLeftOfSettings(page)).toBe(true);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'اردو' }).click();

  await expect(page.getByRole('heading', { name: 'سیٹنگز' })).toBeVisible();
  expect(await isHomeTabLeftOfSettings(page)).toBe(false);
});

test('the code is texted in the language chosen on Welcome', async ({ server, openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp(null);

  await page.getByRole('button', { name: 'اردو' }).click();
  await page.getByLabel('موبائل نمبر').fill(phone);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'میرا کوڈ بھیجیں' }).click();

  const message = await server.waitForMessage(({ recipient }) => recipient === phone);
  expect(message.text).toContain('کوڈ');
});

test('signing out revokes the session', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const page = await openApp(sana);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send my code' })).toBeVisible();
  await expect(sana.request('GET', '/me')).rejects.toThrow('401');
});

test('deleting the account clears the phone and her contact links', async ({
  createRider,
  openApp,
}) => {
  const sana = await createRider({ name: 'Sana' });
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  const page = await openApp(sana);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await amna.request('GET', '/contacts')).toEqual([]);
  const storedText = await page.evaluate(() => JSON.stringify(sessionStorage));
  for (const identifier of [sana.id, sana.phone, sana.token, amna.phone]) {
    expect(storedText).not.toContain(identifier);
  }
});
