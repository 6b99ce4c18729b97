import { screen } from '@testing-library/react-native';

import { createArrival, createLiveArrival, NURSERY } from '../dev/fakes/api/transitFactories';
import { inMinutes, openNurseryStop, pressMarker, renderAppWithBuses } from './support/buses';
import { getHeading, pressButton } from './support/interactions';
import { START_TIME_MS } from './support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS, runAndSettle, SECOND_MS } from './support/time';

const getHeadline = () => screen.getByTestId('next-bus');
const countArrivalRequests = (api) => api.listRequests('post', '/v1/arrivals/query').length;

function emitArrival(api, etaMs, computedAtMs = api.getNowMs()) {
  return runAndSettle(() =>
    api.socket.emit('arrivals:update', {
      cityId: 'karachi',
      stopId: NURSERY.id,
      computedEpoch: Math.floor(computedAtMs / 1000),
      hasServiceToday: true,
      arrivals: [createLiveArrival(etaMs, computedAtMs)],
    }),
  );
}

test('it lists the next 3 arrivals with their source', async () => {
  await openNurseryStop();

  const arrivals = screen.getAllByTestId('arrival');
  expect(arrivals).toHaveLength(3);
  expect(arrivals[0]).toHaveTextContent('P1Tower6:06 pm6 minLive');
  expect(arrivals[1]).toHaveTextContent('P1Tower6:25 pm25 minScheduled');
});

test('the map shows the nearest live bus, also behind a scheduled one', async () => {
  await openNurseryStop(({ api }) =>
    api.data.transit.arrivals[NURSERY.id].unshift(createArrival(inMinutes(2))),
  );

  expect(screen.getByLabelText('Bus P1, 6 min')).toBeOnTheScreen();
});

test('it shows the age of the live data', async () => {
  await openNurseryStop();

  await advanceTime(9 * SECOND_MS);

  expect(getHeadline()).toHaveTextContent(/P1 to Tower · updated 9 s ago/);
});

test("the ETA follows the server's clock when the phone's is wrong", async () => {
  await openNurseryStop(({ api }) => {
    jest.setSystemTime(START_TIME_MS + HOUR_MS);
    api.clockOffsetMs = -HOUR_MS;
  });

  expect(getHeadline()).toHaveTextContent(/^6 min/);
});

test('a socket update that brings the bus under a minute shows "Due"', async () => {
  const { api } = await openNurseryStop();

  await emitArrival(api, START_TIME_MS + 40 * SECOND_MS);

  expect(getHeadline()).toHaveTextContent(/^Due/);
});

test('an update computed earlier does not replace a later one', async () => {
  const { api } = await openNurseryStop();

  await emitArrival(api, inMinutes(9), START_TIME_MS - 10 * SECOND_MS);

  expect(getHeadline()).toHaveTextContent(/^6 min/);
});

test('it polls only once a minute while the socket is up', async () => {
  const { api } = await openNurseryStop();
  const initialCount = countArrivalRequests(api);

  await advanceTime(MINUTE_MS);

  expect(countArrivalRequests(api)).toBe(initialCount + 1);
});

test('it polls every 15 s while the socket is down', async () => {
  const { api } = await openNurseryStop(({ api }) => api.socket.setAvailable(false));
  const initialCount = countArrivalRequests(api);

  await advanceTime(45 * SECOND_MS);

  expect(countArrivalRequests(api)).toBe(initialCount + 3);
});

test('it stops polling in the background', async () => {
  const { api, device } = await openNurseryStop(({ api }) => api.socket.setAvailable(false));
  await runAndSettle(() => device.appState.setStatus('background'));
  const initialCount = countArrivalRequests(api);

  await advanceTime(45 * SECOND_MS);

  expect(countArrivalRequests(api)).toBe(initialCount);
});

test('it stops watching under another screen', async () => {
  const { api } = await openNurseryStop();

  await pressButton('Schedule');

  expect(api.socket.messages.at(-1).name).toBe('arrivals:unwatch');
});

test('offline, it says so beside the times', async () => {
  const { device } = await openNurseryStop();

  await runAndSettle(() => device.network.setConnected(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('offline, a live time becomes the scheduled one after 2 minutes', async () => {
  const { device } = await openNurseryStop();
  await runAndSettle(() => device.network.setConnected(false));

  await advanceTime(2 * MINUTE_MS + SECOND_MS);

  expect(screen.getAllByTestId('arrival')[0]).toHaveTextContent('P1Tower6:05 pm3 minScheduled');
});

test.each([
  [true, 'No more buses today'],
  [false, 'No buses scheduled today'],
])('no arrivals with hasServiceToday %s reads "%s"', async (hasServiceToday, expectedTitle) => {
  await openNurseryStop(({ api }) =>
    Object.assign(api.data.transit, { arrivals: {}, hasServiceToday }),
  );

  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test('a stop that has left the timetable says so', async () => {
  const { api, runtime } = await renderAppWithBuses();
  await pressMarker('nursery');
  api.data.transit.stops.shift();

  await runAndSettle(() => runtime.queryClient.invalidateQueries());

  expect(screen.getByText('No longer in the timetable')).toBeOnTheScreen();
});

test('offline, a late last bus is not reported as gone', async () => {
  const { device } = await openNurseryStop(({ api }) => {
    // The saved schedule's last departure is at 9:45 pm; this is 9:50 pm.
    api.clockOffsetMs = 230 * MINUTE_MS;
    const scheduledEpoch = inMinutes(225) / 1000;
    api.data.transit.arrivals[NURSERY.id] = [
      createLiveArrival(inMinutes(242), inMinutes(230), { scheduledEpoch }),
    ];
  });
  await runAndSettle(() => device.network.setConnected(false));

  jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await advanceTime(SECOND_MS);

  expect(screen.queryByText('No more buses today')).not.toBeOnTheScreen();
  expect(getHeading("You're offline")).toBeOnTheScreen();
});

test('it stays in its city when she moves to another', async () => {
  const { api, device } = await openNurseryStop();

  await runAndSettle(() => device.location.setPosition({ lat: 25.4, lng: 68.3, accuracyM: 10 }));
  await advanceTime(5 * SECOND_MS);

  expect(api.requests.map(({ url }) => url)).toContain('/v1/cities/hyderabad/stops');
  expect(api.socket.messages.at(-1).payload).toEqual({ cityId: 'karachi', stopId: NURSERY.id });
});
