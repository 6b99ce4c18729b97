import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ResolveButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('alerts.resolve.button')}
      variant="secondary"
      icon="checkmark-circle-outline"
      onPress={onPress}
    />
  );
}
