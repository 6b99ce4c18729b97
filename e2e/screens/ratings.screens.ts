import { captureScreen } from '../support/capture';
import { updateDevice } from '../support/device';
import { openRateLocation, openRatings, sendScore, submitRating } from '../support/ratings';
import { failRequests, stallRequests } from '../support/requests';
import { expect, test } from '../support/test';

const SEARCH_URL = '**/v1/areas/search';
const UNRATED_POSITION = { lat: 25.1, lng: 67.5, accuracyM: 10 };
const STALE_FIX_AGE_MS = 120_000;

test('the map, the list and offline', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  await openRatings(page);
  await expect(page.getByTestId('area-details')).toBeVisible();
  await captureScreen(page, 'ratings/map');

  await page.getByRole('button', { name: 'Nearby areas' }).click();
  await expect(page.getByText('You are here')).toBeVisible();
  await captureScreen(page, 'ratings/list');

  await page.getByRole('button', { name: 'You are here' }).click();
  await updateDevice(page, { isAirplaneMode: true });
  await openRateLocation(page);
  await captureScreen(page, 'ratings/rate-offline');

  await sendScore(page, 4);
  await expect(page.getByText('Your rating is waiting to be sent.')).toBeVisible();
  await captureScreen(page, 'ratings/waiting');
});

test('a whole city, and rating without permission', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { locationPermission: { status: 'denied' } });
  await openRatings(page);
  await expect(page.getByText('Tap a square to zoom in')).toBeVisible();
  await captureScreen(page, 'ratings/city');

  await openRateLocation(page);
  await captureScreen(page, 'ratings/rate-denied');

  await updateDevice(page, { locationPermission: { status: 'granted', isPrecise: false } });
  await expect(page.getByText('Your location is only approximate')).toBeVisible();
  await captureScreen(page, 'ratings/rate-approximate');
});

test('loading, failed and empty', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { position: UNRATED_POSITION });
  await stallRequests(page, SEARCH_URL);
  await openRatings(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'ratings/loading');

  await page.unrouteAll();
  await failRequests(page, SEARCH_URL);
  await updateDevice(page, { position: { ...UNRATED_POSITION, lng: 67.6 } });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'ratings/error');

  await page.unrouteAll();
  await updateDevice(page, { position: { ...UNRATED_POSITION, lng: 67.7 } });
  await expect(page.getByText('No ratings here yet')).toBeVisible();
  await captureScreen(page, 'ratings/empty');
});

test('the form', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const position = { lat: 25.1505, lng: 67.5, accuracyM: 10 };
  const page = await openApp(sana, { position: null });
  await openRatings(page);
  await openRateLocation(page);
  await captureScreen(page, 'ratings/rate-locating');

  await updateDevice(page, { position: { ...position, accuracyM: 400 } });
  await expect(page.getByText('Your location is not precise enough')).toBeVisible();
  await captureScreen(page, 'ratings/rate-coarse');

  await updateDevice(page, { position });
  await page.getByRole('button', { name: 'Send rating' }).click();
  await captureScreen(page, 'ratings/rate-no-score');

  await page.getByRole('radio', { name: '4, Safe' }).click();
  await page.getByRole('checkbox', { name: 'Security present' }).click();
  await page.getByRole('checkbox', { name: 'Well lit' }).click();
  await captureScreen(page, 'ratings/rate');
});

test('the form with a stale fix', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  await openRatings(page);
  await openRateLocation(page);
  await expect(page.getByRole('button', { name: 'Send rating' })).toBeEnabled();

  await updateDevice(page, { position: null });
  await page.clock.setSystemTime(Date.now() + STALE_FIX_AGE_MS);

  await expect(page.getByRole('heading', { name: 'Updating your location' })).toBeVisible();
  await captureScreen(page, 'ratings/rate-stale');
});

test('too few ratings, and replacing one past the daily limit', async ({
  createRider,
  openApp,
}) => {
  const sana = await createRider();
  const position = { lat: 25.1805, lng: 67.5, accuracyM: 10 };
  for (let index = 0; index < 50; index += 1) await submitRating(sana, position, 3);
  const page = await openApp(sana, { position });
  await openRatings(page);
  await expect(page.getByTestId('area-details')).toContainText('Not enough ratings');
  await captureScreen(page, 'ratings/not-enough');

  await openRateLocation(page);
  await expect(page.getByText('This replaces your earlier rating')).toBeVisible();
  await captureScreen(page, 'ratings/rate-replacing');

  await sendScore(page, 4);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'ratings/rate-refused');
});
