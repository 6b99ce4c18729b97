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

it('shows both screens, marked as practice, and sends nothing', async () => {
  const app = await renderPractice();
  expect(getHeading('This is only practice')).toBeOnTheScreen();

  await advanceTime(5 * SECOND_MS);
  expect(getHeading('Nothing was sent')).toBeOnTheScreen();

  await confirmSafety();
  expect(screen.getByRole('button', { name: 'Try a practice alert' })).toBeOnTheScreen();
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
