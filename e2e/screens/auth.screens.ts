import { captureScreen } from '../support/capture';
import { updateDevice } from '../support/device';
import { failRequests, stallRequests } from '../support/requests';
import { createPhoneNumber } from '../support/Rider';
import { requestCode } from '../support/signUp';
import { expect, test } from '../support/test';

test('Welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await captureScreen(page, 'auth/welcome');

  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'auth/welcome-invalid');

  await updateDevice(page, { isAirplaneMode: true });
  await requestCode(page, '0300 1234567');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await captureScreen(page, 'auth/welcome-offline');
});

test('Welcome after the session ended', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const page = await openApp(sana);
  await sana.request('DELETE', '/auth/sessions/current');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'auth/welcome-signed-out');
});

test('code entry', async ({ server, openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp(null);
  await requestCode(page, phone);
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'auth/code');

  const code = await server.waitForCode(phone);
  await page.getByLabel('6-digit code').fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/code-wrong');
});

test('Profile Setup', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider({ name: null }));
  await expect(page.getByLabel('Home city')).toBeVisible();
  await captureScreen(page, 'auth/profile');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'auth/profile-invalid');
});

test('Profile Setup while the cities load', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider({ name: null }), {
    beforeLoad: (page) => stallRequests(page, '**/v1/cities'),
  });
  await page.getByLabel('Your name').fill('Sana');
  await captureScreen(page, 'auth/profile-loading');
});

test('Profile Setup when the cities fail to load', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider({ name: null }), {
    beforeLoad: (page) => failRequests(page, '**/v1/cities'),
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'auth/profile-error');
});
