import {
  enqueueWrite,
  raiseAlert,
  resolveAlert,
  setAppStatus,
  setConnected,
  shareForAnHour,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../../../../__integration__/support/time';
import {
  AMNA,
  createOutgoingShare,
  createOwnCheckIn,
  HIRA,
} from '../../../../dev/fakes/api/factories';

const SERVER_ERROR = { status: 503, code: 'service_unavailable' };

async function startSharing() {
  const app = await startRuntime();
  await shareForAnHour(app);
  return app;
}

async function countPointsDuring({ api }, durationMs) {
  api.data.points = [];
  await advanceTime(durationMs);
  return api.data.points.length;
}

async function runBackgroundTask({ device, runtime }, elapsedMs) {
  jest.setSystemTime(Date.now() + elapsedMs);
  await runtime.handleBackgroundFix(device.location.createFix());
}

describe('cadence', () => {
  test('sends no point without a share or an alert', async () => {
    const app = await startRuntime();
    app.runtime.position.retainWatcher();
    expect(await countPointsDuring(app, 2 * MINUTE_MS)).toBe(0);
  });

  test('sends a point every 30 s while she shares', async () => {
    expect(await countPointsDuring(await startSharing(), 2 * MINUTE_MS)).toBe(4);
  });

  test('sends a point every 10 s during an alert, without a share', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(6);
  });

  test('sends points with the battery level during a trip check-in', async () => {
    const app = await startRuntime({
      arrange: ({ api }) => api.data.outgoingShares.push(createOutgoingShare({ isTripOnly: true })),
    });
    expect(app.api.socket.messages).toContainEqual({
      name: 'point',
      payload: expect.objectContaining({ batteryLevel: 0.8 }),
    });
  });

  test('sends a fresh point as soon as a second viewer is confirmed', async () => {
    const app = await startSharing();
    await advanceTime(7_000);
    await shareForAnHour(app, HIRA.userId);
    const { startedAt } = app.api.data.outgoingShares[1];
    expect(app.api.data.points.at(-1).recordedAt >= startedAt).toBe(true);
  });

  test('does not send a fix twice when the signal is lost', async () => {
    const app = await startSharing();
    app.device.location.setPosition(null);
    expect(await countPointsDuring(app, 2 * MINUTE_MS)).toBe(0);
  });

  test('keeps sending after the phone clock is set back', async () => {
    const app = await startSharing();
    jest.setSystemTime(Date.now() - HOUR_MS);
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(2);
  });
});

describe('transport', () => {
  test('uses the socket in the foreground', async () => {
    const app = await startSharing();
    expect(app.api.socket.messages.map(({ name }) => name)).toContain('point');
    expect(app.api.listRequests('post', '/v1/points')).toEqual([]);
  });

  test('uses HTTP while the socket is down', async () => {
    const app = await startSharing();
    app.api.socket.setAvailable(false);
    await advanceTime(30_000);
    expect(app.api.listRequests('post', '/v1/points')).toHaveLength(1);
  });

  test('sends only the newest fix after a reconnect, with its real age', async () => {
    const app = await startSharing();
    await setConnected(app, false);
    await advanceTime(2 * MINUTE_MS);
    app.device.location.setPosition({ lat: 24.9, lng: 67.1, accuracyM: 8 });
    const recordedAt = new Date().toISOString();
    app.device.location.setPosition(null);
    await advanceTime(MINUTE_MS);
    app.api.data.points = [];
    await setConnected(app, true);
    expect(app.api.data.points).toEqual([{ lat: 24.9, lng: 67.1, accuracyM: 8, recordedAt }]);
  });

  test('throttles the 10 s background updates to 30 s', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    for (let index = 0; index < 6; index += 1) await runBackgroundTask(app, 9_900);
    expect(app.api.listRequests('post', '/v1/points')).toHaveLength(2);
  });

  test('stops tracking when the server says that nothing needs points', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    app.api.data.outgoingShares = [];
    await runBackgroundTask(app, 30_000);
    await advanceTime();
    expect(app.device.location.backgroundNotice).toBeNull();
  });
});

describe('audience', () => {
  test('sends no point before the server confirms the share', async () => {
    const app = await startRuntime();
    app.api.setFault('put', '/v1/shares/{viewer_id}', SERVER_ERROR);
    await shareForAnHour(app);
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(0);
  });

  test('sends no point after Stop, even when the request fails and the app restarts', async () => {
    const app = await startSharing();
    app.api.setFault('delete', '/v1/shares', SERVER_ERROR);
    await enqueueWrite(app, { kind: 'stopAllShares' });
    app.api.data.points = [];
    await app.restart();
    await advanceTime(MINUTE_MS);
    expect(app.api.data.points).toEqual([]);
  });

  test("holds points for Hira until the server has ended Amna's share", async () => {
    const app = await startSharing();
    await shareForAnHour(app, HIRA.userId);
    app.api.setFault('delete', '/v1/shares/{viewer_id}', SERVER_ERROR);
    await enqueueWrite(app, { kind: 'stopShare', viewerId: AMNA.userId });
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(0);
    app.api.clearFaults();
    expect(await countPointsDuring(app, 10_000)).toBeGreaterThan(0);
  });

  test('holds points while "I\'m safe" waits, because all her contacts would see them', async () => {
    const app = await startSharing();
    await raiseAlert(app);
    app.api.setFault('post', '/v1/alerts/{request_id}/resolve', SERVER_ERROR);
    await resolveAlert(app);
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(0);
  });

  test('holds the points of an alert while a block waits', async () => {
    const app = await startSharing();
    app.api.setFault('post', '/v1/contacts/{contact_id}/block', SERVER_ERROR);
    await enqueueWrite(app, { kind: 'blockContact', contactId: AMNA.id });
    await raiseAlert(app);
    expect(await countPointsDuring(app, MINUTE_MS)).toBe(0);
  });

  test('sends the points of an alert while a stop waits', async () => {
    const app = await startSharing();
    app.api.setFault('delete', '/v1/shares', SERVER_ERROR);
    await enqueueWrite(app, { kind: 'stopAllShares' });
    await raiseAlert(app);
    expect(await countPointsDuring(app, MINUTE_MS)).toBeGreaterThan(0);
  });

  test("keeps sending for a trip after the watcher's own share expires", async () => {
    const app = await startRuntime({
      arrange: ({ api }) => {
        api.data.outgoingShares = [createOutgoingShare()];
        api.data.checkIns.own = createOwnCheckIn();
      },
    });
    await setAppStatus(app, 'background');
    await runBackgroundTask(app, HOUR_MS);
    expect(app.api.listRequests('post', '/v1/points')).toHaveLength(1);
  });

  test('sends no point after the share expires', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    await runBackgroundTask(app, HOUR_MS);
    expect(app.api.listRequests('post', '/v1/points')).toEqual([]);
  });
});
