import type { Page } from '@playwright/test';

import { openNearestStop } from './support/buses';
import { updateDevice } from './support/device';
import { advanceClockToEvening } from './support/serverClock';
import { expect, test } from './support/test';
import { passAnswerTimeout, passDeadline, startCheckIn } from './support/trips';
import { getVisibleText } from './support/visibleText';

/** A point goes out every 30 s. */
const POINT_TIMEOUT_MS = 60_000;

/** Starts a trip from Nursery to Tower, watched by her only contact. */
async function startTripInApp(page: Page): Promise<void> {
  await openNearestStop(page);
  await page.getByRole('button', { name: 'Watch my trip' }).click();
  const destinations = page.getByRole('radiogroup', { name: 'Where do you get off?' });
  await destinations.getByRole('radio', { name: 'Tower' }).click();
  await page.getByRole('button', { name: 'Start watching' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(getVisibleText(page, 'She can see where you are')).toBeVisible();
}

async function createPair(createRider) {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  return { sana, amna };
}

test.beforeEach(({ server }) => advanceClockToEvening(server));

test('CHECKIN01 she arrives, sharing ends and the watcher is told', async ({
  server,
  createRider,
  openApp,
}) => {
  const { sana, amna } = await createPair(createRider);
  const sanaPage = await openApp(sana);
  const amnaPage = await openApp(amna);
  await startTripInApp(sanaPage);
  const { own } = await sana.request('GET', '/check-ins/open');
  await amnaPage.getByRole('button', { name: "You're watching Sana's trip" }).click();
  await expect(amnaPage.getByTestId('contact-trip')).toContainText(own.destinationName);

  await updateDevice(sanaPage, {
    position: { lat: own.destinationLat, lng: own.destinationLng, accuracyM: 10 },
  });

  await expect(getVisibleText(amnaPage, 'Sana has arrived')).toBeVisible({
    timeout: POINT_TIMEOUT_MS,
  });
  await expect(getVisibleText(amnaPage, 'Location not shared')).toBeVisible();
  await expect(sanaPage.getByRole('button', { name: 'Share my location' })).toBeVisible();
  await server.waitForMessage(
    ({ recipient, text }) => recipient === amna.phone && /arrived/.test(text),
  );
});

test('CHECKIN02 with her app closed, the watcher is told once and the authority is not', async ({
  server,
  createRider,
  openApp,
}) => {
  await server.configureSimulator({ mode: 'feed_down' });
  const { sana, amna } = await createPair(createRider);
  const sanaPage = await openApp(sana);
  const amnaPage = await openApp(amna);
  await startTripInApp(sanaPage);
  await sanaPage.close();
  const earlierMessages = await server.listMessages();
  const isOverduePush = ({ kind, recipient, data }) =>
    kind === 'push' && recipient === amna.phone && data.kind === 'check_in_overdue';

  await passDeadline(server, sana);
  await passAnswerTimeout(server);
  await server.waitForMessage(isOverduePush);
  await passAnswerTimeout(server);

  await amnaPage.getByRole('button', { name: 'Sana has not arrived' }).click();
  await expect(getVisibleText(amnaPage, /Her phone's battery was at \d+%/)).toBeVisible();
  const messages = await server.listMessages();
  const newMessages = messages.slice(0, messages.length - earlierMessages.length);
  expect(newMessages.filter(isOverduePush)).toHaveLength(1);
  expect(newMessages.filter(({ kind }) => kind === 'authority')).toEqual([]);
});

test('her late answer tells the watcher that she is fine', async ({
  server,
  createRider,
  openApp,
}) => {
  await server.configureSimulator({ mode: 'feed_down' });
  const { sana, amna } = await createPair(createRider);
  await startCheckIn(sana, amna);
  await passDeadline(server, sana);
  await passAnswerTimeout(server);
  const page = await openApp(sana);

  await page.getByRole('button', { name: "I'm fine, add 15 min" }).click();

  await expect(page.getByRole('heading', { name: /^Trip to/ })).toBeVisible();
  await server.waitForMessage(
    ({ recipient, text }) => recipient === amna.phone && /fine/.test(text),
  );
});
