import { listAlertRequests } from '../../../__integration__/support/actions';
import { START_TIME_MS, startRuntime } from '../../../__integration__/support/startRuntime';
import { MINUTE_MS } from '../../../__integration__/support/time';
import { SANA } from '../../../dev/fakes/api/factories';

const RAISED_AT_MS = START_TIME_MS - MINUTE_MS;

/** Phones hold this format. Never edit it: a new version gets its own fixture and a migration. */
const VERSION_1_STATE = {
  alert: {
    countdownDeadlineMs: null,
    unsent: {
      id: 'alert-1',
      raisedAtMs: RAISED_AT_MS,
      fix: { lat: 24.9, lng: 67.1, accuracyM: 8, timestampMs: RAISED_AT_MS },
      hasFailed: true,
    },
    sent: null,
  },
  clock: { offsetMs: 0 },
  outbox: {
    entries: [
      { id: 'entry-1', write: { kind: 'addContact', phone: '03005550199' } },
      { id: 'entry-2', write: { kind: 'createAlert', alertId: 'alert-1' } },
    ],
    refusedWrites: [],
  },
  session: { accountId: SANA.id, isSignedIn: true },
  settings: {
    language: 'ur',
    shareDurationS: 14400,
    isCountdownEnabled: false,
    recentStopIds: ['nursery'],
    tripWatcherIds: ['user-amna'],
    hasSeenBackgroundDisclosure: true,
  },
};

function launchWithVersion1() {
  const text = JSON.stringify({ version: 1, state: VERSION_1_STATE });
  return startRuntime({ arrange: ({ device }) => device.storage.items.set('gulrah/state', text) });
}

test('an alert stored by version 1 is sent', async () => {
  const app = await launchWithVersion1();

  expect(listAlertRequests(app)).toMatchObject([{ body: { id: 'alert-1' } }]);
});

test('a write queued by version 1 is sent', async () => {
  const { api } = await launchWithVersion1();

  expect(api.listRequests('post', '/v1/contacts')).toMatchObject([
    { body: { phone: '03005550199' } },
  ]);
});

test('settings stored by version 1 are kept', async () => {
  const { runtime } = await launchWithVersion1();

  expect(runtime.store.getState().settings).toMatchObject(VERSION_1_STATE.settings);
});
