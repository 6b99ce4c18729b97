import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { AppError } from '@/lib/errors';
import type { ProfileValues } from '@/lib/validation';

const MUTATION_KEY = ['profileSetup'];

/** Saves her first profile, then shows the two permission prompts. */
export function useProfileSetup(
  saveProfile: (values: ProfileValues) => Promise<unknown>,
): UseMutationResult<void, AppError, ProfileValues> {
  const locationPermission = useLocationPermission();
  const notificationPermission = useNotificationPermission();

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (values: ProfileValues) => {
      await saveProfile(values);
      await locationPermission.requestPermission();
      await notificationPermission.requestPermission();
    },
  });
}

/** A queued profile already counts as complete; the form must stay until the setup has settled. */
export function useIsProfileSetupPending(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
