import { queryKeys } from '@/lib/queryKeys';

import {
  emitEvent,
  enqueueWrite,
  getAlert,
  listQueuedKinds,
  raiseAlert,
  readStorage,
  setConnected,
} from '../../../../__integration__/support/actions';
import { isSignedIn, signIn } from '../../../../__integration__/support/session';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, MINUTE_MS } from '../../../../__integration__/support/time';
import { AMNA, createIncomingShare, SANA } from '../../../../dev/fakes/api/factories';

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
