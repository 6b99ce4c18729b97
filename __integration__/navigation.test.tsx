import { fireEvent, screen, within } from '@testing-library/react-native';

import { AlertActiveScreen } from '@/screens/AlertActiveScreen';
import { ContactMapScreen } from '@/screens/ContactMapScreen';
import { IncomingAlertScreen } from '@/screens/IncomingAlertScreen';

import { AMNA, createIncomingAlert } from '../dev/fakes/api/factories';
import { getHeading, getTab, openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, runAndSettle, SECOND_MS } from './support/time';

const ALERT_PUSH = { kind: 'alert', alertId: 'alert-amna' };

function isMounted(screenComponent) {
  return screen.UNSAFE_queryByType(screenComponent) !== null;
}

function receiveAlert(api) {
  const alert = createIncomingAlert();
  api.data.incomingAlerts.push(alert);
  return runAndSettle(() => api.socket.emit('alert:new', alert));
}

async function raiseAlertWithEndedSession() {
  const app = await renderApp();
  await openTab('Settings');
  app.api.data.sessionToken = null;
  await pressButton('Alert');
  await advanceTime(5 * SECOND_MS);
  return app;
}

it('keeps Alert one tap away while a sheet is open', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/Delete account/);
  const sheet = screen.getByLabelText('Delete your account?');

  fireEvent.press(within(sheet).getByRole('button', { name: 'Alert' }));
  await advanceTime();

  expect(getHeading('Sending your alert')).toBeOnTheScreen();
});

describe('an incoming alert', () => {
  it('opens from the socket event', async () => {
    const { api } = await renderApp();

    await receiveAlert(api);

    expect(isMounted(IncomingAlertScreen)).toBe(true);
  });

  it('opens from the notification that launched the app', async () => {
    await renderApp({ arrange: ({ device }) => (device.notifications.launchData = ALERT_PUSH) });

    expect(isMounted(IncomingAlertScreen)).toBe(true);
  });

  it('is not covered by an open sheet', async () => {
    const { api } = await renderApp();
    await openTab('Settings');
    await pressButton(/Delete account/);

    await receiveAlert(api);

    expect(screen.queryByText('Delete your account?', { includeHiddenElements: true })).toBeNull();
  });

  it('does not cover her own countdown', async () => {
    const { api } = await renderApp();
    await openTab('Settings');
    await pressButton('Alert');

    await receiveAlert(api);

    expect(isMounted(IncomingAlertScreen)).toBe(false);
  });
});

describe('a tapped notification', () => {
  it('opens Contacts for a contact request', async () => {
    const { device } = await renderApp();

    await runAndSettle(() => device.notifications.tapNotification({ kind: 'contact_request' }));

    expect(getTab('Contacts')).toBeSelected();
  });

  it('opens Home for a check-in prompt', async () => {
    const { device } = await renderApp();
    await openTab('Settings');

    await runAndSettle(() =>
      device.notifications.tapNotification({ kind: 'check_in_prompt', checkInId: 'check-in' }),
    );

    expect(getTab('Home')).toBeSelected();
  });

  it('opens Contact Map for an overdue trip', async () => {
    const { device } = await renderApp();
    const data = { kind: 'check_in_overdue', checkInId: 'check-in', riderId: AMNA.userId };

    await runAndSettle(() => device.notifications.tapNotification(data));

    expect(screen.UNSAFE_getByType(ContactMapScreen).props.route.params.userId).toBe(AMNA.userId);
  });
});

describe('an alert that meets a 401', () => {
  it('stays on screen', async () => {
    await raiseAlertWithEndedSession();

    expect(isMounted(AlertActiveScreen)).toBe(true);
  });

  it('leads back to Welcome, which offers the dialer', async () => {
    const { device } = await raiseAlertWithEndedSession();

    await pressButton('Back');
    await pressButton('Call emergency number 15');

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
    expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
  });

  it('opens from Welcome after a restart', async () => {
    const app = await raiseAlertWithEndedSession();
    await app.restartApp();

    await pressButton(/Your alert hasn't been sent/);

    expect(isMounted(AlertActiveScreen)).toBe(true);
  });
});
