import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatError } from '@/lib/formatError';

/** Words the error of a failed action, and renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="danger" icon="alert-circle" message={formatError(t, error)} />
  ) : null;
}
