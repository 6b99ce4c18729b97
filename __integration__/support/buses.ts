import { fireEvent, screen } from '@testing-library/react-native';

import { createArrival, createLiveArrival, NURSERY } from '../../dev/fakes/api/transitFactories';
import { renderApp } from './renderApp';
import { START_TIME_MS, type StartOptions } from './startRuntime';
import { advanceTime, MINUTE_MS } from './time';

export const inMinutes = (minutes: number) => START_TIME_MS + minutes * MINUTE_MS;

export async function pressMarker(stopId: string) {
  fireEvent.press(screen.getByTestId(`map-marker-stop-${stopId}`));
  await advanceTime();
}

/** At Nursery: a live bus at 6:06 pm that is scheduled for 6:05 pm, then three scheduled ones. */
export function renderAppWithBuses(arrange?: StartOptions['arrange']) {
  return renderApp({
    arrange(fakes) {
      fakes.api.data.transit.arrivals[NURSERY.id] = [
        createLiveArrival(inMinutes(6), START_TIME_MS, { scheduledEpoch: inMinutes(5) / 1000 }),
        ...[25, 45, 65].map((minutes) => createArrival(inMinutes(minutes))),
      ];
      arrange?.(fakes);
    },
  });
}

export async function openNurseryStop(arrange?: StartOptions['arrange']) {
  const app = await renderAppWithBuses(arrange);
  await pressMarker('nursery');
  return app;
}
