import { expect, type Page } from '@playwright/test';

/** Opens the stop nearest to her, from Home. */
export async function openNearestStop(page: Page): Promise<void> {
  await page.getByTestId('home-stops').getByRole('button').first().click();
  await expect(page.getByRole('button', { name: 'Schedule', exact: true })).toBeVisible();
}

export async function openSchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Buses' }).click();
  await page.getByRole('button', { name: "Today's schedules" }).click();
}

/** Refuses the app's socket, so that it polls. */
export async function refuseSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}
