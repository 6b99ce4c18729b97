import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDialer } from '@/hooks/useDialer';
import { useEmergencyNumber } from '@/hooks/useEmergencyNumber';

/** Opens the dialer with the city's emergency number; works signed out and offline. */
export function EmergencyCallButton({ isQuiet = false }: { isQuiet?: boolean }): ReactElement {
  const { t } = useTranslation();
  const number = useEmergencyNumber();
  const openDialer = useDialer();

  return (
    <Button
      label={isQuiet ? t('common.inDanger', { number }) : t('common.callEmergency', { number })}
      variant={isQuiet ? 'text' : 'danger'}
      size={isQuiet ? 'pill' : 'regular'}
      icon="call"
      onPress={() => openDialer(number)}
    />
  );
}
