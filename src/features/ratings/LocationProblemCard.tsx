import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LocationAccessState } from '@/features/location/LocationAccessState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { size } from '@/theme/metrics';

import { MAX_ACCURACY_M, type FixProblem } from './fixProblem';

interface LocationProblemCardProps {
  isPermitted: boolean;
  fixProblem: FixProblem | null;
}

function FixProblemState({ problem }: { problem: FixProblem }): ReactElement {
  const { t } = useTranslation();
  const title = t(`ratings.problems.${problem}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      isCompact
      icon="locate-outline"
      tone={problem === 'locating' ? 'brand' : 'warning'}
      title={title}
      message={t(`ratings.problems.${problem}.message`, { meters: MAX_ACCURACY_M })}
    />
  );
}

export function LocationProblemCard({
  isPermitted,
  fixProblem,
}: LocationProblemCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {isPermitted && fixProblem ? (
        <FixProblemState problem={fixProblem} />
      ) : (
        <LocationAccessState reason={t('ratings.form.locationReason')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the CellPreview that it stands in for, so that the form does not move under her thumb.
  card: { minHeight: size.mapPreview, justifyContent: 'center' },
});
