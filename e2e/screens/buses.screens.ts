import type { Page } from '@playwright/test';

import { openNearestStop, openSchedule, refuseSocket } from '../support/buses';
import { captureScreen } from '../support/capture';
import { updateDevice } from '../support/device';
import { failRequests, stallRequests } from '../support/requests';
import { advanceClockToEvening } from '../support/serverClock';
import { expect, test } from '../support/test';
import { captureOnceShown, getVisibleText } from '../support/visibleText';

const NEAR_NURSERY = { lat: 24.8592, lng: 67.0649, accuracyM: 12 };
const STOP_LIST_URL = '**/v1/cities/*/stops';
const SCHEDULE_URL = '**/v1/cities/*/schedule?*';
const ARRIVALS_URL = '**/v1/arrivals/query';

async function captureLoading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, `buses/${name}`);
}

async function changeResponses(page: Page, url: string, change: (body) => unknown): Promise<void> {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: change(await response.json()) });
  });
}

const openBuses = (page: Page) => page.getByRole('tab', { name: 'Buses' }).click();

test.beforeEach(({ server }) => advanceClockToEvening(server));

test('live times', async ({ server, createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }), await createRider({ name: 'Hira' }));
  await server.configureSimulator({ arrival: { stopId: 'nursery', inS: 400 } });
  const page = await openApp(sana, { position: NEAR_NURSERY });

  await captureOnceShown(page, 'Live', 'buses/home');
  await openBuses(page);
  await captureOnceShown(page, 'Lal Kothi', 'buses/list');
  await page.getByTestId('nearby-stops').getByRole('button').first().click();
  await captureOnceShown(page, /updated/, 'buses/stop');
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await captureOnceShown(page, 'Your stop', 'buses/schedule');
  await page.getByRole('button', { name: 'Nursery, all departures' }).click();
  await expect(page.getByTestId('all-day-departures')).toBeVisible();
  await captureScreen(page, 'buses/schedule-all-day');
});

test('search', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  await openBuses(page);

  await page.getByRole('searchbox').fill('re');
  await captureOnceShown(page, 'Regent Plaza', 'buses/search');
  await page.getByRole('searchbox').fill('Clifton');
  await captureOnceShown(page, 'No stops found', 'buses/search-empty');
});

test('scheduled times and offline', async ({ server, createRider, openApp }) => {
  await server.configureSimulator({ mode: 'feed_down' });
  const page = await openApp(await createRider(), { position: NEAR_NURSERY });
  await openNearestStop(page);
  await captureOnceShown(page, /not live/, 'buses/stop-scheduled');

  await updateDevice(page, { isAirplaneMode: true });
  await captureOnceShown(page, "You're offline", 'buses/stop-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureOnceShown(page, "You're offline", 'buses/home-offline');
  await openBuses(page);
  await captureOnceShown(page, 'Recent stops', 'buses/list-offline');
  await openSchedule(page);
  await captureOnceShown(page, /Saved today/, 'buses/schedule-offline');
  await page.getByRole('radio', { name: 'P3' }).click();
  await captureOnceShown(page, /back online/, 'buses/schedule-not-saved');

  await page.getByRole('radio', { name: 'P1' }).click();
  await page.clock.setFixedTime(Date.now() + 86_400_000);
  await captureOnceShown(page, /This is the schedule for/, 'buses/schedule-expired');
});

test('no stops to list', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    position: { lat: 24.95, lng: 67.02, accuracyM: 12 },
  });
  await captureOnceShown(page, 'No stops within 2 km', 'buses/home-no-stops');
  await openBuses(page);
  await captureOnceShown(page, 'Stops near me', 'buses/list-no-stops');

  await updateDevice(page, { locationPermission: { status: 'denied' } });
  await captureOnceShown(page, 'Allow location', 'buses/list-no-location');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureOnceShown(page, 'Find your stop', 'buses/home-no-location');
});

for (const [hasServiceToday, title, name] of [
  [true, 'No more buses today', 'stop-no-more-buses'],
  [false, 'No buses scheduled today', 'stop-no-service'],
] as const) {
  test(title, async ({ createRider, openApp }) => {
    const page = await openApp(await createRider(), {
      async beforeLoad(page) {
        await refuseSocket(page);
        await changeResponses(page, ARRIVALS_URL, (results) =>
          results.map((result) => ({ ...result, hasServiceToday, arrivals: [] })),
        );
      },
    });
    await openNearestStop(page);
    await captureOnceShown(page, title, `buses/${name}`);
  });
}

test('a route without service', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) =>
      changeResponses(page, SCHEDULE_URL, (body) => ({ ...body, directions: [] })),
  });
  await openSchedule(page);
  await captureOnceShown(page, 'No buses scheduled today', 'buses/schedule-no-service');
});

test('a city without a timetable', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => changeResponses(page, STOP_LIST_URL, () => ({ routes: [], stops: [] })),
  });
  await openBuses(page);
  await captureOnceShown(page, /No bus stops in/, 'buses/list-no-timetable');
});

test('the stop list loading', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => stallRequests(page, STOP_LIST_URL),
  });
  await captureLoading(page, 'home-loading');
  await openBuses(page);
  await captureLoading(page, 'list-loading');
});

test('the stop list failing', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    beforeLoad: (page) => failRequests(page, STOP_LIST_URL),
  });
  await captureOnceShown(page, 'Try again', 'buses/home-error');
  await openBuses(page);
  await captureOnceShown(page, 'Try again', 'buses/list-error');
});

test('arrivals loading, then failing', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    async beforeLoad(page) {
      await refuseSocket(page);
      await failRequests(page, SCHEDULE_URL);
      await stallRequests(page, ARRIVALS_URL);
    },
  });
  await openNearestStop(page);
  await captureLoading(page, 'stop-loading');
  await failRequests(page, ARRIVALS_URL);
  await expect(getVisibleText(page, 'Try again').last()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'buses/stop-error');
});
