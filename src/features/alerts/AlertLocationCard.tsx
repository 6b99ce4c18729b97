import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCanvas } from '@/components/MapCanvas';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { LocationAccessState } from '@/features/location/LocationAccessState';
import { useLocationAccess } from '@/features/location/useLocationAccess';
import type { AlertLocation } from '@/services/alerts/alertView';
import { size } from '@/theme/metrics';

export function AlertLocationCard({ location }: { location: AlertLocation | null }): ReactElement {
  const { t } = useTranslation();
  const accessIssue = useLocationAccess();

  if (!location) {
    return (
      <Notice
        icon="location-outline"
        title={t('alerts.active.locationUnavailable')}
        message={accessIssue?.instruction ?? t('alerts.active.searching')}
        onPress={accessIssue?.action.onPress}
      />
    );
  }
  const coordinates = { lat: location.lat, lng: location.lng };
  return (
    <>
      <LocationAccessState layout="notice" />
      <Card padding="none" style={styles.map}>
        <MapCanvas
          accessibilityLabel={t('alerts.active.mapLabel')}
          isInteractive={false}
          fitCoordinates={[coordinates]}
          markers={[{ id: 'rider', kind: 'rider', coordinates }]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: size.mapPreview } });
