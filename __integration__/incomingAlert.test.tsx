import { screen } from '@testing-library/react-native';

import { AMNA, createIncomingAlert, createPoint, HIRA } from '../dev/fakes/api/factories';
import { emitEvent, setConnected } from './support/actions';
import { getHeading, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { START_TIME_MS } from './support/startRuntime';
import { MINUTE_MS, runAndSettle } from './support/time';
import { setFontScale } from './support/window';

const HIRA_ALERT = { id: 'alert-hira', riderId: HIRA.userId, displayName: 'Hira' };

function renderIncomingAlerts(...changesByAlert) {
  return renderApp({
    arrange: ({ api }) =>
      (api.data.incomingAlerts = changesByAlert.map((changes) => createIncomingAlert(changes))),
  });
}

it('shows where she is, her note and the bus that she planned to take', async () => {
  await renderIncomingAlerts({
    emergencyNote: 'Asthma',
    plannedBus: { routeShortName: 'P1', headsign: 'Tower', vehicleLabel: 'JB-4021' },
  });

  expect(getHeading('Amna needs help')).toBeOnTheScreen();
  expect(screen.getByText('40 m from Nursery stop')).toBeOnTheScreen();
  expect(screen.getByText('Asthma')).toBeOnTheScreen();
  expect(screen.getByText('The bus she planned to take')).toBeOnTheScreen();
  expect(screen.getByText('P1 to Tower · bus JB-4021')).toBeOnTheScreen();
});

it.each([
  [1, 1],
  [2, 0],
])('at font scale %i shows %i maps beside her nearest stop', async (fontScale, mapCount) => {
  setFontScale(fontScale);

  await renderIncomingAlerts({});

  expect(screen.queryAllByLabelText('Map of where Amna is')).toHaveLength(mapCount);
  expect(screen.getByText('40 m from Nursery stop')).toBeOnTheScreen();
});

it('follows her to a new position and its nearest stop', async () => {
  const app = await renderIncomingAlerts({});
  const point = createPoint({ lat: 24.88, lng: 67.09 });
  Object.assign(app.api.data.incomingAlerts[0], {
    location: point,
    nearestStop: { name: 'Karsaz', nameTranslations: {}, distanceM: 15 },
  });

  await emitEvent(app, 'point:update', { userId: AMNA.userId, point });
  await pressButton(/15 m from Karsaz stop/);

  expect(app.device.linking.openedLinks).toEqual([{ kind: 'maps', lat: 24.88, lng: 67.09 }]);
});

it('warns when her location is over 5 minutes old', async () => {
  const recordedAt = new Date(START_TIME_MS - 6 * MINUTE_MS).toISOString();

  await renderIncomingAlerts({ location: createPoint({ recordedAt }) });

  expect(screen.getByText(/She may have moved/)).toBeOnTheScreen();
});

it('says when the alert has no location', async () => {
  await renderIncomingAlerts({ location: null, nearestStop: null });

  expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
});

it.each([
  ['Call Amna', AMNA.phone],
  ['Call 1122', '1122'],
])('opens the dialer from "%s"', async (label, phone) => {
  const { device } = await renderIncomingAlerts({ emergencyNumber: '1122' });

  await pressButton(label);

  expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone }]);
});

it('confirms an acknowledgement only once the server has it', async () => {
  const app = await renderIncomingAlerts({});
  await setConnected(app, false);

  await pressButton("Tell her I've seen this");
  expect(screen.getByText(/We'll tell her once you're connected/)).toBeOnTheScreen();

  await setConnected(app, true);
  expect(screen.getByText(/You marked this as seen/)).toBeOnTheScreen();
});

it('says that she is safe once she resolves the alert', async () => {
  const app = await renderIncomingAlerts({});
  Object.assign(app.api.data.incomingAlerts[0], {
    status: 'resolved',
    resolvedAt: new Date().toISOString(),
    location: null,
  });

  await emitEvent(app, 'alert:resolved', { alertId: 'alert-amna' });

  expect(getHeading('Amna is safe')).toBeOnTheScreen();
});

it('removes her location when access ends', async () => {
  const app = await renderIncomingAlerts({});
  app.api.data.incomingAlerts = [];

  await emitEvent(app, 'contacts:changed');

  expect(getHeading('This alert is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('40 m from Nursery stop')).not.toBeOnTheScreen();
});

it('offers a retry and the dialer when a notified alert does not load', async () => {
  const { api, device } = await renderApp();
  api.setReachable(false);

  await runAndSettle(() =>
    device.notifications.tapNotification({ kind: 'alert', alertId: 'alert-amna' }),
  );

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call emergency number 15' })).toBeOnTheScreen();
});

it('leads from one alert to another', async () => {
  await renderIncomingAlerts({}, HIRA_ALERT);

  await pressButton('Hira needs help');

  expect(getHeading('Hira needs help')).toBeOnTheScreen();
});

it('leads from the banner to the alert that she has not acknowledged', async () => {
  await renderIncomingAlerts({}, HIRA_ALERT);
  await pressButton("Tell her I've seen this");
  await pressButton('Back');

  await pressButton('Amna and Hira need help');

  expect(getHeading('Hira needs help')).toBeOnTheScreen();
});
