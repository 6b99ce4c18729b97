import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import type { ReadinessCheck } from './useReadiness';

export function CheckCard({ check }: { check: ReadinessCheck }): ReactElement {
  const { t } = useTranslation();
  const { icon, state, title, message, fix } = check;

  if (state === 'ready') {
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon={icon} tone="success" />}
          title={title}
          trailing={<Badge tone="success" icon="checkmark" label={t('readiness.ready')} />}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <EmptyState
        isCompact
        icon={icon}
        tone={state === 'missing' ? 'warning' : 'neutral'}
        title={title}
        message={message}
        action={fix}
      />
    </Card>
  );
}
