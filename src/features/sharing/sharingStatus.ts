import type { TFunction } from 'i18next';

import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import type { SharingHealth } from '@/hooks/useSharingHealth';
import { formatList, formatTime } from '@/lib/format';
import type { AlertLocation } from '@/services/alerts/alertView';
import type { LocationPoint } from '@/services/api/types';
import type { ShareView } from '@/services/outbox/projections';
import type { LocationAvailability } from '@/store/deviceSlice';

const STALE_POINT_AGE_MS = 300_000;
const LOST_SIGNAL_AGE_MS = 90_000;
const MAX_GOOD_ACCURACY_M = 50;
const MAX_NAMED_VIEWER_COUNT = 2;

export type SharingStatus = 'waiting' | 'partlyWaiting' | 'starting' | 'live' | 'stalled';

export function isPointStale({ recordedAt }: LocationPoint, nowMs: number): boolean {
  return nowMs - Date.parse(recordedAt) > STALE_POINT_AGE_MS;
}

/** Is `live` only when the server has confirmed every share and a recent point. */
export function getSharingStatus(
  shares: ShareView[],
  healthStatus: SharingHealth['status'],
  isOffline: boolean,
): SharingStatus {
  if (shares.every(({ isWaiting }) => isWaiting)) return 'waiting';
  if (isOffline || healthStatus === 'stalled') return 'stalled';
  if (shares.some(({ isWaiting }) => isWaiting)) return 'partlyWaiting';
  return healthStatus === 'live' ? 'live' : 'starting';
}

export function getGpsSignal(
  availability: LocationAvailability,
  location: AlertLocation | null,
  nowMs: number,
): 'off' | 'searching' | 'weak' | 'good' {
  if (!['loading', 'precise', 'approximate'].includes(availability)) return 'off';
  if (!location || nowMs - location.recordedAtMs > LOST_SIGNAL_AGE_MS) return 'searching';
  return location.accuracyM > MAX_GOOD_ACCURACY_M ? 'weak' : 'good';
}

/** "Amna and Hira", or a count when the names are too many or not all known. */
export function formatViewers(
  t: TFunction,
  shares: Pick<ShareView, 'viewerId'>[],
  contacts: AcceptedContact[],
): string {
  const names = contacts
    .filter(({ userId }) => shares.some(({ viewerId }) => viewerId === userId))
    .map(({ name }) => name);
  return names.length === shares.length && names.length <= MAX_NAMED_VIEWER_COUNT
    ? formatList(t, names)
    : t('sharing.home.contacts', { count: shares.length });
}

/** Each viewer has her own expiry, so this shows when the last of them stops seeing her. */
export function getEndStat(t: TFunction, shares: ShareView[]): { label: string; value: string } {
  const formatEnd = (endMs: number): string =>
    endMs === Infinity ? t('sharing.home.whenStopped') : formatTime(endMs);
  const endsMs = shares.map(({ expiresAtMs }) => expiresAtMs ?? Infinity);
  const value = formatEnd(Math.max(...endsMs));
  const isCommonEnd = endsMs.every((endMs) => formatEnd(endMs) === value);
  return { label: isCommonEnd ? t('sharing.home.ends') : t('sharing.home.lastEnds'), value };
}

/** The line under a contact's share switch while it is on. */
export function formatShareState(t: TFunction, share: ShareView, status: SharingStatus): string {
  if (status === 'waiting') return t('sharing.contact.startWaiting');
  if (status === 'stalled') return t('sharing.contact.stalled');
  if (share.isTripOnly) return t('sharing.contact.untilArrival');
  return share.expiresAtMs === null
    ? t('sharing.contact.untilOff')
    : t('sharing.contact.until', { time: formatTime(share.expiresAtMs) });
}
