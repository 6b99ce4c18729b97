import { screen } from '@testing-library/react-native';

import { createArea } from '../dev/fakes/api/ratings';
import { NURSERY_POSITION } from '../dev/fakes/location';
import { openTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, HOUR_MS, MINUTE_MS, runAndSettle, SECOND_MS } from './support/time';

const SUBMIT = ['post', '/v1/ratings'];
const REPLACEMENT_NOTICE = 'This replaces your earlier rating of this area.';

async function renderRateLocation(arrange?) {
  const app = await renderApp({ arrange });
  await openTab('Ratings');
  await advanceTime(SECOND_MS);
  await pressButton('Rate where I am');
  return app;
}

async function sendRating(...tags) {
  await pressControl('radio', '4, Safe');
  for (const tag of tags) await pressControl('checkbox', tag);
  await pressButton('Send rating');
}

function querySendButton() {
  return screen.queryByRole('button', { name: 'Send rating' });
}

describe('sending', () => {
  it('sends the score and tags with her current fix', async () => {
    const { api } = await renderRateLocation();

    await sendRating('Crowded', 'Well lit');

    expect(api.data.ratings.submitted).toMatchObject([
      { score: 4, tags: ['crowded', 'well_lit'], fix: NURSERY_POSITION },
    ]);
  });

  it('returns to the map, which shows the change', async () => {
    const { api } = await renderRateLocation();
    api.data.ratings.areas = [createArea(NURSERY_POSITION, { count: 1 })];

    await sendRating();

    expect(screen.getByTestId('area-details')).toHaveTextContent(/1 rating/);
  });

  it('asks for a score when she picked none', async () => {
    await renderRateLocation();

    await pressButton('Send rating');

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick a number from 1 to 5/);
  });

  it('disables the other tags once three are picked', async () => {
    await renderRateLocation();

    for (const tag of ['Crowded', 'Poorly lit', 'Harassment seen']) {
      await pressControl('checkbox', tag);
    }

    expect(screen.getByRole('checkbox', { name: 'Well lit' })).toBeDisabled();
  });

  it('drops a tag that she presses again', async () => {
    const { api } = await renderRateLocation();

    await sendRating('Crowded', 'Crowded');

    expect(api.data.ratings.submitted[0].tags).toEqual([]);
  });

  it('explains a refusal and keeps her answers', async () => {
    await renderRateLocation(({ api }) =>
      api.setFault(...SUBMIT, { status: 429, code: 'rating_limit' }),
    );

    await sendRating();

    expect(screen.getByRole('alert')).toHaveTextContent(/daily limit/);
    expect(screen.getByRole('radio', { name: '4, Safe' })).toBeChecked();
  });

  it('leaves a screen that opened on top in place when the answer arrives', async () => {
    await renderRateLocation(({ api }) => {
      api.setFault(...SUBMIT, { delayMs: 2 * SECOND_MS });
    });
    await sendRating();
    await pressButton('Alert');

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByRole('button', { name: /^Cancel/ })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function queueRating() {
    const app = await renderRateLocation();
    await runAndSettle(() => app.device.network.setConnected(false));
    await sendRating();
    return app;
  }

  it('shows the rating as waiting', async () => {
    await queueRating();

    expect(screen.getByText('Your rating is waiting to be sent.')).toBeOnTheScreen();
  });

  it('sends it later with the fix and the age of the moment she rated', async () => {
    const app = await queueRating();
    await runAndSettle(() => app.device.location.setPosition({ ...NURSERY_POSITION, lat: 24.9 }));
    await app.restartApp(HOUR_MS);

    await runAndSettle(() => app.device.network.setConnected(true));

    const [rating] = app.api.data.ratings.submitted;
    expect(rating.fix).toMatchObject(NURSERY_POSITION);
    expect(rating.fix.ageMs).toBeLessThan(MINUTE_MS);
    expect(rating.ageMs).toBeGreaterThanOrEqual(HOUR_MS);
  });

  it('says that a second rating replaces the waiting one', async () => {
    await queueRating();

    await pressButton('Rate where I am');

    expect(screen.getByText(REPLACEMENT_NOTICE)).toBeOnTheScreen();
  });
});

describe('an earlier rating', () => {
  function arrangeOwnRating(point) {
    return ({ api }) => {
      api.data.ratings.areas = [createArea(point, { count: 1, hasOwnRating: true })];
    };
  }

  it('is announced as replaced in the same cell', async () => {
    await renderRateLocation(arrangeOwnRating(NURSERY_POSITION));

    expect(screen.getByText(REPLACEMENT_NOTICE)).toBeOnTheScreen();
  });

  it('is not mentioned in another cell', async () => {
    await renderRateLocation(arrangeOwnRating({ lat: 24.8637, lng: 67.0636 }));

    expect(screen.queryByText(REPLACEMENT_NOTICE)).toBeNull();
  });
});

describe('without a usable location', () => {
  it.each([
    { status: 'denied' },
    { status: 'blocked' },
    { areServicesEnabled: false },
    { isPrecise: false },
  ])('is disabled and explains the permission %j', async (permission) => {
    await renderRateLocation(({ device }) => device.location.setPermission(permission));

    expect(screen.getByText(/^You can only rate the place where you are/)).toBeOnTheScreen();
    expect(querySendButton()).toBeDisabled();
  });

  it.each([
    [null, 'Finding where you are'],
    [{ ...NURSERY_POSITION, accuracyM: 101 }, 'Your location is not precise enough'],
  ])('is disabled and explains the position %j', async (position, explanation) => {
    await renderRateLocation(({ device }) => device.location.setPosition(position));

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(querySendButton()).toBeDisabled();
  });

  it('is disabled once the last fix is a minute old', async () => {
    const { device } = await renderRateLocation();
    device.location.setPosition(null);

    await advanceTime(MINUTE_MS + SECOND_MS);

    expect(screen.getByText('Updating your location')).toBeOnTheScreen();
    expect(querySendButton()).toBeDisabled();
  });

  it('is enabled once she allows location', async () => {
    await renderRateLocation(({ device }) => device.location.setPermission({ status: 'denied' }));

    await pressButton('Allow location');

    expect(querySendButton()).toBeEnabled();
  });

  it("opens the phone's settings when the prompt is blocked", async () => {
    const { device } = await renderRateLocation((fakes) =>
      fakes.device.location.setPermission({ status: 'blocked' }),
    );

    await pressButton('Open Settings');

    expect(device.linking.openedLinks).toMatchObject([{ kind: 'settings' }]);
  });
});
