import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { AreaSummary } from '@/services/api/ratings';
import { size, spacing } from '@/theme/metrics';

import { AreaDetails } from './AreaDetails';

interface AreaPanelContentProps {
  query: UseQueryResult<AreaSummary[]>;
  visibleAreas: AreaSummary[];
  selectedArea: AreaSummary | undefined;
}

const ICON_BY_HINT = {
  empty: 'shield-outline',
  tapArea: 'hand-left-outline',
  zoomIn: 'expand-outline',
} as const;

function getHint([firstArea]: AreaSummary[]): keyof typeof ICON_BY_HINT {
  if (!firstArea) return 'empty';
  return firstArea.level === 0 ? 'tapArea' : 'zoomIn';
}

/** The selected area, or what to do next. */
export function AreaPanelContent({
  query,
  visibleAreas,
  selectedArea,
}: AreaPanelContentProps): ReactElement {
  const { t } = useTranslation();
  const hint = getHint(visibleAreas);
  const skeleton = <SkeletonRows rowCount={1} />;

  function renderContent(): ReactElement {
    if (selectedArea) return <AreaDetails area={selectedArea} />;
    // The previous result says nothing about the region that is now in view.
    if (query.isPlaceholderData && hint === 'empty') return skeleton;
    return (
      <EmptyState
        isCompact
        icon={ICON_BY_HINT[hint]}
        title={t(`ratings.hints.${hint}.title`)}
        message={t(`ratings.hints.${hint}.message`)}
      />
    );
  }

  return (
    <View style={styles.content}>
      <QueryView query={query} skeleton={skeleton} isCompact>
        {renderContent}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of AreaDetails with one row of tags, so that a tap does not resize the map.
  content: { minHeight: size.button + spacing.md + spacing.xl, justifyContent: 'center' },
});
