import { queryKeys } from '@/lib/queryKeys';

import {
  enqueueWrite,
  listQueuedKinds,
  raiseAlert,
  readStorage,
  setConnected,
  shareForAnHour,
} from '../../../../__integration__/support/actions';
import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../../../../__integration__/support/time';
import { AMNA, createIncomingAlert, HIRA } from '../../../../dev/fakes/api/factories';

const ADD_CONTACT = { kind: 'addContact', phone: '0300 5550199' };
const UPDATE_LANGUAGE = { kind: 'updateLanguage', language: 'ur' };
const REMOVE_HIRA = { kind: 'removeContact', contactId: HIRA.id };
const SERVER_ERROR = { status: 503, code: 'service_unavailable' };
const CONTACT_LIMIT = { status: 409, code: 'contact_limit' };

function createRatingWrite() {
  const fix = { lat: 24.8123, lng: 67.0456, accuracyM: 10, ageMs: 2_000 };
  const rating = { id: 'rating-1', score: 4, tags: [], fix };
  return { kind: 'submitRating', rating, submittedAtMs: Date.now() };
}

async function startOffline() {
  const app = await startRuntime();
  await setConnected(app, false);
  app.api.requests.length = 0;
  return app;
}

function listWriteUrls({ api }) {
  return api.requests.filter(({ method }) => method !== 'get').map(({ url }) => url);
}

function getRefusedWrites({ runtime }) {
  return runtime.store.getState().outbox.refusedWrites;
}

describe('order', () => {
  test('sends queued writes in order after a restart', async () => {
    const app = await startOffline();
    await enqueueWrite(app, ADD_CONTACT);
    await enqueueWrite(app, UPDATE_LANGUAGE);
    await enqueueWrite(app, REMOVE_HIRA);
    await app.restart();
    await setConnected(app, true);
    expect(listWriteUrls(app).filter((url) => url !== '/v1/me/push-token')).toEqual([
      '/v1/contacts',
      '/v1/me/language',
      '/v1/contacts/contact-hira',
    ]);
  });

  test('sends the alert ahead of earlier writes', async () => {
    const app = await startOffline();
    await enqueueWrite(app, ADD_CONTACT);
    await raiseAlert(app);
    await setConnected(app, true);
    expect(listWriteUrls(app)[0]).toBe('/v1/alerts');
  });

  test('sends the alert while another write hangs', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts', 'hang');
    await enqueueWrite(app, ADD_CONTACT);
    await raiseAlert(app);
    expect(app.api.data.alerts).toHaveLength(1);
  });

  test('holds back the later writes of a topic that the server fails on', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts', SERVER_ERROR);
    await enqueueWrite(app, ADD_CONTACT);
    await enqueueWrite(app, REMOVE_HIRA);
    expect(listQueuedKinds(app)).toEqual(['addContact', 'removeContact']);
  });

  test('stops a share while the server fails on another topic', async () => {
    const app = await startRuntime();
    await shareForAnHour(app);
    app.api.setFault('post', '/v1/contacts', SERVER_ERROR);
    await enqueueWrite(app, ADD_CONTACT);
    await enqueueWrite(app, { kind: 'stopAllShares' });
    expect(app.api.data.outgoingShares).toEqual([]);
  });
});

describe('leaving the queue', () => {
  test.each(['unreachable', 'loseResponse', SERVER_ERROR])(
    'keeps a write after %j',
    async (fault) => {
      const app = await startRuntime();
      app.api.setFault('post', '/v1/contacts', fault);
      await enqueueWrite(app, ADD_CONTACT);
      expect(listQueuedKinds(app)).toEqual(['addContact']);
    },
  );

  test('retries after 10 s', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts', SERVER_ERROR);
    await enqueueWrite(app, ADD_CONTACT);
    app.api.clearFaults();
    await advanceTime(10_000);
    expect(listQueuedKinds(app)).toEqual([]);
  });

  test('reports a refusal, also after a restart', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts', CONTACT_LIMIT);
    await enqueueWrite(app, ADD_CONTACT);
    await app.restart();
    expect(listQueuedKinds(app)).toEqual([]);
    expect(getRefusedWrites(app)).toMatchObject([{ kind: 'addContact', code: 'contact_limit' }]);
  });

  test('keeps a write that meets the per-minute rate limit', async () => {
    const app = await startRuntime();
    app.api.setFault('delete', '/v1/contacts/{contact_id}', { status: 429, code: 'rate_limited' });
    await enqueueWrite(app, REMOVE_HIRA);
    expect(listQueuedKinds(app)).toEqual(['removeContact']);
  });

  test('takes a 404 on a retried removal for success', async () => {
    const app = await startRuntime();
    app.api.setFault('delete', '/v1/contacts/{contact_id}', 'loseResponse');
    await enqueueWrite(app, REMOVE_HIRA);
    app.api.clearFaults();
    await advanceTime(10_000);
    expect(listQueuedKinds(app)).toEqual([]);
    expect(getRefusedWrites(app)).toEqual([]);
  });
});

