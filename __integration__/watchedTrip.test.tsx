import { screen } from '@testing-library/react-native';

import {
  AMNA,
  createIncomingAlert,
  createIncomingShare,
  createWatchedCheckIn,
} from '../dev/fakes/api/factories';
import { emitEvent } from './support/actions';
import { getHeading, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

async function openWatchedTrip(changes = {}) {
  const app = await renderApp({
    arrange({ api: { data } }) {
      data.checkIns.watched = [createWatchedCheckIn(changes)];
      data.incomingShares = [createIncomingShare({ isTripOnly: true })];
    },
  });
  await pressButton(/Amna's trip|Amna has not arrived/);
  return app;
}

test('Contact Map shows the route, the destination and the expected arrival', async () => {
  await openWatchedTrip();

  expect(screen.getByTestId('contact-trip')).toHaveTextContent(
    'R1Gets off at TowerR1 to Tower · Expected at 6:30 pm',
  );
});

test('the watcher learns nothing while the rider is only being asked', async () => {
  await openWatchedTrip({ status: 'prompted' });

  expect(screen.queryByText(/not arrived|all right/)).not.toBeOnTheScreen();
});

test('an overdue trip reads "not arrived" and gives the battery level', async () => {
  await openWatchedTrip({ status: 'overdue', batteryLevel: 0.04 });

  expect(screen.getByText('Amna has not arrived')).toBeOnTheScreen();
  expect(screen.getByText(/Her phone's battery was at 4%\.$/)).toBeOnTheScreen();
});

test('an unknown battery level is left out', async () => {
  await openWatchedTrip({ status: 'overdue' });

  expect(screen.queryByText(/battery/)).not.toBeOnTheScreen();
});

test.each([
  ['arrived', 'Amna has arrived'],
  ['cancelled', 'Amna ended her trip'],
])('a trip that ends as %s reads "%s"', async (status, expectedText) => {
  const app = await openWatchedTrip();
  app.api.data.checkIns.watched[0].status = status;
  app.api.data.incomingShares = [];

  await emitEvent(app, 'check-in:update');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an overdue trip offers the emergency number', async () => {
  const { device } = await openWatchedTrip({ status: 'overdue' });

  await pressButton(/reach her/);

  expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
});

test('"has arrived" is hidden while the rider has an open alert', async () => {
  const app = await openWatchedTrip();
  app.api.data.checkIns.watched[0].status = 'arrived';
  await emitEvent(app, 'check-in:update');

  await emitEvent(app, 'alert:new', createIncomingAlert());
  await pressButton('Back');

  expect(getHeading('Amna')).toBeOnTheScreen();
  expect(screen.queryByText('Amna has arrived')).not.toBeOnTheScreen();
});

test('the trip disappears when the rider stops sharing with this watcher', async () => {
  const app = await openWatchedTrip();
  app.api.data.checkIns.watched = [];

  await emitEvent(app, 'share:stopped', { sharerId: AMNA.userId });

  expect(screen.queryByTestId('contact-trip')).not.toBeOnTheScreen();
});
