import { createApiClient } from '@/services/api/client';
import { createServerClock } from '@/services/serverClock';
import { signedIn } from '@/store/sessionSlice';
import { createAppStore } from '@/store/store';

const NOW_MS = Date.parse('2027-01-11T13:00:00Z');
const STOPS_PATH = '/v1/cities/{cityId}/stops';
const STOPS_REQUEST = { path: { cityId: 'karachi' } };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

function createResponse(status, data, headers = {}) {
  return { status, data, headers: { 'x-server-time': String(Date.now()), ...headers } };
}

function createClient(respond) {
  const store = createAppStore();
  store.dispatch(signedIn('user-sana'));
  const clock = createServerClock(store);
  const httpAdapter = jest.fn(async (config) => respond(config));
  const tokenStore = { getToken: async () => 'secret' };
  const api = createApiClient({
    apiUrl: 'https://api.test',
    httpAdapter,
    store,
    clock,
    tokenStore,
  });
  return { api, clock, store, getConfig: () => httpAdapter.mock.calls.at(-1)[0] };
}

describe('requests', () => {
  test('carry the bearer token', async () => {
    const { api, getConfig } = createClient(() => createResponse(200, {}));
    await api.request('get', '/v1/me', {});
    expect(getConfig().headers.toJSON().Authorization).toBe('Bearer secret');
  });

  test('carry no token on a public route', async () => {
    const { api, getConfig } = createClient(() => createResponse(200, []));
    await api.request('get', '/v1/cities', { isPublic: true });
    expect(getConfig().headers.toJSON()).not.toHaveProperty('Authorization');
  });

  test('escape path parameters', async () => {
    const { api, getConfig } = createClient(() => createResponse(200, {}));
    await api.request('get', STOPS_PATH, { path: { cityId: 'a/b?c' } });
    expect(getConfig().url).toBe('/v1/cities/a%2Fb%3Fc/stops');
  });

  test('are aborted after 15 s and count as unreachable', async () => {
    const { api } = createClient(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const error = api.request('get', '/v1/me', {}).catch((reason) => reason);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await error).toMatchObject({ code: 'unreachable' });
  });
});

describe('errors', () => {
  test("keep the server's code and details", async () => {
    const body = { code: 'rate_limited', message: '', field: 'phone', retryAfterS: 30 };
    const { api } = createClient(() => createResponse(429, body));
    await expect(api.request('get', '/v1/me', {})).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      field: 'phone',
      retryAfterS: 30,
    });
  });

  test.each([200, 401, 502])("take a proxy's %i page for unreachable", async (status) => {
    const { api, store } = createClient(() => ({ status, data: '<html>', headers: {} }));
    await expect(api.request('get', '/v1/me', {})).rejects.toMatchObject({ code: 'unreachable' });
    expect(store.getState().session.isSignedIn).toBe(true);
  });
});

describe('revalidate', () => {
  const previous = { data: { stops: ['old'] }, etag: '"v1"', fetchedAtMs: 0 };

  test('keeps the data on a 304 and updates the fetch time', async () => {
    const { api, getConfig } = createClient(() => createResponse(304, ''));
    const result = await api.revalidate(STOPS_PATH, STOPS_REQUEST, previous);
    expect(getConfig().headers.get('If-None-Match')).toBe('"v1"');
    expect(result).toEqual({ ...previous, fetchedAtMs: NOW_MS });
  });

  test('takes the new data and ETag on a 200', async () => {
    const { api } = createClient(() => createResponse(200, { stops: ['new'] }, { etag: '"v2"' }));
    const result = await api.revalidate(STOPS_PATH, STOPS_REQUEST, previous);
    expect(result).toMatchObject({ data: { stops: ['new'] }, etag: '"v2"' });
  });
});

test('a slow response does not move a clock that is right', async () => {
  const { api, clock } = createClient(() => {
    const response = createResponse(200, {});
    jest.setSystemTime(NOW_MS + 12_000);
    return response;
  });
  await api.request('get', '/v1/me', {});
  expect(clock.getServerNow()).toBe(Date.now());
});
