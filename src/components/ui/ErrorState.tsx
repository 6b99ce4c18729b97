import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsHeightLimited } from '@/components/layout/useIsHeightLimited';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { toAppError } from '@/lib/errors';
import { formatError } from '@/lib/formatError';

const APPEARANCES = {
  connection: { icon: 'cloud-offline-outline', tone: 'warning' },
  other: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** A failed load with a retry. It tells "offline" from "unreachable" from any other error. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isHeightLimited = useIsHeightLimited();
  const { code } = toAppError(error);
  const isConnectionProblem = code === 'offline' || code === 'unreachable';
  const { icon, tone } = isConnectionProblem ? APPEARANCES.connection : APPEARANCES.other;
  const title = isConnectionProblem ? t(`common.connection.${code}`) : t('common.loadFailed');
  const message = isConnectionProblem ? t(`common.connectionHint.${code}`) : formatError(t, error);
  const action = { label: t('common.retry'), onPress: onRetry };

  // In a short map panel, the hint and a full-width button would put the retry out of view.
  if (isCompact && isHeightLimited) {
    return (
      <Row
        hasDivider={false}
        title={title}
        subtitle={isConnectionProblem ? undefined : message}
        trailing={<Button {...action} variant="tinted" size="pill" />}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      action={action}
      isCompact={isCompact}
    />
  );
}
