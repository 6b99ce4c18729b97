import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRaiseAlert } from '@/features/alerts/useRaiseAlert';

export function AlertButton(): ReactElement {
  const { t } = useTranslation();
  const raiseAlert = useRaiseAlert();
  return (
    <Button
      label={t('alerts.button')}
      accessibilityHint={t('alerts.buttonHint')}
      variant="danger"
      size="large"
      icon="alert-circle"
      onPress={raiseAlert}
    />
  );
}
