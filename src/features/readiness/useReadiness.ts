import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useLocationAccess } from '@/features/location/useLocationAccess';
import { useContacts } from '@/hooks/useContacts';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export interface ReadinessCheck {
  icon: IconName;
  state: 'ready' | 'missing' | 'unknown';
  title: string;
  message?: string;
  fix?: { label: string; onPress: () => void };
}

interface Readiness {
  /** The most important first. */
  checks: ReadinessCheck[];
  missingChecks: ReadinessCheck[];
  isReady: boolean;
}

function useContactsCheck(): ReadinessCheck {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contacts, isError, refetch } = useContacts();
  const icon = 'people-outline';

  if (!contacts) {
    return {
      icon,
      state: 'unknown',
      title: isError ? t('readiness.contacts.failed') : t('readiness.contacts.checking'),
      fix: isError ? { label: t('common.retry'), onPress: () => void refetch() } : undefined,
    };
  }
  // An acceptance that is still queued on the phone gets that contact no alert.
  const count = contacts.filter(
    ({ status, isWaiting }) => status === 'accepted' && !isWaiting,
  ).length;
  if (count > 0) return { icon, state: 'ready', title: t('sharing.home.contactCount', { count }) };

  const title = t('readiness.contacts.missing');
  if (contacts.some(({ status, isWaiting }) => status === 'pending' || isWaiting)) {
    const onPress = (): void => navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true });
    const fix = { label: t('readiness.contacts.seeRequests'), onPress };
    return { icon, state: 'missing', title, message: t('readiness.contacts.pendingHint'), fix };
  }
  const fix = { label: t('contacts.addByPhone'), onPress: () => navigation.navigate('AddContact') };
  return { icon, state: 'missing', title, message: t('readiness.contacts.hint'), fix };
}

function useLocationCheck(): ReadinessCheck {
  const { t } = useTranslation();
  const { availability } = useLocationPermission();
  const issue = useLocationAccess();
  const icon = 'location-outline';

  if (issue) {
    const message = `${t('readiness.location.hint')} ${issue.instruction}`;
    return { icon, state: 'missing', title: issue.title, message, fix: issue.action };
  }
  return availability === 'loading'
    ? { icon, state: 'unknown', title: t('readiness.location.checking') }
    : { icon, state: 'ready', title: t('readiness.location.ready') };
}

function useNotificationsCheck(): ReadinessCheck {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  const { openSettings } = useLocationPermission();
  const icon = 'notifications-outline';

  if (status === null) {
    return { icon, state: 'unknown', title: t('readiness.notifications.checking') };
  }
  if (status === 'granted') {
    return { icon, state: 'ready', title: t('readiness.notifications.ready') };
  }
  return {
    icon,
    state: 'missing',
    title: t('readiness.notifications.missing'),
    message: t('readiness.notifications.hint'),
    fix:
      status === 'blocked'
        ? { label: t('sharing.location.openSettings'), onPress: () => void openSettings() }
        : { label: t('readiness.notifications.allow'), onPress: () => void requestPermission() },
  };
}

/** What an alert needs in order to reach someone with her location, and each lack's fix. */
export function useReadiness(): Readiness {
  const checks = [useContactsCheck(), useLocationCheck(), useNotificationsCheck()];
  return {
    checks,
    missingChecks: checks.filter(({ state }) => state === 'missing'),
    isReady: checks.every(({ state }) => state === 'ready'),
  };
}
