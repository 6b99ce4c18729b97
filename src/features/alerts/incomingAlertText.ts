import type { TFunction } from 'i18next';

import { formatAge, formatDistance, formatTime } from '@/lib/format';
import { getHeadsign, getTranslatedName } from '@/lib/translatedNames';
import type { IncomingAlert } from '@/services/api/types';

const AT_STOP_DISTANCE_M = 15;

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
  const stopName = getTranslatedName(stop, language);
  return stop.distanceM < AT_STOP_DISTANCE_M
    ? t('alerts.incoming.atStop', { stopName })
    : t('alerts.incoming.nearStop', { distance: formatDistance(t, stop.distanceM), stopName });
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
