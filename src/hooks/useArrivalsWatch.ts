import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

/** Calls `onUpdate` with each `arrivals:update` for the stop, across reconnects. */
export function useArrivalsWatch<Payload>(
  cityId: string,
  stopId: string,
  isEnabled: boolean,
  onUpdate: (payload: Payload) => void,
): void {
  const { realtime } = useRuntime();
  const handleUpdate = useEffectEvent(onUpdate);

  useEffect(() => {
    if (!isEnabled) return;
    return realtime.watchArrivals({ cityId, stopId }, (payload) =>
      handleUpdate(payload as Payload),
    );
  }, [realtime, cityId, stopId, isEnabled]);
}
