import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecenterableMap } from '@/components/layout/RecenterableMap';
import { formatInitial } from '@/lib/format';
import type { LocationPoint } from '@/services/api/types';
import { colors, foregroundColors } from '@/theme/colors';

const MIN_SPAN_M = 200;
/** The visible span in accuracy radii, which leaves a margin around the circle. */
const SPAN_PER_RADIUS = 3;

interface ContactPointMapProps {
  name: string;
  point: LocationPoint;
  isStale: boolean;
  /** Draws her in red, under the StatusHeader of Incoming Alert. */
  isAlert?: boolean;
}

/** Follows a contact's latest point and its accuracy circle until the viewer pans. */
export function ContactPointMap({
  name,
  point,
  isStale,
  isAlert = false,
}: ContactPointMapProps): ReactElement {
  const { t } = useTranslation();
  const coordinates = { lat: point.lat, lng: point.lng };
  const freshColor = isAlert ? colors.danger.main : colors.brand[500];
  const color = isStale ? colors.map.stale : freshColor;

  return (
    <RecenterableMap
      isUnderStatusHeader={isAlert}
      // Incoming Alert shows the chip in its panel, which scrolls.
      hasConnectionChip={!isAlert}
      recenterLabel={t('sharing.map.recenter')}
      accessibilityLabel={t('sharing.map.label', { name })}
      fitCoordinates={[coordinates]}
      minSpanM={Math.max(MIN_SPAN_M, point.accuracyM * SPAN_PER_RADIUS)}
      circles={[{ id: 'accuracy', center: coordinates, radiusM: point.accuracyM, color }]}
      markers={[
        {
          id: 'contact',
          kind: 'contact',
          coordinates,
          text: formatInitial(name),
          textColor: foregroundColors.inverse,
          backgroundColor: color,
          accessibilityLabel: name,
        },
      ]}
    />
  );
}
