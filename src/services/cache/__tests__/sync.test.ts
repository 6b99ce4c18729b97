import { queryKeys } from '@/lib/queryKeys';
import { selectConnectionStatus } from '@/store/connectionSlice';

import { setAppStatus, setConnected } from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, MINUTE_MS, runAndSettle } from '../../../../__integration__/support/time';
import { createIncomingAlert, createIncomingShare } from '../../../../dev/fakes/api/factories';

async function countPollsDuring({ api }, durationMs) {
  api.requests.length = 0;
  await advanceTime(durationMs);
  return api.listRequests('get', '/v1/shares/incoming').length;
}

function getStatus({ runtime }) {
  return selectConnectionStatus(runtime.store.getState());
}

describe('polling', () => {
  test('is off while the socket is connected', async () => {
    expect(await countPollsDuring(await startRuntime(), MINUTE_MS)).toBe(0);
  });

  test('runs every 15 s while the socket is down', async () => {
    const app = await startRuntime();
    app.api.socket.setAvailable(false);
    expect(await countPollsDuring(app, MINUTE_MS)).toBe(4);
  });

  test('is off in the background', async () => {
    const app = await startRuntime();
    await setAppStatus(app, 'background');
    expect(await countPollsDuring(app, MINUTE_MS)).toBe(0);
  });

  test('retries a failed query while the socket is connected', async () => {
    const app = await startRuntime({
      arrange: ({ api }) => api.setFault('get', '/v1/contacts', 'unreachable'),
    });
    app.api.clearFaults();
    await advanceTime(15_000);
    expect(app.runtime.queryClient.getQueryData(queryKeys.contacts)).toHaveLength(2);
  });
});

describe.each([
  ['the socket', (app, isUp) => runAndSettle(() => app.api.socket.setAvailable(isUp))],
  ['the network', setConnected],
  ['the foreground', (app, isUp) => setAppStatus(app, isUp ? 'active' : 'background')],
])('when %s returns', (_, setUp) => {
  test('the alerts and shares that were missed are fetched', async () => {
    const app = await startRuntime();
    await setUp(app, false);
    app.api.data.incomingAlerts = [createIncomingAlert()];
    app.api.data.incomingShares = [createIncomingShare()];
    await setUp(app, true);
    expect(app.runtime.queryClient.getQueryData(queryKeys.openAlerts)).toHaveLength(1);
    expect(app.runtime.queryClient.getQueryData(queryKeys.incomingShares)).toHaveLength(1);
  });
});

describe('the connection status', () => {
  test('is offline in airplane mode', async () => {
    const app = await startRuntime({ arrange: ({ device }) => device.network.setConnected(false) });
    expect(getStatus(app)).toBe('offline');
  });

  test('is unreachable when the phone has a network and the server does not answer', async () => {
    const app = await startRuntime({ arrange: ({ api }) => api.setReachable(false) });
    expect(getStatus(app)).toBe('unreachable');
  });

  test('is online again once the server is back', async () => {
    const app = await startRuntime({ arrange: ({ api }) => api.setReachable(false) });
    await runAndSettle(() => app.api.setReachable(true));
    expect(getStatus(app)).toBe('online');
  });

  test('recovers from one failed request that nothing retries', async () => {
    const app = await startRuntime();
    app.api.setFault('delete', '/v1/me', 'unreachable');
    await app.runtime.session.deleteAccount().catch(() => {});
    await advanceTime(15_000);
    expect(getStatus(app)).toBe('online');
  });
});
