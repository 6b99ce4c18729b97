import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRaiseAlert } from '@/features/alerts/useRaiseAlert';

export function HeaderAlertButton({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const raiseAlert = useRaiseAlert();
  return (
    <Button
      label={label ?? t('alerts.button')}
      accessibilityHint={t('alerts.buttonHint')}
      variant="dangerTinted"
      size="pill"
      icon="alert-circle"
      onPress={raiseAlert}
    />
  );
}
