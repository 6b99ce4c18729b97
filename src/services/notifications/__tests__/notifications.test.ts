import { settingsChanged } from '@/store/settingsSlice';

import { setConnected } from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { runAndSettle } from '../../../../__integration__/support/time';

function getIntent({ runtime }) {
  return runtime.store.getState().navigation.intent;
}

describe('push registration', () => {
  test('gives the server her token at launch', async () => {
    const { api } = await startRuntime();
    expect(api.data.pushToken).toEqual({ token: 'fake-push-token', platform: 'android' });
  });

  test('waits until she allows notifications', async () => {
    const { api, runtime } = await startRuntime({
      arrange: ({ device }) => (device.notifications.permission = 'undetermined'),
    });
    expect(api.data.pushToken).toBeNull();
    await runAndSettle(runtime.deviceMonitor.requestNotificationPermission);
    expect(api.data.pushToken).not.toBeNull();
  });

  test('sends nothing from a phone without a push token', async () => {
    const { api } = await startRuntime({
      arrange: ({ device }) => (device.notifications.pushToken = null),
    });
    expect(api.listRequests('put', '/v1/me/push-token')).toEqual([]);
  });

  test('is retried after a reconnect', async () => {
    const app = await startRuntime({ arrange: ({ device }) => device.network.setConnected(false) });
    await setConnected(app, true);
    expect(app.api.data.pushToken).not.toBeNull();
  });

  test('is not repeated for an unchanged token', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    await setConnected(app, true);
    expect(app.api.listRequests('put', '/v1/me/push-token')).toHaveLength(1);
  });

  test('follows a rotated token', async () => {
    const { api, device } = await startRuntime();
    const pushToken = { token: 'rotated', platform: 'android' };
    await runAndSettle(() => device.notifications.rotatePushToken(pushToken));
    expect(api.data.pushToken).toEqual(pushToken);
  });
});

test('the channels are named in her language', async () => {
  const { device, runtime } = await startRuntime();
  runtime.store.dispatch(settingsChanged({ language: 'ur' }));
  expect(device.notifications.channelNames.alerts).toBe('الرٹ');
});

describe('a notification tap', () => {
  test.each([
    [
      { kind: 'alert', alertId: 'a' },
      { kind: 'incomingAlert', alertId: 'a' },
    ],
    [
      { kind: 'alert_resolved', alertId: 'a' },
      { kind: 'incomingAlert', alertId: 'a' },
    ],
    [
      { kind: 'check_in_overdue', riderId: 'r' },
      { kind: 'contactMap', userId: 'r' },
    ],
    [{ kind: 'check_in_prompt', checkInId: 'c' }, { kind: 'home' }],
    [{ kind: 'contact_request' }, { kind: 'contacts' }],
    [{ kind: 'alert' }, null],
    [{ kind: 'newer_kind' }, null],
    [undefined, null],
  ])('with %j asks for %j', async (data, expectedIntent) => {
    const app = await startRuntime();
    app.device.notifications.tapNotification(data);
    expect(getIntent(app)).toEqual(expectedIntent);
  });

  test('that launched the app is routed without a network', async () => {
    const app = await startRuntime({
      arrange: ({ device }) => {
        device.network.setConnected(false);
        device.notifications.launchData = { kind: 'alert', alertId: 'a' };
      },
    });
    expect(getIntent(app)).toEqual({ kind: 'incomingAlert', alertId: 'a' });
  });

  test('is ignored after sign-out, so that the next account does not inherit it', async () => {
    const app = await startRuntime({ signedIn: false });
    app.device.notifications.tapNotification({ kind: 'contact_request' });
    expect(getIntent(app)).toBeNull();
  });
});
