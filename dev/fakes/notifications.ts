import { createEmitter } from '@/lib/emitter';
import type {
  NotificationChannelNames,
  NotificationService,
  PermissionStatus,
  PushToken,
} from '@/services/device/types';

export class FakeNotifications implements NotificationService {
  permission: PermissionStatus = 'granted';
  /** What the rider answers to the system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  pushToken: PushToken | null = { token: 'fake-push-token', platform: 'android' };
  /** The `data` of the notification whose tap launches the app. */
  launchData: unknown = null;
  channelNames: NotificationChannelNames | null = null;
  isMuted = false;
  isRegistered = false;

  private readonly taps = createEmitter<unknown>();
  private readonly tokenChanges = createEmitter<PushToken>();

  tapNotification(data: unknown): void {
    this.taps.emit(data);
  }

  rotatePushToken(pushToken: PushToken): void {
    this.pushToken = pushToken;
    this.tokenChanges.emit(pushToken);
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (!['granted', 'blocked'].includes(this.permission)) this.permission = this.promptAnswer;
    return this.permission;
  }

  async configureChannels(names: NotificationChannelNames): Promise<void> {
    this.channelNames = names;
  }

  async getPushToken(): Promise<PushToken | null> {
    this.isRegistered = true;
    return this.pushToken;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  onPushTokenChange(listener: (pushToken: PushToken) => void): () => void {
    return this.tokenChanges.subscribe(listener);
  }

  onTap(listener: (data: unknown) => void): () => void {
    if (this.launchData) listener(this.launchData);
    this.launchData = null;
    return this.taps.subscribe(listener);
  }
}
