import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/i18n/language';

import { NURSERY_POSITION } from '../../dev/fakes/location';
import { createAlert, getButton, getHeading, waitForAuthorityRecord } from '../support/alerts';
import { captureWebPage } from '../support/capture';
import { expect, test } from '../support/test';

async function captureLanguages(page: Page, url: string, name: string): Promise<void> {
  for (const language of LANGUAGES) {
    await page.goto(`${url}?lang=${language}`);
    await captureWebPage(page, `pages/${name}.${language}`);
  }
}

test('alert link page', async ({ server, createRider, page }) => {
  const sana = await createRider({ emergencyNote: 'Asthma. Inhaler is in my bag.' });
  const alert = await createAlert(sana);
  const { link } = await waitForAuthorityRecord(server, sana);
  await captureLanguages(page, link, 'alert-open');

  await page.goto(link);
  await getButton(page, 'Mark received').click();
  await expect(page.getByText(/^Marked received/)).toBeVisible();
  await captureLanguages(page, link, 'alert-received');

  await sana.request('POST', `/alerts/${alert.id}/resolve`);
  await captureLanguages(page, link, 'alert-safe');

  await server.advanceClock(25 * 3600);
  await page.goto(link);
  await expect(getHeading(page, 'This link no longer works')).toBeVisible();
  await captureLanguages(page, link, 'alert-expired');
});

const LOCATION_BY_STATE = {
  'at-stop': { ...NURSERY_POSITION, accuracyM: 8, ageMs: 0 },
  'no-location': null,
};

for (const [state, location] of Object.entries(LOCATION_BY_STATE)) {
  test(`alert link page, ${state}`, async ({ server, createRider, page }) => {
    const sana = await createRider();
    await createAlert(sana, location);
    const { link } = await waitForAuthorityRecord(server, sana);
    await captureLanguages(page, link, `alert-${state}`);
  });
}

for (const language of LANGUAGES) {
  test(`account deletion page in ${language}`, async ({ server, createRider, page }) => {
    const { phone } = await createRider();
    await server.advanceClock(61);

    async function submitForm(value: string, name: string): Promise<void> {
      await page.getByRole('textbox').fill(value);
      await page.getByRole('button').click();
      await page.waitForLoadState();
      await captureWebPage(page, `pages/delete-account-${name}.${language}`);
    }

    await page.goto(`${server.url}/delete-account?lang=${language}`);
    await captureWebPage(page, `pages/delete-account.${language}`);
    await submitForm('12', 'error');
    await submitForm(phone, 'code');
    await submitForm(await server.waitForCode(phone), 'done');
    await expect(page.getByRole('textbox')).toBeHidden();
  });
}
