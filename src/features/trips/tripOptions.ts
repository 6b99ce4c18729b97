import type { UpcomingBus } from '@/features/buses/arrivals';
import type { TripDetail, TripStop } from '@/services/api/transit';

const BUS_OPTION_COUNT = 3;

export type BoardableBus = UpcomingBus & { run: NonNullable<UpcomingBus['run']> };

export interface BusOption {
  bus: BoardableBus;
  hasLeft: boolean;
}

/** A bus from a saved schedule names no trip, so the server could not follow it. */
export function isBoardable(bus: UpcomingBus): bus is BoardableBus {
  return bus.run !== null;
}

function isSameDirection(first: UpcomingBus, second: UpcomingBus): boolean {
  return first.routeId === second.routeId && first.destination === second.destination;
}

/**
 * The next three buses, the first one in each other direction, and her pick, which stays after it
 * leaves: she may be on board by now.
 */
export function listBusOptions(buses: BoardableBus[], pickedBus: BoardableBus): BusOption[] {
  const isFirstInDirection = (bus: BoardableBus): boolean =>
    buses.find((other) => isSameDirection(bus, other)) === bus;
  const options = buses
    .filter(
      (bus, index) =>
        index < BUS_OPTION_COUNT || isFirstInDirection(bus) || bus.key === pickedBus.key,
    )
    .map((bus) => ({ bus, hasLeft: false }));
  const isPickListed = options.some(({ bus }) => bus.key === pickedBus.key);
  return isPickListed ? options : [{ bus: pickedBus, hasLeft: true }, ...options];
}

/** The stops where she can get off after boarding at `boardingStopSequence`. */
export function listDestinations(trip: TripDetail, boardingStopSequence: number): TripStop[] {
  return trip.stops.filter((stop) => stop.stopSequence > boardingStopSequence && stop.isServed);
}

/** Her last watchers who are still contacts. A sole contact needs no choosing. */
export function getDefaultWatcherIds(contactIds: string[], rememberedIds: string[]): string[] {
  return contactIds.length === 1
    ? contactIds
    : contactIds.filter((id) => rememberedIds.includes(id));
}
