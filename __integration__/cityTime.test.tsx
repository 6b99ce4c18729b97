import { screen } from '@testing-library/react-native';

import { createOwnCheckIn, KARACHI } from '../dev/fakes/api/factories';
import { setConnected } from './support/actions';
import { inMinutes, openNurseryStop, pressMarker, renderAppWithBuses } from './support/buses';
import { openTab, pressButton } from './support/interactions';

/** The clocks go from 6:10 pm to 7:10 pm. */
function changeClocks({ api }) {
  const utcOffsetChange = {
    epoch: inMinutes(10) / 1000,
    previousUtcOffsetS: KARACHI.utcOffsetS,
    utcOffsetS: KARACHI.utcOffsetS + 3_600,
  };
  api.data.cities = [{ ...KARACHI, utcOffsetChange }];
}

/** Starts offline, on the cities that `arrange` gave the previous launch. */
async function restartOnSavedCities(arrange) {
  const app = await renderAppWithBuses(arrange);
  await setConnected(app, false);
  await app.restartApp();
}

describe('when the clocks change', () => {
  test('each arrival has the clock time of its side of the change', async () => {
    await openNurseryStop(changeClocks);

    const [before, after] = screen.getAllByTestId('arrival');
    expect(before).toHaveTextContent(/6:06 pm/);
    expect(after).toHaveTextContent(/7:25 pm/);
  });

  test('a stop ahead has the clock time at which she reaches it', async () => {
    await openNurseryStop(changeClocks);

    await pressButton('Watch my trip');

    expect(screen.getByRole('radio', { name: /Saddar/ })).toHaveTextContent(/7:16 pm/);
  });

  test("her trip's deadline follows the change that the phone has saved", async () => {
    await restartOnSavedCities(({ api }) => {
      changeClocks({ api });
      api.data.checkIns.own = createOwnCheckIn();
    });

    expect(screen.getByText('7:45 pm')).toBeOnTheScreen();
  });
});

describe('a city saved without its optional fields', () => {
  function removeOptionalFields({ api }) {
    const { id, name, emergencyNumber, timezone, utcOffsetS, bounds } = KARACHI;
    api.data.cities = [{ id, name, emergencyNumber, timezone, utcOffsetS, bounds }];
  }

  test('gives bus times at its offset', async () => {
    await restartOnSavedCities(removeOptionalFields);

    await pressMarker('nursery');

    expect(screen.getAllByTestId('arrival')[0]).toHaveTextContent(/6:05 pm/);
  });

  test('opens its saved schedule', async () => {
    await restartOnSavedCities(removeOptionalFields);
    await openTab('Buses');

    await pressButton("Today's schedules");

    expect(screen.getByText('Offline. Saved today at 6:00 pm')).toBeOnTheScreen();
  });
});
