import { queryKeys } from '@/lib/queryKeys';
import { navigationHandled } from '@/store/navigationSlice';

import {
  emitEvent,
  enqueueWrite,
  raiseAlert,
  setAppStatus,
} from '../../../../__integration__/support/actions';
import { startRuntime, START_TIME_MS } from '../../../../__integration__/support/startRuntime';
import { advanceTime, runAndSettle } from '../../../../__integration__/support/time';
import {
  AMNA,
  createIncomingAlert,
  createIncomingShare,
  createPoint,
} from '../../../../dev/fakes/api/factories';

const ALERT_INTENT = { kind: 'incomingAlert', alertId: 'alert-amna' };
const NURSERY = { cityId: 'karachi', stopId: 'nursery' };

function startWithShare() {
  return startRuntime({
    arrange: ({ api }) => api.data.incomingShares.push(createIncomingShare()),
  });
}

function startWithAlert() {
  return startRuntime({
    arrange: ({ api }) => api.data.incomingAlerts.push(createIncomingAlert()),
  });
}

function emitPoint(app, offsetMs) {
  const point = createPoint({
    lat: 25,
    recordedAt: new Date(START_TIME_MS + offsetMs).toISOString(),
  });
  return emitEvent(app, 'point:update', { userId: AMNA.userId, point });
}

function getData({ runtime }, queryKey) {
  return runtime.queryClient.getQueryData(queryKey);
}

function getIntent({ runtime }) {
  return runtime.store.getState().navigation.intent;
}

describe('shares', () => {
  test("point:update moves the contact's share", async () => {
    const app = await startWithShare();
    await emitPoint(app, 30_000);
    expect(getData(app, queryKeys.incomingShares)[0].point.lat).toBe(25);
  });

  test('an older point does not replace a newer one', async () => {
    const app = await startWithShare();
    await emitPoint(app, -30_000);
    expect(getData(app, queryKeys.incomingShares)[0].point.lat).toBe(24.8607);
  });

  test('share:started fetches the share', async () => {
    const app = await startRuntime();
    app.api.data.incomingShares = [createIncomingShare()];
    await emitEvent(app, 'share:started', { sharerId: AMNA.userId });
    expect(getData(app, queryKeys.incomingShares)).toHaveLength(1);
  });

  test('a point that overtakes the fetch of its share is not lost', async () => {
    const app = await startRuntime();
    app.api.data.incomingShares = [createIncomingShare({ point: null })];
    app.api.setFault('get', '/v1/shares/incoming', { delayMs: 1_000 });
    await emitEvent(app, 'share:started', { sharerId: AMNA.userId });
    app.api.data.incomingShares = [createIncomingShare()];
    await emitPoint(app, 0);
    await advanceTime(1_000);
    expect(getData(app, queryKeys.incomingShares)[0].point).not.toBeNull();
  });

  test('share:stopped removes her point without a request', async () => {
    const app = await startWithShare();
    await emitEvent(app, 'share:stopped', { sharerId: AMNA.userId });
    expect(getData(app, queryKeys.incomingShares)).toEqual([]);
  });
});

describe('incoming alerts', () => {
  test('alert:new opens Incoming Alert', async () => {
    const app = await startRuntime();
    await emitEvent(app, 'alert:new', createIncomingAlert());
    expect(getIntent(app)).toEqual(ALERT_INTENT);
  });

  test('an alert that is open at launch opens Incoming Alert', async () => {
    expect(getIntent(await startWithAlert())).toEqual(ALERT_INTENT);
  });

  test('a refetch does not open the same alert again', async () => {
    const app = await startWithAlert();
    app.runtime.store.dispatch(navigationHandled());
    await emitEvent(app, 'contacts:changed');
    expect(getIntent(app)).toBeNull();
  });

  test('a repeated alert:new opens it again', async () => {
    const app = await startWithAlert();
    app.runtime.store.dispatch(navigationHandled());
    await emitEvent(app, 'alert:new', createIncomingAlert());
    expect(getIntent(app)).toEqual(ALERT_INTENT);
  });

  test('it does not cover her own alert', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    await emitEvent(app, 'alert:new', createIncomingAlert());
    expect(getIntent(app)).toBeNull();
  });

  test('it does not open for a contact whose block is queued', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts/{contact_id}/block', 'unreachable');
    await enqueueWrite(app, { kind: 'blockContact', contactId: AMNA.id });
    await emitEvent(app, 'alert:new', createIncomingAlert());
    expect(getIntent(app)).toBeNull();
  });

  test('point:update moves the open alert', async () => {
    const app = await startWithAlert();
    await emitPoint(app, 10_000);
    expect(getData(app, queryKeys.openAlerts)[0].location.lat).toBe(25);
  });

  test('alert:resolved closes it', async () => {
    const app = await startWithAlert();
    app.api.data.incomingAlerts[0].status = 'resolved';
    await emitEvent(app, 'alert:resolved', { alertId: 'alert-amna' });
    expect(getData(app, queryKeys.openAlerts)).toEqual([]);
  });
});

describe('the arrivals watch', () => {
  test('passes arrivals:update to the watcher', async () => {
    const app = await startRuntime();
    const onUpdate = jest.fn();
    app.runtime.realtime.watchArrivals(NURSERY, onUpdate);
    await emitEvent(app, 'arrivals:update', { stopId: 'nursery' });
    expect(onUpdate).toHaveBeenCalledWith({ stopId: 'nursery' });
  });

  test('is renewed after a reconnect', async () => {
    const { api, runtime } = await startRuntime();
    api.socket.setAvailable(false);
    runtime.realtime.watchArrivals(NURSERY, jest.fn());
    await runAndSettle(() => api.socket.setAvailable(true));
    expect(api.socket.messages).toEqual([{ name: 'arrivals:watch', payload: NURSERY }]);
  });

  test('returns to the earlier stop when the later watcher leaves', async () => {
    const { api, runtime } = await startRuntime();
    runtime.realtime.watchArrivals(NURSERY, jest.fn());
    runtime.realtime.watchArrivals({ ...NURSERY, stopId: 'tower' }, jest.fn())();
    expect(api.socket.messages.at(-1)).toEqual({ name: 'arrivals:watch', payload: NURSERY });
  });

  test('ends with the last watcher', async () => {
    const { api, runtime } = await startRuntime();
    runtime.realtime.watchArrivals(NURSERY, jest.fn())();
    expect(api.socket.messages.at(-1).name).toBe('arrivals:unwatch');
  });
});

test('the socket is closed in the background', async () => {
  const app = await startRuntime();
  await setAppStatus(app, 'background');
  expect(app.api.socket.connectionCount).toBe(0);
});

test('an unknown event changes nothing', async () => {
  const app = await startRuntime();
  const state = app.runtime.store.getState();
  await emitEvent(app, 'constructor');
  expect(app.runtime.store.getState()).toBe(state);
});
