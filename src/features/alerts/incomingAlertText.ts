import type { TFunction } from 'i18next';

import { formatAge, formatDistance, formatTime } from '@/lib/format';
import { getHeadsign } from '@/lib/headsign';
import { getStopName } from '@/lib/stopName';
import type { IncomingAlert } from '@/services/api/types';

/** "6:41 pm · location 8 s ago". */
export function formatAlertTimes(
  t: TFunction,
  { raisedAt, location }: IncomingAlert,
  nowMs: number,
): string {
  const time = formatTime(raisedAt);
  if (!location) return t('alerts.active.raisedAt', { time });
  return t('alerts.incoming.timeAndAge', { time, age: formatAge(t, location.recordedAt, nowMs) });
}

export function formatNearestStop(
  t: TFunction,
  language: string,
  stop: IncomingAlert['nearestStop'],
): string {
  if (!stop) return t('alerts.incoming.herLocation');
  return t('alerts.incoming.nearStop', {
    distance: formatDistance(t, stop.distanceM),
    stopName: getStopName(stop, language),
  });
}

export function formatPlannedBus(
  t: TFunction,
  language: string,
  bus: NonNullable<IncomingAlert['plannedBus']>,
): string {
  const { routeShortName, vehicleLabel } = bus;
  const route = { routeName: routeShortName, destination: getHeadsign(bus, language) };
  return vehicleLabel
    ? t('alerts.incoming.busWithVehicle', { ...route, vehicleLabel })
    : t('alerts.incoming.bus', route);
}
