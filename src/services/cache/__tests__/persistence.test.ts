import { queryKeys } from '@/lib/queryKeys';

import {
  getAlert,
  listQueuedKinds,
  raiseAlert,
  readStorage,
  setConnected,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, HOUR_MS } from '../../../../__integration__/support/time';
import {
  createIncomingAlert,
  createIncomingShare,
  createPoint,
  createWatchedCheckIn,
} from '../../../../dev/fakes/api/factories';

const STOPS_KEY = queryKeys.stops('karachi');

async function cacheData({ runtime }, queryKey, data) {
  runtime.queryClient.setQueryData(queryKey, data);
  await advanceTime();
}

async function restartOffline(app, delayMs = 0) {
  await setConnected(app, false);
  await app.restart(delayMs);
  return app.runtime.queryClient;
}

describe('the query cache', () => {
  test('survives two offline restarts', async () => {
    const app = await startRuntime();
    await cacheData(app, STOPS_KEY, ['Nursery']);
    await restartOffline(app);
    await cacheData(app, queryKeys.outgoingShares, []);
    const queryClient = await restartOffline(app, 48 * HOUR_MS);
    expect(queryClient.getQueryData(queryKeys.contacts)).toHaveLength(2);
    expect(queryClient.getQueryData(STOPS_KEY)).toEqual(['Nursery']);
  });

  test('is refetched after a restart', async () => {
    const app = await startRuntime();
    app.api.data.user.displayName = 'Sana K';
    await app.restart();
    expect(app.runtime.queryClient.getQueryData(queryKeys.user).displayName).toBe('Sana K');
  });

  test("never stores a contact's location", async () => {
    const point = createPoint({ lat: 24.4321 });
    const app = await startRuntime({
      arrange: ({ api }) => {
        api.data.incomingShares = [createIncomingShare({ point })];
        api.data.incomingAlerts = [createIncomingAlert({ location: point })];
        api.data.checkIns.watched = [createWatchedCheckIn({ destinationLat: point.lat })];
      },
    });
    expect(readStorage(app)).not.toContain('24.4321');
  });

  test('drops the oldest schedule beyond the size limit', async () => {
    const app = await startRuntime();
    const routeIds = ['old', 'newer', 'newest'];
    for (const routeId of routeIds) {
      await cacheData(app, queryKeys.schedule('karachi', routeId), 'x'.repeat(600_000));
    }
    const queryClient = await restartOffline(app);
    const isCached = (routeId) =>
      !!queryClient.getQueryData(queryKeys.schedule('karachi', routeId));
    expect(routeIds.filter(isCached)).toEqual(['newer', 'newest']);
  });

  test('measures the limit in bytes, so that Urdu names cannot exceed it', async () => {
    const app = await startRuntime();
    await cacheData(app, STOPS_KEY, 'ن'.repeat(1_000_000));
    expect((await restartOffline(app)).getQueryData(STOPS_KEY)).toBeUndefined();
  });

  test('is skipped when it is corrupt, and the alert is kept', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    await raiseAlert(app);
    app.device.storage.items.set('gulrah/cache/account', '{"version":1,"quer');
    await app.restart();
    expect(listQueuedKinds(app)).toEqual(['createAlert']);
  });

  test('of another version is discarded', async () => {
    const app = await startRuntime();
    const { items } = app.device.storage;
    const cache = JSON.parse(items.get('gulrah/cache/account'));
    items.set('gulrah/cache/account', JSON.stringify({ ...cache, version: 0 }));
    expect((await restartOffline(app)).getQueryData(queryKeys.contacts)).toBeUndefined();
  });
});

describe('the stored state', () => {
  test('evicts the transit cache from a full database to save an alert', async () => {
    const app = await startRuntime();
    await cacheData(app, STOPS_KEY, 'x'.repeat(100_000));
    app.device.storage.capacity = readStorage(app).length;
    await setConnected(app, false);
    await raiseAlert(app);
    await app.restart();
    expect(listQueuedKinds(app)).toEqual(['createAlert']);
  });

  test('is not overwritten by a launch that could not read it', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/alerts', 'unreachable');
    await raiseAlert(app);
    app.api.clockOffsetMs = HOUR_MS;
    const getItem = jest.spyOn(app.device.storage, 'getItem').mockRejectedValue(new Error('I/O'));
    await app.restart();
    getItem.mockRestore();
    await app.restart();
    expect(listQueuedKinds(app)).toEqual(['createAlert']);
  });

  test("loses a sent alert's coordinates after 24 h, and keeps the alert", async () => {
    const app = await startRuntime();
    app.runtime.position.acceptFix(app.device.location.createFix());
    await raiseAlert(app);
    app.device.location.setPosition(null);
    await restartOffline(app, 25 * HOUR_MS);
    expect(getAlert(app)).toMatchObject({ status: 'sent', location: null });
    expect(readStorage(app)).not.toContain('24.8607');
  });
});
