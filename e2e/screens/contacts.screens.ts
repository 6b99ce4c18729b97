import { LANGUAGES } from '@/i18n/language';

import { captureScreen, captureWebPage } from '../support/capture';
import { openContacts } from '../support/contacts';
import { setLanguage, suppressTimeouts, updateDevice } from '../support/device';
import { failRequests, refuseRequests, stallRequests } from '../support/requests';
import { createPhoneNumber } from '../support/Rider';
import { expect, test } from '../support/test';

const LONG_NAME = 'Syeda Mahnoor Fatima Zehra Rizvi Hashmi';
const CONTACTS_URL = '**/v1/contacts';
const TOAST_DURATION_MS = 4_000;

test('every status, and the sheets', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }));
  const mehwish = await createRider({ name: 'Mehwish' });
  await mehwish.request('POST', '/contacts', { phone: sana.phone });
  await sana.request('POST', '/contacts', { phone: createPhoneNumber() });
  const page = await openApp(sana);
  await openContacts(page);
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'contacts/list');

  await page.getByRole('button', { name: 'Amna Accepted' }).click();
  await captureScreen(page, 'contacts/options');

  await page.getByRole('button', { name: 'Block' }).click();
  await captureScreen(page, 'contacts/block-confirmation');

  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('Blocked')).toBeVisible();
  await captureScreen(page, 'contacts/blocked');
});

test('a long list with long and Urdu names', async ({ createRider, openApp }) => {
  const sana = await createRider();
  for (const name of [LONG_NAME, 'عائشہ صدیقی', 'Hira', 'Nimra', 'Zainab']) {
    await sana.linkTo(await createRider({ name }));
  }
  const page = await openApp(sana);
  await openContacts(page);
  await expect(page.getByRole('group', { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, 'contacts/long');
});

test('empty, adding, and waiting offline', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const page = await openApp(sana);
  await openContacts(page);
  await expect(page.getByText('Add someone you trust')).toBeVisible();
  await captureScreen(page, 'contacts/empty');

  await page.getByRole('button', { name: 'Add by phone number' }).click();
  await captureScreen(page, 'contacts/add');

  await page.getByLabel('Her mobile number').fill(sana.phone);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'contacts/add-refused');

  await updateDevice(page, { isAirplaneMode: true });
  await page.getByLabel('Her mobile number').fill('0333 5550177');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await captureScreen(page, 'contacts/waiting');

  await page.getByRole('button', { name: 'Not sent yet' }).click();
  await captureScreen(page, 'contacts/withdraw-confirmation');
});

for (const language of LANGUAGES) {
  test(`the toast of a sent request in ${language}`, async ({ createRider, openApp }) => {
    const page = await openApp(await createRider());
    await openContacts(page);
    await page.getByRole('button', { name: 'Add by phone number' }).click();
    await page.getByLabel('Her mobile number').fill(createPhoneNumber());
    await setLanguage(page, language);
    await suppressTimeouts(page, TOAST_DURATION_MS);

    await page.getByRole('textbox').press('Enter');

    await expect(page.getByRole('status')).toBeVisible();
    await captureWebPage(page, `contacts/toast.${language}`);
  });
}

test('loading', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => stallRequests(page, CONTACTS_URL),
  });
  await openContacts(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'contacts/loading');
});

test('a refused load', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => refuseRequests(page, CONTACTS_URL),
  });
  await openContacts(page);
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'contacts/error');
});

test('unreachable and offline', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => failRequests(page, CONTACTS_URL),
  });
  await openContacts(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'contacts/unreachable');

  await updateDevice(page, { isAirplaneMode: true });
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'contacts/offline');
});

test('an incoming request on Home', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const mehwish = await createRider({ name: 'Mehwish' });
  await mehwish.request('POST', '/contacts', { phone: sana.phone });

  const page = await openApp(sana);

  await expect(page.getByText('1 person wants to connect')).toBeVisible();
  await captureScreen(page, 'contacts/home-request');
});
