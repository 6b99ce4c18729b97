import type { Page } from '@playwright/test';

import { openContacts } from './support/contacts';
import { restartApp, updateDevice } from './support/device';
import { createPhoneNumber } from './support/Rider';
import { signUp } from './support/signUp';
import { expect, test } from './support/test';

async function addContact(page: Page, phone: string): Promise<void> {
  await page.getByRole('button', { name: 'Add by phone number' }).click();
  await page.getByLabel('Her mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send request' }).click();
}

test('AC01 an accepted request shows both riders as accepted', async ({ server, openApp }) => {
  const amnaPhone = createPhoneNumber();
  const sanaPage = await openApp(null);
  await signUp(sanaPage, server, { phone: createPhoneNumber(), name: 'Sana' });
  const amnaPage = await openApp(null);
  await signUp(amnaPage, server, { phone: amnaPhone, name: 'Amna' });

  await openContacts(sanaPage);
  await addContact(sanaPage, amnaPhone.replace('+92', '0'));
  await expect(sanaPage.getByText('Pending')).toBeVisible();
  await openContacts(amnaPage);
  await amnaPage.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(amnaPage.getByRole('group', { name: 'Sana' })).toContainText('Accepted');
  await expect(sanaPage.getByRole('group', { name: 'Amna' })).toContainText('Accepted');
});

test('a block looks like a removal to the other rider', async ({ createRider, openApp }) => {
  const sana = await createRider({ name: 'Sana' });
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  const amnaPage = await openApp(amna);
  await openContacts(amnaPage);
  await expect(amnaPage.getByRole('group', { name: 'Sana' })).toBeVisible();
  const sanaPage = await openApp(sana);
  await openContacts(sanaPage);

  await sanaPage.getByRole('button', { name: 'Amna Accepted' }).click();
  await sanaPage.getByRole('button', { name: 'Block' }).click();
  await sanaPage
    .getByRole('dialog', { name: 'Block Amna?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(sanaPage.getByRole('group', { name: 'Amna' })).toContainText('Blocked');
  await expect(amnaPage.getByText('Add someone you trust')).toBeVisible();
});

test('an offline request survives a restart and is sent on reconnect', async ({
  createRider,
  openApp,
}) => {
  const amna = await createRider({ name: 'Amna' });
  const page = await openApp(await createRider({ name: 'Sana' }));
  await openContacts(page);
  await expect(page.getByText('Add someone you trust')).toBeVisible();
  await updateDevice(page, { isAirplaneMode: true });
  await addContact(page, amna.phone);
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await restartApp(page);
  await updateDevice(page, { isAirplaneMode: false });

  await expect
    .poll(() => amna.request('GET', '/contacts'))
    .toMatchObject([{ displayName: 'Sana', status: 'pending' }]);
});
