import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Method, PathOf } from '@/services/api/operations';
import type { ErrorCode, PointInput } from '@/services/api/types';

import type { Transport } from '../device';
import { accountRoutes } from './account';
import { alertRoutes } from './alerts';
import { checkInRoutes } from './checkIns';
import { contactRoutes } from './contacts';
import { createFakeData } from './data';
import { FakeSocketServer } from './FakeSocketServer';
import { ratingRoutes } from './ratings';
import { FakeApiError, matchPath, type Route } from './route';
import { recordPoint, shareRoutes } from './shares';
import { transitRoutes } from './transit';

const ROUTES: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...checkInRoutes,
  ...contactRoutes,
  ...ratingRoutes,
  ...shareRoutes,
  ...transitRoutes,
];

export type Fault =
  /** The request fails at once, without reaching its route. */
  | 'unreachable'
  /** The request never reaches its route, and ends only when the app aborts it. */
  | 'hang'
  /** The route runs, but its response is lost. */
  | 'loseResponse'
  /** The route runs at once, and its response arrives late. */
  | { delayMs: number }
  | { status: number; code: ErrorCode };

export interface RecordedRequest {
  method: Method;
  pathTemplate: string;
  url: string;
  body: unknown;
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Resolves after `delayMs`, or never without one; rejects when the request is aborted. */
function waitForDelay(config: InternalAxiosRequestConfig, delayMs?: number): Promise<void> {
  return new Promise((resolve, reject) => {
    if (delayMs !== undefined) setTimeout(resolve, delayMs);
    config.signal?.addEventListener?.('abort', () => reject(createNetworkError(config)));
  });
}

/** An in-memory server for one rider, with the real server's routes and few of its rules. */
export class FakeApi implements Transport {
  readonly data = createFakeData();
  /** Every request that left the phone, including those that a fault ended. */
  readonly requests: RecordedRequest[] = [];
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;

  readonly socket = new FakeSocketServer({
    isTokenValid: (token) => token === this.data.sessionToken,
    acknowledge: (point) => recordPoint(this.data, point as PointInput, this.getNowMs()),
  });
  readonly openSocket = this.socket.openSocket;

  private isReachable = true;
  private readonly faults = new Map<string, Fault>();

  getNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** `false` takes down HTTP and the socket while the phone keeps its network. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.socket.setAvailable(isReachable);
  }

  /** Applies `fault` to the route until `clearFaults`. */
  setFault<M extends Method>(method: M, pathTemplate: PathOf<M>, fault: Fault): void {
    this.faults.set(`${method} ${pathTemplate}`, fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  listRequests<M extends Method>(method: M, pathTemplate: PathOf<M>): RecordedRequest[] {
    return this.requests.filter(
      (request) => request.method === method && request.pathTemplate === pathTemplate,
    );
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const url = config.url ?? '';
    const route = ROUTES.find(
      ({ method, pathTemplate }) => method === config.method && matchPath(pathTemplate, url),
    );
    if (!route) throw new Error(`The in-memory API has no route for ${config.method} ${url}`);
    const { method, pathTemplate } = route;
    const request = { method, pathTemplate, url, body: config.data && JSON.parse(config.data) };
    this.requests.push(request);

    const fault = this.isReachable ? this.faults.get(`${method} ${pathTemplate}`) : 'unreachable';
    if (fault === 'unreachable') throw createNetworkError(config);
    if (fault === 'hang') await waitForDelay(config);

    const { status, body } =
      typeof fault === 'object' && 'status' in fault
        ? { status: fault.status, body: { code: fault.code, message: 'Arranged fault' } }
        : this.runRoute(route, request, config);
    const headers = { 'x-server-time': String(this.getNowMs()) };
    const response = { status, statusText: '', data: JSON.stringify(body), headers, config };

    if (fault === 'loseResponse') throw createNetworkError(config);
    if (typeof fault === 'object' && 'delayMs' in fault) await waitForDelay(config, fault.delayMs);
    return response;
  };

  private runRoute(route: Route, request: RecordedRequest, config: InternalAxiosRequestConfig) {
    try {
      const isAuthorized = config.headers.Authorization === `Bearer ${this.data.sessionToken}`;
      if (!route.isPublic && !isAuthorized) throw new FakeApiError(401, 'unauthorized');
      const body = route.handle({
        data: this.data,
        nowMs: this.getNowMs(),
        path: matchPath(route.pathTemplate, request.url) ?? {},
        query: config.params ?? {},
        body: request.body,
      });
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }
}
