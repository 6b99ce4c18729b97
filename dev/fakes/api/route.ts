import type { BodyOf, Method, ParametersOf, PathOf, ResponseOf } from '@/services/api/operations';
import type { ErrorCode } from '@/services/api/types';

import type { FakeData } from './data';

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`HTTP ${status} with code "${code}"`);
  }
}

export interface RouteRequest<Body = unknown, Path = Record<string, string>> {
  data: FakeData;
  /** The fake server's time. */
  nowMs: number;
  path: Path;
  query: Record<string, unknown>;
  body: Body;
}

export interface Route {
  method: Method;
  pathTemplate: string;
  isPublic: boolean;
  handle(request: RouteRequest): unknown;
}

type PathParameters<Parameters> = Parameters extends { path: infer Path }
  ? Record<keyof Path, string>
  : object;

/** Checks the path, the body and the response against the generated schema. */
export function defineRoute<M extends Method, P extends PathOf<M>>(
  method: M,
  pathTemplate: P,
  handle: (
    request: RouteRequest<BodyOf<M, P>, PathParameters<ParametersOf<M, P>>>,
  ) => ResponseOf<M, P> extends undefined ? void : ResponseOf<M, P>,
  { isPublic = false } = {},
): Route {
  return { method, pathTemplate, isPublic, handle: handle as Route['handle'] };
}

/** Returns the path parameters, or null when `url` is another route's. */
export function matchPath(pathTemplate: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  if (!match) return null;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new FakeApiError(404, 'not_found');
  return value;
}

export function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
