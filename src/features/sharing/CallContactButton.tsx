import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDialer } from '@/hooks/useDialer';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** A longer name would wrap a half-width button. */
const MAX_NAME_LENGTH = 7;

export function CallContactButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const openDialer = useDialer();
  const isNarrowScreen = useIsNarrowScreen();
  const doesNameFit = name.length <= MAX_NAME_LENGTH && !isNarrowScreen;
  return (
    <Button
      label={doesNameFit ? t('sharing.map.call', { name }) : t('sharing.map.callHer')}
      variant="secondary"
      icon="call-outline"
      onPress={() => openDialer(phone)}
    />
  );
}
