import { openNearestStop, openSchedule, refuseSocket } from './support/buses';
import { restartApp, updateDevice } from './support/device';
import { advanceClockToEvening } from './support/serverClock';
import { expect, test } from './support/test';

const POLL_TIMEOUT_MS = 30_000;

test.beforeEach(({ server }) => advanceClockToEvening(server));

test('AC07 Stop Detail shows the bus that arrives in 6 min', async ({
  server,
  createRider,
  openApp,
}) => {
  const page = await openApp(await createRider());
  await expect(page.getByTestId('home-stops')).toContainText('Nursery');
  const { bus } = await server.configureSimulator({ arrival: { stopId: 'nursery', inS: 360 } });

  await openNearestStop(page);

  await expect(page.getByTestId('arrival').first()).toHaveText(
    new RegExp(`^${bus.routeShortName}${bus.destination}.*m6 minLive$`),
  );
  await expect(page.getByLabel(`Bus ${bus.routeShortName}, 6 min`)).toBeInViewport();
});

test('AC08 arrivals are labelled Scheduled while the realtime feed is down', async ({
  server,
  createRider,
  openApp,
}) => {
  await server.configureSimulator({ mode: 'feed_down' });
  const page = await openApp(await createRider());

  await openNearestStop(page);

  await expect(page.getByTestId('arrival')).toHaveText([/Scheduled$/, /Scheduled$/, /Scheduled$/]);
});

test('AC09 a viewed schedule opens offline with its fetch time', async ({
  createRider,
  openApp,
}) => {
  // Without location Home saves no schedule ahead of time, so only the viewing can have saved it.
  const page = await openApp(await createRider(), { position: null });
  await openSchedule(page);
  await page.getByRole('radio', { name: 'P3' }).click();
  const firstStop = page.getByTestId('stop-departures').first();
  await expect(firstStop).toContainText('NIPA Chowrangi');
  await updateDevice(page, { isAirplaneMode: true });
  await restartApp(page);

  await openSchedule(page);
  await page.getByRole('radio', { name: 'P3' }).click();

  await expect(page.getByText(/^Offline\. Saved today at \d+:\d\d\s[ap]m$/)).toBeVisible();
  await expect(firstStop).toContainText(/^NIPA Chowrangi.*\d:\d\d\s[ap]m/);
});

for (const [transport, beforeLoad] of [
  ['the socket', undefined],
  ['polling', refuseSocket],
] as const) {
  test(`an open Stop Detail follows the feed by ${transport}`, async ({
    server,
    createRider,
    openApp,
  }) => {
    await server.configureSimulator({ mode: 'feed_down' });
    const page = await openApp(await createRider(), { beforeLoad });
    await openNearestStop(page);
    await expect(page.getByTestId('next-bus')).toContainText('not live');

    await server.configureSimulator({ arrival: { stopId: 'nursery', inS: 240 } });

    await expect(page.getByTestId('next-bus')).toContainText('updated', {
      timeout: POLL_TIMEOUT_MS,
    });
  });
}

test("a stop's whole day opens with the next departure in view", async ({
  createRider,
  openApp,
}) => {
  const page = await openApp(await createRider());
  await openSchedule(page);

  await page.getByRole('button', { name: 'Model Colony, all departures' }).click();

  const departures = page.getByTestId('all-day-departures');
  await expect(departures.getByLabel(/next departure$/)).toBeInViewport();
});
