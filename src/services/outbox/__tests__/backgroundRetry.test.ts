import {
  listQueuedKinds,
  raiseAlert,
  setAppStatus,
  setConnected,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, SECOND_MS } from '../../../../__integration__/support/time';

async function queueAlertWithoutLocation() {
  const app = await startRuntime({
    arrange: ({ device }) => device.location.setPermission({ status: 'denied' }),
  });
  await setConnected(app, false);
  await raiseAlert(app);
  return app;
}

test('a queued alert registers the retry task, without location permission', async () => {
  const { device } = await queueAlertWithoutLocation();

  expect(device.retryTask.isRegistered).toBe(true);
});

test('an empty outbox unregisters the retry task', async () => {
  const app = await queueAlertWithoutLocation();

  await setConnected(app, true);

  expect(app.device.retryTask.isRegistered).toBe(false);
});

test('the retry task stays registered in the background, where it may be running', async () => {
  const app = await queueAlertWithoutLocation();
  await setAppStatus(app, 'background');

  await setConnected(app, true);

  expect(listQueuedKinds(app)).toEqual([]);
  expect(app.device.retryTask.isRegistered).toBe(true);
});

test('a launch for the retry task lasts until the server has accepted the alert', async () => {
  const app = await queueAlertWithoutLocation();
  await setAppStatus(app, 'background');
  app.api.setFault('post', '/v1/alerts', { delayMs: 5 * SECOND_MS });
  await setConnected(app, true);
  await app.restart();

  const queuedKindsAtExit = app.runtime.retryQueuedWrites().then(() => listQueuedKinds(app));
  await advanceTime(5 * SECOND_MS);

  expect(await queuedKindsAtExit).toEqual([]);
});
