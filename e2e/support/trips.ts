import { randomUUID } from 'node:crypto';

import type { DevServer } from './DevServer';
import type { Rider } from './Rider';
import { advanceClockTo } from './serverClock';

const ANSWER_TIMEOUT_S = 300;

/** Starts a check-in through the API, on the next bus from Nursery to its last stop. */
export async function startCheckIn(rider: Rider, ...watchers: Rider[]) {
  const cityId = 'karachi';
  const [{ arrivals }] = await rider.request('POST', '/arrivals/query', {
    cityId,
    stopIds: ['nursery'],
  });
  const { tripId, tripStartEpoch, stopSequence } = arrivals[0];
  const { stops } = await rider.request('POST', '/trips/query', { cityId, tripId, tripStartEpoch });
  return rider.request('POST', '/check-ins', {
    id: randomUUID(),
    cityId,
    tripId,
    tripStartEpoch,
    boardingStopSequence: stopSequence,
    destinationStopSequence: stops.at(-1).stopSequence,
    watcherIds: watchers.map(({ id }) => id),
  });
}

export async function passDeadline(server: DevServer, rider: Rider): Promise<void> {
  const { own } = await rider.request('GET', '/check-ins/open');
  await advanceClockTo(server, Date.parse(own.deadlineAt) + 1000);
}

export function passAnswerTimeout(server: DevServer): Promise<void> {
  return server.advanceClock(ANSWER_TIMEOUT_S);
}
