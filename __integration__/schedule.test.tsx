import { screen, within } from '@testing-library/react-native';

import { createStop, P1 } from '../dev/fakes/api/transitFactories';
import { setConnected } from './support/actions';
import { pressMarker, renderAppWithBuses } from './support/buses';
import { openTab, pressButton, pressControl } from './support/interactions';
import { advanceTime, HOUR_MS } from './support/time';
import { setFontScale } from './support/window';

const getFirstCard = () => screen.getAllByTestId('stop-departures')[0];

async function navigateToSchedule() {
  await openTab('Buses');
  await pressButton(/Today's schedules/);
}

async function openSchedule(arrange?) {
  const app = await renderAppWithBuses(arrange);
  await navigateToSchedule();
  return app;
}

async function reopenScheduleOffline(delayMs) {
  const app = await openSchedule();
  await setConnected(app, false);
  await app.restartApp(delayMs);
  await navigateToSchedule();
}

test('each stop shows its past and next departures', async () => {
  await openSchedule();

  expect(within(getFirstCard()).getByLabelText('5:45 pm, departed')).toBeOnTheScreen();
  expect(within(getFirstCard()).getByLabelText('6:05 pm, next departure')).toBeOnTheScreen();
});

test('the other direction lists the stops in its own order', async () => {
  await openSchedule();

  await pressControl('radio', /To Malir/);

  expect(getFirstCard()).toHaveTextContent(/^Saddar/);
});

test('with large text, the direction is chosen in a sheet', async () => {
  setFontScale(2);
  await openSchedule();

  await pressButton(/To Tower/);
  await pressControl('radio', /To Malir/);

  expect(getFirstCard()).toHaveTextContent(/^Saddar/);
});

test('opened from a stop, it lists that stop first', async () => {
  await renderAppWithBuses();
  await pressMarker('ftc');

  await pressButton('Schedule');

  expect(getFirstCard()).toHaveTextContent(/^Your stopFTC/);
});

test("a stop's whole day opens at its next departure", async () => {
  await openSchedule();

  await pressButton('Nursery, all departures');

  const list = within(screen.getByTestId('all-day-departures'));
  expect(list.getByLabelText('6:05 pm, next departure')).toBeOnTheScreen();
});

test('a route without service says so', async () => {
  await openSchedule();

  await pressControl('radio', 'P2');

  expect(screen.getByText('No buses scheduled today')).toBeOnTheScreen();
});

test('a city with many routes offers them in a sheet', async () => {
  await openSchedule(({ api: { data } }) => {
    for (let index = 3; index <= 12; index += 1) {
      data.transit.routes.push({ ...P1, id: `p${index}`, shortName: `P${index}` });
    }
    data.transit.stops.push(createStop({ id: 'port', name: 'Port', lat: 25, routeIds: ['p12'] }));
  });

  await pressButton(/Malir to Tower/);
  await pressControl('radio', /P12/);

  expect(getFirstCard()).toHaveTextContent(/^Port/);
});

test('offline, the saved copy shows its fetch time', async () => {
  await reopenScheduleOffline(HOUR_MS);

  expect(screen.getByText('Offline. Saved today at 6:00 pm')).toBeOnTheScreen();
});

test("an earlier day's copy carries its date and is not called today's", async () => {
  await reopenScheduleOffline(24 * HOUR_MS);

  expect(screen.getByText('This is the schedule for 11 Jan')).toBeOnTheScreen();
  expect(screen.queryByText("Today's schedule")).not.toBeOnTheScreen();
});

test("an open schedule moves on to the new day at the city's midnight", async () => {
  await openSchedule(({ api }) => (api.clockOffsetMs = 6 * HOUR_MS - 20_000));

  await advanceTime(30_000);
  await advanceTime(15_000);

  expect(within(getFirstCard()).getByLabelText('6:05 am, next departure')).toBeOnTheScreen();
});
