import { screen } from '@testing-library/react-native';

import { createOutgoingShare, createOwnCheckIn, HIRA } from '../dev/fakes/api/factories';
import { toIsoTime } from '../dev/fakes/api/route';
import { emitEvent, raiseAlert, setConnected } from './support/actions';
import { inMinutes } from './support/buses';
import { getHeading, openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, MINUTE_MS } from './support/time';

const PROMPTED = { status: 'prompted', overdueAt: toIsoTime(inMinutes(5)) };
const queryPromptScreen = () => screen.queryByRole('heading', { name: 'Your trip' });

/** Amna watches a trip to Tower: expected at 6:30 pm, with the deadline at 6:45 pm. */
function renderTrip(changes = {}, otherShares = []) {
  return renderApp({
    arrange({ api: { data } }) {
      data.checkIns.own = createOwnCheckIn(changes);
      const tripShares = data.checkIns.own.watcherIds.map((viewerId) =>
        createOutgoingShare({ viewerId, isTripOnly: true, expiresAt: null }),
      );
      data.outgoingShares = [...tripShares, ...otherShares];
    },
  });
}

function changeTrip(app, changes) {
  Object.assign(app.api.data.checkIns.own, changes);
  return emitEvent(app, 'check-in:update');
}

describe('the header', () => {
  test('it shows the bus, the watcher, the expected arrival and the deadline', async () => {
    await renderTrip();

    for (const text of ['R1 to Tower · Amna is watching', 'Trip to Tower', '6:30 pm', '6:45 pm']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('it says when her updates do not get through', async () => {
    await setConnected(await renderTrip(), false);

    expect(screen.getByText("She can't see updates right now")).toBeOnTheScreen();
  });

  test('it names a contact who sees her without watching the trip', async () => {
    await renderTrip({}, [createOutgoingShare({ viewerId: HIRA.userId, expiresAt: null })]);

    expect(screen.getByText('Also sharing with Hira')).toBeOnTheScreen();
  });

  test('it warns when nobody is watching any more', async () => {
    await changeTrip(await renderTrip(), { watcherIds: [] });

    expect(screen.getByText(/^Nobody is watching any more/)).toBeOnTheScreen();
  });

  test('adding 15 minutes moves the deadline', async () => {
    await renderTrip();

    await pressButton('Add 15 min');

    expect(screen.getByText('7:00 pm')).toBeOnTheScreen();
  });

  test('offline, added time shows as waiting and the deadline stays', async () => {
    await setConnected(await renderTrip(), false);

    await pressButton('Add 15 min');

    expect(screen.getByText('15 more minutes: waiting to send')).toBeOnTheScreen();
    expect(screen.getByText('6:45 pm')).toBeOnTheScreen();
  });

  test("I've arrived ends the trip", async () => {
    const { api } = await renderTrip();

    await pressButton("I've arrived");

    expect(api.listRequests('post', '/v1/check-ins/{check_in_id}/arrive')).toHaveLength(1);
    expect(screen.getByText('Your trip has ended')).toBeOnTheScreen();
  });

  test('offline, her arrival shows as waiting and offers a text to the watcher', async () => {
    const app = await renderTrip();
    await setConnected(app, false);
    await pressButton("I've arrived");

    await pressButton(/Your arrival: waiting to send/);

    expect(JSON.stringify(app.device.linking.openedLinks)).toMatch(/923005550102.*arrived safely/);
  });

  test('ending the trip needs a confirmation', async () => {
    const { api } = await renderTrip();

    await pressButton('End this trip');
    expect(api.data.checkIns.own).not.toBeNull();

    await pressButton('End my trip');
    expect(api.listRequests('post', '/v1/check-ins/{check_in_id}/cancel')).toHaveLength(1);
  });
});

describe('the prompt', () => {
  test('it opens over another screen and says when her watcher is told', async () => {
    const app = await renderTrip();
    await openTab('Settings');

    await changeTrip(app, PROMPTED);

    expect(
      screen.getByText("Answer by 6:05 pm, or Amna is told that you haven't arrived."),
    ).toBeOnTheScreen();
  });

  test('adding time closes it', async () => {
    await renderTrip(PROMPTED);

    await pressButton("I'm fine, add 15 min");

    expect(queryPromptScreen()).not.toBeOnTheScreen();
  });

  test('it stays open while her answer waits for a connection', async () => {
    const app = await renderTrip(PROMPTED);
    await setConnected(app, false);

    await pressButton("I've arrived");
    expect(queryPromptScreen()).toBeOnTheScreen();

    await setConnected(app, true);
    expect(queryPromptScreen()).not.toBeOnTheScreen();
  });

  test('after she goes back, it returns when the trip is overdue', async () => {
    const app = await renderTrip(PROMPTED);
    await pressButton('Back');

    await changeTrip(app, { status: 'overdue' });

    expect(queryPromptScreen()).toBeOnTheScreen();
    expect(screen.getByText(/^Amna was told that you haven't arrived/)).toBeOnTheScreen();
  });

  test('it opens at the deadline while she is offline', async () => {
    await setConnected(await renderTrip({ deadlineAt: toIsoTime(inMinutes(0.1)) }), false);

    await advanceTime(10_000);

    expect(queryPromptScreen()).toBeOnTheScreen();
  });

  test('offline past the time to answer, it says that her watcher may have been told', async () => {
    const app = await renderTrip();
    await setConnected(app, false);

    await app.restartApp(51 * MINUTE_MS);

    expect(screen.getByText(/^Amna may have been told/)).toBeOnTheScreen();
  });

  test('it does not cover her own open alert', async () => {
    const app = await renderTrip();
    await raiseAlert(app);

    await changeTrip(app, PROMPTED);

    expect(queryPromptScreen()).not.toBeOnTheScreen();
  });
});

test('"I need help" on the prompt starts an alert', async () => {
  await renderTrip(PROMPTED);

  await pressButton('I need help');

  expect(getHeading('Sending your alert')).toBeOnTheScreen();
});
