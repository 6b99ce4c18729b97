import type { Page } from '@playwright/test';

import type { DevServer } from './DevServer';

export async function requestCode(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('checkbox', { name: 'I am a woman rider' }).click();
  await page.getByRole('button', { name: 'Send my code' }).click();
}

/** Creates an account through the app's screens, from Welcome to Home. */
export async function signUp(
  page: Page,
  server: DevServer,
  { phone, name }: { phone: string; name: string },
): Promise<void> {
  await requestCode(page, phone);
  await page.getByLabel('6-digit code').fill(await server.waitForCode(phone));
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Home city').selectOption({ label: 'Karachi' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
