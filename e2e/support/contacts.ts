import type { Page } from '@playwright/test';

export function openContacts(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Contacts' }).click();
}
