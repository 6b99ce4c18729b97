import { networkChanged } from '@/store/connectionSlice';
import { settingsChanged } from '@/store/settingsSlice';

import {
  getAlert,
  listAlertRequests,
  raiseAlert,
  resolveAlert,
  setConnected,
} from '../../../../__integration__/support/actions';
import { startRuntime, START_TIME_MS } from '../../../../__integration__/support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../../../../__integration__/support/time';
import { AMNA, HIRA } from '../../../../dev/fakes/api/factories';

describe('countdown', () => {
  test('sends nothing before 5 s', async () => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    await advanceTime(4_900);
    expect(listAlertRequests(app)).toEqual([]);
  });

  test('sends the alert with her location after 5 s', async () => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    await advanceTime(5_000);
    expect(app.api.data.alerts).toMatchObject([{ location: { lat: 24.8607, lng: 67.0636 } }]);
  });

  test('creates no alert when it is cancelled at 3 s', async () => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    await advanceTime(3_000);
    app.runtime.ownAlert.cancelCountdown();
    await advanceTime(MINUTE_MS);
    expect(listAlertRequests(app)).toEqual([]);
  });

  test('is not extended by a second tap', async () => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    await advanceTime(3_000);
    app.runtime.ownAlert.startAlert();
    await advanceTime(2_000);
    expect(app.api.data.alerts).toHaveLength(1);
  });

  test.each(['inactive', 'background'])('sends at once when the app becomes %s', async (status) => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    app.device.appState.setStatus(status);
    await advanceTime();
    expect(app.api.data.alerts).toHaveLength(1);
  });

  test('sends on the next launch after an app kill', async () => {
    const app = await startRuntime();
    app.runtime.ownAlert.startAlert();
    await advanceTime(1_000);
    await app.restart(MINUTE_MS);
    expect(listAlertRequests(app)).toHaveLength(1);
    expect(listAlertRequests(app)[0].body.ageMs).toBeCloseTo(56_000, -2);
  });

  test('is skipped when she has turned it off', async () => {
    const app = await startRuntime();
    app.runtime.store.dispatch(settingsChanged({ isCountdownEnabled: false }));
    app.runtime.ownAlert.startAlert();
    await advanceTime();
    expect(app.api.data.alerts).toHaveLength(1);
  });
});

describe('sending', () => {
  test('saves the alert before its request leaves', async () => {
    const app = await startRuntime();
    let storedState;
    jest.spyOn(app.api.requests, 'push').mockImplementationOnce(() => {
      storedState = app.device.storage.items.get('gulrah/state');
    });
    await raiseAlert(app);
    expect(storedState).toContain(app.api.data.alerts[0].id);
  });

  test('sends when the storage fails', async () => {
    const app = await startRuntime();
    app.device.storage.error = new Error('disk I/O error');
    await raiseAlert(app);
    expect(getAlert(app).status).toBe('sent');
  });

  test('sends when the storage never answers', async () => {
    const app = await startRuntime();
    app.device.storage.setItem = () => new Promise(() => {});
    await raiseAlert(app);
    await advanceTime(500);
    expect(getAlert(app).status).toBe('sent');
  });

  test('sends without a location or a prompt when permission was never granted', async () => {
    const app = await startRuntime({
      arrange: ({ device }) => device.location.setPermission({ status: 'undetermined' }),
    });
    await raiseAlert(app);
    expect(app.api.data.alerts).toMatchObject([{ location: null }]);
    expect(app.device.location.prompts).toEqual([]);
  });

  test('sends when the network flag wrongly says offline', async () => {
    const app = await startRuntime();
    app.runtime.store.dispatch(networkChanged(false));
    await raiseAlert(app);
    expect(getAlert(app).status).toBe('sent');
  });

  test('raises no second alert while one is open', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    app.runtime.ownAlert.startAlert();
    await raiseAlert(app);
    await advanceTime(10_000);
    expect(listAlertRequests(app)).toHaveLength(1);
  });

  test('leaves out a contact whose block is still queued', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    app.runtime.outbox.enqueue({ kind: 'blockContact', contactId: AMNA.id });
    await raiseAlert(app);
    await setConnected(app, true);
    const recipientIds = app.api.data.alerts[0].deliveries.map(({ recipientId }) => recipientId);
    expect(recipientIds).toEqual([HIRA.userId, 'karachi']);
  });

  test('mutes notifications until the alert is resolved', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    expect(app.device.notifications.isMuted).toBe(true);
    await resolveAlert(app);
    expect(app.device.notifications.isMuted).toBe(false);
  });
});

