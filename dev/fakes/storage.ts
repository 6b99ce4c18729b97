import type { KeyValueStorage } from '@/services/device/types';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, every call rejects with it. */
  error: Error | null = null;
  /** The total length of all values, beyond which a write rejects as on a full database. */
  capacity = Infinity;

  async getItem(key: string): Promise<string | null> {
    if (this.error) throw this.error;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.error) throw this.error;
    const totalLength = [...new Map(this.items).set(key, value).values()].join('').length;
    if (totalLength > this.capacity) throw new Error('database or disk is full');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.error) throw this.error;
    this.items.delete(key);
  }
}
