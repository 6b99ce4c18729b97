import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatCityTime } from '@/lib/cityTime';
import type { City } from '@/services/api/types';
import { size, spacing } from '@/theme/metrics';

import { isLive, type StopForecast } from './arrivals';
import { EtaLabel } from './EtaLabel';
import { useBusText } from './useBusText';

interface NextBusLabelProps {
  forecast: StopForecast | null;
  isLoading: boolean;
  city: City;
  nowMs: number;
}

/** The end of a stop's row: minutes for a live bus, the clock time for a scheduled one. */
export function NextBusLabel({
  forecast,
  isLoading,
  city,
  nowMs,
}: NextBusLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatEta } = useBusText();
  const hasLargeText = useHasLargeText();
  const bus = forecast?.buses[0];

  if (bus) {
    const text = isLive(bus) ? formatEta(bus, nowMs, city) : formatCityTime(bus.etaMs, city);
    return <EtaLabel text={text} isLive={isLive(bus)} />;
  }
  if (!forecast && isLoading) return <Skeleton width={size.touchTarget} height={spacing.gutter} />;

  const emptyReason = forecast?.hasServiceToday ? 'noMoreBuses' : 'noService';
  return (
    <Text variant="caption" color="secondary" style={!hasLargeText && styles.reason}>
      {forecast ? t(`buses.${emptyReason}.short`) : t('buses.timesUnavailable')}
    </Text>
  );
}

const styles = StyleSheet.create({ reason: { maxWidth: size.alertButton } });
