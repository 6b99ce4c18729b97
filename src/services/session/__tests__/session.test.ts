import { queryKeys } from '@/lib/queryKeys';
import { settingsChanged } from '@/store/settingsSlice';

import {
  emitEvent,
  enqueueWrite,
  getAlert,
  listQueuedKinds,
  raiseAlert,
  readStorage,
  resolveAlert,
  setConnected,
  shareForAnHour,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, MINUTE_MS } from '../../../../__integration__/support/time';
import { AMNA, createIncomingShare, SANA } from '../../../../dev/fakes/api/factories';

function isSignedIn({ runtime }) {
  return runtime.store.getState().session.isSignedIn;
}

async function signIn({ api, runtime }) {
  await runtime.session.signIn(api.data.user.phone, api.data.signInCode);
  await advanceTime();
}

async function signOut({ runtime }) {
  await runtime.session.signOut();
  await advanceTime();
}

describe('sign-in', () => {
  test('keeps the token in the secure store only', async () => {
    const app = await startRuntime({ signedIn: false });
    await signIn(app);
    expect([...app.device.secureStore.items.values()]).toEqual([app.api.data.sessionToken]);
    expect(readStorage(app)).not.toContain(app.api.data.sessionToken);
  });

  test('rejects a wrong code', async () => {
    const { runtime } = await startRuntime({ signedIn: false });
    await expect(runtime.session.signIn(SANA.phone, '000000')).rejects.toMatchObject({
      code: 'code_invalid',
    });
  });

  test("requests the code in the phone's language", async () => {
    const { api, runtime } = await startRuntime({
      signedIn: false,
      arrange: ({ device }) => (device.locale.languageCodes = ['ur', 'en']),
    });
    await runtime.session.requestCode(SANA.phone);
    expect(api.listRequests('post', '/v1/auth/codes')[0].body.language).toBe('ur');
  });

  test('needs a connection', async () => {
    const app = await startRuntime({ signedIn: false });
    await setConnected(app, false);
    await expect(signIn(app)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('what signs her out', () => {
  test('an unreachable server does not', async () => {
    const app = await startRuntime({ arrange: ({ api }) => api.setReachable(false) });
    await advanceTime(MINUTE_MS);
    expect(isSignedIn(app)).toBe(true);
  });

  test('a keychain read error does not, and the alert goes once it is readable', async () => {
    const app = await startRuntime({
      arrange: ({ device }) => (device.secureStore.error = new Error('keychain is locked')),
    });
    await raiseAlert(app);
    app.device.secureStore.error = null;
    await advanceTime(15_000);
    expect(getAlert(app).status).toBe('sent');
    expect(app.api.socket.connectionCount).toBe(1);
  });

  test('a session:revoked event does', async () => {
    const app = await startRuntime();
    await emitEvent(app, 'session:revoked');
    expect(isSignedIn(app)).toBe(false);
  });

  test('a refused socket does', async () => {
    const app = await startRuntime();
    app.api.socket.setAvailable(false);
    app.api.data.sessionToken = null;
    app.api.socket.setAvailable(true);
    expect(isSignedIn(app)).toBe(false);
  });
});

describe('after a 401', () => {
  async function raiseIntoExpiredSession(options) {
    const app = await startRuntime(options);
    app.api.data.sessionToken = null;
    await raiseAlert(app);
    return app;
  }

  test('she is signed out and the alert stays queued across a restart', async () => {
    const app = await raiseIntoExpiredSession();
    await app.restart();
    expect(isSignedIn(app)).toBe(false);
    expect(listQueuedKinds(app)).toEqual(['createAlert']);
  });

  test('the alert is sent when she signs in again', async () => {
    const app = await raiseIntoExpiredSession();
    await signIn(app);
    expect(app.api.data.alerts).toHaveLength(1);
  });

  test('another account neither sends her alert nor sees her contacts', async () => {
    const app = await raiseIntoExpiredSession();
    app.api.data.user = { ...SANA, id: 'user-sister' };
    app.api.setFault('get', '/v1/contacts', 'unreachable');
    await signIn(app);
    expect(app.api.data.alerts).toEqual([]);
    expect(app.runtime.queryClient.getQueryData(queryKeys.contacts)).toBeUndefined();
    expect(readStorage(app)).not.toContain(AMNA.phone);
  });

  test("her contacts' locations leave the cache", async () => {
    const { runtime } = await raiseIntoExpiredSession({
      arrange: ({ api }) => api.data.incomingShares.push(createIncomingShare()),
    });
    expect(runtime.queryClient.getQueryData(queryKeys.incomingShares)).toBeUndefined();
  });

  test('a late 401 for the old session does not end the new one', async () => {
    const app = await startRuntime();
    app.api.data.sessionToken = null;
    app.api.setFault('put', '/v1/me/language', { delayMs: 5_000 });
    await enqueueWrite(app, { kind: 'updateLanguage', language: 'ur' });
    await emitEvent(app, 'session:revoked');
    await signIn(app);
    await advanceTime(5_000);
    expect(isSignedIn(app)).toBe(true);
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
