import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  warning?: string;
  error?: unknown;
}

/** The content of a ConfirmationSheet, for use as one step of another Sheet. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading,
  isDisabled,
  warning,
  error,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
      {warning !== undefined && <Notice message={warning} />}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
