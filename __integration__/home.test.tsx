import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AMNA, createIncomingShare, HIRA } from '../dev/fakes/api/factories';
import { setConnected } from './support/actions';
import { pressMarker, renderAppWithBuses } from './support/buses';
import { getHeading, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { HOUR_MS, MINUTE_MS } from './support/time';

const getStopList = () => screen.getByTestId('home-stops');

test('the nearest stop shows its next bus and the walk to it', async () => {
  await renderAppWithBuses();

  expect(getStopList()).toHaveTextContent(/^P1Nurseryto Tower · 3 min walk6 minLive/);
});

test('the map shows her, the stop, the route and the bus', async () => {
  await renderAppWithBuses();

  for (const id of ['marker-rider', 'marker-stop-nursery', 'polyline-route', 'marker-bus']) {
    expect(screen.getByTestId(`map-${id}`, { includeHiddenElements: true })).toBeOnTheScreen();
  }
});

test('a short screen with large text leaves out the map', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

  await renderAppWithBuses();

  expect(screen.queryByLabelText('Map of the stops around you')).toBeNull();
});

test("a stop's marker opens the stop", async () => {
  await renderAppWithBuses();

  await pressMarker('ftc');

  expect(getHeading('FTC')).toBeOnTheScreen();
});

test('Alert is usable before any network response', async () => {
  await renderAppWithBuses(({ api }) => {
    api.setFault('get', '/v1/cities', 'hang');
    api.setFault('get', '/v1/me', 'hang');
    api.setFault('get', '/v1/contacts', 'hang');
  });

  expect(screen.getByRole('button', { name: 'Alert' })).toBeEnabled();
});

test('her position is not sent to find stops', async () => {
  const { api } = await renderAppWithBuses();

  expect(JSON.stringify(api.requests)).not.toContain('24.86');
});

test('an offline launch shows the next bus from the saved schedule', async () => {
  const app = await renderAppWithBuses();
  await setConnected(app, false);

  await app.restartApp(10 * MINUTE_MS);

  expect(getStopList()).toHaveTextContent(/^P1Nursery.*?6:25 pmScheduled/);
});

test("an offline launch on the next day shows no time from yesterday's schedule", async () => {
  const app = await renderAppWithBuses();
  await setConnected(app, false);

  await app.restartApp(24 * HOUR_MS);

  expect(getStopList()).toHaveTextContent(/Nurseryto Tower · 3 min walkTimes not available/);
});

test('far from every stop, it says that there are none', async () => {
  await renderAppWithBuses(({ device }) =>
    device.location.setPosition({ lat: 25, lng: 67.2, accuracyM: 10 }),
  );

  expect(screen.getByText('No stops within 2 km')).toBeOnTheScreen();
});

test('without location, it leads to the stop search', async () => {
  await renderAppWithBuses(({ device }) => device.location.setPermission({ status: 'denied' }));

  await pressButton(/Find your stop/);

  expect(screen.getByLabelText('Search stops')).toBeOnTheScreen();
});

test('an incoming contact request shows on Home and leads to Contacts', async () => {
  await renderApp({
    arrange({ api }) {
      api.data.contacts = [{ ...AMNA, status: 'pending', isIncoming: true, userId: null }];
    },
  });

  await pressButton('1 person wants to connect');

  expect(getHeading('Contacts')).toBeOnTheScreen();
});

test("a contact's share leads to her map", async () => {
  await renderApp({ arrange: ({ api }) => (api.data.incomingShares = [createIncomingShare()]) });

  await pressButton('Amna is sharing her location');

  expect(getHeading('Amna')).toBeOnTheScreen();
});

test('several shares lead to Contacts', async () => {
  const shares = [createIncomingShare(), createIncomingShare({ sharerId: HIRA.userId })];
  await renderApp({ arrange: ({ api }) => (api.data.incomingShares = shares) });

  await pressButton('2 contacts are sharing their locations');

  expect(getHeading('Contacts')).toBeOnTheScreen();
});
