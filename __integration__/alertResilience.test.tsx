import { screen } from '@testing-library/react-native';

import { listAlertRequests, setAppStatus, setConnected } from './support/actions';
import { pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, MINUTE_MS, runAndSettle } from './support/time';

const COUNTDOWN_MS = 5_000;

async function raiseAlert() {
  await pressButton('Alert');
  await advanceTime(COUNTDOWN_MS);
}

async function raiseAlertOffline() {
  const app = await renderApp();
  await setConnected(app, false);
  await raiseAlert();
  return app;
}

test('an alert raised offline is sent once after a restart', async () => {
  const app = await raiseAlertOffline();
  await app.restartApp(MINUTE_MS);
  expect(screen.getByText('Not sent yet')).toBeVisible();

  await setConnected(app, true);
  await advanceTime(30_000);

  expect(screen.getByText('Your alert is sent')).toBeVisible();
  expect(listAlertRequests(app)).toHaveLength(1);
});

test('a lost response makes no duplicate', async () => {
  const app = await renderApp();
  app.api.socket.setAvailable(false);
  app.api.setFault('post', '/v1/alerts', 'loseResponse');
  await raiseAlert();

  app.api.clearFaults();
  await advanceTime(10_000);

  const [{ id }] = app.api.data.alerts;
  expect(listAlertRequests(app).map(({ body }) => body.id)).toEqual([id, id]);
  expect(screen.getByText('Your alert is sent')).toBeVisible();
});

test('an alert resolved while offline summons nobody', async () => {
  const app = await raiseAlertOffline();
  await pressButton("I'm safe");
  await pressButton("Yes, I'm safe");

  await setConnected(app, true);
  await advanceTime(30_000);

  expect(listAlertRequests(app)).toEqual([]);
  expect(app.api.data.alerts).toMatchObject([{ status: 'resolved', deliveries: [] }]);
});

test('a position request that never settles does not delay the alert', async () => {
  const { api } = await renderApp({
    arrange: ({ device }) => (device.location.isUnresponsive = true),
  });

  await raiseAlert();

  expect(api.data.alerts).toMatchObject([{ status: 'sent', location: null }]);
  expect(screen.getByText('Your alert is sent')).toBeVisible();
});

test('leaving the app during the countdown sends the alert', async () => {
  const app = await renderApp();
  await pressButton('Alert');
  await advanceTime(1_000);

  await setAppStatus(app, 'background');

  expect(app.api.data.alerts).toHaveLength(1);
});

test('an app kill during the countdown sends the alert at the next launch', async () => {
  const app = await renderApp();
  await pressButton('Alert');

  await app.restartApp();

  expect(screen.getByText('Your alert is sent')).toBeVisible();
});

test('Alert is usable at launch before any response arrives', async () => {
  const app = await renderApp({
    arrange: ({ api, device }) => {
      const { httpAdapter } = device;
      api.socket.setAvailable(false);
      device.httpAdapter = (config) =>
        config.method === 'get' ? new Promise(() => {}) : httpAdapter(config);
    },
  });

  await raiseAlert();

  expect(app.api.data.alerts).toHaveLength(1);
});

describe('when a 401 meets her alert', () => {
  async function raiseAlertWithExpiredSession() {
    const app = await renderApp();
    await pressButton('Alert');
    app.api.data.sessionToken = null;
    await advanceTime(COUNTDOWN_MS);
    return app;
  }

  test('the dialer is still offered', async () => {
    const { device } = await raiseAlertWithExpiredSession();

    await pressButton(/^Call emergency number/);

    expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
  });

  test('signing in again sends it', async () => {
    const { api, runtime } = await raiseAlertWithExpiredSession();

    await runAndSettle(() => runtime.session.signIn(api.data.user.phone, api.data.signInCode));

    expect(screen.getByText('Your alert is sent')).toBeVisible();
  });
});
