import type { TFunction } from 'i18next';

import { formatAge, formatDistance, formatTime, replaceNoBreakSpaces } from '@/lib/format';
import type { AlertLocation, OwnAlertView } from '@/services/alerts/alertView';
import type { AlertDelivery } from '@/services/api/types';
import type { ConnectionStatus } from '@/store/connectionSlice';

const UNANSWERED_TIMEOUT_MS = 120_000;
const COORDINATE_DECIMAL_COUNT = 5;

interface AlertContext {
  nowMs: number;
  connectionStatus: ConnectionStatus;
  isSignedOut: boolean;
  emergencyNumber: string;
}

interface AlertSummary {
  overline: string;
  title: string;
  subtitle: string;
}

export function isAlertSent({ status }: OwnAlertView): boolean {
  return status === 'sent' || status === 'acknowledged';
}

export function listAcknowledgements({ deliveries }: OwnAlertView): AlertDelivery[] {
  return deliveries.filter(({ state }) => state === 'acknowledged');
}

function getNotSentReason(
  alert: OwnAlertView,
  { connectionStatus, isSignedOut }: AlertContext,
): 'signedOut' | 'offline' | 'unreachable' | 'sending' {
  if (isSignedOut) return 'signedOut';
  if (connectionStatus !== 'online') return connectionStatus;
  return alert.status === 'failed' ? 'unreachable' : 'sending';
}

function formatSeenTitle(t: TFunction, first: AlertDelivery, count: number): string {
  if (count > 1) return t('alerts.active.seenByMany', { count });
  return first.recipientType === 'authority'
    ? t('alerts.active.seenByAuthority')
    : t('alerts.active.seenByContact', { name: first.displayName });
}

/** The header of Alert Active. No wording may suggest that help is coming. */
export function getAlertSummary(
  t: TFunction,
  alert: OwnAlertView,
  context: AlertContext,
): AlertSummary {
  if (!isAlertSent(alert)) {
    return {
      overline: t('alerts.active.raisedAt', { time: formatTime(alert.raisedAtMs) }),
      title: t('alerts.active.notSent'),
      subtitle: t(`alerts.active.notSentReason.${getNotSentReason(alert, context)}`),
    };
  }

  const sentAtMs = Math.max(alert.raisedAtMs, alert.receivedAtMs ?? 0);
  const overline = t('alerts.active.sentAt', { time: formatTime(sentAtMs) });
  const acknowledgements = listAcknowledgements(alert);
  if (acknowledgements[0]) {
    const title = formatSeenTitle(t, acknowledgements[0], acknowledgements.length);
    return { overline, title, subtitle: t('alerts.active.seenHint') };
  }
  if (context.nowMs - alert.raisedAtMs >= UNANSWERED_TIMEOUT_MS) {
    const title = t('alerts.active.unanswered', { number: context.emergencyNumber });
    return { overline, title, subtitle: t('alerts.active.unansweredHint') };
  }
  return { overline, title: t('alerts.active.sent'), subtitle: t('alerts.active.sentHint') };
}

export function listAlertStats(
  t: TFunction,
  alert: OwnAlertView,
  nowMs: number,
): { label: string; value: string }[] {
  const { location, deliveries } = alert;
  const unavailable = t('alerts.active.unavailable');
  return [
    {
      label: t('alerts.active.location'),
      value: location ? formatAge(t, location.recordedAtMs, nowMs) : unavailable,
    },
    {
      label: t('alerts.active.accuracy'),
      value: location ? formatDistance(t, location.accuracyM) : unavailable,
    },
    {
      label: t('alerts.active.seenBy'),
      value: t('alerts.active.seenCount', {
        seenCount: listAcknowledgements(alert).length,
        totalCount: deliveries.length,
      }),
    },
  ];
}

/** The text message that she can send herself. It carries the fix's time, since the fix may be old. */
export function formatHelpText(t: TFunction, location: AlertLocation | null): string {
  if (!location) return t('alerts.text.withoutLocation');
  const query = [location.lat, location.lng]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
  return t('alerts.text.withLocation', {
    time: replaceNoBreakSpaces(formatTime(location.recordedAtMs)),
    url: `https://maps.google.com/?q=${query}`,
  });
}
