import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

import { useReadiness } from './useReadiness';

export function ReadinessBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { missingChecks, isReady } = useReadiness();
  if (isReady) return <Badge tone="success" label={t('readiness.ready')} />;
  if (missingChecks.length === 0) return null;
  return <Badge tone="warning" label={t('readiness.fixCount', { count: missingChecks.length })} />;
}
