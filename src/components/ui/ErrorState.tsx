import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { toAppError } from '@/lib/errors';
import { formatError } from '@/lib/formatError';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** A failed load with a retry. It tells "offline" from "unreachable" from any other error. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { code } = toAppError(error);
  const action = { label: t('common.retry'), onPress: onRetry };

  if (code === 'offline' || code === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t(`common.connection.${code}`)}
        message={t(`common.connectionHint.${code}`)}
        action={action}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={formatError(t, error)}
      action={action}
      isCompact={isCompact}
    />
  );
}
