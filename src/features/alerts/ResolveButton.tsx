import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface ResolveButtonProps {
  /** What confirming does. */
  message: string;
  onConfirm: () => void;
}

export function ResolveButton({ message, onConfirm }: ResolveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('alerts.resolve.button')}
        variant="secondary"
        icon="checkmark-circle-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('alerts.resolve.title')}
        message={message}
        confirmLabel={t('alerts.resolve.confirm')}
        cancelLabel={t('alerts.resolve.keepOpen')}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
