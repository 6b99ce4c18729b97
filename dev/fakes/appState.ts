import { createEmitter } from '@/lib/emitter';
import type { AppStateService, AppStatus } from '@/services/device/types';

export class FakeAppState implements AppStateService {
  private status: AppStatus = 'active';
  private readonly changes = createEmitter<AppStatus>();

  setStatus(status: AppStatus): void {
    this.status = status;
    this.changes.emit(status);
  }

  getStatus(): AppStatus {
    return this.status;
  }

  subscribe(listener: (status: AppStatus) => void): () => void {
    return this.changes.subscribe(listener);
  }
}
