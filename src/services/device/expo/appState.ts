import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '../types';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export const appState: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (status) => listener(toAppStatus(status))),
    ];
    // Android's quick settings can switch location on or off without a `change` event.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('focus', () => listener(appState.getStatus())));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
