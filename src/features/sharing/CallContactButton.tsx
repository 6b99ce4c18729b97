import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDialer } from '@/hooks/useDialer';

/** A longer name would wrap a half-width button. */
const MAX_NAME_LENGTH = 7;

export function CallContactButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const openDialer = useDialer();
  return (
    <Button
      label={
        name.length > MAX_NAME_LENGTH ? t('sharing.map.callHer') : t('sharing.map.call', { name })
      }
      variant="secondary"
      icon="call-outline"
      onPress={() => openDialer(phone)}
    />
  );
}
