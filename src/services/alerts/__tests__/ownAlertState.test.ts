import {
  getAlert,
  raiseAlert,
  resolveAlert,
  setConnected,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, MINUTE_MS } from '../../../../__integration__/support/time';
import { AMNA, createAlert } from '../../../../dev/fakes/api/factories';

describe('resolving', () => {
  test('stays resolved when the response to its creation arrives late', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/alerts', { delayMs: 3_000 });
    await raiseAlert(app);
    await resolveAlert(app);
    await advanceTime(3_000);
    expect(getAlert(app)).toBeNull();
    expect(app.api.data.alerts).toMatchObject([{ status: 'resolved' }]);
  });

  test('stays resolved when a refetch from before it arrives late', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    app.api.setFault('get', '/v1/alerts/open', { delayMs: 3_000 });
    app.api.socket.emit('contacts:changed', {});
    await advanceTime();
    await resolveAlert(app);
    await advanceTime(3_000);
    expect(getAlert(app)).toBeNull();
  });

  test('never sends an "I\'m safe" from before a new alert', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    await setConnected(app, false);
    await resolveAlert(app);
    await raiseAlert(app);
    app.api.setFault('post', '/v1/alerts', { status: 503, code: 'service_unavailable' });
    await setConnected(app, true);
    app.api.clearFaults();
    await advanceTime(MINUTE_MS);
    expect(app.api.listRequests('post', '/v1/alerts/{request_id}/resolve')).toEqual([]);
    expect(getAlert(app).status).toBe('sent');
  });

  test('resolves the first alert when a second one is also resolved offline', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    await setConnected(app, false);
    await resolveAlert(app);
    await raiseAlert(app);
    await resolveAlert(app);
    await setConnected(app, true);
    expect(app.api.data.alerts.map(({ status }) => status)).toEqual(['resolved', 'resolved']);
  });

  test('leaves her shares running', async () => {
    const app = await startRuntime();
    app.runtime.outbox.enqueue({ kind: 'startShare', viewerId: AMNA.userId, expiresAtMs: null });
    await raiseAlert(app);
    await resolveAlert(app);
    app.api.data.points = [];
    await advanceTime(30_000);
    expect(app.api.data.points).toHaveLength(1);
  });
});

describe("the server's record", () => {
  test('is adopted at launch', async () => {
    const app = await startRuntime({ arrange: ({ api }) => api.data.alerts.push(createAlert()) });
    expect(getAlert(app)).toMatchObject({ id: 'alert-sana', status: 'sent' });
  });

  test('becomes acknowledged on alert:ack', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    app.api.socket.emit('alert:ack', { ...app.api.data.alerts[0], status: 'acknowledged' });
    expect(getAlert(app).status).toBe('acknowledged');
  });

  test('keeps an acknowledgement that overtakes the response', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/alerts', { delayMs: 3_000 });
    await raiseAlert(app);
    app.api.socket.emit('alert:ack', { ...app.api.data.alerts[0], status: 'acknowledged' });
    await advanceTime(3_000);
    expect(getAlert(app).status).toBe('acknowledged');
  });

  test('does not reopen a resolved alert on a late event', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    const alert = { ...app.api.data.alerts[0] };
    await resolveAlert(app);
    app.api.socket.emit('alert:update', alert);
    expect(getAlert(app)).toBeNull();
  });

  test('does not erase an unsent alert when it has none', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/alerts', 'unreachable');
    await raiseAlert(app);
    app.api.socket.emit('contacts:changed', {});
    await advanceTime();
    expect(getAlert(app).status).toBe('pending');
  });

  test('shows the last point that the server acknowledged', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    app.device.location.setPosition({ lat: 24.9, lng: 67.1, accuracyM: 8 });
    await advanceTime(10_000);
    expect(getAlert(app).location).toMatchObject({ lat: 24.9, lng: 67.1 });
  });
});
