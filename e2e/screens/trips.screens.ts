import type { Page } from '@playwright/test';

import { openNearestStop } from '../support/buses';
import { captureScreen } from '../support/capture';
import { restartApp, updateDevice } from '../support/device';
import { failRequests } from '../support/requests';
import { advanceClockToEvening } from '../support/serverClock';
import { expect, test } from '../support/test';
import { passAnswerTimeout, passDeadline, startCheckIn } from '../support/trips';
import { captureOnceShown } from '../support/visibleText';

const LONG_NAME = 'Syeda Mehr-un-Nisa Fatima Zahra Siddiqui';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function createTrio(createRider) {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  const hira = await createRider({ name: 'Hira' });
  await sana.linkTo(amna, hira);
  return { sana, amna, hira };
}

test.beforeEach(({ server }) => advanceClockToEvening(server));

test('starting a trip', async ({ createRider, openApp }) => {
  const page = await openApp((await createTrio(createRider)).sana);
  await openNearestStop(page);
  await pressButton(page, 'Watch my trip');
  const destinations = page.getByRole('radiogroup', { name: 'Where do you get off?' });
  await expect(destinations).toBeVisible();
  await captureScreen(page, 'trips/start');

  await destinations.getByRole('radio').last().click();
  await page.getByRole('checkbox', { name: 'Amna' }).click();
  await captureOnceShown(page, 'Change', 'trips/start-filled');
  await failRequests(page, '**/v1/check-ins');
  await pressButton(page, 'Start watching');
  await captureOnceShown(page, "Your trip isn't being watched yet", 'trips/start-failed');

  await page.unrouteAll();
  await pressButton(page, 'Start watching');
  await pressButton(page, 'Not now');
  await captureOnceShown(page, 'She can see where you are', 'trips/home');
  await pressButton(page, 'End this trip');
  await captureOnceShown(page, 'Keep my trip on', 'trips/end-confirmation');
  await pressButton(page, 'Keep my trip on');

  await updateDevice(page, { isAirplaneMode: true });
  await pressButton(page, 'Add 15 min');
  await captureOnceShown(page, /waiting to send/, 'trips/home-extension-waiting');
  await pressButton(page, "I've arrived");
  await captureOnceShown(page, 'Ending your trip', 'trips/home-arrival-waiting');
});

test('a late trip', async ({ server, createRider, openApp }) => {
  await server.configureSimulator({ mode: 'feed_down' });
  const { sana, amna, hira } = await createTrio(createRider);
  const checkIn = await startCheckIn(sana, amna, hira);
  const point = { lat: 24.8585, lng: 67.05, accuracyM: 20, ageMs: 0, batteryLevel: 0.04 };
  await sana.request('POST', '/points', point);
  const amnaPage = await openApp(amna);
  await pressButton(amnaPage, "You're watching Sana's trip");
  await captureOnceShown(amnaPage, /Gets off at/, 'trips/contact');

  await passDeadline(server, sana);
  const sanaPage = await openApp(sana, { position: null });
  await captureOnceShown(sanaPage, "I'm fine, add 15 min", 'trips/prompt');
  await updateDevice(sanaPage, { isAirplaneMode: true });
  await captureOnceShown(sanaPage, /once you're connected/, 'trips/prompt-offline');
  await updateDevice(sanaPage, { isAirplaneMode: false });
  await passAnswerTimeout(server);
  await captureOnceShown(sanaPage, /were told/, 'trips/prompt-overdue');
  await pressButton(sanaPage, 'Back');
  await captureOnceShown(sanaPage, 'Arrive by', 'trips/home-overdue');

  await restartApp(amnaPage);
  await captureOnceShown(amnaPage, 'Sana has not arrived', 'trips/contact-home-overdue');
  await pressButton(amnaPage, 'Sana has not arrived');
  await captureOnceShown(amnaPage, /battery/, 'trips/contact-overdue');
  await sana.request('POST', `/check-ins/${checkIn.id}/arrive`);
  await captureOnceShown(amnaPage, 'Sana has arrived', 'trips/contact-arrived');
});

test('a watcher with a long name, who then leaves', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const watcher = await createRider({ name: LONG_NAME });
  await sana.linkTo(watcher);
  await startCheckIn(sana, watcher);
  const page = await openApp(sana);
  await captureOnceShown(page, LONG_NAME, 'trips/home-long-name');

  const [contact] = await watcher.request('GET', '/contacts');
  await watcher.request('DELETE', `/contacts/${contact.id}`);
  await captureOnceShown(page, /Nobody is watching/, 'trips/home-no-watchers');
});

test('readiness', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const page = await openApp(sana);
  await openNearestStop(page);
  await pressButton(page, 'Watch my trip');
  await captureOnceShown(page, 'Add someone you trust', 'trips/start-no-contacts');

  await updateDevice(page, {
    locationPermission: { isPrecise: false },
    notificationPermission: 'denied',
  });
  await restartApp(page);
  await pressButton(page, 'Get your alerts ready');
  await captureOnceShown(page, 'Allow notifications', 'trips/readiness-missing');

  await sana.linkTo(await createRider({ name: 'Amna' }));
  await updateDevice(page, {
    locationPermission: { isPrecise: true },
    notificationPermission: 'granted',
  });
  await captureOnceShown(page, 'Your alerts are ready', 'trips/readiness-ready');
});
