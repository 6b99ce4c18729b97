import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import { useSettings } from '@/hooks/useSettings';
import { useStartCheckIn } from '@/hooks/useStartCheckIn';
import { useTripDetail } from '@/hooks/useTripDetail';
import type { AppError } from '@/lib/errors';
import type { TripDetail, TripStop } from '@/services/api/transit';

import { getDefaultWatcherIds, listDestinations, type BoardableBus } from './tripOptions';

interface TripForm {
  tripQuery: UseQueryResult<TripDetail>;
  destinations: TripStop[];
  destination: TripStop | undefined;
  setDestination(stop: TripStop | null): void;
  watcherIds: string[];
  setWatcherIds(ids: string[]): void;
  /** Set after she tried to start without it. */
  missingField: 'destination' | 'watchers' | null;
  isPending: boolean;
  error: AppError | null;
  submit(): void;
}

export function useTripForm(
  cityId: string,
  { run }: BoardableBus,
  contacts: AcceptedContact[],
): TripForm {
  const { tripWatcherIds, updateSettings } = useSettings();
  const { mutate, isPending, error } = useStartCheckIn();
  const tripQuery = useTripDetail(cityId, run, { isRefreshed: true });
  const contactIds = contacts.map(({ userId }) => userId);
  const [pickedStop, setDestination] = useState<TripStop | null>(null);
  const [pickedIds, setWatcherIds] = useState(getDefaultWatcherIds(contactIds, tripWatcherIds));
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Her picks count only while they are valid: she can change the bus, and a contact can leave.
  const destinations = tripQuery.data ? listDestinations(tripQuery.data, run.stopSequence) : [];
  const destination = destinations.find(
    ({ stopId, stopSequence }) =>
      stopId === pickedStop?.stopId && stopSequence === pickedStop.stopSequence,
  );
  const watcherIds = pickedIds.filter((id) => contactIds.includes(id));

  function findMissingField(): TripForm['missingField'] {
    if (!destination) return 'destination';
    return watcherIds.length === 0 ? 'watchers' : null;
  }

  function submit(): void {
    setIsSubmitted(true);
    if (!destination || watcherIds.length === 0) return;
    updateSettings({ tripWatcherIds: watcherIds });
    mutate({
      cityId,
      tripId: run.tripId,
      tripStartEpoch: run.tripStartEpoch,
      boardingStopSequence: run.stopSequence,
      destinationStopSequence: destination.stopSequence,
      watcherIds,
    });
  }

  return {
    tripQuery,
    destinations,
    destination,
    setDestination,
    watcherIds,
    setWatcherIds,
    missingField: isSubmitted ? findMissingField() : null,
    isPending,
    error,
    submit,
  };
}
