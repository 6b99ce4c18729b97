import { createEmitter } from '@/lib/emitter';
import type {
  LocationPermission,
  LocationService,
  PermissionStatus,
  PositionFix,
  TrackingNotice,
} from '@/services/device/types';

export type FakePosition = Omit<PositionFix, 'timestampMs'>;

export const NURSERY_POSITION: FakePosition = { lat: 24.8607, lng: 67.0636, accuracyM: 12 };

const FIX_INTERVAL_MS = 5_000;

export class FakeLocation implements LocationService {
  permission: LocationPermission = {
    status: 'granted',
    backgroundStatus: 'undetermined',
    isPrecise: true,
    areServicesEnabled: true,
  };
  /** Null simulates a phone without a GPS signal. */
  position: FakePosition | null = NURSERY_POSITION;
  /** What the rider answers to a system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  /** While true, position requests never settle and watchers receive nothing. */
  isUnresponsive = false;
  prompts: ('foreground' | 'background')[] = [];
  /** Not null while background updates run. */
  backgroundNotice: TrackingNotice | null = null;
  watcherCount = 0;

  private readonly positionChanges = createEmitter();

  setPosition(position: FakePosition | null): void {
    this.position = position;
    this.positionChanges.emit();
  }

  /** The app reads the change on its next return to the foreground, as on a phone. */
  setPermission(changes: Partial<LocationPermission>): void {
    this.permission = { ...this.permission, ...changes };
  }

  createFix(): PositionFix | null {
    const { status, areServicesEnabled } = this.permission;
    if (!this.position || status !== 'granted' || !areServicesEnabled) return null;
    return { ...this.position, timestampMs: Date.now() };
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.prompts.push('foreground');
    if (['granted', 'blocked'].includes(this.permission.status)) return;
    this.setPermission({ status: this.promptAnswer });
  }

  async requestBackgroundPermission(): Promise<void> {
    this.prompts.push('background');
    this.setPermission({ backgroundStatus: this.promptAnswer });
  }

  getLastKnownFix(): Promise<PositionFix | null> {
    return this.getCurrentFix();
  }

  getCurrentFix(): Promise<PositionFix | null> {
    return this.isUnresponsive ? new Promise(() => {}) : Promise.resolve(this.createFix());
  }

  watchPosition(listener: (fix: PositionFix) => void): () => void {
    const emitFix = (): void => {
      const fix = this.createFix();
      if (fix && !this.isUnresponsive) listener(fix);
    };
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = this.positionChanges.subscribe(emitFix);
    this.watcherCount += 1;
    void Promise.resolve().then(emitFix);
    return () => {
      this.watcherCount -= 1;
      clearInterval(timer);
      unsubscribe();
    };
  }

  async startBackgroundUpdates(notice: TrackingNotice): Promise<void> {
    this.backgroundNotice = notice;
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.backgroundNotice = null;
  }
}
