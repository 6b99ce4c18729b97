import type { OwnCheckIn } from '@/services/api/types';

import type { FakeData } from './data';
import { defineRoute, requireFound, toIsoTime, type Route } from './route';

const EXTENSION_MS = 15 * 60_000;

function endCheckIn(data: FakeData): OwnCheckIn {
  const checkIn = requireFound(data.checkIns.own);
  data.checkIns.own = null;
  data.outgoingShares = data.outgoingShares.filter(({ isTripOnly }) => !isTripOnly);
  return checkIn;
}

export const checkInRoutes: Route[] = [
  defineRoute('get', '/v1/check-ins/open', ({ data }) => data.checkIns),
  defineRoute('post', '/v1/check-ins/{check_in_id}/extend', ({ data, body }) =>
    Object.assign(requireFound(data.checkIns.own), {
      deadlineAt: toIsoTime(Date.parse(body.deadlineAt) + EXTENSION_MS),
    }),
  ),
  defineRoute('post', '/v1/check-ins/{check_in_id}/arrive', ({ data }) => endCheckIn(data)),
  defineRoute('post', '/v1/check-ins/{check_in_id}/cancel', ({ data }) => endCheckIn(data)),
];
