import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { size } from '@/theme/metrics';

import { MAX_ACCURACY_M, type LocationProblem } from './locationProblem';

export function LocationProblemCard({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useTranslation();
  const { requestPermission, openSettings } = useLocationPermission();
  const title = t(`ratings.problems.${problem}.title`);
  useAnnouncement(title);

  const settingsAction = { label: t('ratings.form.openSettings'), onPress: openSettings };
  const actionByProblem: Partial<Record<LocationProblem, { label: string; onPress: () => void }>> =
    {
      denied: { label: t('ratings.form.allowLocation'), onPress: requestPermission },
      blocked: settingsAction,
      servicesOff: settingsAction,
      approximate: settingsAction,
    };
  const action = actionByProblem[problem];

  return (
    <Card style={styles.card}>
      <EmptyState
        isCompact
        icon={action ? 'location-outline' : 'locate-outline'}
        tone={problem === 'locating' ? 'brand' : 'warning'}
        title={title}
        message={t(`ratings.problems.${problem}.message`, { meters: MAX_ACCURACY_M })}
        action={action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the CellPreview that it stands in for, so that the form does not move under her thumb.
  card: { minHeight: size.mapPreview, justifyContent: 'center' },
});
