import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { listAlertRequests } from './support/actions';
import { getHeading, getTab, openTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, runAndSettle, SECOND_MS } from './support/time';

afterEach(() => jest.clearAllMocks());

it('names the recipients', async () => {
  await renderApp();

  await pressButton('Alert');

  expect(screen.getByText('to Amna, Hira and the Karachi rescue desk')).toBeOnTheScreen();
});

it('sends the alert after 5 seconds', async () => {
  await renderApp();
  await pressButton('Alert');

  await advanceTime(5 * SECOND_MS);

  expect(getHeading('Your alert is sent')).toBeOnTheScreen();
});

it('marks each second with a haptic tick', async () => {
  const { device } = await renderApp();
  await pressButton('Alert');

  await advanceTime(1.1 * SECOND_MS);

  expect(device.haptics.playedPatterns).toEqual(['tick', 'tick']);
});

it('announces the countdown once', async () => {
  await renderApp();
  await pressButton('Alert');

  await advanceTime(1.1 * SECOND_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '5 seconds to cancel',
  );
});

it('lets a screen reader cancel from the heading', async () => {
  const { api } = await renderApp();
  await pressButton('Alert');
  await advanceTime(SECOND_MS);

  fireEvent(getHeading('Sending your alert'), 'accessibilityAction');
  await advanceTime(5 * SECOND_MS);

  expect(api.data.alerts).toEqual([]);
});

it.each(['Cancel', 'Send now'])('ignores "%s" during the first 500 ms', async (label) => {
  await renderApp();
  await pressButton('Alert');
  await advanceTime(400);

  await pressButton(label);

  expect(getHeading('Sending your alert')).toBeOnTheScreen();
});

it('is not cancelled by rapid taps that continue from Alert', async () => {
  await renderApp();
  await pressButton('Alert');

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    await advanceTime(280);
    await pressButton('Cancel');
  }

  expect(getHeading('Sending your alert')).toBeOnTheScreen();
});

it('removes the "cancelled" message of the previous countdown', async () => {
  await renderApp();
  await pressButton('Alert');
  await advanceTime(SECOND_MS);
  await pressButton('Cancel');
  expect(screen.getByText(/Nothing was sent/)).toBeOnTheScreen();

  await pressButton('Alert');

  expect(screen.queryByText(/Nothing was sent/)).not.toBeOnTheScreen();
});

it('sends nothing after Cancel', async () => {
  const app = await renderApp();
  await pressButton('Alert');
  await advanceTime(3 * SECOND_MS);

  await pressButton('Cancel');
  await advanceTime(10 * SECOND_MS);

  expect(listAlertRequests(app)).toEqual([]);
  expect(getTab('Home')).toBeOnTheScreen();
});

it("keeps running after Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  const [, pressBack] = addListener.mock.lastCall;
  await pressButton('Alert');

  await runAndSettle(pressBack);
  await advanceTime(5 * SECOND_MS);

  expect(getHeading('Your alert is sent')).toBeOnTheScreen();
});

it('is skipped when she has turned it off', async () => {
  await renderApp();
  await openTab('Settings');
  await pressControl('switch', /Alert countdown/);

  await pressButton('Alert');

  expect(getHeading('Your alert is sent')).toBeOnTheScreen();
});
