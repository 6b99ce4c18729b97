import { useTranslation } from 'react-i18next';

import { getEndStat, getGpsSignal, getSharingStatus } from '@/features/sharing/sharingStatus';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';
import { useServerNow } from '@/hooks/useServerNow';
import { useSharingHealth } from '@/hooks/useSharingHealth';
import { formatAge } from '@/lib/format';

interface Stat {
  label: string;
  value: string;
}

interface SharingStatusText {
  subtitle: string;
  /** The end, the age of the last acknowledged point and the GPS signal. */
  stats: Stat[];
  lastSentStat: Stat;
}

/** Words whether her updates get through, for a header that shows while she shares. */
export function useSharingStatus(): SharingStatusText {
  const { t } = useTranslation();
  const { shares } = useOutgoingShares();
  const { status: healthStatus, lastAcknowledgedAtMs } = useSharingHealth();
  const { availability } = useLocationPermission();
  const location = useCurrentLocation();
  const nowMs = useServerNow();
  const status = getSharingStatus(shares, healthStatus, useConnectionStatus() === 'offline');
  const lastSentStat = {
    label: t('sharing.home.lastSent'),
    value:
      lastAcknowledgedAtMs === null
        ? t('sharing.home.notYet')
        : formatAge(t, lastAcknowledgedAtMs, nowMs),
  };

  return {
    lastSentStat,
    subtitle: t(`sharing.home.status.${status}`, { count: shares.length }),
    stats: [
      getEndStat(t, shares),
      lastSentStat,
      {
        label: t('sharing.home.gps'),
        value: t(`sharing.home.gpsSignal.${getGpsSignal(availability, location, nowMs)}`),
      },
    ],
  };
}
