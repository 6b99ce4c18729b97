import { screen } from '@testing-library/react-native';

import { createIncomingAlert, createIncomingShare, createPoint } from '../dev/fakes/api/factories';
import { toIsoTime } from '../dev/fakes/api/route';
import { createLiveArrival, NURSERY } from '../dev/fakes/api/transitFactories';
import { raiseAlert, setAppStatus, setConnected, shareForAnHour } from './support/actions';
import { openTab } from './support/interactions';
import { renderApp } from './support/renderApp';
import { startRuntime } from './support/startRuntime';
import { HOUR_MS, MINUTE_MS } from './support/time';

test('the background task sends a point with no UI mounted', async () => {
  const app = await startRuntime();
  await shareForAnHour(app);
  await setAppStatus(app, 'background');
  await app.restart(5 * MINUTE_MS);

  await app.runtime.handleBackgroundFix({
    lat: 24.9,
    lng: 67.1,
    accuracyM: 8,
    timestampMs: Date.now() - 2_000,
  });

  expect(app.api.listRequests('post', '/v1/points')).toMatchObject([
    { body: { lat: 24.9, lng: 67.1, accuracyM: 8, ageMs: 2_000, batteryLevel: 0.8 } },
  ]);
});

test('the app starts offline into Home from its cache', async () => {
  const app = await renderApp();
  await setConnected(app, false);

  await app.restartApp(HOUR_MS);

  expect(screen.getByText('2 contacts get your alerts')).toBeVisible();
});

test('a tapped notification opens its alert from a cold start', async () => {
  await renderApp({
    arrange: ({ api, device }) => {
      const resolvedAt = toIsoTime(Date.now());
      api.data.incomingAlerts = [
        createIncomingAlert({ status: 'resolved', resolvedAt, location: null }),
      ];
      device.notifications.launchData = { kind: 'alert_resolved', alertId: 'alert-amna' };
    },
  });

  expect(screen.getByText('Amna is safe')).toBeVisible();
});

describe.each([
  ['behind', HOUR_MS],
  ['ahead', -HOUR_MS],
])('with a phone clock that is an hour %s', (_, clockOffsetMs) => {
  function renderWithWrongClock(arrangeData = (_api) => {}) {
    return renderApp({
      arrange: ({ api }) => {
        api.clockOffsetMs = clockOffsetMs;
        arrangeData(api);
      },
    });
  }

  test("a contact's point shows its real age", async () => {
    await renderWithWrongClock((api) => {
      const point = createPoint({ recordedAt: toIsoTime(api.getNowMs() - 2 * MINUTE_MS) });
      const expiresAt = toIsoTime(api.getNowMs() + 30 * MINUTE_MS);
      api.data.incomingShares = [createIncomingShare({ point, expiresAt })];
    });

    await openTab('Contacts');

    expect(screen.getByText('Updated 2 min ago')).toBeVisible();
  });

  test('a bus shows its real ETA', async () => {
    await renderWithWrongClock((api) => {
      const nowMs = api.getNowMs();
      api.data.transit.arrivals[NURSERY.id] = [createLiveArrival(nowMs + 6 * MINUTE_MS, nowMs)];
    });

    expect(screen.getByText(/^6 min/)).toBeVisible();
  });

  test('her alert and its location get the real time', async () => {
    const app = await renderWithWrongClock();

    await raiseAlert(app);

    const [{ raisedAt, location }] = app.api.data.alerts;
    expect(Date.parse(raisedAt)).toBeCloseTo(app.api.getNowMs(), -3);
    expect(Date.parse(location.recordedAt)).toBeCloseTo(app.api.getNowMs(), -3);
  });

  test('a share of an hour lasts an hour', async () => {
    const app = await renderWithWrongClock();

    await shareForAnHour(app);

    const [{ expiresAt }] = app.api.data.outgoingShares;
    expect(Date.parse(expiresAt)).toBeCloseTo(app.api.getNowMs() + HOUR_MS, -3);
  });
});
