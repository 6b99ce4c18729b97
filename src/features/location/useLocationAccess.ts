import { useTranslation } from 'react-i18next';

import {
  getPermissionProblem,
  type PermissionProblem,
} from '@/features/location/permissionProblem';
import { useLocationPermission } from '@/hooks/useLocationPermission';

interface LocationAccessIssue {
  problem: PermissionProblem;
  title: string;
  /** The steps that fix the problem. */
  instruction: string;
  action: { label: string; onPress: () => void };
}

/** Describes why the app cannot read a precise location, or returns null when it can. */
export function useLocationAccess(): LocationAccessIssue | null {
  const { t } = useTranslation();
  const { availability, requestPermission, openSettings } = useLocationPermission();
  const problem = getPermissionProblem(availability);
  if (!problem) return null;

  return {
    problem,
    title: t(`sharing.location.${problem}.title`),
    instruction: t(`sharing.location.${problem}.instruction`),
    action:
      problem === 'denied'
        ? { label: t('sharing.location.allow'), onPress: () => void requestPermission() }
        : { label: t('sharing.location.openSettings'), onPress: () => void openSettings() },
  };
}
