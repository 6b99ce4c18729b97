import { screen } from '@testing-library/react-native';

import { AMNA, createOwnCheckIn, HIRA } from '../dev/fakes/api/factories';
import { createArrival, NURSERY } from '../dev/fakes/api/transitFactories';
import { setConnected } from './support/actions';
import { inMinutes, openNurseryStop, pressMarker } from './support/buses';
import { pressButton, pressControl } from './support/interactions';
import { advanceTime, MINUTE_MS, runAndSettle } from './support/time';
import { setFontScale } from './support/window';

const CHECK_INS_PATH = '/v1/check-ins';
const listStartBodies = (api) => api.listRequests('post', CHECK_INS_PATH).map(({ body }) => body);
const queryTripHeading = () => screen.queryByRole('heading', { name: 'Trip to Saddar' });

const allowBackgroundLocation = ({ device }) =>
  device.location.setPermission({ backgroundStatus: 'granted' });

async function openForm(arrange = allowBackgroundLocation) {
  const app = await openNurseryStop(arrange);
  await pressButton('Watch my trip');
  return app;
}

async function fillForm(arrange?) {
  const app = await openForm(arrange);
  await pressControl('radio', /Saddar/);
  await pressControl('checkbox', 'Amna');
  return app;
}

test('it sends her bus, her stop and only the contacts that she chose', async () => {
  const { api } = await fillForm();

  await pressButton('Start watching');

  expect(listStartBodies(api)).toMatchObject([
    {
      tripStartEpoch: inMinutes(6) / 1000,
      boardingStopSequence: 1,
      destinationStopSequence: 3,
      watcherIds: [AMNA.userId],
    },
  ]);
});

test('with remembered contacts it takes 4 taps from Stop Detail, another bus included', async () => {
  const app = await fillForm();
  await pressButton('Start watching');
  await pressButton("I've arrived");
  await app.restartApp();
  await pressMarker('nursery');

  await pressButton('Watch my trip');
  await pressControl('radio', /25 min/);
  await pressControl('radio', /Saddar/);
  await pressButton('Start watching');

  expect(queryTripHeading()).toBeOnTheScreen();
  expect(listStartBodies(app.api)[1]).toMatchObject({
    tripStartEpoch: inMinutes(25) / 1000,
    watcherIds: [AMNA.userId],
  });
});

test('a remembered watcher who is no longer a contact is left out', async () => {
  const { api, runtime } = await fillForm();
  await pressControl('checkbox', 'Hira');
  api.data.contacts = [AMNA, { ...HIRA, status: 'blocked' }];
  await runAndSettle(() => runtime.queryClient.invalidateQueries());

  await pressButton('Start watching');

  expect(listStartBodies(api)[0].watcherIds).toEqual([AMNA.userId]);
});

test('the trip shows as on only once the server confirms it', async () => {
  const { api } = await fillForm();
  api.setFault('post', CHECK_INS_PATH, { delayMs: 3_000 });

  await pressButton('Start watching');
  expect(queryTripHeading()).not.toBeOnTheScreen();

  await advanceTime(3_000);
  expect(queryTripHeading()).toBeOnTheScreen();
});

test('her location is sent once the trip has started', async () => {
  const { api } = await fillForm();

  await pressButton('Start watching');
  await advanceTime(5_000);

  expect(api.data.points).not.toHaveLength(0);
});

test('offline, it says that the trip is not watched and starts nothing later', async () => {
  const app = await fillForm();
  await setConnected(app, false);

  await pressButton('Start watching');
  await setConnected(app, true);

  expect(screen.getByText("Your trip isn't being watched yet")).toBeOnTheScreen();
  expect(app.api.data.checkIns.own).toBeNull();
});

test.each([1, 2])('at font scale %i a failed start shows its cause', async (fontScale) => {
  setFontScale(fontScale);
  const { api } = await fillForm();
  api.setFault('post', CHECK_INS_PATH, 'unreachable');

  await pressButton('Start watching');

  expect(screen.getByText("Your trip isn't being watched yet")).toBeOnTheScreen();
  expect(screen.getByText(/Gulrah isn't answering/)).toBeOnTheScreen();
});

test('a retry repeats the id of the first attempt', async () => {
  const { api } = await fillForm();
  api.setFault('post', CHECK_INS_PATH, 'unreachable');

  await pressButton('Start watching');
  await pressButton('Start watching');

  const [firstBody, secondBody] = listStartBodies(api);
  expect(secondBody.id).toBe(firstBody.id);
});

test('a trip whose response was lost still shows as on', async () => {
  const { api } = await fillForm();
  api.setFault('post', CHECK_INS_PATH, 'loseResponse');

  await pressButton('Start watching');
  await advanceTime();

  expect(queryTripHeading()).toBeOnTheScreen();
});

test('her bus stays picked after it has left the stop', async () => {
  const { api } = await fillForm();
  await runAndSettle(() => jest.setSystemTime(Date.now() + 7 * MINUTE_MS));
  await advanceTime(5_000);

  await pressButton('Start watching');

  expect(listStartBodies(api)[0].tripStartEpoch).toBe(inMinutes(6) / 1000);
});

test('it asks for the stop where she gets off', async () => {
  await openForm();

  await pressButton('Start watching');

  expect(screen.getByText('Choose the stop where you get off.')).toBeOnTheScreen();
});

test('it asks for a watcher', async () => {
  await openForm();
  await pressControl('radio', /Saddar/);

  await pressButton('Start watching');

  expect(screen.getByText('Choose at least one contact to watch.')).toBeOnTheScreen();
});

test('the first trip shows the background-location disclosure, and runs if she declines', async () => {
  await fillForm(() => {});

  await pressButton('Start watching');
  await pressButton('Not now');

  expect(queryTripHeading()).toBeOnTheScreen();
});

test('without contacts it leads to adding one', async () => {
  await openForm(({ api }) => (api.data.contacts = []));

  expect(screen.getByRole('button', { name: 'Add by phone number' })).toBeOnTheScreen();
});

test('during a trip, Stop Detail leads back to it', async () => {
  await openNurseryStop(
    ({ api }) => (api.data.checkIns.own = createOwnCheckIn({ destinationName: 'Saddar' })),
  );

  await pressButton('See my trip');

  expect(queryTripHeading()).toBeOnTheScreen();
});

test('it offers a later bus when it is the first in its direction', async () => {
  await openForm(({ api }) =>
    api.data.transit.arrivals[NURSERY.id].splice(
      3,
      0,
      createArrival(inMinutes(50), { destination: 'Malir' }),
    ),
  );

  expect(screen.getByRole('radio', { name: /50 min/ })).toHaveTextContent(/Malir/);
});
