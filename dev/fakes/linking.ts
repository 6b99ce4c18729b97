import { createEmitter } from '@/lib/emitter';
import type { LinkingService } from '@/services/device/types';

export type OpenedLink =
  | { kind: 'dialer'; phone: string }
  | { kind: 'textMessage'; phones: string[]; body: string }
  | { kind: 'maps'; lat: number; lng: number }
  | { kind: 'settings' };

export class FakeLinking implements LinkingService {
  readonly openedLinks: OpenedLink[] = [];
  readonly links = createEmitter<OpenedLink>();
  /** While set, every call rejects with it, as on a tablet without a dialer. */
  error: Error | null = null;

  openDialer(phone: string): Promise<void> {
    return this.recordLink({ kind: 'dialer', phone });
  }

  openTextMessage(phones: string[], body: string): Promise<void> {
    return this.recordLink({ kind: 'textMessage', phones, body });
  }

  openMaps({ lat, lng }: { lat: number; lng: number }): Promise<void> {
    return this.recordLink({ kind: 'maps', lat, lng });
  }

  openSettings(): Promise<void> {
    return this.recordLink({ kind: 'settings' });
  }

  private async recordLink(link: OpenedLink): Promise<void> {
    if (this.error) throw this.error;
    this.openedLinks.push(link);
    this.links.emit(link);
  }
}
