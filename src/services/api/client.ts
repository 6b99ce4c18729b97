import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

import { AppError } from '@/lib/errors';
import type { ServerClock } from '@/services/serverClock';
import type { TokenStore } from '@/services/session/tokenStore';
import { serverAnswered, serverUnreachable } from '@/store/connectionSlice';
import { sessionExpired } from '@/store/sessionSlice';
import type { AppStore } from '@/store/store';

import type { Method, ParametersOf, PathOf, ResponseOf } from './operations';
import type { ErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

interface RequestOptions {
  /** Does not use the current session, and works while signed out. */
  isPublic?: boolean;
  /** The bearer token of an `isPublic` request. By default it has none. */
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface RawRequest extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  etag?: string | null;
}

/** A response with what a conditional request and a "fetched at" label need. */
export interface Revalidated<Data> {
  data: Data;
  etag: string | null;
  /** On the server's clock. */
  fetchedAtMs: number;
}

/** Both methods reject with an AppError. */
export interface ApiClient {
  request<M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    request: ParametersOf<M, P> & RequestOptions,
  ): Promise<ResponseOf<M, P>>;
  /** Sends the ETag of `previous`, and keeps its data on a 304. */
  revalidate<P extends PathOf<'get'>>(
    pathTemplate: P,
    request: ParametersOf<'get', P> & RequestOptions,
    previous: Revalidated<ResponseOf<'get', P>> | undefined,
  ): Promise<Revalidated<ResponseOf<'get', P>>>;
}

interface Dependencies {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  store: AppStore;
  clock: ServerClock;
  tokenStore: TokenStore;
}

function fillPath(pathTemplate: string, parameters: RawRequest['path'] = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function createResponseError({ status, data }: AxiosResponse<Partial<ErrorBody> | null>): AppError {
  return new AppError(data?.code ?? 'unexpected', {
    status,
    field: data?.field,
    retryAfterS: data?.retryAfterS,
  });
}

export function createApiClient(dependencies: Dependencies): ApiClient {
  const { apiUrl, httpAdapter, store, clock, tokenStore } = dependencies;
  const http = axios.create({ baseURL: apiUrl, adapter: httpAdapter, validateStatus: null });

  /** Resolves to null without a response. axios reports a timeout and a network error alike. */
  async function transmitRequest(
    method: Method,
    url: string,
    request: RawRequest,
    token: string | null,
  ) {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abort);
    try {
      return await http.request({
        method,
        url,
        params: request.query,
        data: request.body,
        headers: { Authorization: token && `Bearer ${token}`, 'If-None-Match': request.etag },
        signal: controller.signal,
      });
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abort);
    }
  }

  async function sendRequest(method: Method, pathTemplate: string, request: RawRequest) {
    const { session } = store.getState();
    if (!request.isPublic && !session.isSignedIn) throw new AppError('unauthorized');
    const token = request.isPublic ? (request.token ?? null) : await tokenStore.getToken();

    const sentAtMs = Date.now();
    const response = await transmitRequest(
      method,
      fillPath(pathTemplate, request.path),
      request,
      token,
    );
    if (request.signal?.aborted) throw new AppError('unexpected', { cause: request.signal.reason });

    // A proxy or a captive portal answers without this header, and must not pass for the server.
    const serverTimeMs = Number(response?.headers['x-server-time']);
    if (!response || !serverTimeMs) {
      store.dispatch(serverUnreachable());
      throw new AppError(store.getState().connection.hasNetwork ? 'unreachable' : 'offline');
    }
    clock.recordSample(serverTimeMs, sentAtMs);
    store.dispatch(serverAnswered());

    if (!request.isPublic) {
      // A late response to an ended session must neither fill the cache nor end the next session.
      if (store.getState().session !== session) throw new AppError('unauthorized');
      if (response.status === 401) store.dispatch(sessionExpired());
    }
    if (response.status >= 400) throw createResponseError(response);
    return response;
  }

  return {
    request: async (method, pathTemplate, request) =>
      (await sendRequest(method, pathTemplate, request as RawRequest)).data,

    async revalidate(pathTemplate, request, previous) {
      const response = await sendRequest('get', pathTemplate, {
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        ...(request as RawRequest),
        etag: previous?.etag,
      });
      const fetchedAtMs = clock.getServerNow();
      if (previous && response.status === 304) return { ...previous, fetchedAtMs };
      return { data: response.data, etag: response.headers.etag ?? null, fetchedAtMs };
    },
  };
}
