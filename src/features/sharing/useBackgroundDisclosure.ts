import { useState } from 'react';

import { getPermissionProblem } from '@/features/location/permissionProblem';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useSettings } from '@/hooks/useSettings';

export interface BackgroundDisclosure {
  isVisible: boolean;
  /** Call after starting a share, which works whatever she answers. */
  ensureLocationAccess(): Promise<void>;
  accept(): void;
  decline(): void;
}

/** Google Play requires an in-app disclosure before the background prompt. She sees it once. */
export function useBackgroundDisclosure(): BackgroundDisclosure {
  const { permission, availability, requestPermission, requestBackgroundPermission } =
    useLocationPermission();
  const { hasSeenBackgroundDisclosure, updateSettings } = useSettings();
  const [isRequested, setIsRequested] = useState(false);
  const canPrompt =
    permission?.status === 'granted' &&
    ['undetermined', 'denied'].includes(permission.backgroundStatus);

  function dismiss(): void {
    updateSettings({ hasSeenBackgroundDisclosure: true });
  }

  return {
    isVisible: isRequested && canPrompt && !hasSeenBackgroundDisclosure,
    async ensureLocationAccess() {
      if (getPermissionProblem(availability) === 'denied') await requestPermission();
      setIsRequested(true);
    },
    accept() {
      dismiss();
      void requestBackgroundPermission();
    },
    decline: dismiss,
  };
}