describe('submit', () => {
  test('resolves to "sent" when the server accepts the write', async () => {
    const app = await startRuntime();
    await expect(app.runtime.outbox.submit(ADD_CONTACT)).resolves.toBe('sent');
  });

  test('resolves to "queued" offline', async () => {
    const app = await startOffline();
    await expect(app.runtime.outbox.submit(ADD_CONTACT)).resolves.toBe('queued');
  });

  test('gives a refusal to the caller and to nobody else', async () => {
    const app = await startRuntime();
    app.api.setFault('post', '/v1/contacts', CONTACT_LIMIT);
    await expect(app.runtime.outbox.submit(ADD_CONTACT)).rejects.toMatchObject(CONTACT_LIMIT);
    expect(getRefusedWrites(app)).toEqual([]);
  });

  test('reports a refusal that comes after "queued"', async () => {
    const app = await startOffline();
    await app.runtime.outbox.submit(ADD_CONTACT);
    app.api.setFault('post', '/v1/contacts', CONTACT_LIMIT);
    await setConnected(app, true);
    expect(getRefusedWrites(app)).toHaveLength(1);
  });
});

describe('shares', () => {
  test('never starts a share that she stopped while offline', async () => {
    const app = await startOffline();
    await shareForAnHour(app);
    await enqueueWrite(app, { kind: 'stopShare', viewerId: AMNA.userId });
    await setConnected(app, true);
    expect(app.api.listRequests('put', '/v1/shares/{viewer_id}')).toEqual([]);
  });

  test('sends the remaining duration of a share that waited', async () => {
    const app = await startOffline();
    await shareForAnHour(app);
    await app.restart(20 * MINUTE_MS);
    await setConnected(app, true);
    const [request] = app.api.listRequests('put', '/v1/shares/{viewer_id}');
    expect(request.body).toEqual({ expiresInS: 2_400 });
  });

  test('never starts a share that expired in the queue', async () => {
    const app = await startOffline();
    await shareForAnHour(app);
    await app.restart(2 * HOUR_MS);
    await setConnected(app, true);
    expect(app.api.data.outgoingShares).toEqual([]);
    expect(listQueuedKinds(app)).toEqual([]);
  });

  test('stays stopped when a refetch from before the stop arrives late', async () => {
    const app = await startRuntime();
    await shareForAnHour(app);
    app.api.setFault('get', '/v1/shares/outgoing', { delayMs: 3_000 });
    app.api.socket.emit('contacts:changed', {});
    await advanceTime();
    app.api.setFault('get', '/v1/shares/outgoing', 'unreachable');
    await enqueueWrite(app, { kind: 'stopShare', viewerId: AMNA.userId });
    await advanceTime(3_000);
    expect(app.runtime.queryClient.getQueryData(queryKeys.outgoingShares)).toEqual([]);
  });
});

describe('other writes', () => {
  test('sends only the last of several language changes', async () => {
    const app = await startOffline();
    await enqueueWrite(app, UPDATE_LANGUAGE);
    await enqueueWrite(app, { kind: 'updateLanguage', language: 'en' });
    await setConnected(app, true);
    expect(app.api.listRequests('put', '/v1/me/language')).toMatchObject([
      { body: { language: 'en' } },
    ]);
  });

  test('acknowledges an incoming alert after a reconnect', async () => {
    const app = await startOffline();
    app.api.data.incomingAlerts = [createIncomingAlert()];
    await enqueueWrite(app, { kind: 'acknowledgeAlert', alertId: 'alert-amna' });
    await setConnected(app, true);
    expect(app.runtime.queryClient.getQueryData(queryKeys.openAlerts)).toMatchObject([
      { acknowledgedAt: expect.any(String) },
    ]);
  });

  test('sends a rating with the time that it waited', async () => {
    const app = await startOffline();
    await enqueueWrite(app, createRatingWrite());
    await app.restart(HOUR_MS);
    await setConnected(app, true);
    const [{ body }] = app.api.listRequests('post', '/v1/ratings');
    expect(body.ageMs).toBeCloseTo(HOUR_MS, -2);
    expect(body.fix.ageMs).toBe(2_000);
  });

  test('erases and reports a rating that waited over 24 h', async () => {
    const app = await startOffline();
    await enqueueWrite(app, createRatingWrite());
    await app.restart(25 * HOUR_MS);
    expect(readStorage(app)).not.toContain('24.8123');
    expect(getRefusedWrites(app)).toMatchObject([{ kind: 'submitRating' }]);
  });
});
