import { screen } from '@testing-library/react-native';

import { createStop } from '../dev/fakes/api/transitFactories';
import { setConnected } from './support/actions';
import { renderAppWithBuses } from './support/buses';
import { fillField, openTab, pressButton } from './support/interactions';

async function openBuses(arrange?) {
  const app = await renderAppWithBuses(arrange);
  await openTab('Buses');
  return app;
}

const searchFor = (text) => fillField('Search stops', text);

const denyLocation = ({ device }) => device.location.setPermission({ status: 'denied' });

test('nearby stops show their distance, routes and next bus', async () => {
  await openBuses();

  expect(screen.getByTestId('nearby-stops')).toHaveTextContent(
    /Nursery210 m · P16 minLive.*FTC1.1 km · P1No more buses today$/,
  );
});

test('stops of one name are told apart by direction', async () => {
  await openBuses(({ api }) =>
    api.data.transit.stops.push(createStop({ id: 'opposite', destination: 'Malir' })),
  );

  await searchFor('nursery');

  expect(screen.getByTestId('search-results')).toHaveTextContent(/to Tower.*to Malir/);
});

test('search works offline and without location', async () => {
  const app = await renderAppWithBuses(denyLocation);
  await setConnected(app, false);
  await app.restartApp();
  await openTab('Buses');

  await searchFor('sad');

  expect(screen.getByTestId('search-results')).toHaveTextContent(/Saddar/);
});

test('a search without a match says so', async () => {
  await openBuses();

  await searchFor('zzz');

  expect(screen.getByText('No stops found')).toBeOnTheScreen();
});

test('a long result list says how many stops it leaves out', async () => {
  await openBuses(({ api }) => {
    api.data.transit.stops = Array.from({ length: 25 }, (_, index) =>
      createStop({ id: `gate-${index}`, name: `Gate ${index}` }),
    );
  });

  await searchFor('gate');

  expect(screen.getByText(/^Showing 20 of 25 stops/)).toBeOnTheScreen();
});

test('an opened stop is among the recent stops after a restart', async () => {
  const app = await openBuses();
  await searchFor('saddar');
  await pressButton(/Saddar/);

  await app.restartApp();
  await openTab('Buses');

  expect(screen.getByTestId('recent-stops')).toHaveTextContent(/Saddar/);
});

test('allowing location brings up the nearby stops', async () => {
  await openBuses(denyLocation);

  await pressButton('Allow location');

  expect(screen.getByTestId('nearby-stops')).toHaveTextContent(/Nursery/);
});

test('a failed stop list loads on retry', async () => {
  const { api } = await openBuses(({ api }) =>
    api.setFault('get', '/v1/cities/{cityId}/stops', { status: 500, code: 'internal_error' }),
  );
  api.clearFaults();

  await pressButton('Try again');

  expect(screen.getByTestId('nearby-stops')).toBeOnTheScreen();
});

test('a city without a timetable says so', async () => {
  await openBuses(({ api }) => Object.assign(api.data.transit, { stops: [], routes: [] }));

  expect(screen.getByText('No bus stops in Karachi yet')).toBeOnTheScreen();
});
