import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationPermission {
  status: PermissionStatus;
  backgroundStatus: PermissionStatus;
  /** False for an approximate grant, which is accurate to kilometers. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface PositionFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Epoch milliseconds on the phone's clock. */
  timestampMs: number;
}

/** The text of the notification that Android shows while background updates run. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Resolves to null when the system has no cached fix or does not answer in time. */
  getLastKnownFix(): Promise<PositionFix | null>;
  /** Resolves to null when no fix arrives in time. */
  getCurrentFix(): Promise<PositionFix | null>;
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
  /** Rejects on Android while the app is in the background. */
  startBackgroundUpdates(notice: TrackingNotice): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

/** A task that the system runs now and then while the phone has a network, even with the app closed. */
export interface RetryTaskService {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PushToken {
  token: string;
  platform: 'android' | 'ios';
}

export interface NotificationChannelNames {
  alerts: string;
  updates: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channels. */
  configureChannels(names: NotificationChannelNames): Promise<void>;
  /** Resolves to null when the build or the phone has no push service. */
  getPushToken(): Promise<PushToken | null>;
  /** Invalidates the push token and removes the notifications on display. */
  unregister(): Promise<void>;
  /** Sets whether a notification that arrives in the foreground makes no sound. */
  setMuted(isMuted: boolean): void;
  onPushTokenChange(listener: (pushToken: PushToken) => void): Unsubscribe;
  /** Reports the `data` of each tapped notification, including the one that launched the app. */
  onTap(listener: (data: unknown) => void): Unsubscribe;
}

export interface NetworkService {
  /** Reports the current state once, then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Each method rejects when the phone has no app for the action. */
export interface LinkingService {
  openDialer(phone: string): Promise<void>;
  openTextMessage(phones: string[], body: string): Promise<void>;
  openMaps(coordinates: { lat: number; lng: number }): Promise<void>;
  openSettings(): Promise<void>;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export type HapticPattern = 'tick' | 'success' | 'warning';

export interface HapticsService {
  play(pattern: HapticPattern): void;
}

export interface BatteryService {
  /** Resolves to a fraction from 0 to 1, or null when it is unknown. */
  getLevel(): Promise<number | null>;
}

export interface LocaleService {
  /** The phone's language codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface IdGenerator {
  createUuid(): string;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

export interface SocketOptions {
  url: string;
  token: string;
  onConnect(): void;
  onDisconnect(): void;
  /** The server refused `token`. The connection does not retry. */
  onUnauthorized(): void;
  onEvent(name: string, payload: unknown): void;
}

/** Reconnects by itself until `close`, and buffers nothing while it is disconnected. */
export interface SocketConnection {
  emit(name: string, payload?: unknown): void;
  /** Resolves to the acknowledgement; rejects when disconnected or after a timeout. */
  request(name: string, payload: unknown): Promise<unknown>;
  close(): void;
}

export type SocketFactory = (options: SocketOptions) => SocketConnection;

export interface DeviceServices {
  location: LocationService;
  retryTask: RetryTaskService;
  secureStore: KeyValueStorage;
  storage: KeyValueStorage;
  notifications: NotificationService;
  network: NetworkService;
  linking: LinkingService;
  appState: AppStateService;
  haptics: HapticsService;
  battery: BatteryService;
  locale: LocaleService;
  ids: IdGenerator;
  crashReporter: CrashReporter;
  httpAdapter: AxiosAdapter;
  openSocket: SocketFactory;
}
