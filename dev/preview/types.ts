import type { Language } from '@/i18n/language';
import type { User } from '@/services/api/types';
import type { LocationPermission, PermissionStatus } from '@/services/device/types';

import type { FakeDevice } from '../fakes/device';
import type { FakePosition } from '../fakes/location';

/** The state of the simulated phone. It survives a reload of the tab. */
export interface DeviceState {
  isAirplaneMode: boolean;
  /** Null simulates a phone without a GPS signal. */
  position: FakePosition | null;
  locationPermission: Partial<LocationPermission>;
  notificationPermission: PermissionStatus;
  /** The text size setting, where 2 is 200%. */
  fontScale: number;
}

/** All but `apiUrl` apply to the first launch in a tab only, so a reload acts as an app restart. */
export interface LaunchOptions {
  apiUrl?: string;
  deviceState?: Partial<DeviceState>;
  language?: Language;
  session?: { token: string; user: User };
}

export interface PreviewControls {
  apiUrl: string;
  device: FakeDevice;
  getDeviceState(): DeviceState;
  updateDeviceState(changes: Partial<DeviceState>): void;
  getLanguage(): Language;
  /** Changes the language on the phone without a request to the server. */
  setLanguage(language: Language): void;
}

declare global {
  interface Window {
    /** Set by the preview once the app has restored its state. */
    preview?: PreviewControls;
    /** Set by Playwright before the preview loads. */
    previewLaunchOptions?: LaunchOptions;
  }
}
