import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface ResolveSheetProps {
  isVisible: boolean;
  /** What confirming does. */
  message: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ResolveSheet(props: ResolveSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...props}
      title={t('alerts.resolve.title')}
      confirmLabel={t('alerts.resolve.confirm')}
      cancelLabel={t('alerts.resolve.keepOpen')}
    />
  );
}
