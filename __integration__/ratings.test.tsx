import { fireEvent, screen, within } from '@testing-library/react-native';

import { createArea } from '../dev/fakes/api/ratings';
import { NURSERY_POSITION } from '../dev/fakes/location';
import { openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, SECOND_MS, runAndSettle } from './support/time';

const SEARCH = ['post', '/v1/areas/search'];

/** The level at which the whole of Karachi is in view. */
const CITY_LEVEL = 6;

const NURSERY_AREA = createArea(NURSERY_POSITION, {
  count: 12,
  average: 3.7,
  lastRatedOn: '2027-01-08',
  tags: [{ tag: 'well_lit', count: 7 }],
  nearestStop: { name: 'Nursery', nameTranslations: {}, distanceM: 60, cityId: 'karachi' },
});
const NORTH_AREA = createArea({ lat: 24.8637, lng: 67.0636 }, { count: 2 });

/** Waits for the camera to rest and for the search that follows. */
function settleMap() {
  return advanceTime(SECOND_MS);
}

async function renderRatings(areas, arrange?) {
  const app = await renderApp({
    arrange: (fakes) => {
      fakes.api.data.ratings.areas = areas;
      arrange?.(fakes);
    },
  });
  await openTab('Ratings');
  await settleMap();
  return app;
}

async function pressArea(area) {
  fireEvent.press(screen.getByTestId(`map-polygon-${area.id}`));
  await settleMap();
}

function getDetails() {
  return screen.getByTestId('area-details');
}

describe('the map', () => {
  it('labels an area with its average', async () => {
    await renderRatings([NURSERY_AREA]);

    const label = screen.getByTestId(`map-marker-${NURSERY_AREA.id}`);
    expect(label).toHaveTextContent('3.7');
  });

  it('starts with the details of the area that she is in', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);

    const details = within(getDetails());
    expect(details.getByText('Near Nursery stop')).toBeOnTheScreen();
    expect(details.getByText('12 ratings · last on 8 Jan')).toBeOnTheScreen();
    expect(details.getByText('Well lit · 7')).toBeOnTheScreen();
  });

  it('says "Not enough ratings" after a tap on an area without an average', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);

    await pressArea(NORTH_AREA);

    expect(getDetails()).toHaveTextContent(/Not enough ratings/);
  });

  it('returns to her area after a tap on her dot', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);
    await pressArea(NORTH_AREA);

    fireEvent.press(screen.getByTestId('map-marker-rider'));

    expect(getDetails()).toHaveTextContent(/Near Nursery stop/);
  });

  it('returns to her area when she recenters', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);
    await pressArea(NORTH_AREA);

    await pressButton('Show where I am');

    expect(getDetails()).toHaveTextContent(/Near Nursery stop/);
  });

  it('draws no area outside the view', async () => {
    const distantArea = createArea({ lat: 24.8757, lng: 67.0636 }, { count: 1 });

    await renderRatings([NURSERY_AREA, distantArea]);

    expect(screen.queryByTestId(`map-polygon-${distantArea.id}`)).toBeNull();
  });

  it('zooms from the whole city into a tapped square', async () => {
    const square = { ...NURSERY_AREA, id: 'square', level: CITY_LEVEL };
    await renderRatings([square, NURSERY_AREA], ({ device }) =>
      device.location.setPermission({ status: 'denied' }),
    );

    await pressArea(square);

    expect(screen.getByTestId(`map-polygon-${NURSERY_AREA.id}`)).toBeOnTheScreen();
  });

  it('invites the first rating where there is none', async () => {
    await renderRatings([]);

    expect(screen.getByText('No ratings here yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    await renderRatings([], ({ api }) => api.setFault(...SEARCH, 'hang'));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const { api } = await renderRatings([NURSERY_AREA], (fakes) =>
      fakes.api.setFault(...SEARCH, { status: 503, code: 'service_unavailable' }),
    );
    api.clearFaults();

    await pressButton('Try again');

    expect(getDetails()).toBeOnTheScreen();
  });

  it('keeps the loaded areas offline', async () => {
    const { device } = await renderRatings([NURSERY_AREA]);

    await runAndSettle(() => device.network.setConnected(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getDetails()).toBeOnTheScreen();
  });
});

describe('the list of nearby areas', () => {
  it('reads out each area, the nearest first', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);

    await pressButton('Nearby areas');

    const rows = screen.getAllByRole('button', { name: /ratings$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      '3.7 out of 5, Safe. Near Nursery stop. You are here. 12 ratings',
      'No bus stop nearby. 340\u00A0m north. Not enough ratings',
    ]);
  });

  it('shows the details of the area that she picks', async () => {
    await renderRatings([NORTH_AREA, NURSERY_AREA]);
    await pressButton('Nearby areas');

    await pressButton(/Not enough ratings$/);

    expect(getDetails()).toHaveTextContent(/2 ratings/);
  });
});

describe('her position', () => {
  it('is sent only to about a kilometer when she opens the screens', async () => {
    const { api } = await renderRatings([NURSERY_AREA]);

    await pressButton('Nearby areas');
    await pressButton('Close');
    await pressButton('Rate where I am');

    const bodies = api.requests.filter(({ body }) => body?.lat).map(({ body }) => body);
    expect(bodies).toEqual([{ lat: 24.86, lng: 67.06, level: 0 }]);
  });

  it('is not written to storage with the areas', async () => {
    const { device } = await renderRatings([NURSERY_AREA]);

    const storedText = [...device.storage.items.values()].join();

    expect(storedText).not.toMatch(/"ratings"|hasOwnRating/);
  });
});
