import {
  enqueueWrite,
  raiseAlert,
  setAppStatus,
  shareForAnHour,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, HOUR_MS, runAndSettle } from '../../../../__integration__/support/time';

async function startSharing(options) {
  const app = await startRuntime(options);
  await shareForAnHour(app);
  return app;
}

describe('background updates', () => {
  test('start with a share, under a notice', async () => {
    const { device } = await startSharing();
    expect(device.location.backgroundNotice.title).toBe('Gulrah is sharing your location');
  });

  test('start with the countdown, before the dialer can open', async () => {
    const { device, runtime } = await startRuntime();
    await runAndSettle(runtime.ownAlert.startAlert);
    expect(device.location.backgroundNotice).not.toBeNull();
  });

  test('stop when the countdown is cancelled', async () => {
    const { device, runtime } = await startRuntime();
    await runAndSettle(runtime.ownAlert.startAlert);
    await runAndSettle(runtime.ownAlert.cancelCountdown);
    expect(device.location.backgroundNotice).toBeNull();
  });

  test('need no prompt for an alert', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    expect(app.device.location.prompts).toEqual([]);
  });

  test('run when she has declined the background permission', async () => {
    const { device } = await startSharing({
      arrange: ({ device }) => device.location.setPermission({ backgroundStatus: 'blocked' }),
    });
    expect(device.location.backgroundNotice).not.toBeNull();
  });

  test('are not started again in the background when an alert begins', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    const startUpdates = jest.spyOn(app.device.location, 'startBackgroundUpdates');
    await raiseAlert(app);
    expect(startUpdates).not.toHaveBeenCalled();
  });

  test('restart on each return to the foreground', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    app.device.location.backgroundNotice = null;
    await setAppStatus(app, 'active');
    expect(app.device.location.backgroundNotice).not.toBeNull();
  });

  test('start once she grants the permission in Settings', async () => {
    const app = await startSharing({
      arrange: ({ device }) => device.location.setPermission({ status: 'blocked' }),
    });
    expect(app.device.location.backgroundNotice).toBeNull();
    app.device.location.setPermission({ status: 'granted' });
    await setAppStatus(app, 'active');
    expect(app.device.location.backgroundNotice).not.toBeNull();
  });

  test('stop at once on Stop, without a network', async () => {
    const app = await startSharing();
    app.device.network.setConnected(false);
    await enqueueWrite(app, { kind: 'stopAllShares' });
    expect(app.device.location.backgroundNotice).toBeNull();
  });

  test('stop when the share expires, without a fix or a network', async () => {
    const app = await startSharing();
    app.device.location.setPosition(null);
    await setAppStatus(app, 'background');
    await advanceTime(HOUR_MS + 10_000);
    expect(app.device.location.backgroundNotice).toBeNull();
  });

  test('left over from an ended share are stopped at launch', async () => {
    const { device } = await startRuntime({
      arrange: ({ device }) => (device.location.backgroundNotice = { title: '', body: '' }),
    });
    expect(device.location.backgroundNotice).toBeNull();
  });

  test('that fail to start leave the foreground points flowing', async () => {
    const error = new Error('ForegroundServiceStartNotAllowedException');
    const { api, device } = await startSharing({
      arrange: ({ device }) =>
        (device.location.startBackgroundUpdates = () => Promise.reject(error)),
    });
    expect(device.crashReporter.errors).toEqual([error]);
    expect(api.data.points).not.toEqual([]);
  });
});

describe('the foreground watcher', () => {
  test('is shared by a screen and a share', async () => {
    const { device, runtime } = await startSharing();
    runtime.position.retainWatcher();
    expect(device.location.watcherCount).toBe(1);
  });

  test('stops in the background', async () => {
    const app = await startSharing();
    await setAppStatus(app, 'background');
    expect(app.device.location.watcherCount).toBe(0);
  });

  test('never replaces a fix with an older one', async () => {
    const { device, runtime } = await startSharing();
    runtime.position.acceptFix({ ...device.location.createFix(), lat: 1, timestampMs: 1 });
    expect(runtime.store.getState().device.fix.lat).toBe(24.8607);
  });
});
