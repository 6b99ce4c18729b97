import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import { useToast } from '@/hooks/useToast';

/** Returns a function that opens the dialer, and shows the number when the device has none. */
export function useDialer(): (phone: string) => void {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { showToast } = useToast();

  return (phone) => {
    linking
      .openDialer(phone)
      .catch(() => showToast(t('common.dialerFailed', { number: phone }), 'error'));
  };
}
