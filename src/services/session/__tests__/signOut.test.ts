import { queryKeys } from '@/lib/queryKeys';
import { settingsChanged } from '@/store/settingsSlice';

import {
  enqueueWrite,
  raiseAlert,
  readStorage,
  resolveAlert,
  setConnected,
  shareForAnHour,
} from '../../../../__integration__/support/actions';
import { isSignedIn, signIn, signOut } from '../../../../__integration__/support/session';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, MINUTE_MS } from '../../../../__integration__/support/time';

describe('sign-out', () => {
  test('clears the token, the cache, the queue and her settings', async () => {
    const app = await startRuntime();
    app.runtime.store.dispatch(settingsChanged({ recentStopIds: ['stop-home'] }));
    app.api.setFault('post', '/v1/contacts', 'unreachable');
    await enqueueWrite(app, { kind: 'addContact', phone: '03005550199' });
    await signOut(app);
    expect(app.device.secureStore.items.size).toBe(0);
    expect(readStorage(app)).not.toMatch(/Sana|Amna|555|stop-home|user-/);
  });

  test('keeps the cities, for the emergency number', async () => {
    const app = await startRuntime();
    await signOut(app);
    expect(app.runtime.queryClient.getQueryData(queryKeys.cities)).toHaveLength(2);
  });

  test('ends the socket, the background updates and pushes', async () => {
    const app = await startRuntime();
    await shareForAnHour(app);
    await signOut(app);
    expect(app.api.socket.connectionCount).toBe(0);
    expect(app.device.location.backgroundNotice).toBeNull();
    expect(app.device.notifications.isRegistered).toBe(false);
  });

  test('works offline', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    await signOut(app);
    expect(isSignedIn(app)).toBe(false);
  });

  test('is refused offline while she shares', async () => {
    const app = await startRuntime();
    await shareForAnHour(app);
    await setConnected(app, false);
    await expect(signOut(app)).rejects.toMatchObject({ code: 'offline' });
  });

  test('is refused while her alert is open', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    await raiseAlert(app);
    await expect(signOut(app)).rejects.toMatchObject({ code: 'alert_open' });
  });

  test('is refused while "I\'m safe" is still queued', async () => {
    const app = await startRuntime();
    await raiseAlert(app);
    await setConnected(app, false);
    await resolveAlert(app);
    await expect(signOut(app)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    const app = await startRuntime();
    await setConnected(app, false);
    await signOut(app);
    return app;
  }

  test('the server ends the session once the network returns', async () => {
    const app = await signOutOffline();
    await setConnected(app, true);
    expect(app.api.data.sessionToken).toBeNull();
    expect(app.device.secureStore.items.size).toBe(0);
  });

  test('the server ends the session once it is reachable again', async () => {
    const app = await startRuntime();
    app.api.setReachable(false);
    await signOut(app);
    app.api.setReachable(true);
    await advanceTime(MINUTE_MS);
    expect(app.api.data.sessionToken).toBeNull();
  });

  test('a failed revocation is retried at the next launch', async () => {
    const app = await signOutOffline();
    app.api.setReachable(false);
    await setConnected(app, true);
    app.api.setReachable(true);
    await app.restart();
    expect(app.api.data.sessionToken).toBeNull();
  });

  test('a 401 for the ended session does not end her next one', async () => {
    const app = await signOutOffline();
    app.api.setFault('delete', '/v1/auth/sessions/current', 'unreachable');
    await setConnected(app, true);
    await signIn(app);
    app.api.clearFaults();
    await app.restart();
    expect(isSignedIn(app)).toBe(true);
    expect([...app.device.secureStore.items.values()]).toEqual([app.api.data.sessionToken]);
  });
});

describe('account deletion', () => {
  test('clears the phone', async () => {
    const app = await startRuntime();
    await app.runtime.session.deleteAccount();
    await advanceTime();
    expect(readStorage(app)).not.toMatch(/Sana|Amna/);
  });

  test('needs a connection', async () => {
    const app = await startRuntime();
    await setConnected(app, false);
    await expect(app.runtime.session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(isSignedIn(app)).toBe(true);
  });
});
