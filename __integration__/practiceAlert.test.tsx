import { screen } from '@testing-library/react-native';

import { listAlertRequests, setAppStatus } from './support/actions';
import { getHeading, openTab, pressButton } from './support/interactions';
import { confirmSafety } from './support/ownAlert';
import { renderApp } from './support/renderApp';
import { advanceTime, SECOND_MS } from './support/time';

async function renderPractice() {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/Are my alerts ready/);
  await pressButton('Try a practice alert');
  return app;
}

it('marks the countdown as practice', async () => {
  await renderPractice();

  expect(getHeading('This is only practice')).toBeOnTheScreen();
});

it('says that nothing was sent when the countdown ends', async () => {
  await renderPractice();

  await advanceTime(5 * SECOND_MS);

  expect(getHeading('Nothing was sent')).toBeOnTheScreen();
});

it('returns to the readiness checks when she confirms that she is safe', async () => {
  await renderPractice();
  await advanceTime(5 * SECOND_MS);

  await confirmSafety();

  expect(screen.getByRole('button', { name: 'Try a practice alert' })).toBeOnTheScreen();
});

it('sends no alert request from start to end', async () => {
  const app = await renderPractice();

  await advanceTime(5 * SECOND_MS);
  await confirmSafety();

  expect(listAlertRequests(app)).toEqual([]);
  expect(app.api.data.alerts).toEqual([]);
});

it('sends nothing when she leaves the app during its countdown', async () => {
  const app = await renderPractice();

  await setAppStatus(app, 'background');

  expect(listAlertRequests(app)).toEqual([]);
});

it.each([
  ['countdown', 0],
  ['second screen', 5 * SECOND_MS],
])('raises a real alert from its %s', async (_, elapsedMs) => {
  await renderPractice();
  await advanceTime(elapsedMs);

  await pressButton('Real alert');
  await advanceTime(5 * SECOND_MS);

  expect(getHeading('Your alert is sent')).toBeOnTheScreen();
});
