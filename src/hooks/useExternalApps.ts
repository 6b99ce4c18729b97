import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/lib/geo';

import { useDevice } from './useDevice';
import { useToast } from './useToast';

interface ExternalApps {
  openMaps(coordinates: Coordinates): void;
  openTextMessage(phones: string[], body: string): void;
}

/** Opens the phone's maps or messaging app, and tells her when it has none. */
export function useExternalApps(): ExternalApps {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { showToast } = useToast();

  return {
    openMaps(coordinates) {
      linking.openMaps(coordinates).catch(() => showToast(t('sharing.map.mapsFailed'), 'error'));
    },
    openTextMessage(phones, body) {
      linking
        .openTextMessage(phones, body)
        .catch(() => showToast(t('alerts.text.failed'), 'error'));
    },
  };
}
