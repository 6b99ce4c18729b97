import type { OwnCheckIn } from '@/services/api/types';

import type { FakeData } from './data';
import { createOutgoingShare, createOwnCheckIn } from './factories';
import { defineRoute, FakeApiError, requireFound, toIsoTime, type Route } from './route';
import { createTripDetail } from './transitFactories';

const GRACE_PERIOD_MS = 15 * 60_000;
const EXTENSION_MS = 15 * 60_000;

function endCheckIn(data: FakeData): OwnCheckIn {
  const checkIn = requireFound(data.checkIns.own);
  data.checkIns.own = null;
  data.outgoingShares = data.outgoingShares.filter(({ isTripOnly }) => !isTripOnly);
  return checkIn;
}

export const checkInRoutes: Route[] = [
  defineRoute('post', '/v1/check-ins', ({ data, body }) => {
    if (data.checkIns.own?.id === body.id) return data.checkIns.own;
    if (data.checkIns.own) throw new FakeApiError(409, 'check_in_open');

    const trip = createTripDetail(data.transit.stops, body.tripStartEpoch);
    const destination = requireFound(
      trip.stops.find(({ stopSequence }) => stopSequence === body.destinationStopSequence),
    );
    const expectedArrivalMs = destination.expectedEpoch * 1000;
    data.outgoingShares.push(
      ...body.watcherIds.map((viewerId) => createOutgoingShare({ viewerId, isTripOnly: true })),
    );
    data.checkIns.own = createOwnCheckIn({
      id: body.id,
      routeShortName: trip.routeShortName,
      destinationName: destination.name,
      expectedArrivalAt: toIsoTime(expectedArrivalMs),
      deadlineAt: toIsoTime(expectedArrivalMs + GRACE_PERIOD_MS),
      watcherIds: body.watcherIds,
    });
    return data.checkIns.own;
  }),
  defineRoute('get', '/v1/check-ins/open', ({ data }) => data.checkIns),
  defineRoute('post', '/v1/check-ins/{check_in_id}/extend', ({ data, body, nowMs }) =>
    Object.assign(requireFound(data.checkIns.own), {
      status: 'active' as const,
      overdueAt: null,
      deadlineAt: toIsoTime(Math.max(Date.parse(body.deadlineAt), nowMs) + EXTENSION_MS),
    }),
  ),
  defineRoute('post', '/v1/check-ins/{check_in_id}/arrive', ({ data }) => endCheckIn(data)),
  defineRoute('post', '/v1/check-ins/{check_in_id}/cancel', ({ data }) => endCheckIn(data)),
];