describe('while the server is unreachable', () => {
  async function raiseWithFault(fault) {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/alerts', fault);
    await raiseAlert(app);
    return app;
  }

  test('is pending for 20 s and then failed', async () => {
    const app = await raiseWithFault('unreachable');
    await advanceTime(19_900);
    expect(getAlert(app).status).toBe('pending');
    await advanceTime(100);
    expect(getAlert(app).status).toBe('failed');
  });

  test.each([
    'unreachable',
    'hang',
    { status: 503, code: 'service_unavailable' },
    { status: 429, code: 'rate_limited' },
    { status: 422, code: 'invalid_input' },
  ])('retries every 10 s with one id after %j', async (fault) => {
    const app = await raiseWithFault(fault);
    await advanceTime(30_000);
    const ids = listAlertRequests(app).map(({ body }) => body.id);
    expect(ids).toEqual(Array(4).fill(getAlert(app).id));
  });

  test('accepts a response that takes 19 s', async () => {
    const app = await raiseWithFault({ delayMs: 19_000 });
    await advanceTime(19_000);
    expect(getAlert(app).status).toBe('sent');
  });

  test('reports when she raised it, not when it was sent', async () => {
    const app = await raiseWithFault('unreachable');
    await advanceTime(55_000);
    app.api.clearFaults();
    await advanceTime(5_000);
    expect(Date.parse(app.api.data.alerts[0].raisedAt)).toBeCloseTo(START_TIME_MS, -2);
  });

  test('sends her newest position with the retry', async () => {
    const app = await raiseWithFault('unreachable');
    app.device.location.setPosition({ lat: 24.9, lng: 67.1, accuracyM: 8 });
    app.api.clearFaults();
    await advanceTime(10_000);
    expect(app.api.data.alerts[0].location).toMatchObject({ lat: 24.9, lng: 67.1 });
  });

  test('sends a stored fix with its real age after a restart', async () => {
    const app = await raiseWithFault('unreachable');
    app.device.location.setPosition(null);
    app.api.clearFaults();
    await app.restart(HOUR_MS);
    expect(listAlertRequests(app).at(-1).body.location.ageMs).toBeCloseTo(HOUR_MS, -2);
  });

  test('erases a fix older than 24 h and still sends the alert', async () => {
    const app = await raiseWithFault('unreachable');
    app.device.location.setPosition(null);
    await app.restart(25 * HOUR_MS);
    expect(app.device.storage.items.get('gulrah/state')).not.toContain('24.8607');
    expect(listAlertRequests(app).at(-1).body.location).toBeNull();
  });

  test('is retried by the background task while timers are paused', async () => {
    const app = await raiseWithFault('unreachable');
    app.device.appState.setStatus('background');
    app.api.clearFaults();
    jest.setSystemTime(Date.now() + 10_000);
    await app.runtime.handleBackgroundFix(app.device.location.createFix());
    expect(app.api.data.alerts).toHaveLength(1);
  });

  test('is not retried by every fix of the background task', async () => {
    const app = await raiseWithFault('unreachable');
    app.device.appState.setStatus('background');
    jest.setSystemTime(Date.now() + 1_000);
    await app.runtime.handleBackgroundFix(app.device.location.createFix());
    expect(listAlertRequests(app)).toHaveLength(1);
  });
});

test('shows her alert again when a delayed raise has kept it open', async () => {
  const app = await startRuntime();
  await raiseAlert(app);
  app.api.data.alerts[0].requestId = 'delayed-raise';
  await resolveAlert(app);
  expect(getAlert(app)).toMatchObject({ id: 'delayed-raise', status: 'sent' });
});
