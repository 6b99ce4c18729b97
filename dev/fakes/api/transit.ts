import type { Route } from './route';

export function createTransitData() {
  return {};
}

export const transitRoutes: Route[] = [];
