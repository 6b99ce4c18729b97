import { getI18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import { registerPushToken } from '@/services/api/users';
import type { ServiceContext } from '@/services/context';
import type { PushToken, Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, onConnectivityRegained, runWhile } from '@/services/lifecycle';
import { observeState } from '@/store/store';

/**
 * Creates the Android channels, and gives the server her push token once she allows
 * notifications. Without a token, the server texts her an alert at once.
 */
export function startPushRegistration({ api, device, store }: ServiceContext): Unsubscribe {
  const { crashReporter, notifications } = device;

  function configureChannels(language: Language): void {
    const { t } = getI18n(language);
    notifications
      .configureChannels({
        alerts: t('device.channels.alerts'),
        updates: t('device.channels.updates'),
      })
      .catch(crashReporter.captureError);
  }

  function keepTokenRegistered(): Unsubscribe {
    let registeredToken: string | null = null;

    async function registerToken(pushToken: PushToken | null): Promise<void> {
      if (!pushToken || pushToken.token === registeredToken) return;
      registeredToken = pushToken.token;
      // The next reconnect tries again.
      await registerPushToken(api, pushToken).catch(() => (registeredToken = null));
    }

    function registerCurrentToken(): void {
      notifications.getPushToken().then(registerToken, crashReporter.captureError);
    }

    registerCurrentToken();
    return combineUnsubscribes([
      notifications.onPushTokenChange(registerToken),
      onConnectivityRegained(store, registerCurrentToken),
    ]);
  }

  return combineUnsubscribes([
    observeState(store, (state) => state.settings.language, configureChannels),
    runWhile(
      store,
      (state) => state.session.isSignedIn && state.device.notificationPermission === 'granted',
      keepTokenRegistered,
    ),
  ]);
}
