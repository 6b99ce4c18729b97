import { restartApp, updateDevice } from './support/device';
import { openRateLocation, openRatings, sendScore, submitRating } from './support/ratings';
import { expect, test } from './support/test';

const HOUR_S = 3600;
const DAILY_RATING_LIMIT = 50;

/** A position far from the sample ratings. Each test uses its own `index`. */
function createUnratedPosition(index: number) {
  return { lat: 25.2 + index * 0.05, lng: 67.4, accuracyM: 10 };
}

test('AC10 an average shows from the third rating', async ({ createRider, openApp }) => {
  const position = createUnratedPosition(0);
  async function rateAsNewRider(score: number) {
    const page = await openApp(await createRider(), { position });
    await openRatings(page);
    await openRateLocation(page);
    await sendScore(page, score);
    const details = page.getByTestId('area-details');
    await expect(details).toBeVisible();
    return details;
  }

  await rateAsNewRider(2);
  const detailsAfterTwo = await rateAsNewRider(4);
  await expect(detailsAfterTwo).toContainText('2 ratings');
  await expect(detailsAfterTwo).toContainText('Not enough ratings');

  const detailsAfterThree = await rateAsNewRider(5);
  await expect(detailsAfterThree).toContainText('3.7');
  await expect(detailsAfterThree).toContainText('3 ratings');
});

test('AC11 a new rating replaces her earlier one', async ({ server, createRider, openApp }) => {
  const position = createUnratedPosition(1);
  const sana = await createRider();
  await submitRating(await createRider(), position, 4);
  await submitRating(await createRider(), position, 5);
  await submitRating(sana, position, 2);
  await server.advanceClock(HOUR_S);
  const page = await openApp(sana, { position });
  await openRatings(page);
  await expect(page.getByTestId('area-details')).toContainText('3.7');

  await openRateLocation(page);
  await expect(page.getByText('This replaces your earlier rating of this area.')).toBeVisible();
  await sendScore(page, 5);

  await expect(page.getByTestId('area-details')).toContainText('4.7');
  await expect(page.getByTestId('area-details')).toContainText('3 ratings');
});

test('AC12 Rate Location is disabled without location', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { locationPermission: { status: 'denied' } });
  await openRatings(page);

  await openRateLocation(page);

  await expect(page.getByText('You can only rate the place where you are.')).toBeVisible();
  await expect(page.getByRole('radio', { name: '4, Safe' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Send rating' })).toBeDisabled();
});

test('a rating made offline survives a restart and is sent', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { position: createUnratedPosition(2) });
  await openRatings(page);
  await updateDevice(page, { isAirplaneMode: true });
  await openRateLocation(page);
  await sendScore(page, 3);
  await expect(page.getByText('Your rating is waiting to be sent.')).toBeVisible();
  await restartApp(page);
  await openRatings(page);

  await updateDevice(page, { isAirplaneMode: false });

  await expect(page.getByTestId('area-details')).toContainText('1 rating');
  await expect(page.getByText('Your rating is waiting to be sent.')).toBeHidden();
});

test('with large text, a refusal and the button stay in view', async ({ createRider, openApp }) => {
  const position = createUnratedPosition(3);
  const sana = await createRider();
  for (let index = 0; index < DAILY_RATING_LIMIT; index += 1) await submitRating(sana, position, 3);
  const page = await openApp(sana, { position: createUnratedPosition(4) });
  await page.setViewportSize({ width: 360, height: 720 });
  await updateDevice(page, { fontScale: 2 });
  await openRatings(page);
  await openRateLocation(page);

  await sendScore(page, 4);

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Send rating' })).toBeInViewport();
});
