import { screen } from '@testing-library/react-native';

import { AMNA } from '../dev/fakes/api/factories';
import { openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

const HOME_PROMPT = /^Get your alerts ready/;

async function openReadiness(arrange?) {
  const app = await renderApp({ arrange });
  await openTab('Settings');
  await pressButton(/Are my alerts ready\?/);
  return app;
}

test('with contacts, location and notifications, her alerts are ready', async () => {
  await openReadiness();

  expect(screen.getByText('Your alerts are ready')).toBeOnTheScreen();
});

test('Home has no prompt while nothing is missing', async () => {
  await renderApp();

  expect(screen.queryByText(HOME_PROMPT)).not.toBeOnTheScreen();
});

test("Home's prompt leads to everything that is missing", async () => {
  await renderApp({
    arrange({ api, device }) {
      api.data.contacts = [];
      device.notifications.permission = 'denied';
    },
  });

  await pressButton(/Get your alerts ready/);

  expect(screen.getByText('2 things to fix')).toBeOnTheScreen();
});

test('without a contact, the fix opens Add Contact', async () => {
  await openReadiness(({ api }) => (api.data.contacts = []));

  await pressButton('Add by phone number');

  expect(screen.getByLabelText(/mobile number/i)).toBeOnTheScreen();
});

test('a pending request does not count as a contact', async () => {
  await openReadiness(({ api }) => (api.data.contacts = [{ ...AMNA, status: 'pending' }]));

  expect(screen.getByText('A contact request is still waiting to be accepted.')).toBeOnTheScreen();
});

test('contacts that fail to load are not reported as ready', async () => {
  await openReadiness(({ api }) => api.setFault('get', '/v1/contacts', 'unreachable'));

  expect(screen.getByText("Your contacts couldn't be checked")).toBeOnTheScreen();
  expect(screen.queryByText('Your alerts are ready')).not.toBeOnTheScreen();
});

test('allowing notifications completes the checks', async () => {
  await openReadiness(({ device }) => (device.notifications.permission = 'undetermined'));

  await pressButton('Allow notifications');

  expect(screen.getByText('Your alerts are ready')).toBeOnTheScreen();
});

test.each([
  ['blocked notifications', ({ device }) => (device.notifications.permission = 'blocked')],
  ['approximate location', ({ device }) => device.location.setPermission({ isPrecise: false })],
])("the fix for %s opens the phone's settings", async (_, arrange) => {
  const { device } = await openReadiness(arrange);

  await pressButton('Open Settings');

  expect(device.linking.openedLinks).toMatchObject([{ kind: 'settings' }]);
});

test('the practice run opens the countdown and raises no alert', async () => {
  const { runtime } = await openReadiness();

  await pressButton('Try a practice alert');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(runtime.store.getState().alert.countdownDeadlineMs).toBeNull();
});
